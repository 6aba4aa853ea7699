import { createHash, randomUUID } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { mkdir, rm, statfs } from 'node:fs/promises'
import { join } from 'node:path'
import { finished, pipeline } from 'node:stream/promises'
import { unlessMissing } from './durable'
import type { FileSource, FileStore } from './file-store'

const WRITE_BUFFER_BYTES = 256 * 1024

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
    await makeRoom(folder)
    const path = join(folder, randomUUID())
    const discard = (): Promise<void> => rm(path, { force: true })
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

    const file = createWriteStream(path, {
      flags: 'wx',
      mode: 0o600,
      highWaterMark: WRITE_BUFFER_BYTES,
    })
    try {
      await pipeline(measured(), file)
    } catch (error) {
      // The file may still be opening; removing it first would leave it behind.
      await finished(file).catch(() => undefined)
      await discard()
      throw error
    }
    return { path, size, sha256: hash.digest('hex'), discard }
  }
}
