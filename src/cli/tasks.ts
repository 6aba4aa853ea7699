import { existsSync } from 'node:fs'
import { schemaVersion } from '#/db/migrate'
import { inSystemTransaction } from '#/db/transaction'
import { writeBackup } from '#/operations/backup/write-backup'
import { checkFiles } from '#/operations/check'
import { OperatorError, failing } from '#/operator-error'
import type { App } from '#/app'
import type { FileFaults } from '#/operations/check'
import type { Installation } from '#/operations/installation'

export interface Report {
  lines: Array<string>
  ok: boolean
}

interface TaskContext {
  installation: Installation
  app: () => Promise<App>
}

export function reportFaults(
  summary: Array<string>,
  { missing, damaged }: FileFaults,
): Report {
  const faults = [
    ...missing.map((key) => `Missing: ${key}`),
    ...damaged.map((key) => `Damaged: ${key}`),
  ]
  return { lines: [...summary, ...faults], ok: faults.length === 0 }
}

/** A mistyped DATA_DIR must not pass for a sound, empty office. */
async function refuseUnused({
  database,
  settings,
}: Installation): Promise<void> {
  if ((await inSystemTransaction(database, schemaVersion)) === 0) {
    const place = database.embedded ? settings.dataDir : 'that database'
    throw new OperatorError(`No server has kept data in ${place} yet.`)
  }
}

/** The commands that work whether or not the server is running. */
export const tasks = {
  async backup({ installation }, path) {
    await refuseUnused(installation)
    if (existsSync(path)) throw new OperatorError(`${path} exists already.`)
    const { files, missing } = await writeBackup(installation, path).catch(
      failing(`No backup could be written to ${path}`),
    )
    return reportFaults(
      [`Backed up the database and ${files} files to ${path}`],
      {
        missing,
        damaged: [],
      },
    )
  },

  async check({ installation }) {
    await refuseUnused(installation)
    const result = await checkFiles(installation)
    const { checked, missing, damaged } = result
    return reportFaults(
      [
        `Checked ${checked} files: ${missing.length} missing, ${damaged.length} damaged.`,
      ],
      result,
    )
  },

  async resetPassword({ installation, app }, email) {
    await refuseUnused(installation)
    const { services } = await app()
    const { issueResetCode } = await import('#/features/invites/login-service')
    const issued = await services.auth.asOfficeOf(
      email.trim().toLowerCase(),
      (scope, userId) => issueResetCode(scope, userId, services.origin()),
    )
    if (!issued)
      throw new OperatorError(`No active login has the address ${email}.`)
    const lines = [
      `Reset code: ${issued.code}`,
      `Open ${issued.link} to choose a new password. It works once, until ${issued.expires_at}.`,
    ]
    return { lines, ok: true }
  },
} satisfies Record<
  string,
  (context: TaskContext, argument: string) => Promise<Report>
>

export type TaskName = keyof typeof tasks
