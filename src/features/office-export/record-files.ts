import { csvLines } from '#/integrations/sheets/write-sheet'
import type { Column } from '#/db/catalogue'
import type { Cell } from '#/integrations/sheets/write-sheet'
import type { OfficeRecord } from './office-export-store'

type Pages = AsyncIterable<Array<OfficeRecord>>

function cellOf(value: unknown, { type }: Column): Cell {
  if (value === null || typeof value === 'number') return value
  if (typeof value !== 'string') return JSON.stringify(value)
  if (type === 'date') return { day: value }
  return type.startsWith('numeric') ? { money: value } : value
}

/** For Excel. */
export async function* asCsv(
  pages: Pages,
  columns: Array<Column>,
): AsyncIterable<string> {
  yield csvLines([columns.map(({ name }) => name)], { first: true })
  for await (const page of pages) {
    yield csvLines(
      page.map((row) => columns.map((c) => cellOf(row[c.name], c))),
    )
  }
}

/** For another program. */
export async function* asJson(pages: Pages): AsyncIterable<string> {
  let before = '\n'
  yield '['
  for await (const page of pages) {
    yield before + page.map((row) => JSON.stringify(row)).join(',\n')
    before = ',\n'
  }
  yield '\n]\n'
}
