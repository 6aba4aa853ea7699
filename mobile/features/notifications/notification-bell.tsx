import { router } from 'expo-router'
import { IconButton } from '@/components/ui'
import { useHome } from '@/lib/session'
import { useUnreadCount } from './notification-queries'
import { useNotificationsText } from './notifications-text'
import type { ReactNode } from 'react'

export function NotificationBell(): ReactNode {
  const t = useNotificationsText()
  const home = useHome()
  const count = useUnreadCount()
  return (
    <IconButton
      icon="notifications-outline"
      label={t('bell', { count })}
      count={count}
      onPress={() => router.navigate(`${home}/notifications`)}
    />
  )
}
