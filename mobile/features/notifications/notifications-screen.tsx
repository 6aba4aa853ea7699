import { deedOf } from '@portal/contract/notification-headline'
import {
  listNotifications,
  markNotificationsRead,
} from '@portal/contract/notifications'
import { EmptyState, Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Badge, Button } from '@/components/ui'
import { usePagedRead, useWrite } from '@/lib/api'
import { dotted, useFormat, useLanguage } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import {
  useHeadline,
  useOpenNotification,
  useSubjectName,
} from './notification-queries'
import { useNotificationsText } from './notifications-text'
import type { ReactNode } from 'react'
import type { NotificationKind } from '@portal/contract/enums'
import type { Notification } from '@portal/contract/notifications'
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
  office_closing: ['business-outline', 'waiting'],
}

/** A client's name gets the title to itself, since a long one would push the news out. */
function NotificationRow({ item }: { item: Notification }): ReactNode {
  const t = useNotificationsText()
  const format = useFormat()
  const language = useLanguage()
  const { role } = useProfile()
  const headline = useHeadline()
  const subjectName = useSubjectName()
  const open = useOpenNotification()
  const [icon, tone] = looks[item.kind]
  const when = format.relativeInstant(item.created_at)
  const deed = deedOf(item, role)?.[language]
  return (
    <Row
      icon={icon}
      tone={item.read ? 'quiet' : tone}
      {...(deed && item.client_name
        ? { title: item.client_name, subtitle: dotted(deed, when) }
        : { title: headline(item), subtitle: dotted(subjectName(item), when) })}
      badges={!item.read && <Badge tone="brand" label={t('unread')} />}
      onPress={() => open(item)}
    />
  )
}

export function NotificationsScreen(): ReactNode {
  const t = useNotificationsText()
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
        renderItem={(item) => <NotificationRow item={item} />}
      />
    </StackScreen>
  )
}
