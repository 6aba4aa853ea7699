import { fileTypeFromFile } from 'file-type'
import yauzl from 'yauzl'
import {
  MAX_FILES_IN_DROP,
  isSystemFile,
  unreadableZip,
  zipTooLarge,
} from '@portal/contract/return-import'
import { Refusal } from '@portal/contract/refusal'
import { tooManyFiles } from '@portal/contract/upload-refusals'
import { cleanFileName } from '@portal/domain/file-names'
import type { FileStore, StagedFile } from '#/integrations/files/file-store'

export type NamedFile = StagedFile & { name: string }

const MAX_UNPACKED_BYTES = 1024 ** 3
/** Folders and the system's own files count here, though not against the drop. */
const MAX_ENTRIES = 10 * MAX_FILES_IN_DROP

export async function isZip(file: NamedFile): Promise<boolean> {
  return (await fileTypeFromFile(file.path))?.ext === 'zip'
}

async function* guarded<T>(
  source: AsyncIterable<T>,
  fault: () => Error,
): AsyncIterable<T> {
  try {
    yield* source
  } catch (error) {
    throw error instanceof Refusal ? error : fault()
  }
}

/** Opened at the first read: the library starts unpacking at once, and an unheard fault would end the process. */
async function* bytesOf(
  zip: yauzl.ZipFile,
  entry: yauzl.Entry,
): AsyncIterable<Buffer> {
  yield* await zip.openReadStreamPromise(entry)
}

/**
 * Stages each file of a ZIP. Its directory is checked against the limits before anything is
 * unpacked, and the library holds each entry to its declared size.
 */
export async function* unpackZip(
  store: FileStore,
  archive: NamedFile,
  room: number,
): AsyncIterable<NamedFile> {
  const fault = (): Error => unreadableZip(archive.name)
  // Names are only shown, never used as paths, so an odd one need not fail the archive.
  const zip = await yauzl
    .openPromise(archive.path, {
      lazyEntries: true,
      autoClose: false,
      decodeStrings: false,
    })
    .catch(() => Promise.reject(fault()))
  try {
    if (zip.entryCount > MAX_ENTRIES) throw tooManyFiles(MAX_FILES_IN_DROP)
    const entries = []
    for await (const entry of guarded(zip.eachEntry(), fault)) {
      const path = yauzl.getFileNameLowLevel(
        entry.generalPurposeBitFlag,
        entry.fileNameRaw,
        entry.extraFields,
        false,
      )
      if (!path.endsWith('/') && !isSystemFile(path))
        entries.push({ entry, name: cleanFileName(path) })
    }
    if (entries.length > room) throw tooManyFiles(MAX_FILES_IN_DROP)
    if (
      entries.reduce((sum, { entry }) => sum + entry.uncompressedSize, 0) >
      MAX_UNPACKED_BYTES
    )
      throw zipTooLarge(archive.name)
    for (const { entry, name } of entries) {
      const bytes = guarded(bytesOf(zip, entry), fault)
      yield { ...(await store.stage(bytes)), name }
    }
  } finally {
    zip.close()
  }
}
