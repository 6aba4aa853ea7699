import { router } from 'expo-router'
import { getHome } from '@portal/contract/home'
import {
  Grid,
  QueryState,
  Section,
  ShortcutGrid,
  Tile,
} from '@/components/data'
import { TabScreen } from '@/components/layout'
import { useRead } from '@/lib/api'
import { today, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { ReturnsOutlook } from '../returns/returns-outlook'
import { OverdueTasks } from '../tasks/overdue-tasks'
import { FirstSteps } from './first-steps'
import { useOfficeHomeText } from './office-home-text'
import type { ReactNode } from 'react'

const tiles = [
  ['new_uploads', 'cloud-download-outline', 'brand', '/office/documents'],
  ['open_requests', 'paper-plane-outline', 'waiting', '/office/requests'],
  [
    'returns_due',
    'document-text-outline',
    'waiting',
    '/office/returns/worklist',
  ],
  ['pending_appointments', 'calendar-outline', 'brand', '/office/appointments'],
  ['tasks_due', 'alarm-outline', 'brand', '/office/tasks?show=soon'],
] as const

const shortcuts = [
  ['ask', 'paper-plane-outline', '/office/requests/new'],
  ['board', 'clipboard-outline', '/office/board'],
  ['drop', 'folder-open-outline', '/office/returns/import'],
  ['client', 'person-add-outline', '/office/clients/new'],
] as const

export function OfficeHomeScreen(): ReactNode {
  const t = useOfficeHomeText()
  const format = useFormat()
  const { office_name, role } = useProfile()
  const home = useRead(getHome, {})
  return (
    <TabScreen title={office_name} subtitle={format.longDay(today())}>
      {role === 'owner' && home.data && (
        <FirstSteps started={home.data.started} />
      )}
      <Section icon="pulse-outline" title={t('waiting')}>
        <QueryState query={home}>
          {(counts) => (
            <Grid wideColumns={tiles.length}>
              {tiles.map(([count, icon, tone, href]) => (
                <Tile
                  key={count}
                  icon={icon}
                  tone={counts[count] > 0 ? tone : 'quiet'}
                  label={t(`${count}.label`)}
                  value={format.number(counts[count])}
                  hint={t(`${count}.hint`)}
                  onPress={() => router.push(href)}
                />
              ))}
            </Grid>
          )}
        </QueryState>
      </Section>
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
      {home.data?.started.clients !== false && <ReturnsOutlook />}
    </TabScreen>
  )
}
