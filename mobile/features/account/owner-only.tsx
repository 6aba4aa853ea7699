import { Redirect } from 'expo-router'
import { useProfile } from '@/lib/session'
import type { ComponentType, ReactNode } from 'react'

/** Sends staff home from a page whose every call the server would refuse them. */
export function ownerOnly(Screen: ComponentType): ComponentType {
  return function OwnersScreen(): ReactNode {
    return useProfile().role === 'owner' ? (
      <Screen />
    ) : (
      <Redirect href="/office" />
    )
  }
}
