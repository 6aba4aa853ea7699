import { release } from './file-bytes'
import { openPhoto } from './photo-codec'
import type { LocalFile } from './local-file'

const ENOUGH_BYTES = 600 * 1024

/**
 * Tried in turn. They limit the area, not the longer side, so that a long
 * receipt keeps its small print. The last is still 170 dots an inch on A4.
 */
const attempts = [
  { pixels: 4_000_000, quality: 0.8 },
  { pixels: 4_000_000, quality: 0.6 },
  { pixels: 2_800_000, quality: 0.5 },
]

/** An upright JPEG of about half a megabyte, without location. Null where this device cannot read the photo. */
export async function shrinkPhoto(
  original: LocalFile,
): Promise<LocalFile | null> {
  const photo = await openPhoto(original).catch(() => null)
  if (!photo) return null
  const name = `${original.name.replace(/\.\w{3,4}$/, '')}.jpg`
  let shrunk: LocalFile | null = null
  try {
    for (const { pixels, quality } of attempts) {
      if (shrunk) release(shrunk)
      const scale = Math.min(
        1,
        Math.sqrt(pixels / (photo.width * photo.height)),
      )
      shrunk = await photo.toJpeg(name, Math.ceil(photo.width * scale), quality)
      if (shrunk.size <= ENOUGH_BYTES) break
    }
    return shrunk
  } finally {
    photo.close()
  }
}
