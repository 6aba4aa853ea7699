import { readFile } from 'node:fs/promises'

/** A path, which spares the server's process a copy, or the bytes themselves. */
export type Source = string | Uint8Array

export async function bytesOf(source: Source): Promise<Uint8Array> {
  return typeof source === 'string' ? readFile(source) : source
}
