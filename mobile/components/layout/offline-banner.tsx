import { View } from 'react-native'
import { useOnline, useSession } from '@/lib/session'
import { useKitText } from '../kit-text'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import type { ReactNode } from 'react'

export function OfflineBanner(): ReactNode {
  const t = useKitText()
  const isOnline = useOnline()
  const signedIn = useSession()
  if (isOnline || !signedIn) return null
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 border-b border-waiting-edge bg-waiting-tint px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} tone="waiting" />
      <Text variant="label" tone="waiting" className="shrink">
        {t('offline')}
      </Text>
    </View>
  )
}
