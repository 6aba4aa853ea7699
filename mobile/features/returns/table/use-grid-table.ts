import {
  createColumnHelper,
  getCoreRowModel,
  useReactTable,
} from '@tanstack/react-table'
import { useMemo } from 'react'
import { monthOf, yearOf } from '@portal/domain/days'
import { periodsOfYear } from '@portal/domain/return-periods'
import type { Table } from '@tanstack/react-table'
import type { TableRow } from '@portal/contract/return-table'
import type { Period } from '@portal/domain/days'

const column = createColumnHelper<TableRow>()
const getRowId = (row: TableRow): string => row.client_id

/** A year, half of one or a quarter: as many months as fit beside the names, so that nothing scrolls sideways. */
export function monthsFitting(width: number): number {
  if (width >= 740) return 12
  return width >= 520 ? 6 : 3
}

/** A column for each month of the year, of which the `span` months around `period` are visible. */
export function useGridTable(
  rows: Array<TableRow>,
  period: Period,
  span: number,
): Table<TableRow> {
  const year = yearOf(period)
  const block = Math.ceil(monthOf(period) / span)
  const columns = useMemo(
    () =>
      periodsOfYear(year).map((id) =>
        column.accessor((row) => row.cells.find((cell) => cell.period === id), {
          id,
        }),
      ),
    [year],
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
    getRowId,
    getCoreRowModel: getCoreRowModel(),
    state: { columnVisibility },
    autoResetAll: false,
  })
}
