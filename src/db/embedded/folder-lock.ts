import { closeSync, openSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { OperatorError } from '#/operator-error'

// The package has no types.
const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as {
  tryLock: (fd: number) => boolean
}

export class FolderLocked extends OperatorError {}

/**
 * Two processes on one embedded database would lose data. The operating system
 * holds this lock, so it ends with its process. Returns the release.
 */
export function lockFolder(folder: string): () => void {
  const fd = openSync(join(folder, 'lock'), 'a', 0o600)
  if (tryLock(fd)) return () => closeSync(fd)
  closeSync(fd)
  throw new FolderLocked(
    `The data folder ${folder} is in use by another accounting-office process.`,
  )
}
