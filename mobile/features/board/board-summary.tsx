import { View } from 'react-native'
import { Card } from '@/components/data'
import { useIsWide } from '@/components/layout'
import { Text } from '@/components/ui'
import { useFormat } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { RemindButton } from '../reminders/remind-buttons'
import { StateBar, completion } from '../requests/state-bar'
import { useBoardText } from './board-text'
import type { ReactNode } from 'react'
import type { BoardTotals } from '@portal/contract/board'

export function BoardSummary({
  period,
  clients,
}: Pick<BoardTotals, 'clients'> & { period: string }): ReactNode {
  const t = useBoardText()
  const format = useFormat()
  const isWide = useIsWide()
  const { done, total } = completion(clients)
  return (
    <Card className={cn('py-3', isWide && 'flex-row items-center gap-6')}>
      <View className="grow gap-2">
        <Text variant="strong">
          {total > 0
            ? t('progress', { done, count: total })
            : t('nothingAsked', { period: format.period(period) })}
        </Text>
        {total > 0 && <StateBar counts={clients} />}
      </View>
      {done < total && (
        <RemindButton
          target={{ period, overdue: clients.overdue > 0 || undefined }}
          subtitle={format.period(period)}
        />
      )}
    </Card>
  )
}
