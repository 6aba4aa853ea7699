import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { readInvoiceQr } from '@portal/domain/invoice-qr'
import type { ScannedInvoice } from '@portal/domain/invoice-qr'
import type { Sharp } from 'sharp'

/** A code that is missed at one size is often found at another. */
const SIDES = [2400, 1400, 3600, 900]

// Without its binary in hand, the library would fetch it from the internet.
const wasm = readFileSync(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
)
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } })

/** The e-invoices whose QR codes are in a picture. */
export async function invoicesIn(
  picture: Sharp,
): Promise<Array<ScannedInvoice>> {
  for (const side of SIDES) {
    const { data, info } = await picture
      .clone()
      .resize(side, side, { fit: 'inside' })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
    const pixels = { ...info, data: new Uint8ClampedArray(data) }
    const codes = await readBarcodes(pixels, { formats: ['QRCode'] })
    const invoices = codes.flatMap(({ text }) => readInvoiceQr(text) ?? [])
    if (invoices.length > 0) return invoices
  }
  return []
}
