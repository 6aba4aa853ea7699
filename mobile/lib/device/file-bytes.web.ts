import { fromBlob } from './local-file'
import type { LocalFile } from './local-file'

export function bytesOf(file: LocalFile): Promise<ArrayBuffer> {
  return file.blob!.arrayBuffer()
}

export function fileOf(
  bytes: Uint8Array<ArrayBuffer>,
  name: string,
  mime: string,
): LocalFile {
  return fromBlob(new Blob([bytes], { type: mime }), name)
}

export function release({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri)
}
