import { View } from 'react-native'
import { Row } from '@/components/data'
import { useIsWide } from '@/components/layout'
import { Badge, Heading, IconButton } from '@/components/ui'
import { useFormat } from '@/lib/i18n'
import { StandingBadge } from '../standing'
import { useReturnNames } from '../use-return-names'
import { useWorklistText } from './worklist-text'
import type { ReactNode } from 'react'
import type { WorklistRow } from '@portal/contract/return-table'
import type { IconName, Tone } from '@/components/ui'

const PAPERS_LOOK: Record<
  WorklistRow['papers'],
  { icon?: IconName; tone: Tone }
> = {
  in: { icon: 'documents-outline', tone: 'good' },
  waiting: { icon: 'hourglass-outline', tone: 'waiting' },
  not_asked: { tone: 'quiet' },
}

interface WorklistLineProps {
  row: WorklistRow
  /** The first row of a due date carries it as a heading. */
  startsDate: boolean
  checked: boolean
  onToggle: () => void
  onOpen: () => void
}

export function WorklistLine({
  row,
  startsDate,
  checked,
  onToggle,
  onOpen,
}: WorklistLineProps): ReactNode {
  const t = useWorklistText()
  const format = useFormat()
  const isWide = useIsWide()
  const title = useReturnNames().title(row)
  const papers = row.status === 'pending' && (
    <Badge label={t(`papers.${row.papers}`)} {...PAPERS_LOOK[row.papers]} />
  )
  return (
    <View className="gap-2">
      {startsDate && row.due_date ? (
        <View className="flex-row flex-wrap items-center gap-2 pt-2">
          <Heading level={2} variant="section">
            {format.longDay(row.due_date)}
          </Heading>
          <StandingBadge cell={row} />
        </View>
      ) : null}
      <Row
        title={row.client_name}
        subtitle={row.amount ? `${title} · ${format.money(row.amount)}` : title}
        badges={!isWide && papers}
        value={isWide && papers}
        checked={checked}
        onPress={onToggle}
        trailing={
          <IconButton
            icon="create-outline"
            tone="brand"
            label={t('open', { name: `${row.client_name}, ${title}` })}
            onPress={onOpen}
          />
        }
      />
    </View>
  )
}
