import { useState } from 'react'
import { Platform, RefreshControl } from 'react-native'
import { useRefresh } from '@/lib/session'
import type { ReactElement } from 'react'
import type { RefreshControlProps } from 'react-native'

export function usePullToRefresh():
  ReactElement<RefreshControlProps> | undefined {
  const refresh = useRefresh()
  const [refreshing, setRefreshing] = useState(false)
  if (Platform.OS === 'web') return undefined
  const pull = (): void => {
    setRefreshing(true)
    void refresh().finally(() => setRefreshing(false))
  }
  return <RefreshControl refreshing={refreshing} onRefresh={pull} />
}
