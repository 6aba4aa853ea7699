import { randomBytes } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { formOf } from '#/testing/http-caller'
import { call, listAll, must, openOffice } from '../support/calls'
import { useDatabases } from '../support/databases'
import { shortOrLong } from '../support/form'
import { startMailServer } from '../support/mail-server'
import { doMainJob } from '../support/main-job'
import { hasSeaweed, startObjectStore } from '../support/object-store'
import { serve } from '../support/scratch'
import { somePdf, startWorkload } from '../support/workload'

const { settingsFor } = await useDatabases()

/** Settings for two servers with a data folder each. */
async function pair(more) {
  const shared = {
    S3_URL: (await startObjectStore()).url,
    SECRET: randomBytes(32).toString('hex'),
    ...more,
  }
  const first = { ...(await settingsFor('PostgreSQL')), ...shared }
  const { PORT, DATA_DIR } = await settingsFor('embedded')
  return [first, { ...first, PORT, DATA_DIR }]
}

describe.runIf(hasSeaweed)('two servers on PostgreSQL and SeaweedFS', () => {
  test('start together, and share sign-ins, files, idempotency and rate limits', async () => {
    const servers = await Promise.all((await pair()).map((s) => serve(s)))
    const [a, b] = servers.map(({ origin }) => origin)
    const { token, clientIds, email } = await doMainJob(a)

    const bytes = somePdf(5_000_000)
    const fields = { category: 'invoice', client_id: clientIds[1] }
    const upload = {
      line: 'POST /documents',
      token,
      key: 'one',
      body: formOf(fields, ['b.pdf', bytes]),
    }
    const [first, second] = await Promise.all([
      must(a, upload),
      must(b, upload),
    ])
    expect(second.id).toBe(first.id)
    expect(await listAll(b, token, '/documents')).toHaveLength(2)
    for (const origin of [a, b]) {
      const line = `GET /documents/${first.id}/file`
      expect((await call(origin, { line, token })).bytes.equals(bytes)).toBe(
        true,
      )
    }

    const guess = {
      line: 'POST /auth/login',
      body: { email, password: 'not the password' },
    }
    const statuses = []
    for (let count = 0; count < 12; count += 1) {
      statuses.push((await call(count % 2 ? a : b, guess)).status)
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429])
  })

  test('one dies in the middle of uploads', async () => {
    const [mortal, lasting] = await pair()
    let server = await serve(mortal)
    const { origin } = await serve(lasting)
    const load = startWorkload(
      [server.origin, origin],
      await openOffice(origin),
    )
    for (let round = shortOrLong(2, 10); round > 0; round -= 1) {
      await load.progress()
      await server.stop('SIGKILL')
      await load.progress()
      server = await serve(mortal)
    }
    await load.verify(lasting)
  })

  test('one dies in the middle of a job, and the other finishes it', async () => {
    const mail = await startMailServer()
    const [mortal, lasting] = await pair({ SMTP_URL: mail.url })
    const server = await serve(mortal)
    const { email } = await openOffice(server.origin)

    mail.state = 'stalling'
    await must(server.origin, {
      line: 'POST /auth/code/request',
      body: { email },
    })
    await expect.poll(() => mail.turnedAway).toBe(1)
    await server.stop('SIGKILL')
    mail.state = 'up'
    await serve(lasting)
    await expect
      .poll(() => mail.received)
      .toEqual([expect.stringContaining(email)])
  })
})
