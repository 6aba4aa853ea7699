// For workers only: decoding takes time and memory.
import sharp from 'sharp'
import { MAX_PIXELS } from './pixel-limits'
import type { Sharp } from 'sharp'
import type { Bitmap } from './pdf'

sharp.cache(false)
sharp.concurrency(1)

/** A JPEG or PNG, upright. A file that was cut short shows as far as it goes. */
export function openImage(source: string | Uint8Array): Sharp {
  return sharp(source, {
    autoOrient: true,
    failOn: 'none',
    limitInputPixels: MAX_PIXELS,
  })
}

export function openBitmap({ data, width, height }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } })
}

/** Keeps no metadata, so no location either. */
export function toJpeg(image: Sharp, quality: number): Promise<Uint8Array> {
  return image.flatten({ background: 'white' }).jpeg({ quality }).toBuffer()
}
