import { router } from 'expo-router'
import { EmptyState } from '@/components/data'
import { useProfile } from '@/lib/session'
import { useClientsText } from './clients-text'
import type { ReactNode } from 'react'

/** Wherever there is nothing to do until the register has a client. */
export function NoClients(): ReactNode {
  const t = useClientsText()
  const isOwner = useProfile().role === 'owner'
  return (
    <EmptyState
      icon="people-outline"
      message={t(isOwner ? 'noClients' : 'noneAssigned')}
      action={{
        label: t('importList'),
        icon: 'push-outline',
        onPress: () => router.push('/office/clients/import'),
      }}
    />
  )
}
