import { dayAt } from '@portal/domain/days'
import { withQuery } from '@/lib/address'
import type { NotificationKind } from '@portal/contract/enums'
import type { Notification } from '@portal/contract/notifications'
import type { Side } from '@/lib/address'

type Link = (notification: Notification, home: Side) => string

const request: Link = ({ count, ref_id }, home) =>
  count > 1 ? home : `${home}/requests/${ref_id}`
const calendar: Link = ({ detail }) =>
  withQuery('/office/appointments', {
    day: detail?.starts_at && dayAt(detail.starts_at),
  })
const client: Link = ({ client_id, ref_id }) =>
  `/office/clients/${client_id ?? ref_id}`

/** One notification opens its subject; a group opens where they are all listed. */
const links: Record<NotificationKind, Link> = {
  upload: ({ count, ref_id, client_id }, home) => {
    if (count === 1) return `${home}/documents/${ref_id}`
    return home === '/office'
      ? `/office/documents/inbox/${client_id}`
      : '/client/documents'
  },
  document_request: request,
  request_reopened: request,
  request_answer: ({ count, ref_id, client_id }) =>
    count > 1
      ? `/office/requests?state=all&client_id=${client_id}`
      : `/office/requests/${ref_id}`,
  rejection: ({ count, ref_id }) =>
    count > 1
      ? '/client/documents/search?review=rejected'
      : `/client/documents/${ref_id}`,
  reminder: () => '/client',
  return_filed: ({ count, ref_id }) =>
    count > 1 ? '/client/returns' : `/client/returns?id=${ref_id}`,
  appointment_request: calendar,
  appointment_decision: () => '/client/appointments',
  appointment_withdrawal: calendar,
  client_joined: client,
  login_review: client,
  deletion_request: () => '/office/deletions',
  office_closing: (_, home) => `${home}/documents`,
}

export function addressOf(notification: Notification, home: Side): string {
  return links[notification.kind](notification, home)
}
