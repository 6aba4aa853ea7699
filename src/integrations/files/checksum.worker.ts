import { createHash } from 'node:crypto'
import { closeSync, openSync, readSync } from 'node:fs'
import type { Hash } from 'node:crypto'

/** How far each growing file has been read. A file that is not here is read from its start. */
const begun = new Map<string, { hash: Hash; position: number }>()

// One buffer for every read, so that this thread makes no garbage.
const buffer = Buffer.alloc(256 * 1024)

/** Reads what has been added to the file. Once that is all of it, gives its SHA-256. */
export default function catchUp({
  path,
  isWhole,
}: {
  path: string
  isWhole: boolean
}): string | undefined {
  const read = begun.get(path) ?? { hash: createHash('sha256'), position: 0 }
  begun.delete(path)
  const file = openSync(path, 'r')
  try {
    let size: number
    while ((size = readSync(file, buffer, { position: read.position })) > 0) {
      read.hash.update(buffer.subarray(0, size))
      read.position += size
    }
  } finally {
    closeSync(file)
  }
  if (isWhole) return read.hash.digest('hex')
  begun.set(path, read)
  return undefined
}
