import { writeSheet } from './write-sheet'
import type { SheetFormat } from '@portal/contract/sheets'
import type { Table } from './write-sheet'

export function write(input: {
  table: Table
  format: SheetFormat
}): Promise<Uint8Array> {
  return writeSheet(input.format, input.table)
}
