import { router } from 'expo-router'
import { Row, Section, ShortcutGrid } from '@/components/data'
import { TabScreen } from '@/components/layout'
import { iconOf } from '@/components/layout/chrome'
import { dotted, useCommonText } from '@/lib/i18n'
import { useHome, useProfile } from '@/lib/session'
import { useMenus } from './menus'
import { useShellText } from './shell-text'
import type { ReactNode } from 'react'

export function MoreScreen(): ReactNode {
  const t = useShellText()
  const common = useCommonText()
  const profile = useProfile()
  const home = useHome()
  const { more } = useMenus()
  // A client who gave no name of their own goes by the company's.
  const standing =
    profile.client_name && profile.client_name !== profile.display_name
      ? profile.client_name
      : common(`role.${profile.role}`)
  return (
    <TabScreen title={t('more')}>
      <Row
        icon="person-outline"
        tone="brand"
        title={profile.display_name}
        subtitle={dotted(standing, profile.office_name)}
        onPress={() => router.push(`${home}/settings`)}
      />
      {more.map(({ title, destinations }) => (
        <Section key={title} title={title}>
          <ShortcutGrid
            items={destinations.map((destination) => ({
              label: destination.label,
              icon: iconOf(destination, false),
              onPress: () => router.push(destination.href),
            }))}
          />
        </Section>
      ))}
    </TabScreen>
  )
}
