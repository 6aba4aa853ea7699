import decode from 'heic-decode'
import { refusal } from '@portal/contract/refusal'
import { openBitmap, toJpeg } from './image'
import { MAX_HEIC_PIXELS, refuseAbove } from './pixel-limits'
import { bytesOf } from './source'
import type { Dimensions } from './pixel-limits'
import type { Source } from './source'

const QUALITY = 85

const damagedPhoto = refusal(422, 'damaged_photo', (name: string) => ({
  en: `“${name}” is a damaged HEIC photo. Take it again, or send it as a JPEG.`,
  tr: `“${name}” bozuk bir HEIC fotoğrafı. Yeniden çekin ya da JPEG olarak gönderin.`,
}))

/** What `decode.all` gives; its published types leave out the size and `dispose`. */
type Photo = Dimensions & { decode: () => ReturnType<typeof decode> }
type Photos = [Photo] & { dispose: () => void }

/** The decoder leaves the missing tiles of a cut file blank, and reports nothing. */
function isCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  let box = 0
  while (box + 16 <= bytes.length) {
    const stated = view.getUint32(box)
    const size = stated === 1 ? Number(view.getBigUint64(box + 8)) : stated
    const type = String.fromCharCode(...bytes.subarray(box + 4, box + 8))
    if (type === 'mdat' && box + size > bytes.length) return true
    if (size < 8) break
    box += size
  }
  return false
}

export async function convert(input: {
  source: Source
  fileName: string
}): Promise<Uint8Array> {
  const refuse = (): never => {
    throw damagedPhoto(input.fileName)
  }
  const buffer = await bytesOf(input.source)
  if (isCutShort(buffer)) refuse()
  const photos = (await decode.all({ buffer }).catch(refuse)) as Photos
  try {
    const [photo] = photos
    refuseAbove(MAX_HEIC_PIXELS, input.fileName, photo)
    // The decoder applies the container's rotation; EXIF's would turn it twice.
    const { data, width, height } = await photo.decode().catch(refuse)
    const pixels = new Uint8Array(data.buffer)
    return await toJpeg(openBitmap({ data: pixels, width, height }), QUALITY)
  } finally {
    photos.dispose()
  }
}
