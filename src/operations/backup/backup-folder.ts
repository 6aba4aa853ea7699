import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { dayAt, timeAt } from '@portal/domain/days'
import {
  STAGING_FOLDER,
  createDiskStore,
} from '#/integrations/files/disk-store'
import { makeDurableFolder, unlessMissing } from '#/integrations/files/durable'
import { originalKey } from '#/integrations/files/file-store'
import { failing } from '#/operator-error'
import { FILES, readManifest } from './manifest'
import { UNFINISHED, writeBackup } from './write-backup'
import type { Installation } from '../installation'
import type { BackupResult, CopyFile } from './write-backup'

// The backups in BACKUP_DIR share one `files/` folder, so each file is copied once.

type Occasion = 'nightly' | 'before-upgrade' | 'before-restore'

const SHARING = /^(nightly|before-upgrade|before-restore)-[\d-]+\.tar$/

/** In Istanbul time, and in the order of time. */
export function backupName(prefix: string, at: Date): string {
  const seconds = String(at.getUTCSeconds()).padStart(2, '0')
  return `${prefix}-${dayAt(at)}-${timeAt(at).replace(':', '')}${seconds}.tar`
}

/** The names, oldest first within each occasion. */
export async function listBackups(folder: string): Promise<Array<string>> {
  const names = (await unlessMissing(readdir(folder))) ?? []
  return names.filter((name) => SHARING.test(name)).sort()
}

async function copierInto(
  folder: string,
  { files }: Installation,
): Promise<CopyFile> {
  const shared = createDiskStore(join(folder, FILES))
  const present = new Set<string>()
  for await (const { key } of shared.list()) present.add(key)
  return async (key) => {
    if (present.has(key)) return
    await shared.keep(await shared.stage(await files.read(key)), key)
  }
}

export async function backUpToFolder(
  installation: Installation,
  occasion: Occasion,
  now = new Date(),
): Promise<BackupResult> {
  const { backupDir, s3Url } = installation.settings
  await makeDurableFolder(backupDir)
  // An upgrade changes no file, and an object store can be far larger than this disk.
  const copy: CopyFile =
    s3Url && occasion === 'before-upgrade'
      ? () => Promise.resolve()
      : await copierInto(backupDir, installation)
  const path = join(backupDir, backupName(occasion, now))
  return writeBackup(installation, path, copy)
}

/** A name that lies in the future was given while the clock was wrong. */
export async function listNights(
  folder: string,
  now: Date,
): Promise<Array<string>> {
  return (await listBackups(folder)).filter(
    (name) => name.startsWith('nightly') && name <= backupName('nightly', now),
  )
}

/**
 * Keeps the backups since the oldest nightly one worth keeping, and the files
 * that they need. Those made with another secret stay too: a server that has
 * lost its data folder starts empty, and they are then the only copy.
 */
export async function pruneBackups(
  { settings, secret }: Installation,
  now: Date,
): Promise<void> {
  const { backupDir: folder, backupsKept } = settings
  const timeOf = (name: string): string => name.replace(/^\D+/, '')
  const nights = await listNights(folder, now)
  const oldestKept = timeOf(nights.at(-backupsKept) ?? '')

  const needed = new Set<string>()
  for (const name of await listBackups(folder)) {
    const path = join(folder, name)
    const manifest = await readManifest(path).catch(
      failing(`Nothing more is pruned while ${path} cannot be read`),
    )
    if (timeOf(name) < oldestKept && manifest.secret === secret) await rm(path)
    else for (const [key] of manifest.files) needed.add(key)
  }
  const shared = createDiskStore(join(folder, FILES))
  for await (const { key } of shared.list()) {
    if (!needed.has(originalKey(key))) await shared.remove(key)
  }

  const leftByCrashes = (await readdir(folder)).filter(
    (name) =>
      name.endsWith(UNFINISHED) && SHARING.test(name.replace(UNFINISHED, '')),
  )
  for (const name of [...leftByCrashes, FILES + STAGING_FOLDER]) {
    await rm(join(folder, name), { recursive: true, force: true })
  }
}
