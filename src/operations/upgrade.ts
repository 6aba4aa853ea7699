import { migrate, readMigrations, schemaVersion } from '#/db/migrate'
import { inSystemTransaction } from '#/db/transaction'
import { failing } from '#/operator-error'
import { backUpToFolder } from './backup/backup-folder'
import type { Installation } from './installation'

/** Migrates, after a backup if there is data to lose. */
export async function upgradeDatabase(
  installation: Installation,
  migrations = readMigrations(),
): Promise<void> {
  const { database, settings, log } = installation
  const version = await inSystemTransaction(database, schemaVersion)
  if (version > 0 && version < migrations.length) {
    const { path } = await backUpToFolder(installation, 'before-upgrade').catch(
      failing(
        `Nothing was upgraded, because no backup could be made in ${settings.backupDir}`,
      ),
    )
    log.info({ path }, 'Backed up before upgrading the database.')
  }
  await inSystemTransaction(database, (db) => migrate(db, migrations)).catch(
    failing('The database could not be brought up to date, and is unchanged'),
  )
}
