import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { defineWorker } from '#/integrations/workers/workers'
import { stagingFolder } from '../installation'
import { dumpDatabase } from './dump-database'
import type { Installation } from '../installation'
import type { Dump } from './dump-database'
import type * as worker from './dump.worker'

const inWorker = defineWorker<typeof worker>({
  name: 'dump',
  beside: import.meta.url,
  timeoutMs: 6 * 3_600_000,
  idleMs: 1000,
})

/** A dump would hold the embedded database's only session for long, so it reads a copy. */
export async function takeDump(
  { database, settings }: Installation,
  folder: string,
): Promise<Dump> {
  if (!database.copyTo) return dumpDatabase(database, folder)
  const copy = join(stagingFolder(settings), randomUUID())
  try {
    await database.copyTo(copy)
    return await inWorker('dumpCopy', { copy, folder })
  } finally {
    await rm(copy, { recursive: true, force: true })
  }
}
