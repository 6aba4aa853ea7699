import { createHash, randomUUID } from 'node:crypto'
import { createWriteStream, mkdirSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { finished, pipeline } from 'node:stream/promises'
import type { FileSource, FileStore } from './file-store'

const WRITE_BUFFER_BYTES = 256 * 1024

/** Streams into `folder`, measuring and hashing on the way. */
export function createStaging(folder: string): FileStore['stage'] {
  mkdirSync(folder, { recursive: true, mode: 0o700 })

  return async (source: FileSource) => {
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
