import { readReceiptText } from '@portal/domain/receipt-text'
import { openBitmap, openImage } from '#/integrations/media/image'
import { drawPage, withPdf } from '#/integrations/media/pdf'
import { bytesOf } from '#/integrations/media/source'
import { textIn } from './ocr'
import { invoicesIn } from './qr'
import type { InvoiceCells } from '@portal/domain/invoice-cells'
import type { ScannedInvoice } from '@portal/domain/invoice-qr'
import type { Source } from '#/integrations/media/source'
import type { Sharp } from 'sharp'

const PAGE_SIDE = 2400

/** What one photo or page holds. */
export type PageScan =
  | { by: 'qr'; invoices: Array<ScannedInvoice> }
  | { by: 'ocr'; lines: Array<InvoiceCells> }

export type FileScan =
  | { state: 'read'; pages: Array<PageScan> }
  | { state: 'locked' | 'damaged' | 'too_long' }

async function scanPicture(picture: Sharp): Promise<PageScan> {
  const invoices = await invoicesIn(picture)
  return invoices.length > 0
    ? { by: 'qr', invoices }
    : { by: 'ocr', lines: readReceiptText(await textIn(picture)) }
}

export async function scanImage(source: Source): Promise<FileScan> {
  const picture = openImage(await bytesOf(source))
  const opens = await picture
    .clone()
    .resize(1, 1)
    .toBuffer()
    .catch(() => null)
  return opens
    ? { state: 'read', pages: [await scanPicture(picture)] }
    : { state: 'damaged' }
}

export async function scanPdf(input: {
  source: Source
  maxPages: number
}): Promise<FileScan> {
  const scan = await withPdf(await bytesOf(input.source), async (pdf) => {
    if (pdf.getPageCount() > input.maxPages) return { pages: null }
    const pages: Array<PageScan> = []
    for (let index = 0; index < pdf.getPageCount(); index++) {
      const page = openBitmap(await drawPage(pdf, index, PAGE_SIDE))
      pages.push(await scanPicture(page))
    }
    return { pages }
  })
  if (scan.state !== 'read') return scan
  return scan.pages
    ? { state: 'read', pages: scan.pages }
    : { state: 'too_long' }
}
