import { fileTypeFromBuffer } from 'file-type'

export type FileKind = 'jpeg' | 'png' | 'heic' | 'pdf'

/** How much of a file's beginning `detectKind` needs. */
export const HEAD_BYTES = 4100
const PDF_HEADER_WINDOW = 1024
const PDF_HEADER = '%PDF-'

const kinds: Partial<Record<string, FileKind>> = {
  jpg: 'jpeg',
  png: 'png',
  apng: 'png',
  heic: 'heic',
  pdf: 'pdf',
}

/** Judges by content alone. `null` is any other kind of file. */
export async function detectKind(head: Uint8Array): Promise<FileKind | null> {
  const found = await fileTypeFromBuffer(head.subarray(0, HEAD_BYTES))
  if (found) return kinds[found.ext] ?? null
  // Some programs write a few bytes before a PDF's header, and readers allow it.
  const window = head.subarray(0, PDF_HEADER_WINDOW + PDF_HEADER.length - 1)
  return Buffer.from(window).includes(PDF_HEADER) ? 'pdf' : null
}
