import { randomUUID } from 'expo-crypto'
import { MAX_FILE_BYTES, uploadDocument } from '@portal/contract/documents'
import { refusal } from '@portal/contract/refusal'
import { fileTooLarge } from '@portal/contract/upload-refusals'
import { release } from '@/lib/device/file-bytes'
import { multipart } from '@/lib/device/local-file'
import { shrinkPhoto } from '@/lib/device/shrink-photo'
import { shelf } from './shelf'
import type { ApiClient } from '@portal/api-client'
import type { ClientDocument } from '@portal/contract/documents'
import type { LocalFile } from '@/lib/device/local-file'
import type { Ledger } from './ledger'
import type { Upload } from './upload'

/** A slow upload may take as long as it needs, so long as it moves. */
const STALLED_AFTER_MS = 30_000

const copyGone = refusal(410, 'copy_gone', (name: string) => ({
  en: `“${name}” is no longer on this device. Add it again.`,
  tr: `“${name}” artık bu cihazda değil. Yeniden ekleyin.`,
}))

export async function withCopy<T>(
  upload: Upload,
  work: (file: LocalFile) => Promise<T>,
): Promise<T> {
  const file = await shelf.open(upload)
  if (!file) throw copyGone(upload.name)
  return work(file).finally(() => release(file))
}

/** Puts the small photo in the place of the original, so that every attempt sends the same bytes. */
export async function shrinkOnce(
  ledger: Ledger,
  upload: Upload,
): Promise<Upload> {
  if (!upload.needsShrinking) return upload
  const small = await withCopy(upload, shrinkPhoto)
  // The server converts or refuses what this device cannot read.
  if (!small) return upload
  if (!ledger.holds(upload.id)) {
    release(small)
    throw copyGone(upload.name)
  }
  const { name, mime, size } = small
  const shrunk = {
    ...upload,
    name,
    mime,
    size,
    copy: randomUUID(),
    needsShrinking: false,
  }
  await ledger.save(shrunk, small).finally(() => release(small))
  await shelf.removeCopy(upload)
  return shrunk
}

interface TransferOptions {
  ledger: Ledger
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

/** Stops when the signal says so, when it stalls, or when the user removes the file. */
export async function transfer(
  api: ApiClient,
  upload: Upload,
  { ledger, signal, onProgress }: TransferOptions,
): Promise<ClientDocument> {
  if (upload.size > MAX_FILE_BYTES)
    throw fileTooLarge(upload.name, MAX_FILE_BYTES)
  const call = new AbortController()
  const abort = (): void => call.abort()
  let stall = setTimeout(abort, STALLED_AFTER_MS)
  signal.addEventListener('abort', abort)
  if (signal.aborted) abort()
  const unsubscribe = ledger.uploads.subscribe(
    () => ledger.holds(upload.id) || abort(),
  )

  const { category, request_id, period, client_id } = upload.target
  try {
    return await withCopy(upload, (file) =>
      api.call(
        uploadDocument,
        {},
        {
          form: multipart([file], {
            category,
            request_id,
            period,
            client_id,
            file_name: upload.name,
          }),
          idempotencyKey: upload.id,
          signal: call.signal,
          timeout: 0,
          onUploadProgress({ progress = 0 }) {
            clearTimeout(stall)
            stall = setTimeout(abort, STALLED_AFTER_MS)
            onProgress(progress)
          },
        },
      ),
    )
  } finally {
    clearTimeout(stall)
    signal.removeEventListener('abort', abort)
    unsubscribe()
  }
}
