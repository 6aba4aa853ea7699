import { subHours } from 'date-fns/subHours'
import { dayAt, instantOf } from '@portal/domain/days'
import {
  backUpToFolder,
  backupName,
  listNights,
  pruneBackups,
} from './backup-folder'
import type { Installation } from '../installation'

/** Backs up once after each 03:00, so a machine that is off at night catches up by day. */
export async function backUpIfDue(
  installation: Installation,
  now: Date,
): Promise<void> {
  const { settings, log } = installation
  if (settings.backupsKept === 0) return
  const lastNight = instantOf(dayAt(subHours(now, 3)), '03:00')
  const newest = (await listNights(settings.backupDir, now)).at(-1) ?? ''
  if (newest >= backupName('nightly', lastNight)) return

  const { path, missing } = await backUpToFolder(installation, 'nightly', now)
  log.info({ path }, 'The nightly backup is made.')
  if (missing.length > 0) {
    // The older backups may hold the only copies.
    log.error({ missing }, 'Stored files are missing. Older backups are kept.')
  } else {
    await pruneBackups(installation, now)
  }
}
