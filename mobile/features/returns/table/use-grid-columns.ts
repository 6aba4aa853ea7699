import {
  createColumnHelper,
  getCoreRowModel,
  useReactTable,
} from '@tanstack/react-table'
import { useMemo } from 'react'
import { monthOf, yearOf } from '@portal/domain/days'
import { periodsOfYear } from '@portal/domain/return-periods'
import { useFormat } from '@/lib/i18n'
import type { Column } from '@tanstack/react-table'
import type { TableRow } from '@portal/contract/return-table'
import type { Cell } from '@portal/contract/returns'
import type { Period } from '@portal/domain/days'

/** Its id is the period, and its header the period in words. */
export type MonthColumn = Column<TableRow, Cell | undefined>

const column = createColumnHelper<TableRow>()

/** A year, half of one or a quarter: as many months as fit beside the names, so that nothing scrolls sideways. */
export function monthsFitting(width: number): number {
  if (width >= 740) return 12
  return width >= 520 ? 6 : 3
}

/**
 * Of a column for each month of the year, the `span` around `period`. Rows are read through
 * these: the table's own row model would be built afresh, whole, for each page that loads.
 */
export function useGridColumns(
  rows: Array<TableRow>,
  period: Period,
  span: number,
): Array<MonthColumn> {
  const format = useFormat()
  const year = yearOf(period)
  const block = Math.ceil(monthOf(period) / span)
  const columns = useMemo(
    () =>
      periodsOfYear(year).map((id) =>
        column.accessor((row) => row.cells.find((cell) => cell.period === id), {
          id,
          header: format.period(id),
        }),
      ),
    [year, format],
  )
  const columnVisibility = useMemo(
    () =>
      Object.fromEntries(
        periodsOfYear(year).map((id) => [
          id,
          Math.ceil(monthOf(id) / span) === block,
        ]),
      ),
    [year, span, block],
  )
  return useReactTable({
    data: rows,
    columns,
    getCoreRowModel: getCoreRowModel(),
    state: { columnVisibility },
    autoResetAll: false,
  }).getVisibleLeafColumns() as Array<MonthColumn>
}
