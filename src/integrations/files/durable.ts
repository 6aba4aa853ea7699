import { closeSync, fsync, openSync } from 'node:fs'
import { mkdir, rename } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import { promisify } from 'node:util'

/** Opening what was just written takes less than a trip to the thread pool. Only `fsync` waits for the disk. */
async function sync(path: string, flags: string): Promise<void> {
  const file = openSync(path, flags)
  try {
    await promisify(fsync)(file)
  } finally {
    closeSync(file)
  }
}

export function syncFile(path: string): Promise<void> {
  return sync(path, 'r+')
}

/** Makes a folder's list of names durable. Windows has no such call. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await sync(path, 'r')
}

/** Creates a folder that only its owner can read, with any missing parents. */
export async function makeDurableFolder(path: string): Promise<void> {
  const first = await mkdir(path, { recursive: true, mode: 0o700 })
  if (first === undefined) return
  const existing = dirname(resolve(first))
  let folder = resolve(path)
  while (folder !== existing && folder !== dirname(folder)) {
    folder = dirname(folder)
    await syncFolder(folder)
  }
}

/** After a crash, `target` is either absent or whole. */
export async function moveDurably(path: string, target: string): Promise<void> {
  await syncFile(path)
  await rename(path, target)
  await syncFolder(dirname(target))
}

export function isMissing(error: unknown): boolean {
  return (error as NodeJS.ErrnoException | null)?.code === 'ENOENT'
}

/** Resolves to undefined where the path that `work` touches does not exist. */
export async function unlessMissing<T>(
  work: Promise<T>,
): Promise<T | undefined> {
  try {
    return await work
  } catch (error) {
    if (isMissing(error)) return undefined
    throw error
  }
}
