import {
  listNotifications,
  markNotificationsRead,
} from '@portal/contract/notifications'
import { EmptyState, Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Badge, Button } from '@/components/ui'
import { usePagedRead, useWrite } from '@/lib/api'
import { useFormat } from '@/lib/i18n'
import { useHeadline, useOpenNotification } from './notification-queries'
import { useNotificationsText } from './notifications-text'
import type { ReactNode } from 'react'
import type { NotificationKind } from '@portal/contract/enums'
import type { IconName, Tone } from '@/components/ui'

const looks: Record<NotificationKind, [IconName, Tone]> = {
  upload: ['document-attach-outline', 'brand'],
  document_request: ['paper-plane-outline', 'brand'],
  request_reopened: ['refresh-outline', 'waiting'],
  request_answer: ['checkmark-done-outline', 'good'],
  rejection: ['alert-circle-outline', 'bad'],
  reminder: ['alarm-outline', 'waiting'],
  return_filed: ['checkmark-done-circle-outline', 'good'],
  appointment_request: ['calendar-outline', 'brand'],
  appointment_decision: ['calendar-outline', 'brand'],
  appointment_withdrawal: ['calendar-clear-outline', 'waiting'],
  client_joined: ['person-add-outline', 'good'],
  login_review: ['shield-outline', 'waiting'],
  deletion_request: ['trash-outline', 'bad'],
}

export function NotificationsScreen(): ReactNode {
  const t = useNotificationsText()
  const format = useFormat()
  const headline = useHeadline()
  const open = useOpenNotification()
  const list = usePagedRead(listNotifications, { query: { grouped: true } })
  const markRead = useWrite(markNotificationsRead)

  return (
    <StackScreen
      title={t('title')}
      width="narrow"
      scroll={false}
      actions={
        list.items.some(({ read }) => !read) && (
          <Button
            variant="ghost"
            size="small"
            label={t('readAll')}
            onPress={() => markRead.fire({})}
          />
        )
      }
    >
      <PagedList
        query={list}
        empty={<EmptyState icon="notifications-outline" message={t('empty')} />}
        renderItem={(item) => (
          <Row
            icon={looks[item.kind][0]}
            tone={item.read ? 'quiet' : looks[item.kind][1]}
            title={headline(item)}
            subtitle={format.relativeInstant(item.created_at)}
            value={!item.read && <Badge tone="brand" label={t('unread')} />}
            onPress={() => open(item)}
          />
        )}
      />
    </StackScreen>
  )
}
