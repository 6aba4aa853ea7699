import { existsSync, statSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { sql } from 'drizzle-orm'
import { APPLICATION_NAME } from '#/db/database'
import { FolderLocked } from '#/db/embedded/folder-lock'
import { inSystemTransaction } from '#/db/transaction'
import { backupName } from '#/operations/backup/backup-folder'
import { restoreBackup } from '#/operations/backup/restore'
import { openInstallation } from '#/operations/installation'
import { embeddedFolder, movingOut } from '#/operations/moving-out'
import { OperatorError, failing } from '#/operator-error'
import { sendOrder } from './control'
import { reportFaults, tasks } from './tasks'
import type { Db } from '#/db/connection'
import type { Settings } from '#/env'
import type { Installation } from '#/operations/installation'
import type { Order } from './control'
import type { Report } from './tasks'

async function withInstallation(
  settings: Settings,
  work: (installation: Installation) => Promise<Report>,
): Promise<Report> {
  const installation = await openInstallation(settings)
  try {
    return await work(installation)
  } finally {
    await installation.database.close()
  }
}

/** Here, or in the server that holds the embedded database. */
export async function runTask(
  settings: Settings,
  order: Order,
): Promise<Report> {
  const { dataDir, databaseUrl } = settings
  if (!databaseUrl && !existsSync(embeddedFolder(dataDir))) {
    throw new OperatorError(`No server has kept data in ${dataDir} yet.`)
  }
  try {
    return await withInstallation(settings, (installation) => {
      const app = async () =>
        (await import('#/server')).createInstalledApp(installation)
      return tasks[order.task]({ installation, app }, order.argument)
    })
  } catch (error) {
    if (!(error instanceof FolderLocked)) throw error
    return sendOrder(dataDir, order).catch(
      failing(`The process that holds ${dataDir} did not answer`),
    )
  }
}

/** `target` is a new file, or a folder to make one in. */
export function backUp(settings: Settings, target?: string): Promise<Report> {
  const place = resolve(target ?? settings.backupDir)
  const isFolder =
    !target || statSync(place, { throwIfNoEntry: false })?.isDirectory()
  const argument = isFolder
    ? join(place, backupName('backup', new Date()))
    : place
  return runTask(settings, { task: 'backup', argument })
}

async function refuseWhileServing(db: Db): Promise<void> {
  const others = await db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and application_name = ${APPLICATION_NAME}
      and pid <> pg_backend_pid()`,
  )
  if (others > 0) {
    throw new OperatorError('Stop every server that uses this database first.')
  }
}

export function restore(
  settings: Settings,
  archive: string,
  replace: boolean,
): Promise<Report> {
  if (!existsSync(archive)) throw new OperatorError(`There is no ${archive}.`)
  return withInstallation(settings, async (installation) => {
    await inSystemTransaction(installation.database, refuseWhileServing)
    const result = await movingOut(settings, () =>
      restoreBackup(installation, resolve(archive), { replace }),
    )
    const summary = [
      `Restored the backup of ${result.madeAt}, with ${result.checked} files.`,
      result.replaced && `The data that it replaced is in ${result.replaced}`,
      result.otherSecret &&
        "SECRET is not the backup's, so everyone signs in again and open invites are void.",
    ]
    return reportFaults(
      summary.filter((line) => typeof line === 'string'),
      result,
    )
  })
}
