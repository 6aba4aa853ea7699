import { defineWorker } from '../workers/workers'
import type { SheetFormat } from '@portal/contract/sheets'
import type * as worker from './workbook.worker'
import type { Table } from './write-sheet'

const inWorker = defineWorker<typeof worker>({
  name: 'workbook',
  beside: import.meta.url,
})

/** A spreadsheet file, written off the request thread. */
export function writeWorkbook(
  table: Table,
  format: SheetFormat = 'xlsx',
): Promise<Uint8Array> {
  return inWorker('write', { table, format })
}
