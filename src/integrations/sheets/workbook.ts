import { defineWorker } from '../workers/workers'
import type * as worker from './workbook.worker'
import type { Table } from './write-sheet'

const inWorker = defineWorker<typeof worker>({
  name: 'workbook',
  beside: import.meta.url,
})

/** An xlsx file, written off the request thread. */
export function writeWorkbook(table: Table): Promise<Uint8Array> {
  return inWorker('write', table)
}
