import { defineWorker } from '../workers/workers'
import { MAX_PIXELS, refuseAbove } from './pixel-limits'
import type * as heic from './heic.worker'
import type { Dimensions } from './pixel-limits'
import type * as preview from './preview.worker'
import type { Source } from './source'

// A 12-megapixel HEIC takes up to half a gigabyte: one at a time, and not kept for long.
const inHeicWorker = defineWorker<typeof heic>({
  name: 'heic',
  beside: import.meta.url,
  idleMs: 5_000,
})
const inPreviewWorker = defineWorker<typeof preview>({
  name: 'preview',
  beside: import.meta.url,
})

/** An upright JPEG without location. Refuses a damaged or oversized photo by name. */
export function heicToJpeg(
  source: Source,
  fileName: string,
  atTurn?: () => void,
): Promise<Uint8Array> {
  return inHeicWorker('convert', { source, fileName }, atTurn)
}

/** A thumbnail, with a PDF's page count and text, or the reason why there is none. */
export function previewOf(
  source: Source,
  kind: 'image' | 'pdf',
): Promise<preview.Preview> {
  return inPreviewWorker(kind === 'pdf' ? 'previewPdf' : 'previewImage', source)
}

/** A PNG states its size at a fixed place, even when the rest of it is missing. */
function pngSize(head: Buffer): Dimensions | undefined {
  if (head.length < 24 || head.toString('latin1', 12, 16) !== 'IHDR') return
  return { width: head.readUInt32BE(16), height: head.readUInt32BE(20) }
}

async function headerSize(source: Source): Promise<Dimensions | undefined> {
  const { default: sharp } = await import('sharp')
  // The cache would hold the file open after it is moved or removed.
  sharp.cache(false)
  return sharp(source, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(() => undefined)
}

/** Reads a JPEG's or PNG's header only. One that cannot be read passes: it decodes to nothing. */
export async function refuseHugeImage(
  source: Source,
  file: { name: string; head: Buffer },
): Promise<void> {
  const size = pngSize(file.head) ?? (await headerSize(source))
  if (size) refuseAbove(MAX_PIXELS, file.name, size)
}
