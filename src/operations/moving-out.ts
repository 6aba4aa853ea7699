import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { lockFolder } from '#/db/embedded/folder-lock'
import { syncFolder } from '#/integrations/files/durable'
import { OperatorError } from '#/operator-error'
import type { Settings } from '#/env'

// After a move to PostgreSQL, the embedded database lies stale beside files that
// go on growing. Opened by mistake, it would be backed up in place of the real
// one, and its sweep would remove every newer file.

const markIn = (dataDir: string): string => join(dataDir, 'moved-to-postgresql')

export const embeddedFolder = (dataDir: string): string =>
  join(dataDir, 'database')

/** Runs a restore. One into PostgreSQL retires the data folder's embedded database. */
export async function movingOut<T>(
  { dataDir, databaseUrl }: Settings,
  restore: () => Promise<T>,
): Promise<T> {
  if (!databaseUrl || !existsSync(embeddedFolder(dataDir))) return restore()
  // A server that still ran would take writes that the move leaves behind.
  const release = lockFolder(dataDir)
  try {
    const result = await restore()
    await writeFile(markIn(dataDir), '')
    await syncFolder(dataDir)
    return result
  } finally {
    release()
  }
}

export function refuseMovedOut(dataDir: string): void {
  if (existsSync(markIn(dataDir))) {
    throw new OperatorError(
      `The data has moved to PostgreSQL, so set DATABASE_URL, or remove ${markIn(dataDir)} to go back to the embedded database.`,
    )
  }
}
