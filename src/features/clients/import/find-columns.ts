import { HEADING_ROWS } from '#/integrations/sheets/sheet-rows'
import { bareWord, columnWords, meaningIn } from './sheet-words'
import type { ImportColumn, ImportField } from '@portal/contract/client-import'
import type { SheetRow } from '#/integrations/sheets/sheet-rows'

type Fields = Array<ImportField | null>

interface Layout {
  columns: Array<ImportColumn>
  /** The rows below the header. */
  rows: Array<SheetRow>
}

const SHORT_NAME_TITLES = ['kisaad', 'kisaadi', 'kisaunvan', 'shortname']
/** A number column and one more. A lone "Vergi No" may be a label on a cover sheet. */
const CONVINCING_SCORE = 3
const SHOWN_LENGTH = 80

const fieldNamed = meaningIn(columnWords)

function matchTitles(titles: Array<string>): Fields {
  const fields = titles.map(
    (title) =>
      fieldNamed(title) ?? fieldNamed(title.replace(/\([^()]*\)/g, '')) ?? null,
  )
  if (fields.includes('name') || fields.includes('last_name')) return fields
  const standIn = fields.includes('first_name')
    ? fields.indexOf('first_name')
    : titles.findIndex((title) => SHORT_NAME_TITLES.includes(bareWord(title)))
  return standIn < 0 ? fields : fields.with(standIn, 'name')
}

export function hasNumberColumn(fields: Fields): boolean {
  return fields.includes('tax_no') || fields.includes('national_id')
}

const holdsNumber = ({ cells }: SheetRow): boolean =>
  cells.some((cell) => /^\d{8,11}$/.test(cell))

interface Header {
  sheet: Array<SheetRow>
  /** -1 for a list that starts with its first client. */
  index: number
}

/** The row with the most known titles. Where none is known, the widest row above the first number. */
function findHeader(sheets: Array<Array<SheetRow>>): Header {
  let best: Header | undefined
  let bestScore = 1
  for (const sheet of sheets) {
    for (const [index, { cells }] of sheet.slice(0, HEADING_ROWS).entries()) {
      const fields = matchTitles(cells)
      const score =
        new Set(fields.filter(Boolean)).size + Number(hasNumberColumn(fields))
      if (score > bestScore) [best, bestScore] = [{ sheet, index }, score]
    }
    if (bestScore >= CONVINCING_SCORE) break
  }
  if (best) return best
  const [sheet = []] = sheets
  const top = sheet.slice(0, HEADING_ROWS)
  const above = top.slice(
    0,
    top.some(holdsNumber) ? top.findIndex(holdsNumber) : undefined,
  )
  const widths = above.map(({ cells }) => cells.length)
  return { sheet, index: widths.indexOf(Math.max(...widths)) }
}

/** Finds the list in a file and what each column holds, unless `chosen` says so. */
export function findLayout(
  sheets: Array<Array<SheetRow>>,
  chosen?: Fields,
): Layout {
  const { sheet, index } = findHeader(sheets)
  const titles = sheet[index]?.cells ?? []
  // A printed report repeats its header on every page.
  const header = titles.join('\t')
  const rows = sheet
    .slice(index + 1)
    .filter(({ cells }) => cells.join('\t') !== header)
  const fields = chosen ?? matchTitles(titles)
  const width = rows.reduce(
    (most, { cells }) => Math.max(most, cells.length),
    titles.length,
  )
  const columns = Array.from({ length: width }, (_, column) => ({
    title: (titles[column] ?? '').slice(0, SHOWN_LENGTH),
    sample: (
      rows.find(({ cells }) => cells[column])?.cells[column] ?? ''
    ).slice(0, SHOWN_LENGTH),
    field: fields[column] ?? null,
  }))
  return { columns, rows }
}
