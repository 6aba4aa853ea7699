import { dayAt } from '@portal/domain/days'
import {
  defaultReminderSchedule,
  isReminderOwed,
} from '@portal/domain/reminder-schedule'
import { found } from '#/db/queries'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { clientsListening, notify } from '../notifications/notify'
import { requireBatch } from '../requests/batch-store'
import { reminderMessage } from './reminder-message'
import * as store from './reminder-store'
import type { Phrase } from '@portal/contract/phrase'
import type { ReminderResult, ReminderTarget } from '@portal/contract/reminders'
import type { ReminderSchedule } from '@portal/domain/reminder-schedule'
import type { Scope } from '#/db/scope'
import type { Services } from '#/integrations/services'
import type { Outstanding, Recipient } from './reminder-store'

type Post = Pick<Services, 'mail' | 'origin'>

const clientsOf = (requests: Array<Outstanding>): Array<string> => [
  ...new Set(requests.map((request) => request.client_id)),
]

/** A client who has not joined gets the whole message, in Turkish, at the address in the register. */
async function mailUnjoined(
  scope: Scope,
  post: Post,
  unjoined: Array<Recipient>,
): Promise<void> {
  if (unjoined.length === 0) return
  const owed = new Map(unjoined.map(({ id }) => [id, [] as Array<Outstanding>]))
  const client_ids = [...owed.keys()]
  for (const each of await store.outstandingRequests(scope, { client_ids })) {
    owed.get(each.client_id)?.push(each)
  }
  await post.mail.send(
    scope,
    unjoined.map((client) => ({
      to: client.email ?? '',
      fromName: client.office_name,
      ...reminderMessage(
        client,
        owed.get(client.id) ?? [],
        post.origin(),
        'tr',
      ),
    })),
  )
}

/** Logins get a notification, which the digest mails if it stays unread. */
async function remind(
  scope: Scope,
  post: Post,
  clientIds: Array<string>,
): Promise<Omit<ReminderResult, 'not_waiting'>> {
  const [recipients, listening] = await Promise.all([
    store.readRecipients(scope, clientIds),
    clientsListening(scope, 'reminder', clientIds),
  ])
  const reachable = recipients.filter(({ id, has_login, email }) =>
    has_login ? listening.has(id) : post.mail.enabled && email,
  )
  const claimed = await store.claimToday(
    scope,
    reachable.map(({ id }) => id),
  )
  const subjects = [...claimed].map((id) => ({ id, client_id: id }))
  await notify(scope, 'client', 'reminder', subjects)
  await audit(scope, 'create', 'reminder', subjects)
  await mailUnjoined(
    scope,
    post,
    reachable.filter(({ id, has_login }) => claimed.has(id) && !has_login),
  )
  return {
    reminded: claimed.size,
    already_reminded: reachable.length - claimed.size,
    unreachable: clientIds.length - reachable.length,
  }
}

export async function sendReminders(
  scope: Scope,
  post: Post,
  target: ReminderTarget,
): Promise<ReminderResult> {
  if (target.client_ids) await requireClients(scope, target.client_ids)
  if (target.batch_id) await requireBatch(scope, target.batch_id)
  const waiting = clientsOf(await store.outstandingRequests(scope, target))
  return {
    ...(await remind(scope, post, waiting)),
    not_waiting: (target.client_ids ?? waiting).length - waiting.length,
  }
}

export async function readSchedule(scope: Scope): Promise<ReminderSchedule> {
  return (await store.findSchedule(scope)) ?? defaultReminderSchedule
}

export async function setSchedule(
  scope: Scope,
  schedule: ReminderSchedule,
): Promise<ReminderSchedule> {
  await audit(scope, 'update', 'reminder', {}, { ...schedule })
  return store.saveSchedule(scope, schedule)
}

/** Any file or answer ends the automatic reminders of a request. */
export async function sendOwedReminders(
  scope: Scope,
  post: Post,
): Promise<void> {
  const schedule = await readSchedule(scope)
  const { today } = scope
  const owed = (await store.outstandingRequests(scope, {})).filter(
    ({ stage, due_date, created_at, reminded_at }) => {
      if (stage !== 'waiting' || !due_date) return false
      const told = reminded_at && reminded_at > created_at ? reminded_at : null
      const last_told = dayAt(told ?? created_at)
      return isReminderOwed(schedule, { due_date, last_told }, today)
    },
  )
  if (owed.length > 0) await remind(scope, post, clientsOf(owed))
}

export async function readyMessage(
  scope: Scope,
  origin: string,
  clientId: string,
): Promise<{ text: Phrase | null; phone: string | null }> {
  const client = found(await store.readRecipients(scope, [clientId]))
  const owed = await store.outstandingRequests(scope, {
    client_ids: [clientId],
  })
  const text = {
    tr: reminderMessage(client, owed, origin, 'tr').text,
    en: reminderMessage(client, owed, origin, 'en').text,
  }
  return { text: owed.length > 0 ? text : null, phone: client.phone }
}

export async function markShared(
  scope: Scope,
  clientId: string,
): Promise<void> {
  await requireClients(scope, [clientId])
  await store.stampReminded(scope, clientId)
  await audit(scope, 'create', 'reminder', { client_id: clientId })
}
