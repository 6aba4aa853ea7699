import { readFile } from 'node:fs/promises'
import { noClientRows, noNumberColumn } from '@portal/contract/client-import'
import { tooManyRows } from '@portal/contract/sheet-refusals'
import { sheetLimits } from '@portal/contract/sheets'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { findLayout, hasNumberColumn } from './find-columns'
import { readRow } from './read-row'
import type {
  ImportColumn,
  ImportOptions,
} from '@portal/contract/client-import'
import type { ListedClient } from './read-row'

export interface ClientList {
  columns: Array<ImportColumn>
  clients: Array<ListedClient>
  unreadSheets: number
}

export async function readClientList(input: {
  path: string
  columns?: ImportOptions['columns']
}): Promise<ClientList> {
  const sheets = await readSheets(await readFile(input.path))
  const { columns, rows } = findLayout(sheets, input.columns)
  if (rows.length > sheetLimits.rows) throw tooManyRows()
  if (!hasNumberColumn(columns.map(({ field }) => field))) {
    throw noNumberColumn().with({ columns })
  }
  // A row with only its serial number, say, holds no client.
  const filled = rows.filter(({ cells }) =>
    cells.some((cell, index) => cell && columns[index]?.field),
  )
  if (filled.length === 0) throw noClientRows()
  return {
    columns,
    clients: filled.map((row) => readRow(row, columns)),
    unreadSheets: sheets.length - 1,
  }
}
