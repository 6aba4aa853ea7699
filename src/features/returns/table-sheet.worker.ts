import { writeSheet } from '#/integrations/sheets/write-sheet'
import type { Table } from '#/integrations/sheets/write-sheet'

export function writeWorkbook(table: Table): Promise<Uint8Array> {
  return writeSheet('xlsx', table)
}
