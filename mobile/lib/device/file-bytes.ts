import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import type { LocalFile } from './local-file'

export async function bytesOf(file: LocalFile): Promise<ArrayBuffer> {
  return (await new File(file.uri).bytes()).buffer
}

/** A temporary file. */
export function fileOf(
  bytes: Uint8Array,
  name: string,
  mime: string,
): LocalFile {
  const file = new File(Paths.cache, randomUUID())
  file.write(bytes)
  return { name, mime, size: bytes.length, uri: file.uri }
}

/** Frees a temporary file: a picker's copy, or one that the app made. Any other is left alone. */
export function release({ uri }: LocalFile): void {
  const file = new File(uri)
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete()
}
