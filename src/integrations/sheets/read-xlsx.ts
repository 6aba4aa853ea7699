import { text as readText } from 'node:stream/consumers'
import { isValid } from 'date-fns/isValid'
import readWorkbook from 'read-excel-file/universal'
import { fromBufferPromise } from 'yauzl'
import { Refusal } from '@portal/contract/refusal'
import {
  damagedWorkbook,
  tooManyColumns,
  tooManyRows,
  unpacksTooLarge,
} from '@portal/contract/sheet-refusals'
import { sheetLimits } from '@portal/contract/sheets'
import { LAST_FILLED_ROW, addRow } from './sheet-rows'
import type { SheetRow } from './sheet-rows'

const EXCEL_ROWS = 1_048_576

const ROW_TAG = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]*)/g
const CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*>/g

const columnNumber = (letters: string): number =>
  [...letters].reduce(
    (total, letter) => total * 26 + parseInt(letter, 36) - 9,
    0,
  )

/** The reader fills the whole rectangle up to the furthest value, so one stray cell can cost gigabytes. */
function checkExtent(xml: string): void {
  for (const [, row] of xml.matchAll(ROW_TAG)) {
    if (Number(row) > EXCEL_ROWS) throw tooManyRows()
  }
  for (const [tag, letters = '', row] of xml.matchAll(CELL_TAG)) {
    if (tag.endsWith('/>')) continue
    if (Number(row) > LAST_FILLED_ROW) throw tooManyRows()
    if (columnNumber(letters) > sheetLimits.columns) throw tooManyColumns()
  }
}

/** yauzl refuses an entry that unpacks to more than it declares. */
async function checkSize(bytes: Buffer): Promise<void> {
  const zip = await fromBufferPromise(bytes)
  let unpacked = 0
  for await (const entry of zip.eachEntry()) {
    if (!/\.xml(\.rels)?$/.test(entry.fileName)) continue
    unpacked += entry.uncompressedSize
    if (unpacked > sheetLimits.unpackedBytes) throw unpacksTooLarge()
    checkExtent(await readText(await zip.openReadStreamPromise(entry)))
  }
}

function cellText(value: unknown): string {
  const isDay = value instanceof Date && isValid(value)
  return isDay ? value.toISOString().slice(0, 10) : String(value ?? '')
}

/** The rows of each of the workbook's sheets. A date cell reads as `YYYY-MM-DD`. */
export async function readXlsx(bytes: Buffer): Promise<Array<Array<SheetRow>>> {
  try {
    await checkSize(bytes)
    const sheets = await readWorkbook(bytes)
    return sheets.map(({ data }) => {
      const rows: Array<SheetRow> = []
      data.forEach((cells, index) =>
        addRow(rows, index + 1, cells.map(cellText)),
      )
      return rows
    })
  } catch (error) {
    throw error instanceof Refusal ? error : damagedWorkbook()
  }
}
