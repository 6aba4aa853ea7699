import { randomInt } from 'node:crypto'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import pg from 'pg'
import { describe, expect, onTestFinished, test } from 'vitest'
import { COMMAND, launch } from '#/testing/server-process'
import { listAll, openOffice } from '../support/calls'
import { DATABASES, useDatabases } from '../support/databases'
import { shortOrLong } from '../support/form'
import { command, owned, scratchFolder, serve } from '../support/scratch'
import { startWorkload } from '../support/workload'

const { settingsFor } = await useDatabases()
const ROUNDS = shortOrLong(4, 100)
const FEW_ROUNDS = shortOrLong(1, 5)
const HOUR = 3_600_000

const until = (condition) =>
  expect.poll(condition, { interval: 5 }).toBeTruthy()

/** Resolves when the server has its database and is about to migrate, or is migrating. */
async function migrationBegins({ DATA_DIR, DATABASE_URL }) {
  if (!DATABASE_URL)
    return until(() => existsSync(join(DATA_DIR, 'database/postmaster.pid')))
  const client = new pg.Client(DATABASE_URL)
  await client.connect()
  onTestFinished(() => client.end())
  const lock = "select from pg_locks where locktype = 'advisory'"
  await until(async () => (await client.query(lock)).rowCount)
}

describe.each(DATABASES)('kill -9, %s', (kind) => {
  test(`${ROUNDS} times under load`, { timeout: HOUR }, async () => {
    const settings = await settingsFor(kind)
    let server = await serve(settings)
    const load = startWorkload([server.origin], await openOffice(server.origin))
    for (let round = 0; round < ROUNDS; round += 1) {
      await load.progress(1)
      await sleep(randomInt(600))
      await server.stop('SIGKILL')
      server = await serve(settings)
    }
    await load.verify(settings)
  })

  test('during the first start and its migration', async () => {
    for (let round = 0; round < FEW_ROUNDS; round += 1) {
      const settings = await settingsFor(kind)
      const killAfter = async (moment, ms) => {
        const run = owned(launch([...COMMAND, 'serve'], settings))
        await moment()
        await sleep(ms)
        await run.stop('SIGKILL')
      }
      const draft = join(settings.DATA_DIR, 'database.new/global')
      if (kind === 'embedded')
        await killAfter(() => until(() => existsSync(draft)), 0)
      await killAfter(() => migrationBegins(settings), randomInt(300))

      const server = await serve(settings)
      const { token } = await openOffice(server.origin)
      expect(await listAll(server.origin, token, '/clients')).toHaveLength(3)
      await server.stop()
    }
  })

  test('during a backup, after which one made under load restores into PostgreSQL', async () => {
    const settings = await settingsFor(kind)
    let server = await serve(settings)
    const office = await openOffice(server.origin)
    const load = startWorkload([server.origin], office)
    const archive = join(scratchFolder(), 'office.tar')
    await load.progress(100)

    for (let round = 0; round < FEW_ROUNDS; round += 1) {
      const path = `${archive}.${round}`
      const backup = owned(launch([...COMMAND, 'backup', path], settings))
      await until(() => existsSync(`${path}.unfinished/tables`))
      await Promise.all([server.stop('SIGKILL'), backup.stop('SIGKILL')])
      expect(existsSync(path)).toBe(false)
      server = await serve(settings)
    }

    const ids = async (origin) =>
      (await listAll(origin, office.token, '/documents')).map(({ id }) => id)
    const before = await ids(server.origin)
    expect(await command(settings, 'backup', archive)).toMatchObject({
      code: 0,
    })
    await load.verify(settings)

    const moved = await settingsFor('PostgreSQL')
    expect(await command(moved, 'restore', archive)).toMatchObject({ code: 0 })
    const after = await ids((await serve(moved)).origin)
    expect(after).toEqual(expect.arrayContaining(before))
    const again = await command(moved, 'restore', archive, '--replace')
    expect(again.output).toContain('Stop every server')
  })
})
