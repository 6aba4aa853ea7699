import { CsvError, parse } from 'csv-parse/sync'
import { detect } from 'jschardet'
import {
  notASheet,
  rowTooLong,
  unclosedQuote,
  unreadableLetters,
} from '@portal/contract/sheet-refusals'
import { sheetLimits } from '@portal/contract/sheets'
import { unshieldText } from './csv-text'
import { addRow } from './sheet-rows'
import type { SheetRow } from './sheet-rows'

const DELIMITERS = [';', '\t', ',', '|']
const MAX_RECORD_BYTES = 4 * sheetLimits.rowCharacters
/** csv-parse's own cap counts no delimiters. */
const ENDLESS_LINE = new RegExp(`^[^\\r\\n]{${MAX_RECORD_BYTES}}`, 'm')
const SAMPLE_LENGTH = 20_000

/** jschardet's names, and what TextDecoder calls them. */
const ENCODINGS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'windows-1254': 'windows-1254',
}

function decode(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, {
    detectEncodings: Object.keys(ENCODINGS),
  })
  if (!encoding) throw notASheet()
  try {
    const label = ENCODINGS[encoding.toLowerCase()]
    return new TextDecoder(label, { fatal: true }).decode(bytes)
  } catch {
    throw unreadableLetters()
  }
}

/** The mark that splits the most lines, then into the most cells. csv-parse's own guess fails on Turkish letters. */
function findDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/)
  const score = (mark: string): number =>
    lines.reduce((total, line) => total + Math.log(line.split(mark).length), 0)
  return DELIMITERS.reduce((best, mark) =>
    score(mark) > score(best) ? mark : best,
  )
}

/** Excel writes a line of delimiters for every row that was ever formatted, up to a million. */
function withoutBlankEnd(text: string, delimiter: string): string {
  const blank = `${delimiter} \r\n`
  let end = text.length
  while (end > 0 && blank.includes(text.charAt(end - 1))) end -= 1
  return text.slice(0, end)
}

export function readCsv(bytes: Uint8Array): Array<SheetRow> {
  // Excel hides a `sep=;` line, so it takes no row number.
  const text = decode(bytes).replace(/^sep=.\r?\n/i, '')
  // Some programs save a web page under the name of a spreadsheet.
  if (/^\s*<[!?a-z]/i.test(text)) throw notASheet()
  const delimiter = findDelimiter(text)
  const filled = withoutBlankEnd(text, delimiter)
  const endless = filled.search(ENDLESS_LINE)
  if (endless >= 0)
    throw rowTooLong(filled.slice(0, endless).split('\n').length)
  const rows: Array<SheetRow> = []
  let number = 0
  try {
    parse(filled, {
      delimiter,
      max_record_size: MAX_RECORD_BYTES,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: Array<string>) => {
        addRow(rows, ++number, cells.map(unshieldText))
        return null
      },
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const refuse =
      error.code === 'CSV_MAX_RECORD_SIZE' ? rowTooLong : unclosedQuote
    throw refuse(number + 1)
  }
  return rows
}
