import { Stack, useIsFocused } from 'expo-router'
import { ScreenShownContext } from '@/lib/screen-shown'
import { SCREENS_KEPT } from './screen-places'
import type { ReactNode } from 'react'

export interface ScreenStackProps {
  /** A tab comes back as it was left. It neither slides in nor can be swiped away. */
  isTab: (routeName: string) => boolean
}

function Layer({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenShownContext value={useIsFocused()}>{children}</ScreenShownContext>
  )
}

/** The open screen, over those that Back leads to. */
export function ScreenStack({ isTab }: ScreenStackProps): ReactNode {
  return (
    <Stack
      screenLayout={({ route, navigation, children }) => {
        const recent = navigation.getState().routes.slice(-SCREENS_KEPT)
        return (
          <Layer>
            {recent.some(({ key }) => key === route.key) && children}
          </Layer>
        )
      }}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(isTab(route.name) && { animation: 'none', gestureEnabled: false }),
      })}
    />
  )
}
