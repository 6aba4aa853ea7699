import { router } from 'expo-router'
import { View } from 'react-native'
import { getHome } from '@portal/contract/home'
import { QueryState, Section, ShortcutGrid } from '@/components/data'
import { TabScreen } from '@/components/layout'
import { useRead } from '@/lib/api'
import { today, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { cn } from '@/lib/theme/cn'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { NoClients } from '../clients/no-clients'
import { ReturnsOutlook } from '../returns/returns-outlook'
import { OverdueTasks } from '../tasks/overdue-tasks'
import { FirstSteps } from './first-steps'
import { useOfficeHomeText } from './office-home-text'
import { WaitingTiles } from './waiting-tiles'
import type { ReactNode } from 'react'

const shortcuts = [
  ['ask', 'paper-plane-outline', '/office/requests/new'],
  ['board', 'clipboard-outline', '/office/board'],
  ['drop', 'folder-open-outline', '/office/returns/import'],
  ['client', 'person-add-outline', '/office/clients/new'],
] as const

export function OfficeHomeScreen(): ReactNode {
  const t = useOfficeHomeText()
  const format = useFormat()
  const isWide = useIsWide()
  const { office_name, role } = useProfile()
  const home = useRead(getHome, {})
  const started = home.data?.started
  return (
    <TabScreen dense title={office_name} subtitle={format.longDay(today())}>
      {role === 'owner'
        ? started && <FirstSteps started={started} />
        : started?.clients === false && <NoClients />}
      <Section icon="pulse-outline" title={t('waiting')}>
        <QueryState query={home}>
          {(counts) => <WaitingTiles home={counts} />}
        </QueryState>
      </Section>
      <View className={cn('gap-6', isWide && 'flex-row items-start')}>
        <View className={cn('gap-6', isWide && 'flex-1')}>
          <OverdueTasks />
          <Section icon="flash-outline" title={t('shortcuts')}>
            <ShortcutGrid
              items={shortcuts.map(([name, icon, href]) => ({
                icon,
                label: t(`shortcut.${name}`),
                onPress: () => router.push(href),
              }))}
            />
          </Section>
        </View>
        {started?.clients !== false && (
          <View className={cn(isWide && 'flex-1')}>
            <ReturnsOutlook />
          </View>
        )}
      </View>
    </TabScreen>
  )
}
