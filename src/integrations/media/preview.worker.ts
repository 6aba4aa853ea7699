import { openBitmap, openImage, toJpeg } from './image'
import { drawPage, pageTexts, withPdf } from './pdf'
import { bytesOf } from './source'
import type { Sharp } from 'sharp'
import type { UnreadPdf } from './pdf'
import type { Source } from './source'

const THUMBNAIL = { width: 320, height: 480 }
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

/** A long till receipt shows its top, since the whole of it would be a thin strip. */
async function thumbnailOf(image: Sharp): Promise<Uint8Array> {
  const { width, height } = (await image.metadata()).autoOrient
  const isLong = height / width > THUMBNAIL.height / THUMBNAIL.width
  const small = image.resize({
    ...THUMBNAIL,
    fit: isLong ? 'cover' : 'inside',
    position: 'top',
    withoutEnlargement: true,
  })
  return toJpeg(small, THUMBNAIL_QUALITY)
}

export async function previewImage(source: Source): Promise<Preview> {
  const bytes = await bytesOf(source)
  try {
    const thumbnail = await thumbnailOf(openImage(bytes))
    return { state: 'read', thumbnail, pageCount: null, text: '' }
  } catch {
    return { state: 'damaged' }
  }
}

export async function previewPdf(source: Source): Promise<Preview> {
  return withPdf(await bytesOf(source), async (pdf) => {
    const firstPage = openBitmap(await drawPage(pdf, 0, THUMBNAIL.height))
    return {
      thumbnail: await thumbnailOf(firstPage),
      pageCount: pdf.getPageCount(),
      text: pageTexts(pdf, MAX_TEXT_PAGES).join('\n'),
    }
  })
}
