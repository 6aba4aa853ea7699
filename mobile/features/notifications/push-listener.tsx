import { focusManager, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { listNotifications } from '@portal/contract/notifications'
import { readKey } from '@/lib/api'
import { shownToast, toast } from '@/lib/feedback'
import { dotted } from '@/lib/i18n'
import { useApi, useHome, useRefresh } from '@/lib/session'
import {
  UNREAD,
  useHeadline,
  useOpenNotification,
  useSubjectName,
} from './notification-queries'
import { useNotificationsText } from './notifications-text'
import { createPollingGateway } from './push-gateway'
import type { Notification } from '@portal/contract/notifications'

/** Announces what arrives, and brings the screen up to date with it. Mount it once. */
export function PushListener(): null {
  const t = useNotificationsText()
  const api = useApi()
  const home = useHome()
  const queries = useQueryClient()
  const refresh = useRefresh()
  const headline = useHeadline()
  const subjectName = useSubjectName()
  const open = useOpenNotification()

  const announce = useEffectEvent((arrived: Array<Notification>) => {
    void refresh()
    // An Undo or an error on screen matters more; the bell has the news.
    if (shownToast.get()?.action || shownToast.get()?.failed) return
    const only = arrived.length === 1 ? arrived[0] : undefined
    toast.show(
      only
        ? dotted(headline(only), subjectName(only))
        : t('several', { count: arrived.length }),
      {
        action: {
          label: t('open'),
          onPress: () =>
            only ? open(only) : router.navigate(`${home}/notifications`),
        },
      },
    )
  })

  useEffect(() => {
    const gateway = createPollingGateway({
      focus: focusManager,
      async fetchUnread() {
        const { items } = await queries.fetchQuery({
          queryKey: readKey(listNotifications, UNREAD),
          queryFn: () => api.call(listNotifications, UNREAD),
          staleTime: 0,
        })
        return items
      },
    })
    void gateway.register()
    return gateway.onReceive((arrived) => announce(arrived))
  }, [api, queries])

  return null
}
