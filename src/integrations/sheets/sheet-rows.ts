import {
  rowTooLong,
  tooManyColumns,
  tooManyRows,
} from '@portal/contract/sheet-refusals'
import { sheetLimits } from '@portal/contract/sheets'

export interface SheetRow {
  /** As Excel shows it, from 1. */
  number: number
  cells: Array<string>
}

/** Titles and a header may stand above the rows that count towards the limit. */
export const HEADING_ROWS = 30
/** Leaves room for blank rows between the filled ones. */
export const LAST_FILLED_ROW = 3 * sheetLimits.rows

/** Control characters other than tabs and line breaks, such as the padding of old programs. */
const UNPRINTABLE = /[^\P{Control}\t\n\r]/gu

/** Adds a row to a sheet, unless it is blank or takes the sheet past its limits. */
export function addRow(
  rows: Array<SheetRow>,
  number: number,
  rawCells: Array<string>,
): void {
  const length = rawCells.reduce((total, cell) => total + cell.length, 0)
  if (length > sheetLimits.rowCharacters) throw rowTooLong(number)
  if (number > LAST_FILLED_ROW) throw tooManyRows()
  const trimmed = rawCells.map((cell) => cell.replace(UNPRINTABLE, '').trim())
  const width = trimmed.findLastIndex((cell) => cell !== '') + 1
  if (width === 0) return
  if (width > sheetLimits.columns) throw tooManyColumns()
  if (rows.length >= sheetLimits.rows + HEADING_ROWS) throw tooManyRows()
  rows.push({ number, cells: trimmed.slice(0, width) })
}
