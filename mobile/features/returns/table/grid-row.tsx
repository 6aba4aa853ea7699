import { router } from 'expo-router'
import { memo, useEffect, useRef } from 'react'
import { standingOf } from '@portal/domain/return-periods'
import { Box, GridButton } from '@/components/elements'
import { Icon, Text, Touchable } from '@/components/ui'
import { cn } from '@/lib/theme/cn'
import { tintClass } from '@/lib/theme/tones'
import { useReturnsText } from '../returns-text'
import { STANDING_LOOK } from '../standing'
import { useTableText } from './table-text'
import type { ReactNode, RefObject } from 'react'
import type { TableRow } from '@portal/contract/return-table'
import type { Cell } from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'
import type { Position } from './grid-keys'
import type { MonthColumn } from './use-grid-columns'

export interface Spot extends Position {
  client: TableRow
  /** Absent before the client's tracking starts. */
  cell: Cell | undefined
}

/** The same object for the grid's whole life, so that rows are drawn again only when they change. */
export interface GridActions {
  press: (spot: Spot) => void
  select: (spot: Spot) => void
  key: (spot: Spot, event: KeyboardEvent) => void
  /** Set by a key press, and cleared by the cell that takes the focus. */
  movesFocus: RefObject<boolean>
}

interface GridCellProps extends Spot {
  /** In words, with its year. */
  month: string
  today: Day
  width: number
  selected: boolean
  hasCursor: boolean
  actions: GridActions
}

const GridCell = memo(function PlainGridCell({
  month,
  today,
  width,
  selected,
  hasCursor,
  actions,
  ...spot
}: GridCellProps): ReactNode {
  const t = useTableText()
  const shared = useReturnsText()
  const self = useRef<{ focus: () => void }>(null)
  useEffect(() => {
    if (!hasCursor || !actions.movesFocus.current) return
    actions.movesFocus.current = false
    self.current?.focus()
  }, [hasCursor, actions, spot.row])

  const standing = spot.cell && standingOf(spot.cell, today)
  const look = standing && STANDING_LOOK[standing]
  const state = standing ? shared(`standing.${standing}`) : t('untracked')
  return (
    <GridButton
      ref={self}
      role="button"
      aria-label={`${spot.client.client_name}, ${month}: ${state}${selected ? `, ${t('selected')}` : ''}`}
      tabIndex={hasCursor ? 0 : -1}
      onPress={() => actions.press(spot)}
      onLongPress={() => actions.select(spot)}
      onKeyDownCapture={(event) => actions.key(spot, event)}
      style={{ width }}
      className={cn(
        'items-center justify-center border-l active:opacity-70 web:-outline-offset-2',
        look ? look.tone !== 'quiet' && tintClass[look.tone] : 'bg-canvas',
        selected && 'bg-brand',
        'border-line',
      )}
    >
      {look && (
        <Icon
          name={look.icon}
          size={standing === 'n_a' ? 12 : 18}
          tone={selected ? 'inverse' : look.tone}
        />
      )}
    </GridButton>
  )
})

interface GridRowProps extends Pick<
  GridCellProps,
  'client' | 'row' | 'today' | 'width' | 'actions'
> {
  /** Fixed, so that a scrollbar takes the padding and the cells stay under their headings. */
  rowWidth: number
  columns: Array<MonthColumn>
  selection: ReadonlyMap<string, Cell>
  /** The cursor's column, where it is in this row. */
  cursor: number | undefined
}

export const GridRow = memo(function PlainGridRow({
  rowWidth,
  client,
  columns,
  selection,
  cursor,
  ...shared
}: GridRowProps): ReactNode {
  return (
    <Box
      style={{ width: rowWidth }}
      className="min-h-[45px] flex-row border-b border-line"
    >
      <Touchable
        role="link"
        tabIndex={-1}
        onPress={() =>
          router.push(`/office/clients/${client.client_id}?tab=returns`)
        }
        className="flex-1 justify-center pr-2"
      >
        <Text numberOfLines={2}>{client.client_name}</Text>
      </Touchable>
      {columns.map(({ accessorFn, columnDef }, column) => {
        const cell = accessorFn?.(client, shared.row)
        return (
          <GridCell
            // By place, so that a recycled row keeps its views.
            key={column}
            {...shared}
            {...{ client, cell, column }}
            month={String(columnDef.header)}
            selected={selection.has(cell?.id ?? '')}
            hasCursor={cursor === column}
          />
        )
      })}
    </Box>
  )
})
