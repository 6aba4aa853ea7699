import { Redirect, useUnstableGlobalHref } from 'expo-router'
import { memo, useMemo, useState } from 'react'
import { View } from 'react-native'
import { ChromeContext } from '@/components/layout/chrome'
import { ScreenStack } from '@/components/layout/screen-stack'
import { SideRail } from '@/components/layout/side-rail'
import { ProfileRefresher } from '@/features/account/profile-refresher'
import { NotificationBell } from '@/features/notifications/notification-bell'
import { PushListener } from '@/features/notifications/push-listener'
import { UploadStatusBar } from '@/features/uploads/upload-status'
import { UploadsProvider } from '@/features/uploads/uploads-provider'
import { homeOf, useHome, useProfile, useSession } from '@/lib/session'
import { AccountProvider } from '@/lib/session/account'
import { accountKey } from '@/lib/session/session-store'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { wantedAddress } from './landing'
import { useMenus } from './menus'

import type { ReactNode } from 'react'
import type { Side } from '@/lib/address'

/** Memoised, because the guard around it is drawn again at each change of address. */
const Shell = memo(function PlainShell(): ReactNode {
  const profile = useProfile()
  const home = useHome()
  const isWide = useIsWide()
  const { tabs, rail } = useMenus()
  const chrome = useMemo(
    () => ({
      tabs,
      rail,
      actions: <NotificationBell />,
      status: <UploadStatusBar />,
    }),
    [tabs, rail],
  )
  const isTab = (routeName: string): boolean =>
    tabs.some(
      ({ href }) => href === `${home}/${routeName}`.replace(/\/index$/, ''),
    )

  return (
    <ChromeContext value={chrome}>
      <View className="flex-1 flex-row">
        {isWide && (
          <SideRail
            title={profile.client_name ?? profile.office_name}
            subtitle={profile.display_name}
          />
        )}
        <View className="flex-1">
          <ScreenStack isTab={isTab} />
        </View>
      </View>
    </ChromeContext>
  )
})

/** Guards one side of the app, and gives its screens the account and the navigation. */
export function SignedInLayout({ side }: { side: Side }): ReactNode {
  const signedIn = useSession()
  const address = useUnstableGlobalHref()
  useState(() => wantedAddress.set(signedIn ? null : address))

  if (!signedIn) return <Redirect href="/sign-in" />
  if (homeOf(signedIn.profile) !== side)
    return <Redirect href={homeOf(signedIn.profile)} />
  return (
    <AccountProvider key={accountKey(signedIn)} signedIn={signedIn}>
      <UploadsProvider>
        <Shell />
        <PushListener />
        <ProfileRefresher />
      </UploadsProvider>
    </AccountProvider>
  )
}
