import { emptySheet, oldWorkbook } from '@portal/contract/sheet-refusals'
import type { SheetRow } from './sheet-rows'

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')
const XLS_SIGNATURE = Buffer.from('d0cf11e0', 'hex')

/** Loads only the reader that it needs, because a worker may have started for this one file. */
async function readByContent(bytes: Buffer): Promise<Array<Array<SheetRow>>> {
  const signature = bytes.subarray(0, 4)
  if (signature.equals(XLS_SIGNATURE)) throw oldWorkbook()
  if (signature.equals(ZIP_SIGNATURE)) {
    const { readXlsx } = await import('./read-xlsx')
    return readXlsx(bytes)
  }
  const { readCsv } = await import('./read-csv')
  return [readCsv(bytes)]
}

/** The sheets of an xlsx or CSV file that have rows, as text, without their blank rows. */
export async function readSheets(
  bytes: Buffer,
): Promise<Array<Array<SheetRow>>> {
  const sheets = bytes.length > 0 ? await readByContent(bytes) : []
  const filled = sheets.filter((rows) => rows.length > 0)
  if (filled.length === 0) throw emptySheet()
  return filled
}
