import { memo, useCallback, useState } from 'react'
import { View } from 'react-native'
import { getReturnTotals, listReturns } from '@portal/contract/return-table'
import { PagedList } from '@/components/data/paged-list'
import { usePagedRead, useRead } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { today } from '@/lib/i18n'
import { useApi } from '@/lib/session'
import { useStable } from '@/lib/use-stable'
import { CellSheet } from '../cell/cell-sheet'
import { readAllPages } from '../read-all-pages'
import { GridHeading } from './grid-heading'
import { GridRow } from './grid-row'
import { useTableText } from './table-text'
import { useGridActions } from './use-grid-actions'
import { monthsFitting, useGridColumns } from './use-grid-columns'
import type { ReactNode } from 'react'
import type { TableFilters, TableRow } from '@portal/contract/return-table'
import type { Period } from '@portal/domain/days'
import type { OpenedCell } from '../cell/cell-sheet'
import type { CellSelection } from '../cell/use-cell-selection'
import type { TableView } from './use-table-view'

interface ReturnGridProps {
  view: TableView
  filters: TableFilters
  selection: CellSelection
  empty: ReactNode
}

const PAGE_PADDING = 16
const CELL_WIDTH = { least: 44, most: 64 }

const Grid = memo(function PlainGrid({
  view,
  filters,
  selection,
  empty,
  width,
  onOpen,
}: ReturnGridProps & {
  width: number
  onOpen: (cell: OpenedCell) => void
}): ReactNode {
  const t = useTableText()
  const api = useApi()
  const rows = usePagedRead(listReturns, { query: filters })
  const totals = useRead(getReturnTotals, { query: filters })
  const span = monthsFitting(width)
  const columns = useGridColumns(rows.items, view.period, span)
  const cellWidth = Math.min(
    Math.max(Math.floor(width / (span + 4)), CELL_WIDTH.least),
    CELL_WIDTH.most,
  )
  const { actions, cursor } = useGridActions({
    last: { row: rows.items.length - 1, column: span - 1 },
    firstColumn: columns.findIndex(({ id }) => id === view.period),
    selection,
    onOpen,
  })

  const day = today()
  const renderRow = useCallback(
    (client: TableRow, row: number) => (
      <GridRow
        {...{ client, row, columns, actions }}
        today={day}
        rowWidth={width - 2 * PAGE_PADDING}
        width={cellWidth}
        selection={selection.cells}
        cursor={cursor.row === row ? cursor.column : undefined}
      />
    ),
    [
      columns,
      actions,
      day,
      width,
      cellWidth,
      selection.cells,
      cursor.row,
      cursor.column,
    ],
  )

  async function togglePending(period: Period): Promise<void> {
    const all = await readAllPages((page) =>
      api.call(listReturns, { query: { ...filters, ...page } }),
    )
    const pending = all
      .flatMap((row) => row.cells)
      .filter((cell) => cell.period === period && cell.status === 'pending')
    if (pending.length === 0) toast.show(t('nonePending'))
    selection.set(
      pending,
      pending.some((cell) => !selection.cells.has(cell.id)),
    )
  }
  const pressHeading = useStable(
    (period: Period) => void togglePending(period).catch(toast.error),
  )

  return (
    <>
      <View className="z-10 -mb-1 bg-paper px-4">
        <GridHeading
          view={view}
          columns={columns}
          totals={totals.data?.items}
          width={cellWidth}
          onPress={pressHeading}
        />
      </View>
      <PagedList
        flush
        query={rows}
        keyOf={(client) => client.client_id}
        empty={empty}
        renderItem={renderRow}
      />
    </>
  )
})

/** Clients by months. The headings stand above the list, of which only the visible rows are drawn. */
export function ReturnGrid(props: ReturnGridProps): ReactNode {
  const [width, setWidth] = useState<number>()
  // Here, so that opening a cell does not redraw the grid.
  const [opened, setOpened] = useState<OpenedCell>()
  // Another type or year starts afresh: the last one's cells must not stand in for it.
  const sheet = `${props.filters.type} ${props.filters.year}`
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {width !== undefined && (
        <Grid key={sheet} {...props} width={width} onOpen={setOpened} />
      )}
      {opened && (
        <CellSheet cell={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  )
}
