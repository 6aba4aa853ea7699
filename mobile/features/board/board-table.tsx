import { router } from 'expo-router'
import { View } from 'react-native'
import { useIsWide } from '@/components/layout'
import { Icon, Text, Touchable } from '@/components/ui'
import { categoryIcons } from '@/features/documents/category-icons'
import { useCommonText, useFormat } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { tintClass } from '@/lib/theme/tones'
import { useRemindersText } from '../reminders/reminders-text'
import { stateLooks } from '../requests/request-looks'
import { useRequestsText } from '../requests/requests-text'
import { cellAddress } from './board-links'
import { useBoardText } from './board-text'
import type { ReactNode } from 'react'
import type { BoardCell, BoardRow, BoardTotals } from '@portal/contract/board'
import type { Category } from '@portal/contract/enums'

/** More than this, and a phone has room only for their icons. */
const NAMED_COLUMNS = 3

function useColumnClass(columns: Array<Category>): string {
  if (useIsWide()) return columns.length > NAMED_COLUMNS ? 'w-[14%]' : 'w-[20%]'
  return columns.length > NAMED_COLUMNS ? 'w-11' : 'w-14'
}

interface HeadProps {
  columns: Array<Category>
  totals: BoardTotals | undefined
  /** The column that the filters judge by. */
  judged: Category | undefined
  onJudge: (category: Category | undefined) => void
}

export function BoardHead({
  columns,
  totals,
  judged,
  onJudge,
}: HeadProps): ReactNode {
  const t = useBoardText()
  const requests = useRequestsText()
  const common = useCommonText()
  const isWide = useIsWide()
  const width = useColumnClass(columns)
  return (
    <View className="flex-row items-center border-b border-line-strong bg-paper">
      <Text variant="label" tone="quiet" className="flex-1">
        {requests('label.client')}
      </Text>
      {columns.map((category) => {
        const total = totals?.categories.find((c) => c.category === category)
        const tone = category === judged ? 'brand' : 'quiet'
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={category === judged}
            aria-label={t('column', {
              category: common(`categories.${category}`),
            })}
            onPress={() => onJudge(category === judged ? undefined : category)}
            className={cn(
              'min-h-11 items-center justify-center rounded-t-lg',
              category === judged && 'bg-brand-tint',
              width,
            )}
          >
            {isWide || columns.length <= NAMED_COLUMNS ? (
              <Text
                variant={isWide ? 'label' : 'tight'}
                tone={tone}
                numberOfLines={1}
              >
                {common(`category.${category}`)}
              </Text>
            ) : (
              <Icon name={categoryIcons[category]} size={18} tone={tone} />
            )}
            <Text variant="tight" tone={tone} className="font-sans">
              {total ? `${total.complete}/${total.asked}` : '—'}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

interface CellProps {
  row: BoardRow
  cell: BoardCell
  period: string
  className: string
}

function Cell({ row, cell, period, className }: CellProps): ReactNode {
  const t = useBoardText()
  const requests = useRequestsText()
  const common = useCommonText()
  const isWide = useIsWide()
  const { state, category, file_count } = cell
  const { icon, tone } = stateLooks[state]
  const word =
    state === 'all_sent' && file_count === 0
      ? requests('outcome.nothing')
      : requests(`state.${state}`)
  const files = file_count > 0 && requests('files', { count: file_count })
  return (
    <Touchable
      aria-label={t('cell', {
        client: row.client_name,
        category: common(`categories.${category}`),
        state: files ? `${word}, ${files}` : word,
      })}
      onPress={() => router.push(cellAddress(row, cell, period))}
      className={cn('min-h-11 justify-center self-stretch px-0.5', className)}
    >
      <View
        className={cn(
          'min-h-9 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-lg',
          state !== 'not_asked' && tintClass[tone],
          isWide && 'mx-1 flex-nowrap px-2 web:hover:bg-quiet-tint',
        )}
      >
        <Icon name={icon} size={16} tone={tone} />
        {isWide && state !== 'not_asked' && (
          <Text
            variant="label"
            tone={tone}
            numberOfLines={1}
            className="flex-1"
          >
            {word}
          </Text>
        )}
        {file_count > 0 && (
          <Text variant="label" tone={tone}>
            {file_count}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

interface LineProps {
  row: BoardRow
  columns: Array<Category>
  period: string
  onOpen: () => void
}

export function BoardLine({
  row,
  columns,
  period,
  onOpen,
}: LineProps): ReactNode {
  const reminders = useRemindersText()
  const format = useFormat()
  const width = useColumnClass(columns)
  return (
    <View className="flex-row items-center border-b border-line">
      <Touchable
        onPress={onOpen}
        className="min-h-[52px] flex-1 justify-center py-1.5 pr-2"
      >
        <Text variant="strong" numberOfLines={2}>
          {row.client_name}
        </Text>
        {row.last_reminded_at && (
          <Text variant="caption" tone="quiet">
            {reminders('remindedAt', {
              when: format.relativeInstant(row.last_reminded_at),
            })}
          </Text>
        )}
      </Touchable>
      {row.cells
        .filter(({ category }) => columns.includes(category))
        .map((cell) => (
          <Cell
            key={cell.category}
            row={row}
            cell={cell}
            period={period}
            className={width}
          />
        ))}
    </View>
  )
}
