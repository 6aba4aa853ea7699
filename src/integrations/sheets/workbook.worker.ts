import { writeSheet } from './write-sheet'
import type { Table } from './write-sheet'

export function write(table: Table): Promise<Uint8Array> {
  return writeSheet('xlsx', table)
}
