import { memo } from 'react'
import { monthOf, shiftPeriod } from '@portal/domain/days'
import { Box } from '@/components/elements'
import { IconButton, Text, Touchable } from '@/components/ui'
import { useFormat } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { useTableText } from './table-text'
import type { ReactNode } from 'react'
import type { MonthTotal } from '@portal/contract/return-table'
import type { Period } from '@portal/domain/days'
import type { MonthColumn } from './use-grid-columns'
import type { TableView } from './use-table-view'

interface GridHeadingProps {
  view: TableView
  columns: Array<MonthColumn>
  totals: Array<MonthTotal> | undefined
  width: number
  onPress: (period: Period) => void
}

export const GridHeading = memo(function PlainGridHeading({
  view,
  columns,
  totals,
  width,
  onPress,
}: GridHeadingProps): ReactNode {
  const t = useTableText()
  const format = useFormat()
  const step = (direction: number): void =>
    view.showPeriod(shiftPeriod(view.period, direction * columns.length))
  return (
    <Box className="min-h-12 flex-row border-y border-line-strong">
      <Box className="flex-1 flex-row items-center">
        <Text variant="label" tone="quiet" numberOfLines={1} className="flex-1">
          {t('client')}
        </Text>
        {columns.length < 12 && (
          <>
            <IconButton
              icon="chevron-back"
              tone="brand"
              label={t('earlier')}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="chevron-forward"
              tone="brand"
              label={t('later')}
              onPress={() => step(1)}
            />
          </>
        )}
      </Box>
      {columns.map(({ id: period }) => {
        const {
          filed = 0,
          pending = 0,
          overdue = 0,
        } = totals?.find((each) => each.period === period) ?? {}
        const total = filed + pending
        const isDue = period === view.due
        const month = format.shortMonth(monthOf(period))
        const share = total > 0 ? `${filed} / ${total}` : '–'
        return (
          <Touchable
            key={period}
            aria-label={total > 0 ? t('heading', { month, share }) : undefined}
            onPress={() => onPress(period)}
            style={{ width }}
            className={cn(
              'items-center justify-center border-l border-line web:-outline-offset-2',
              isDue ? 'bg-brand-tint' : 'web:hover:bg-canvas',
            )}
          >
            <Text variant="label" tone={isDue ? 'brand' : 'ink'}>
              {month}
            </Text>
            <Text
              variant="tight"
              tone={
                overdue > 0
                  ? 'bad'
                  : filed > 0 && pending === 0
                    ? 'good'
                    : 'quiet'
              }
              className="text-center font-sans"
            >
              {share}
            </Text>
          </Touchable>
        )
      })}
    </Box>
  )
})
