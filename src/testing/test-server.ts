import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { drizzle } from 'drizzle-orm/node-postgres'
import { pino } from 'pino'
import { createApp } from '#/app'
import { readSettings } from '#/env'
import { createDiskStore } from '#/integrations/files/disk-store'
import { callerFor } from './http-caller'
import { createTestDatabase } from './test-database'
import type { App, AppParts } from '#/app'
import type { Db } from '#/db/connection'
import type { Database } from '#/db/database'
import type { OutgoingMail } from '#/integrations/mail/mail'
import type { HttpCaller } from './http-caller'

export interface TestServer extends App {
  database: Database
  /** Past row security, for arranging and inspecting. */
  db: Db
  secret: string
  nobody: HttpCaller
  /** Runs the queued jobs, and hands over the mail sent since the last call. */
  takeMail: () => Promise<Array<OutgoingMail>>
  /** Stops the clock at an instant, or with no argument lets it run again. */
  setNow: (instant?: string) => void
}

export interface TestServerOptions extends Partial<AppParts> {
  env?: NodeJS.ProcessEnv
}

/** The real app on the real schema. Jobs run only when a test asks. */
export async function startTestServer({
  env,
  ...parts
}: TestServerOptions = {}): Promise<TestServer> {
  const folder = await mkdtemp(join(tmpdir(), 'office-test-'))
  const database = parts.database ?? (await createTestDatabase())
  const secret = parts.secret ?? randomBytes(32).toString('hex')
  let stoppedAt: string | undefined
  const mailbox: Array<OutgoingMail> = []
  const app = await createApp({
    settings: readSettings({ DATA_DIR: folder, ...env }),
    files: createDiskStore(join(folder, 'files')),
    mailTransport: (mail) => Promise.resolve(void mailbox.push(mail)),
    clock: () => new Date(stoppedAt ?? Date.now()),
    log: pino({ level: 'error' }),
    ...parts,
    database,
    secret,
  })
  return {
    ...app,
    database,
    db: drizzle({ client: database.pool }),
    secret,
    nobody: callerFor(app.http),
    async takeMail() {
      await app.jobs.runQueued()
      return mailbox.splice(0)
    },
    setNow: (instant) => (stoppedAt = instant),
    async close() {
      await app.close()
      if (!parts.database) await database.close()
      await rm(folder, { recursive: true, force: true })
    },
  }
}
