import { noPreview } from '@portal/contract/document-refusals'
import { derivedKey, unlessFileMissing } from '#/integrations/files/file-store'
import { previewOf } from '#/integrations/media/media'
import { WorkerFailure } from '#/integrations/workers/workers'
import { changeDocuments, findDocuments, lockByIds } from './document-store'
import { addWords } from './word-store'
import type { Readable } from 'node:stream'
import type { InScope } from '#/db/scope'
import type { FileStore } from '#/integrations/files/file-store'
import type { Job } from '#/integrations/jobs/job'
import type { Preview } from '#/integrations/media/preview.worker'
import type { DocumentRow } from './document-store'

export const thumbnailKey = (fileKey: string): string =>
  derivedKey(fileKey, 'thumb')

/** Reads a document and stores its thumbnail. */
async function makePreview(
  files: FileStore,
  { file_key, mime }: DocumentRow,
): Promise<Preview> {
  const preview = await files.withLocalPath(file_key, (path) => {
    const read = (): Promise<Preview> =>
      previewOf(path, mime === 'application/pdf' ? 'pdf' : 'image')
    // A worker can die of other causes. A file that stops two of them is at fault.
    return read()
      .catch(read)
      .catch((error: unknown): Preview => {
        if (error instanceof WorkerFailure) return { state: 'damaged' }
        throw error
      })
  })
  if (preview.state === 'read') {
    const staged = await files.stage(preview.thumbnail)
    await files.keep(staged, thumbnailKey(file_key)).finally(staged.discard)
  }
  return preview
}

function savePreview(
  inScope: InScope,
  documentId: string,
  preview: Preview,
): Promise<void> {
  return inScope(async (scope) => {
    // It may have been withdrawn, or moved to another client, meanwhile.
    const [row] = await lockByIds(scope, [documentId])
    if (!row) return
    if (preview.state !== 'read') {
      return changeDocuments(scope, [row], { preview: preview.state })
    }
    const { pageCount: page_count, text } = preview
    await changeDocuments(scope, [row], { preview: 'ready', page_count })
    if (text) await addWords(scope, [{ ...row, text }])
  })
}

export const previewDocuments: Job<{ ids: Array<string> }> = {
  name: 'preview-documents',
  async run({ inScope, services }, { ids }) {
    for (const row of await inScope((scope) => findDocuments(scope, ids))) {
      if (row.preview !== 'pending') continue
      // A file that was withdrawn meanwhile must not hold up the others.
      const preview = await unlessFileMissing(makePreview(services.files, row))
      if (preview) await savePreview(inScope, row.id, preview)
    }
  },
}

/** One that the job has not reached yet is made on the spot. */
export async function thumbnailOf(
  files: FileStore,
  row: DocumentRow,
): Promise<Readable | Uint8Array> {
  if (row.preview === 'locked' || row.preview === 'damaged') {
    throw noPreview(row.preview)
  }
  const stored = await unlessFileMissing(files.read(thumbnailKey(row.file_key)))
  if (stored) return stored
  const preview = await makePreview(files, row)
  if (preview.state !== 'read') throw noPreview(preview.state)
  return preview.thumbnail
}
