import { refusal } from '@portal/contract/refusal'

/** Above a 108-megapixel phone camera, and an A4 page scanned at 1,000 dpi. */
export const MAX_PIXELS = 120_000_000
/** A HEIC is decoded whole. This is above an iPhone's 48 megapixels. */
export const MAX_HEIC_PIXELS = 52_000_000

export interface Dimensions {
  width: number
  height: number
}

const tooManyPixels = refusal(
  413,
  'too_many_pixels',
  (name: string, { width, height }: Dimensions, limit: number) => ({
    en: `“${name}” is ${width} × ${height} pixels. The limit is ${limit / 1e6} megapixels.`,
    tr: `“${name}” ${width} × ${height} piksel. En çok ${limit / 1e6} megapiksel olabilir.`,
  }),
)

export function refuseAbove(
  limit: number,
  fileName: string,
  size: Dimensions,
): void {
  if (size.width * size.height > limit) {
    throw tooManyPixels(fileName, size, limit)
  }
}
