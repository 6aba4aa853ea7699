import { randomUUID } from 'expo-crypto'
import { MAX_FILE_BYTES } from '@portal/contract/documents'
import { refusal } from '@portal/contract/refusal'
import { fileEmpty, fileTooLarge } from '@portal/contract/upload-refusals'
import { release } from '@/lib/device/file-bytes'
import { createStore } from '@/lib/store'
import { shelf } from './shelf'
import { draftBatchOf } from './upload'
import type { LocalFile } from '@/lib/device/local-file'
import type { Store } from '@/lib/store'
import type { Target, Upload } from './upload'

const RECEIVED_SHOWN_MS = 24 * 60 * 60 * 1000
/** A photo may be over the server's limit until it is shrunk. */
const MAX_PHOTO_BYTES = 3 * MAX_FILE_BYTES

const notStored = refusal(507, 'not_stored', (name: string) => ({
  en: `“${name}” could not be saved on this device. Free some space and add it again.`,
  tr: `“${name}” bu cihaza kaydedilemedi. Yer açıp yeniden ekleyin.`,
}))

/** One account's uploads. Each change is stored before it is shown. */
export interface Ledger {
  uploads: Store<ReadonlyArray<Upload>>
  /** Reads the shelf and follows it, until the returned function is called. */
  follow: () => () => void
  /** Stores a file as a draft, or throws a refusal that names it. */
  add: (
    file: LocalFile,
    target: Target,
    kind: 'photo' | 'file',
  ) => Promise<Upload>
  /** Sends drafts off as one batch. */
  submit: (drafts: ReadonlyArray<Upload>, target: Target) => Promise<void>
  save: (upload: Upload, file?: LocalFile) => Promise<void>
  remove: (upload: Upload) => Promise<void>
  /** False once the user has removed it. */
  holds: (id: string) => boolean
  /** Takes the shelf's word for one upload. */
  reload: (id: string) => Promise<Upload | undefined>
}

export function createLedger(account: string): Ledger {
  const uploads = createStore<ReadonlyArray<Upload>>([])
  let lastAddedAt = 0

  function show(id: string, upload: Upload | undefined): void {
    const others = uploads.get().filter((other) => other.id !== id)
    const shown = upload?.account === account ? [...others, upload] : others
    uploads.set(shown.sort((a, b) => a.addedAt - b.addedAt))
  }

  async function save(upload: Upload, file?: LocalFile): Promise<void> {
    await shelf.put(upload, file)
    show(upload.id, upload)
  }

  async function reload(id: string): Promise<Upload | undefined> {
    const upload = await shelf.get(id)
    show(id, upload)
    return upload
  }

  async function load(): Promise<void> {
    const all = await shelf.list()
    const isOld = ({ state, addedAt }: Upload): boolean =>
      state === 'received' && Date.now() - addedAt > RECEIVED_SHOWN_MS
    uploads.set(
      all
        .filter((upload) => upload.account === account && !isOld(upload))
        .sort((a, b) => a.addedAt - b.addedAt),
    )
    await Promise.all(all.filter(isOld).map(shelf.remove))
  }

  return {
    uploads,
    save,
    reload,
    holds: (id) => uploads.get().some((upload) => upload.id === id),
    follow() {
      void load()
      return shelf.watch((id) => void reload(id))
    },
    async add(file, target, kind) {
      const { name, mime, size } = file
      if (size === 0) throw fileEmpty(name)
      if (size > (kind === 'photo' ? MAX_PHOTO_BYTES : MAX_FILE_BYTES))
        throw fileTooLarge(name, MAX_FILE_BYTES)
      lastAddedAt = Math.max(Date.now(), lastAddedAt + 1)
      const upload: Upload = {
        id: randomUUID(),
        account,
        batch: draftBatchOf(target),
        addedAt: lastAddedAt,
        target,
        state: 'draft',
        name,
        mime,
        size,
        copy: randomUUID(),
        needsShrinking: kind === 'photo',
      }
      await save(upload, file).catch(() => Promise.reject(notStored(name)))
      release(file)
      return upload
    },
    async submit(drafts, target) {
      const batch = randomUUID()
      await Promise.all(
        drafts.map((draft) =>
          save({ ...draft, batch, target, state: 'waiting' }),
        ),
      )
    },
    async remove(upload) {
      await shelf.remove(upload)
      show(upload.id, undefined)
    },
  }
}
