import { serveWebApp } from '#/integrations/http/web-app'
import { openInstallation } from '#/operations/installation'
import { WEB_APP_FOLDER } from '#/paths'
import { createInstalledApp, openDoors, startChores } from '#/server'
import { takeOrders } from './control'
import { stopSignal } from './stop-signal'
import { tasks } from './tasks'
import { tuneHeap } from './tune-heap'
import type { App } from '#/app'
import type { Settings } from '#/env'

async function describe({ services }: App): Promise<Array<string>> {
  const { dataDir, databaseUrl, backupDir, backupsKept } = services.settings
  const setupCode = services.settings.registrationOpen
    ? undefined
    : await services.auth.issueSetupCode()
  const nightly = !databaseUrl && backupsKept > 0
  return [
    `Accounting office is running at ${services.origin()}`,
    `  Data folder: ${dataDir}`,
    `  Database:    ${databaseUrl ? 'PostgreSQL' : 'embedded'}`,
    `  Backups:     ${nightly ? `nightly, in ${backupDir}` : 'none scheduled'}`,
    `  Mail:        ${services.mail.enabled ? 'on' : 'off (SMTP_URL turns it on)'}`,
    ...(setupCode
      ? [`  Set-up code: ${setupCode} (registers one office, within a day)`]
      : []),
  ]
}

/** Serves until told to stop. */
export async function serve(settings: Settings): Promise<void> {
  tuneHeap()
  const installation = await openInstallation(settings)
  const { database, log } = installation
  // pg-boss does not await its own bookkeeping, which fails while the database is
  // full or away. Such a job times out and runs again; the server must stay up.
  process.on('unhandledRejection', (err) =>
    log.error({ err }, 'Background work failed.'),
  )
  try {
    const app = await createInstalledApp(installation)
    const context = { installation, app: () => Promise.resolve(app) }
    const stopOrders = database.embedded
      ? await takeOrders(settings.dataDir, ({ task, argument }) =>
          tasks[task](context, argument),
        )
      : undefined
    const stopped = stopSignal()
    await serveWebApp(app.http, WEB_APP_FOLDER)
    await openDoors(app)
    const stopChores = startChores(app, installation)
    console.log((await describe(app)).join('\n'))

    await stopped
    stopChores()
    await stopOrders?.()
    await app.close()
  } finally {
    await database.close()
  }
}
