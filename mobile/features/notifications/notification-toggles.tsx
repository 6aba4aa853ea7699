import { useQueryClient } from '@tanstack/react-query'
import {
  getNotificationSettings,
  notificationTopics,
  setNotificationSettings,
} from '@portal/contract/notifications'
import { Card, Divider, QueryState, Section } from '@/components/data'
import { Switch, Text } from '@/components/ui'
import { readKey, useRead } from '@/lib/api'
import { useWatchedWrite } from '@/lib/api/use-watched-write'
import { useProfile } from '@/lib/session'
import { useNotificationsText } from './notifications-text'
import type { ReactNode } from 'react'
import type { NotificationKind, Role } from '@portal/contract/enums'
import type {
  NotificationSettings,
  NotificationTopic,
} from '@portal/contract/notifications'

const topicsOf: Record<Role, Array<NotificationTopic>> = {
  owner: ['uploads', 'appointments', 'joins'],
  staff: ['uploads', 'appointments'],
  client: ['requests', 'reminders', 'returns', 'appointments'],
}

/** A section of the settings screen. Each switch saves at once. */
export function NotificationToggles(): ReactNode {
  const t = useNotificationsText()
  const { role } = useProfile()
  const queries = useQueryClient()
  const settings = useRead(getNotificationSettings, {})
  const write = useWatchedWrite(setNotificationSettings, { refresh: false })

  const save = (body: NotificationSettings): Promise<void> =>
    write.fire({ body }, (saved) =>
      queries.setQueryData(readKey(getNotificationSettings, {}), saved),
    )

  return (
    <Section icon="notifications-outline" title={t('title')}>
      <QueryState query={settings}>
        {({ muted, mail, mail_available }) => (
          <Card className="gap-1 py-2">
            {topicsOf[role].map((topic) => {
              const kinds: Array<NotificationKind> = notificationTopics[topic]
              const others = muted.filter((kind) => !kinds.includes(kind))
              return (
                <Switch
                  key={topic}
                  label={t(`topic.${topic}`)}
                  value={others.length === muted.length}
                  disabled={write.isPending}
                  onChange={(on) =>
                    save({ mail, muted: on ? others : [...others, ...kinds] })
                  }
                />
              )
            })}
            <Divider />
            {mail_available ? (
              <Switch
                label={t('mail')}
                hint={t('mailHint')}
                value={mail}
                disabled={write.isPending}
                onChange={(on) => save({ muted, mail: on })}
              />
            ) : (
              <Text variant="small" tone="quiet" className="py-2">
                {t('noMail')}
              </Text>
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  )
}
