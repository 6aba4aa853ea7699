import { createApp } from './app'
import { keepUp } from './db/embedded/upkeep'
import { readCertificate } from './integrations/http/transport-security'
import { OperatorError } from './operator-error'
import { backUpIfDue } from './operations/backup/nightly'
import { repeatEvery } from './operations/repeat'
import { sweepFiles } from './operations/sweep'
import { upgradeDatabase } from './operations/upgrade'
import type { Server as HttpsServer } from 'node:https'
import type { App } from './app'
import type { Settings } from './env'
import type { MailTransport } from './integrations/mail/mail'
import type { Installation } from './operations/installation'

const MINUTE_MS = 60_000

async function openMail({
  smtp,
}: Settings): Promise<MailTransport | undefined> {
  if (!smtp) return undefined
  const { createSmtpTransport } =
    await import('./integrations/mail/smtp-transport')
  return createSmtpTransport(smtp)
}

/** The app on an installation's real data, migrated and not yet listening. */
export async function createInstalledApp(
  installation: Installation,
): Promise<App> {
  await upgradeDatabase(installation)
  return createApp({
    ...installation,
    mailTransport: await openMail(installation.settings),
    clock: () => new Date(),
  })
}

function explainListening(error: unknown, { host, port }: Settings): unknown {
  const sentence = {
    EADDRINUSE: `Port ${port} is taken by another program, so stop that program or set PORT.`,
    EACCES: `This user may not listen on port ${port}, so set PORT to 1024 or above.`,
    EADDRNOTAVAIL: `HOST=${host} is not an address of this machine.`,
    ENOTFOUND: `HOST=${host} is not an address of this machine.`,
  }[(error as NodeJS.ErrnoException).code ?? '']
  return sentence ? new OperatorError(sentence) : error
}

/** Starts answering calls and running jobs. */
export async function openDoors({ http, jobs, services }: App): Promise<void> {
  const { settings } = services
  await http
    .listen({ host: settings.host, port: settings.port })
    .catch((error: unknown) => {
      throw explainListening(error, settings)
    })
  await jobs.startWorking()
}

/** The chores of this one process, as against the offices' jobs. Returns their stop. */
export function startChores(app: App, installation: Installation): () => void {
  const { database, settings, log } = installation
  const { tls } = settings
  const every = (minutes: number, chore: () => unknown): (() => void) =>
    repeatEvery(minutes * MINUTE_MS, chore, log)

  const stops = [every(6 * 60, () => sweepFiles(installation, new Date()))]
  if (database.embedded) {
    stops.push(
      every(1, () => keepUp(database)),
      every(10, () => backUpIfDue(installation, new Date())),
    )
  }
  if (tls) {
    const server = app.http.server as HttpsServer
    stops.push(every(60, () => server.setSecureContext(readCertificate(tls))))
  }
  return () => stops.forEach((stop) => stop())
}
