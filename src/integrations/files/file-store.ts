import { randomUUID } from 'node:crypto'
import type { Readable } from 'node:stream'

export type FileSource = AsyncIterable<Uint8Array> | Uint8Array

/** Bytes in a local temporary file. Nothing is durable until `keep`. */
export interface StagedFile {
  path: string
  size: number
  sha256: string
  /** Safe to call twice, and after `keep`, so it belongs in a `finally`. */
  discard: () => Promise<void>
}

export interface StoredFile {
  key: string
  size: number
  storedAt: Date
}

/**
 * Where the offices' files live. A key's bytes never change.
 *
 * Keep the file first, then commit the row that names it, in a column whose
 * name ends in `file_key`. Backups, `check` and the sweep of unnamed files
 * find their work through those columns.
 */
export interface FileStore {
  stage: (source: FileSource) => Promise<StagedFile>
  /** Resolves once the file would survive a power cut. Uses up `staged`. */
  keep: (staged: StagedFile, key: string) => Promise<void>
  /** Rejects with `FileMissingError` before any byte is read. */
  read: (key: string) => Promise<Readable>
  /** Lends a read-only path on this machine, for as long as `use` runs. */
  withLocalPath: <T>(
    key: string,
    use: (path: string) => Promise<T>,
  ) => Promise<T>
  /** Removing a file that is not there is no error. */
  remove: (key: string) => Promise<void>
  /** Every file of one office, or of all. */
  list: (officeId?: string) => AsyncIterable<StoredFile>
}

export class FileMissingError extends Error {
  constructor(key: string) {
    super(`The file ${key} is not in the store.`)
  }
}

const KEY = /^[0-9a-f-]{36}(\/[\w-][\w.-]*)+$/

export function isFileKey(text: string): boolean {
  return KEY.test(text)
}

export function checkedKey(key: string): string {
  if (!isFileKey(key)) throw new Error(`"${key}" is not a file key.`)
  return key
}

/** The middle part spreads an office's files over 256 folders. */
export function newFileKey(officeId: string): string {
  const id = randomUUID()
  return `${officeId}/${id.slice(0, 2)}/${id}`
}

/** For a file made from another, such as a thumbnail. It needs no column. */
export function derivedKey(key: string, kind: string): string {
  return `${key}.${kind}`
}

export function originalKey(key: string): string {
  return key.replace(/\.[^/]*$/, '')
}

/** Resolves to undefined where `work` finds that its file is not in the store. */
export function unlessFileMissing<T>(work: Promise<T>): Promise<T | undefined> {
  return work.catch((error: unknown) => {
    if (error instanceof FileMissingError) return undefined
    throw error
  })
}
