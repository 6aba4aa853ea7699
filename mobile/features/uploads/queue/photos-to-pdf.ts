import { refusal } from '@portal/contract/refusal'
import { bytesOf, fileOf, release } from '@/lib/device/file-bytes'
import { shrinkPhoto } from '@/lib/device/shrink-photo'
import { withCopy } from './transfer'
import type { LocalFile } from '@/lib/device/local-file'
import type { Upload } from './upload'

/** At about half a megabyte each, these stay under the limit for one file. */
const MAX_PDF_PHOTOS = 30
/** A4, in points. */
const PAGE_WIDTH = 595

const unreadablePhoto = refusal(415, 'photo_unreadable', (name: string) => ({
  en: `“${name}” cannot be put into a PDF on this device. Send the photos one by one.`,
  tr: `“${name}” bu cihazda PDF'e eklenemiyor. Fotoğrafları ayrı ayrı gönderin.`,
}))

export function canBecomePdf(drafts: ReadonlyArray<Upload>): boolean {
  return (
    drafts.length > 1 &&
    drafts.length <= MAX_PDF_PHOTOS &&
    drafts.every(({ mime }) => mime.startsWith('image/'))
  )
}

/** A page for each photo, in the photo's own shape. */
export async function photosToPdf(
  photos: ReadonlyArray<Upload>,
  name: string,
): Promise<LocalFile> {
  const { PDFDocument } = await import('pdf-lib')
  const pdf = await PDFDocument.create()
  for (const photo of photos) {
    const small = await withCopy(photo, shrinkPhoto)
    if (!small) throw unreadablePhoto(photo.name)
    const image = await pdf.embedJpg(new Uint8Array(await bytesOf(small)))
    release(small)
    const size = image.scale(PAGE_WIDTH / image.width)
    pdf.addPage([size.width, size.height]).drawImage(image, size)
  }
  return fileOf(await pdf.save(), name, 'application/pdf')
}
