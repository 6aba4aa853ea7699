import { execFileSync } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { readSettings } from '#/env'
import { openInstallation } from '#/operations/installation'
import { upgradeDatabase } from '#/operations/upgrade'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import { startTestServer } from '#/testing/test-server'
import { listAll, must } from '../support/calls'
import { DATABASES, useDatabases } from '../support/databases'
import { shortOrLong } from '../support/form'
import { command, serve } from '../support/scratch'
import { somePdf } from '../support/workload'

const { settingsFor } = await useDatabases()
const CLIENTS = shortOrLong(100, 500)
const SECONDS = shortOrLong(10, 300)

/** The owner's token, then a token for each client. */
async function signInEveryone(settings) {
  const installation = await openInstallation(readSettings(settings))
  await upgradeDatabase(installation)
  const server = await startTestServer(installation)
  const office = await createOffice(server)
  const tokens = [office.owner.token]
  while (tokens.length <= CLIENTS) {
    tokens.push((await office.addLogin(await office.addClient())).token)
  }
  await server.close()
  await installation.database.close()
  return tokens
}

const megabytesOf = ({ pid }) =>
  Math.round(execFileSync('ps', ['-o', 'rss=', '-p', pid]) / 1024)

test.each(DATABASES)(
  `${CLIENTS} clients upload at once for ${SECONDS} s, %s`,
  async (kind) => {
    const settings = await settingsFor(kind)
    const [owner, ...clients] = await signInEveryone(settings)
    const { origin, child } = await serve(settings)
    const acknowledged = []
    const memory = []

    async function watch() {
      while (memory.length < SECONDS)
        memory.push(await sleep(1000).then(() => megabytesOf(child)))
    }
    async function keepUploading(token) {
      while (memory.length < SECONDS) {
        const body = formOf({ category: 'receipt' }, [
          'fiş.pdf',
          somePdf(100_000),
        ])
        acknowledged.push(
          (await must(origin, { line: 'POST /documents', token, body })).id,
        )
      }
    }
    await Promise.all([watch(), ...clients.map(keepUploading)])

    const stored = (await listAll(origin, owner, '/documents')).map(
      ({ id }) => id,
    )
    expect(stored.sort()).toEqual(acknowledged.sort())

    const peaks = [0, 1, 2, 3, 4].map((fifth) =>
      Math.max(
        ...memory.slice((fifth * SECONDS) / 5, ((fifth + 1) * SECONDS) / 5),
      ),
    )
    console.log(
      `${stored.length} uploads; peak MB in each fifth: ${peaks.join(', ')}`,
    )
    expect(await command(settings, 'check')).toMatchObject({ code: 0 })
    // The short form ends before memory has settled.
    if (shortOrLong(false, true)) expect(peaks[4]).toBeLessThan(peaks[1] * 1.1)
  },
)
