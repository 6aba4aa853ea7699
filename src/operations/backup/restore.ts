import { existsSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { sql } from 'drizzle-orm'
import { listTables } from '#/db/catalogue'
import { readMigrations, refuseNewer } from '#/db/migrate'
import { inSystemTransaction } from '#/db/transaction'
import { createDiskStore } from '#/integrations/files/disk-store'
import { originalKey } from '#/integrations/files/file-store'
import { queueAgain } from '#/integrations/jobs/waiting-jobs'
import { OperatorError, failing } from '#/operator-error'
import { checkFiles } from '../check'
import { replaceSecret } from '../secret-file'
import { backUpToFolder } from './backup-folder'
import { loadDatabase } from './load-database'
import { FILES, readEntries, readManifest } from './manifest'
import type { Db } from '#/db/connection'
import type { FileSource, FileStore } from '#/integrations/files/file-store'
import type { CheckResult } from '../check'
import type { Installation } from '../installation'
import type { Manifest } from './manifest'

interface RestoreResult extends CheckResult {
  madeAt: string
  /** Where the replaced data was backed up. */
  replaced?: string
  /** SECRET is set, and is not the backup's. */
  otherSecret: boolean
}

/** A server that was started once and never used counts as empty. */
async function holdsData(db: Db): Promise<boolean> {
  const names = (await listTables(db)).map(({ name }) => name)
  if (!names.includes('offices')) return names.length > 0
  return (await db.$count(sql`offices`)) > 0
}

/** A damaged copy is passed over, so it can never replace a sound file. */
async function restoreFiles(
  files: FileStore,
  archive: string,
  manifest: Manifest,
): Promise<void> {
  const named = new Map(manifest.files)
  const done = new Set<string>()
  const wanted = (key: string): boolean =>
    named.has(originalKey(key)) && !done.has(key)

  async function put(key: string, source: FileSource): Promise<void> {
    const staged = await files.stage(source)
    if (staged.sha256 === (named.get(key) ?? staged.sha256)) {
      await files.keep(staged, key)
      done.add(key)
    }
    await staged.discard()
  }

  await readEntries(
    archive,
    (name) => name.startsWith(FILES) && wanted(name.slice(FILES.length)),
    ({ name, body }) => put(name.slice(FILES.length), body),
  )
  const beside = join(dirname(archive), FILES)
  if (!existsSync(beside)) return
  const shared = createDiskStore(beside)
  for await (const { key } of shared.list()) {
    if (wanted(key)) await put(key, await shared.read(key))
  }
}

/** The database changes in one transaction, so a failed restore leaves it as it was. */
export async function restoreBackup(
  installation: Installation,
  archive: string,
  { replace = false, migrations = readMigrations() } = {},
): Promise<RestoreResult> {
  const { database, files, settings } = installation
  const manifest = await readManifest(archive).catch(
    failing(`${archive} is not a whole backup`),
  )
  refuseNewer('This backup', manifest.schema_version, migrations)

  const occupied = await inSystemTransaction(database, holdsData)
  if (occupied && !replace) {
    throw new OperatorError(
      'There is data here already, so restore into an empty place, or add --replace to overwrite it.',
    )
  }
  const replaced = occupied
    ? await backUpToFolder(installation, 'before-restore')
    : undefined

  await restoreFiles(files, archive, manifest)
  await inSystemTransaction(database, (db) =>
    loadDatabase(db, archive, manifest, migrations),
  ).catch(failing('The backup could not be loaded, and no row was changed'))
  if (!settings.secret) await replaceSecret(settings.dataDir, manifest.secret)
  await queueAgain(database, manifest.jobs)

  return {
    ...(await checkFiles(installation)),
    madeAt: manifest.made_at,
    replaced: replaced?.path,
    otherSecret: (settings.secret ?? manifest.secret) !== manifest.secret,
  }
}
