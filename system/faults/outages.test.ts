import { appendFile, mkdir, rm } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { COMMAND } from '#/testing/server-process'
import { call, must, openOffice } from '../support/calls'
import { useDatabases } from '../support/databases'
import { startMailServer } from '../support/mail-server'
import { hasSeaweed, startObjectStore } from '../support/object-store'
import { canRun, serve } from '../support/scratch'
import { startWorkload } from '../support/workload'

const { postgres, settingsFor } = await useDatabases()

const toldToRetry = (load) =>
  expect.poll(() => load.counts.unavailable).toBeGreaterThan(20)

test.runIf(canRun('unshare', '-rm', 'true'))('the disk fills', async () => {
  const settings = await settingsFor('embedded')
  await mkdir(settings.DATA_DIR)
  // A small disk that only this server has, and that goes with it.
  const mount = 'mount -t tmpfs -o size=400m tmpfs "$DATA_DIR" && exec "$@"'
  const onSmallDisk = ['unshare', '-rm', 'sh', '-c', mount, 'sh']
  const server = await serve(settings, [...onSmallDisk, ...COMMAND, 'serve'])
  const DATA_DIR = `/proc/${server.child.pid}/root${settings.DATA_DIR}`
  const office = await openOffice(server.origin)
  const load = startWorkload([server.origin], office)
  await load.progress()

  const filler = `${DATA_DIR}/filler`
  await expect(appendFile(filler, Buffer.alloc(400 * 2 ** 20))).rejects.toThrow(
    'ENOSPC',
  )
  await toldToRetry(load)
  // Uploads stop first. Plain writes go on until the database has no room either.
  const task = { title: 'Bordro '.repeat(20), rule: 'monthly', day: 5 }
  const write = { line: 'POST /tasks', token: office.token, body: task }
  await expect
    .poll(async () => (await call(server.origin, write)).status, {
      interval: 1,
    })
    .toBe(503)

  await rm(filler)
  await load.progress()
  await load.verify({ DATA_DIR })
})

test('PostgreSQL crashes and comes back', async () => {
  const settings = await settingsFor('PostgreSQL')
  const { origin } = await serve(settings)
  const load = startWorkload([origin], await openOffice(origin))
  await load.progress()

  await postgres.crash()
  await toldToRetry(load)
  expect((await call(origin, { line: 'GET /health' })).status).toBe(503)
  await postgres.start()
  await load.progress()
  await load.verify(settings)
})

test.runIf(hasSeaweed)('the object store is down for a while', async () => {
  const store = await startObjectStore()
  const settings = { ...(await settingsFor('embedded')), S3_URL: store.url }
  const { origin } = await serve(settings)
  const load = startWorkload([origin], await openOffice(origin))
  await load.progress()

  await store.stop()
  await toldToRetry(load)
  await store.start()
  await load.progress()
  await load.verify(settings)
})

test('the mail server is down for a while', async () => {
  const mail = await startMailServer()
  const { origin } = await serve({
    ...(await settingsFor('PostgreSQL')),
    SMTP_URL: mail.url,
  })
  const { email } = await openOffice(origin)

  mail.state = 'down'
  await must(origin, { line: 'POST /auth/code/request', body: { email } })
  await expect.poll(() => mail.turnedAway).toBe(1)
  mail.state = 'up'
  await expect
    .poll(() => mail.received)
    .toEqual([expect.stringContaining(email)])
})
