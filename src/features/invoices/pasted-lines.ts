import { parse } from 'csv-parse/sync'
import { MAX_INVOICE_LINES, tooManyLines } from '@portal/contract/invoices'
import { blankCells } from '@portal/domain/invoice-cells'
import { readAmount } from '@portal/domain/money'
import { draftFrom } from './draft'
import {
  cellsByLabel,
  cellsInOrder,
  cellsUnder,
  readHeader,
} from './pasted-columns'
import type { InvoiceDraft } from '@portal/contract/invoices'
import type { InvoiceCells } from '@portal/domain/invoice-cells'
import type { Columns } from './pasted-columns'

const DELIMITERS = ['\t', ';', '|', ',']
const MAX_LINE_LENGTH = 2000
/** Room for a header and the titles above it. */
const HEAD_LINES = 20

export interface PastedLines {
  drafts: Array<InvoiceDraft>
  /** Lines above the header that are no invoices. */
  titles: Array<string>
}

interface Row {
  cells: Array<string>
  raw: string
}

/** The mark that splits the most lines. A comma may be decimal, so it comes last. */
function delimiterOf(lines: Array<string>): string {
  const counts = DELIMITERS.map(
    (mark) => lines.filter((line) => line.split(mark, 3).length === 3).length,
  )
  const most = Math.max(...counts.slice(0, -1))
  return most > 0 ? (DELIMITERS[counts.indexOf(most)] ?? ',') : ','
}

function splitRows(lines: Array<string>, delimiter: string): Array<Row> {
  const split = (quote: string | false): Array<Row> =>
    (
      parse(lines.join('\n'), {
        delimiter,
        quote,
        record_delimiter: '\n',
        raw: true,
        relax_quotes: true,
        relax_column_count: true,
        skip_records_with_error: true,
      }) as unknown as Array<{ record: Array<string>; raw: string }>
    ).map(({ record, raw }) => ({
      cells: record.map((cell) => cell.trim()),
      raw: raw.replace(/\n$/, ''),
    }))
  // A quotation mark left open would swallow the lines after it.
  const quoted = split('"')
  const whole =
    quoted.map((row) => row.raw).join('\n') === lines.join('\n') &&
    !quoted.some(({ cells }) =>
      cells.some((cell) => cell.includes('\n') && cell.includes(delimiter)),
    )
  return whole ? quoted : split(false)
}

/** English Excel writes 8/27/2024. One such date shows how to read 1/2/2024 beside it. */
function dayFirst(lines: Array<InvoiceCells>): Array<InvoiceCells> {
  const SLASHED = /^(\d\d?)\/(\d\d?)\//
  const dates = lines.map(({ date }) => SLASHED.exec(date))
  const beyondMonths = (part: 1 | 2): boolean =>
    dates.some((date) => Number(date?.[part]) > 12)
  if (!beyondMonths(2) || beyondMonths(1)) return lines
  return lines.map((line) => ({
    ...line,
    date: line.date.replace(SLASHED, '$2/$1/'),
  }))
}

function isInvoiceRow({ cells, raw }: Row): boolean {
  if (raw.length > MAX_LINE_LENGTH) return false
  const amounts = cells.filter((cell) => readAmount(cell) !== null).length
  return (
    amounts >= 2 ||
    (amounts === 1 && cells.length >= 4) ||
    cellsByLabel(raw) !== null
  )
}

function cellsOfRow(row: Row, columns: Columns | null): InvoiceCells | null {
  if (row.raw.length > MAX_LINE_LENGTH) return null
  return columns
    ? cellsUnder(columns, row.cells)
    : (cellsByLabel(row.raw) ?? cellsInOrder(row.cells))
}

/**
 * Reads lines copied from a spreadsheet or typed with semicolons. Each line
 * gives one draft, readable or not. Null where the text holds no invoice line.
 */
export function readPastedLines(text: string): PastedLines | null {
  const lines = text
    .normalize('NFC')
    .replace(/^\ufeff/, '')
    .split(/\r\n?|\n/)
    .filter((line) => /[^\s;|,"]/.test(line))
  if (lines.length > MAX_INVOICE_LINES + HEAD_LINES) throw tooManyLines()
  const rows = splitRows(lines, delimiterOf(lines))
  if (!rows.some(isInvoiceRow)) return null

  const headers = rows.map(({ cells, raw }) =>
    raw.length > MAX_LINE_LENGTH ? null : readHeader(cells),
  )
  const firstHeader = headers.findIndex(Boolean)
  const titles: Array<string> = []
  const read: Array<{ cells: InvoiceCells; origin: string }> = []
  let columns: Columns | null = null
  for (const [at, row] of rows.entries()) {
    if (headers[at]) columns = headers[at]
    else if (at < firstHeader && !isInvoiceRow(row)) {
      titles.push(row.cells.filter(Boolean).join(' '))
    } else {
      const cells = cellsOfRow(row, columns) ?? blankCells
      read.push({ cells, origin: row.raw })
    }
  }
  if (read.length > MAX_INVOICE_LINES) throw tooManyLines()
  const drafts = dayFirst(read.map(({ cells }) => cells)).map((cells, at) =>
    draftFrom(cells, { origin: read[at]?.origin ?? '', read_from: 'text' }),
  )
  return { drafts, titles }
}
