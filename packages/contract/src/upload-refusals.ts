import { refusal } from './refusal'

const megabytes = (bytes: number): number => Math.round(bytes / 1024 / 1024)

export const fileMissing = refusal(422, 'file_missing', {
  en: 'No file was sent. Send it in the part named “file”.',
  tr: 'Dosya gönderilmedi.',
})

export const fileEmpty = refusal(422, 'file_empty', (name: string) => ({
  en: `“${name}” is empty.`,
  tr: `“${name}” boş bir dosya.`,
}))

export const fileTooLarge = refusal(
  413,
  'file_too_large',
  (name: string, limit: number) => ({
    en: `“${name}” is larger than ${megabytes(limit)} MB.`,
    tr: `“${name}” ${megabytes(limit)} MB sınırından büyük.`,
  }),
)

export const filesTooLarge = refusal(
  413,
  'files_too_large',
  (limit: number) => ({
    en: `The files together are larger than ${megabytes(limit)} MB.`,
    tr: `Dosyaların toplamı ${megabytes(limit)} MB sınırından büyük.`,
  }),
)

export const tooManyFiles = refusal(413, 'too_many_files', (limit: number) => ({
  en: `Send at most ${limit} ${limit === 1 ? 'file' : 'files'} at a time.`,
  tr: `Tek seferde en çok ${limit} dosya gönderilebilir.`,
}))
