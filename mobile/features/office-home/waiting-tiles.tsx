import { router } from 'expo-router'
import { getReturnOutlook } from '@portal/contract/return-table'
import { Grid, Tile } from '@/components/data'
import { useRead } from '@/lib/api'
import { useFormat } from '@/lib/i18n'
import { overdueOf } from '../returns/overdue'
import { useOfficeHomeText } from './office-home-text'
import type { ReactNode } from 'react'
import type { Home } from '@portal/contract/home'

const WORKLIST = '/office/returns/worklist'

const tiles = [
  ['new_uploads', 'cloud-download-outline', 'brand', '/office/documents'],
  ['open_requests', 'paper-plane-outline', 'waiting', '/office/requests'],
  ['returns_due', 'document-text-outline', 'waiting', WORKLIST],
  ['overdue', 'alert-circle-outline', 'bad', `${WORKLIST}?show=overdue`],
  ['pending_appointments', 'calendar-outline', 'brand', '/office/appointments'],
  ['tasks_due', 'alarm-outline', 'brand', '/office/tasks?show=soon'],
] as const

export function WaitingTiles({ home }: { home: Home }): ReactNode {
  const t = useOfficeHomeText()
  const format = useFormat()
  const deadlines = useRead(getReturnOutlook, {}).data?.items
  const counts = { ...home, overdue: deadlines && overdueOf(deadlines).count }
  return (
    <Grid wideColumns={tiles.length}>
      {tiles.map(([name, icon, tone, href]) => {
        const count = counts[name]
        return (
          <Tile
            key={name}
            icon={icon}
            tone={count ? tone : 'quiet'}
            label={t(`${name}.label`)}
            value={count === undefined ? '—' : format.number(count)}
            hint={t(`${name}.hint`)}
            onPress={() => router.push(href)}
          />
        )
      })}
    </Grid>
  )
}
