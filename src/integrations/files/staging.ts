import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, statfs, unlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { finishHash, hashAhead } from './checksum'
import { unlessMissing } from './durable'
import type { FileSource, FileStore } from './file-store'

const RESERVE_BYTES = 256 * 1024 * 1024
const HASH_STEP_BYTES = 2 * 1024 * 1024

/** Files stop a little short of a full disk, so that the database can go on. */
async function makeRoom(folder: string): Promise<void> {
  const disk = await unlessMissing(statfs(folder))
  if (!disk) {
    await mkdir(folder, { recursive: true, mode: 0o700 })
  } else if (
    disk.bavail < Math.min(RESERVE_BYTES / disk.bsize, disk.blocks / 20)
  ) {
    const error = new Error(`The disk that holds ${folder} is nearly full.`)
    throw Object.assign(error, { code: 'ENOSPC' })
  }
}

/** Streams into `folder`, while a thread hashes what has been written. */
export function createStaging(folder: string): FileStore['stage'] {
  return async (source: FileSource) => {
    const stream = source instanceof Readable ? source : undefined
    // A fault before the first read is thrown by that read. Unheard, it would end the process.
    stream?.on('error', () => undefined)
    const path = join(folder, randomUUID())
    const discard = async (): Promise<void> => {
      // A file that was kept is gone, which is quicker seen here than in the thread pool.
      if (existsSync(path)) await unlessMissing(unlink(path))
    }
    let size = 0
    let hashed = 0

    async function* measured(): AsyncIterable<Uint8Array> {
      const chunks = source instanceof Uint8Array ? [source] : source
      for await (const chunk of chunks) {
        size += chunk.length
        yield chunk
        if (size - hashed < HASH_STEP_BYTES) continue
        hashed = size
        hashAhead(path)
      }
    }

    try {
      await makeRoom(folder)
      await writeFile(path, measured(), { flag: 'wx', mode: 0o600 })
      return { path, size, sha256: await finishHash(path), discard }
    } catch (error) {
      stream?.destroy()
      await discard()
      // The thread forgets a file that it finds gone.
      if (hashed > 0) hashAhead(path)
      throw error
    }
  }
}
