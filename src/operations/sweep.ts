import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { subDays } from 'date-fns/subDays'
import { listNamedFiles } from '#/db/catalogue'
import { offices } from '#/db/schema/offices'
import { inSystemTransaction } from '#/db/transaction'
import { unlessMissing } from '#/integrations/files/durable'
import { originalKey } from '#/integrations/files/file-store'
import { stagingFolder } from './installation'
import type { Installation } from './installation'

async function sweepStaging(folder: string, cutoff: Date): Promise<void> {
  for (const name of (await unlessMissing(readdir(folder))) ?? []) {
    const path = join(folder, name)
    const stats = await unlessMissing(stat(path))
    if (stats && stats.mtime < cutoff)
      await rm(path, { recursive: true, force: true })
  }
}

/**
 * Removes day-old files that no row names, such as a crash leaves between
 * keeping a file and committing its row. Only this database's offices are
 * swept, so an empty or unrelated database costs no file.
 */
export async function sweepFiles(
  { database, files, settings }: Installation,
  now: Date,
): Promise<void> {
  const cutoff = subDays(now, 1)
  await sweepStaging(stagingFolder(settings), cutoff)
  const known = await inSystemTransaction(database, (db) =>
    db.select({ id: offices.id }).from(offices),
  )
  for (const { id } of known) {
    const named = await inSystemTransaction(database, (db) =>
      listNamedFiles(db, id),
    )
    for await (const { key, storedAt } of files.list(id)) {
      const inUse = named.has(key) || named.has(originalKey(key))
      if (!inUse && storedAt < cutoff) await files.remove(key)
    }
  }
}
