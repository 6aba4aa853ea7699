import { chmod, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { connectPostgres } from '#/db/database'
import { lockFolder } from '#/db/embedded/folder-lock'
import {
  STAGING_FOLDER,
  createDiskStore,
} from '#/integrations/files/disk-store'
import { makeDurableFolder } from '#/integrations/files/durable'
import { createLog } from '#/log'
import { OperatorError, failing } from '#/operator-error'
import { embeddedFolder, refuseMovedOut } from './moving-out'
import { readSecret } from './secret-file'
import type { Logger } from 'pino'
import type { Database } from '#/db/database'
import type { Settings } from '#/env'
import type { FileStore } from '#/integrations/files/file-store'

/** Everything that one server keeps, opened but not migrated. */
export interface Installation {
  settings: Settings
  database: Database
  files: FileStore
  secret: string
  log: Logger
}

const OLDEST_POSTGRES = 150_000

export function stagingFolder({ dataDir }: Settings): string {
  return join(dataDir, 'files', STAGING_FOLDER)
}

async function openPostgres(url: string): Promise<Database> {
  const database = connectPostgres(url)
  const { rows } = await Promise.resolve()
    .then(() => database.pool.query('show server_version_num'))
    .catch(failing('PostgreSQL at DATABASE_URL cannot be reached'))
  if (Number(rows[0].server_version_num) < OLDEST_POSTGRES) {
    throw new OperatorError('DATABASE_URL must lead to PostgreSQL 15 or later.')
  }
  return database
}

async function openEmbedded(settings: Settings): Promise<Database> {
  refuseMovedOut(settings.dataDir)
  const release = lockFolder(settings.dataDir)
  // With the lock held, whatever is staged was left by a crash.
  await rm(stagingFolder(settings), { recursive: true, force: true })
  const { openFolderDatabase } = await import('#/db/embedded/folder-database')
  const database = await openFolderDatabase(
    embeddedFolder(settings.dataDir),
  ).catch(failing(`The database in ${settings.dataDir} cannot be opened`))
  return { ...database, close: () => database.close().finally(release) }
}

async function openFiles(settings: Settings): Promise<FileStore> {
  if (!settings.s3Url) return createDiskStore(join(settings.dataDir, 'files'))
  const { openS3Store } = await import('#/integrations/files/s3-store')
  return openS3Store(settings.s3Url, stagingFolder(settings)).catch(
    failing('The object store at S3_URL cannot be used'),
  )
}

/** The caller closes its database. */
export async function openInstallation(
  settings: Settings,
): Promise<Installation> {
  const { dataDir, databaseUrl } = settings
  await makeDurableFolder(join(dataDir, 'files'))
    .then(() => chmod(dataDir, 0o700))
    .catch(failing(`The data folder ${dataDir} cannot be used`))
  const database = await (databaseUrl
    ? openPostgres(databaseUrl)
    : openEmbedded(settings))
  return {
    settings,
    database,
    files: await openFiles(settings),
    secret: settings.secret ?? (await readSecret(dataDir)),
    log: createLog(settings.logLevel),
  }
}
