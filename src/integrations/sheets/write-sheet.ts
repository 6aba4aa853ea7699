import { stringify } from 'csv-stringify/sync'
import writeExcelFile from 'write-excel-file/node'
import { writeDay } from '@portal/domain/day-text'
import { shieldText } from './csv-text'
import type { Cell as WorkbookCell } from 'write-excel-file/node'
import type { SheetFormat } from '@portal/contract/sheets'
import type { Day } from '@portal/domain/days'

/** A string always stays text. `money` is a decimal string. */
export type Cell = string | number | null | { money: string } | { day: Day }

export interface Table {
  /** The workbook's tab: at most 31 characters, none of `\ / ? * : [ ]`. */
  name: string
  header: Array<string>
  rows: Array<Array<Cell>>
}

const COLUMN_WIDTH = { least: 12, most: 60 }

/** As Turkish Excel writes values: decimal commas, and the day first. */
function shown(cell: Cell): string {
  if (cell === null) return ''
  if (typeof cell === 'string') return cell
  if (typeof cell === 'number') return String(cell).replace('.', ',')
  return 'money' in cell ? cell.money.replace('.', ',') : writeDay(cell.day)
}

/** Part of a CSV file. The first part carries the byte-order mark. */
export function csvLines(rows: Table['rows'], { first = false } = {}): string {
  const lines = rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'string' ? shieldText(cell) : shown(cell),
    ),
  )
  return stringify(lines, {
    bom: first,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n,\t]/,
  })
}

function writeCsv({ header, rows }: Table): Buffer {
  return Buffer.from(csvLines([header, ...rows], { first: true }))
}

function toWorkbookCell(cell: Cell): WorkbookCell {
  if (cell === null || typeof cell === 'number') return cell
  if (typeof cell === 'string') {
    // A workbook reads `_x0041_` as the letter A unless its first mark is escaped.
    const value = cell.replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_')
    return { value, type: String, format: '@' }
  }
  return 'money' in cell
    ? { value: Number(cell.money), type: Number, format: '#,##0.00' }
    : { value: new Date(cell.day), type: Date, format: 'dd.mm.yyyy' }
}

function writeXlsx({ name, header, rows }: Table): Promise<Buffer> {
  const columns = header.map((title, index) => {
    const longest = rows.reduce(
      (length, row) => Math.max(length, shown(row[index] ?? null).length),
      Math.max(title.length, COLUMN_WIDTH.least),
    )
    return { width: Math.min(longest + 2, COLUMN_WIDTH.most) }
  })
  return writeExcelFile(
    [
      header.map((value) => ({ value, fontWeight: 'bold' as const })),
      ...rows.map((row) => row.map(toWorkbookCell)),
    ],
    { sheet: name, columns, stickyRowsCount: 1 },
  ).toBuffer()
}

/** A file that Turkish Excel opens as it is. CSV is UTF-8 with a byte-order mark and semicolons. */
export async function writeSheet(
  format: SheetFormat,
  table: Table,
): Promise<Buffer> {
  return format === 'csv' ? writeCsv(table) : writeXlsx(table)
}
