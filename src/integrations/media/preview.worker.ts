import { openBitmap, openImage, toJpeg } from './image'
import { drawPage, pageTexts, withPdf } from './pdf'
import { bytesOf } from './source'
import type { UnreadPdf } from './pdf'
import type { Source } from './source'

const THUMBNAIL_SIDE = 320
const THUMBNAIL_QUALITY = 72
const MAX_TEXT_PAGES = 200

export type Preview =
  | UnreadPdf
  | {
      state: 'read'
      /** A JPEG. */
      thumbnail: Uint8Array
      pageCount: number | null
      text: string
    }

export async function previewImage(source: Source): Promise<Preview> {
  const bytes = await bytesOf(source)
  try {
    const small = openImage(bytes).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    const thumbnail = await toJpeg(small, THUMBNAIL_QUALITY)
    return { state: 'read', thumbnail, pageCount: null, text: '' }
  } catch {
    return { state: 'damaged' }
  }
}

export async function previewPdf(source: Source): Promise<Preview> {
  return withPdf(await bytesOf(source), async (pdf) => {
    const firstPage = openBitmap(await drawPage(pdf, 0, THUMBNAIL_SIDE))
    return {
      thumbnail: await toJpeg(firstPage, THUMBNAIL_QUALITY),
      pageCount: pdf.getPageCount(),
      text: pageTexts(pdf, MAX_TEXT_PAGES).join('\n'),
    }
  })
}
