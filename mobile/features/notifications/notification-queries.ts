import { router } from 'expo-router'
import { headlineOf } from '@portal/contract/notification-headline'
import {
  MAX_UNREAD_COUNTED,
  listNotifications,
  markNotificationsRead,
} from '@portal/contract/notifications'
import { useRead, useWrite } from '@/lib/api'
import { useLanguage } from '@/lib/i18n'
import { useHome, useProfile } from '@/lib/session'
import { useReturnNames } from '../returns/use-return-names'
import { addressOf } from './notification-subjects'
import type { Notification } from '@portal/contract/notifications'
import type { TaxType } from '@portal/domain/return-periods'

/** The poll and the bell share this read. */
export const UNREAD = {
  query: { grouped: true, unread: true, limit: MAX_UNREAD_COUNTED },
}

export function useUnreadCount(): number {
  return useRead(listNotifications, UNREAD).data?.items.length ?? 0
}

export function useHeadline(): (notification: Notification) => string {
  const language = useLanguage()
  const { role } = useProfile()
  return (notification) => headlineOf(notification, role)[language]
}

/** The return that a single notification is about. A mail names none, so the headline does not. */
export function useSubjectName(): (
  notification: Notification,
) => string | null {
  const names = useReturnNames()
  return ({ kind, count, detail }) =>
    kind === 'return_filed' && count === 1 && detail?.period
      ? names.title({
          type: detail.type as TaxType,
          period: detail.period,
          months: Number(detail.months),
        })
      : null
}

export function useOpenNotification(): (notification: Notification) => void {
  const home = useHome()
  const markRead = useWrite(markNotificationsRead)
  return (notification) => {
    if (!notification.read) {
      // Offline it stays unread, which is no reason to keep its subject closed.
      markRead.run({ body: { ids: [notification.id] } }).catch(() => {})
    }
    router.navigate(addressOf(notification, home))
  }
}
