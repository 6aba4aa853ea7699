import { open, readdir, rm, stat } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { makeDurableFolder, moveDurably, unlessMissing } from './durable'
import { FileMissingError, checkedKey, isFileKey } from './file-store'
import { createStaging } from './staging'
import type { FileStore, StoredFile } from './file-store'

export const STAGING_FOLDER = 'staging'

export function createDiskStore(dir: string): FileStore {
  const pathOf = (key: string): string => join(dir, checkedKey(key))
  // Shared, so that a second upload waits for the first one's folder fsync.
  const folders = new Map<string, Promise<void>>()

  function folderReady(key: string): Promise<void> {
    const folder = dirname(key)
    if (folder === '.') return Promise.resolve()
    let ready = folders.get(folder)
    if (!ready) {
      ready = folderReady(folder).then(() =>
        makeDurableFolder(join(dir, folder)),
      )
      ready.catch(() => folders.delete(folder))
      folders.set(folder, ready)
    }
    return ready
  }

  async function* walk(prefix: string): AsyncIterable<StoredFile> {
    const entries = await unlessMissing(
      readdir(join(dir, prefix), { withFileTypes: true }),
    )
    for (const entry of entries ?? []) {
      const key = prefix + entry.name
      if (entry.isDirectory()) {
        yield* walk(`${key}/`)
      } else if (isFileKey(key)) {
        const stats = await unlessMissing(stat(join(dir, key)))
        if (stats) yield { key, size: stats.size, storedAt: stats.mtime }
      }
    }
  }

  return {
    stage: createStaging(join(dir, STAGING_FOLDER)),

    async keep(staged, key) {
      const path = pathOf(key)
      await folderReady(key)
      await moveDurably(staged.path, path)
    },

    async read(key) {
      const handle = await unlessMissing(open(pathOf(key)))
      if (!handle) throw new FileMissingError(key)
      return handle.createReadStream()
    },

    async withLocalPath(key, use) {
      const path = pathOf(key)
      if (!(await unlessMissing(stat(path)))) throw new FileMissingError(key)
      return use(path)
    },

    async remove(key) {
      await rm(pathOf(key), { force: true })
    },

    list: (officeId) => walk(officeId ? `${officeId}/` : ''),
  }
}
