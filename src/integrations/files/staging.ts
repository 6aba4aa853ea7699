import { createHash, randomUUID } from 'node:crypto'
import { mkdir, statfs, unlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { unlessMissing } from './durable'
import type { FileSource, FileStore } from './file-store'

const RESERVE_BYTES = 256 * 1024 * 1024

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

/** Streams into `folder`, measuring and hashing on the way. */
export function createStaging(folder: string): FileStore['stage'] {
  return async (source: FileSource) => {
    const stream = source instanceof Readable ? source : undefined
    // A fault before the first read is thrown by that read. Unheard, it would end the process.
    stream?.on('error', () => undefined)
    const path = join(folder, randomUUID())
    const discard = (): Promise<void> => unlessMissing(unlink(path))
    const hash = createHash('sha256')
    let size = 0

    async function* measured(): AsyncIterable<Uint8Array> {
      const chunks = source instanceof Uint8Array ? [source] : source
      for await (const chunk of chunks) {
        hash.update(chunk)
        size += chunk.length
        yield chunk
      }
    }

    try {
      await makeRoom(folder)
      await writeFile(path, measured(), { flag: 'wx', mode: 0o600 })
    } catch (error) {
      stream?.destroy()
      await discard()
      throw error
    }
    return { path, size, sha256: hash.digest('hex'), discard }
  }
}
