import {
  createStore,
  del,
  delMany,
  get,
  promisifyRequest,
  setMany,
} from 'idb-keyval'
import { bytesOf } from '@/lib/device/file-bytes'
import { fromBlob } from '@/lib/device/local-file'
import type { Shelf } from './shelf'
import type { Upload } from './upload'

// One store, so that an entry and its copy are written in one transaction.
const store = createStore('uploads', 'shelf')
const entryKey = (id: string): string => `entry:${id}`
const copyKey = ({ copy }: Upload): string => `copy:${copy}`
const otherTabs = new BroadcastChannel('uploads')

let askedToPersist = false

/** Otherwise the browser may clear the site's storage when the disk runs low. */
function askToPersist(): void {
  if (!askedToPersist) void navigator.storage.persist()
  askedToPersist = true
}

export const shelf: Shelf = {
  list: () =>
    store('readonly', (rows) =>
      promisifyRequest<Array<Upload>>(
        rows.getAll(IDBKeyRange.bound(entryKey(''), entryKey('\uffff'))),
      ),
    ),
  get: (id) => get<Upload>(entryKey(id), store),
  async put(upload, file) {
    askToPersist()
    const rows: Array<[string, unknown]> = [[entryKey(upload.id), upload]]
    // Bytes, because a chosen File only points at the user's disk.
    if (file) rows.push([copyKey(upload), await bytesOf(file)])
    await setMany(rows, store)
    otherTabs.postMessage(upload.id)
  },
  async open(upload) {
    const bytes = await get<ArrayBuffer>(copyKey(upload), store)
    return bytes
      ? fromBlob(new Blob([bytes], { type: upload.mime }), upload.name)
      : null
  },
  removeCopy: (upload) => del(copyKey(upload), store),
  async remove(upload) {
    await delMany([entryKey(upload.id), copyKey(upload)], store)
    otherTabs.postMessage(upload.id)
  },
  exclusively: async (work) => navigator.locks.request('uploads', work),
  watch(onChange) {
    const listener = ({ data }: MessageEvent<string>): void => onChange(data)
    otherTabs.addEventListener('message', listener)
    return () => otherTabs.removeEventListener('message', listener)
  },
}
