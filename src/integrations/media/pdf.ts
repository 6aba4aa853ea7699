// PDFium blocks its thread: import this from workers only.
import { PDFiumLibrary } from '@hyzyla/pdfium'
import type { PDFiumDocument } from '@hyzyla/pdfium'
import type { Dimensions } from './pixel-limits'

export interface UnreadPdf {
  state: 'locked' | 'damaged'
}

/** RGBA pixels. */
export interface Bitmap extends Dimensions {
  data: Uint8Array
}

let library: ReturnType<typeof PDFiumLibrary.init> | undefined

/** Opens a PDF for the length of `use`, or says why it cannot be opened. */
export async function withPdf<T extends object>(
  bytes: Uint8Array,
  use: (pdf: PDFiumDocument) => T | Promise<T>,
): Promise<(T & { state: 'read' }) | UnreadPdf> {
  const pdfium = await (library ??= PDFiumLibrary.init())
  let pdf: PDFiumDocument | undefined
  try {
    pdf = await pdfium.loadDocument(bytes)
    return { ...(await use(pdf)), state: 'read' }
  } catch (error) {
    // The library tells its errors apart only by their wording.
    const locked = !pdf && /password|security/i.test(String(error))
    return { state: locked ? 'locked' : 'damaged' }
  } finally {
    pdf?.destroy()
  }
}

/** The text of each of the first pages. A scanned page gives an empty string. */
export function pageTexts(
  pdf: PDFiumDocument,
  maxPages: number,
): Array<string> {
  const length = Math.min(pdf.getPageCount(), maxPages)
  return Array.from({ length }, (_, index) => {
    const page = pdf.getPage(index)
    try {
      return page.getText()
    } finally {
      // The library frees a page only after drawing it.
      page['module']._FPDF_ClosePage(page['pageIdx'])
    }
  })
}

/** Draws a page (0 is the first) on white, `longestSide` pixels high or wide. */
export async function drawPage(
  pdf: PDFiumDocument,
  index: number,
  longestSide: number,
): Promise<Bitmap> {
  const page = pdf.getPage(index)
  const { originalWidth, originalHeight } = page.getOriginalSize()
  const scale = longestSide / Math.max(originalWidth, originalHeight)
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    scale: 1,
    render: 'bitmap',
  })
  return { data, width, height }
}
