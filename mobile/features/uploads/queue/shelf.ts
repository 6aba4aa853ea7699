import { Directory, File, Paths } from 'expo-file-system'
import { openEncryptedStore } from '@/lib/device/encrypted-store'
import type { LocalFile } from '@/lib/device/local-file'
import type { Upload } from './upload'

/** Lasting storage for the queue: an entry for each upload, and a copy of its file. */
export interface Shelf {
  list: () => Promise<Array<Upload>>
  get: (id: string) => Promise<Upload | undefined>
  /** With a file, stores that first, as `upload.copy`. */
  put: (upload: Upload, file?: LocalFile) => Promise<void>
  /** Null if the copy is gone. */
  open: (upload: Upload) => Promise<LocalFile | null>
  removeCopy: (upload: Upload) => Promise<void>
  remove: (upload: Upload) => Promise<void>
  /** Browser tabs share a shelf: one works at a time, and each hears of the others' changes. */
  exclusively: <T>(work: () => Promise<T>) => Promise<T>
  watch: (onChange: (id: string) => void) => () => void
}

function createShelf(): Shelf {
  const folder = new Directory(Paths.document, 'uploads')
  const entries = openEncryptedStore(
    'uploads',
    new Directory(Paths.document, 'uploads-index'),
  )
  const copyOf = (upload: Upload): File => new File(folder, upload.copy)
  const read = (id: string): Upload | undefined => {
    const json = entries.getString(id)
    return json ? (JSON.parse(json) as Upload) : undefined
  }
  const readAll = (): Array<Upload> =>
    entries.getAllKeys().flatMap((id) => read(id) ?? [])
  const removeCopy = (upload: Upload): Promise<void> => {
    const copy = copyOf(upload)
    return Promise.resolve(copy.exists ? copy.delete() : undefined)
  }

  // A kill between copying a file and noting it leaves a copy that nothing names.
  folder.create({ idempotent: true })
  const named = new Set(
    readAll().flatMap(({ state, copy }) => (state === 'received' ? [] : copy)),
  )
  for (const file of folder.list()) if (!named.has(file.name)) file.delete()

  return {
    list: () => Promise.resolve(readAll()),
    get: (id) => Promise.resolve(read(id)),
    async put(upload, file) {
      if (file) await new File(file.uri).copy(copyOf(upload))
      entries.set(upload.id, JSON.stringify(upload))
    },
    open(upload) {
      const { name, mime, size } = upload
      const { exists, uri } = copyOf(upload)
      return Promise.resolve(exists ? { name, mime, size, uri } : null)
    },
    removeCopy,
    remove(upload) {
      entries.remove(upload.id)
      return removeCopy(upload)
    },
    exclusively: (work) => work(),
    watch: () => () => undefined,
  }
}

export const shelf = createShelf()
