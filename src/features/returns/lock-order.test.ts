import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { returns } from '#/db/schema/returns'
import { createOffice } from '#/testing/builders'
import { confirmDrop, drop, slipOf } from '#/testing/returns'
import { ok } from '#/testing/separation/cases'
import { postgresUrl } from '#/testing/test-database'
import { useServer } from '#/testing/use-server'
import { updateClient } from '../clients/client-service'
import { lockClients } from '../clients/client-store'
import { cellIdOf } from './cell-id'

const server = await useServer()
const FILED = { status: 'filed', filed_at: '2027-01-25' }
let newNumber = 100_000

async function arrange(track_from = '2026-11') {
  server.setNow('2027-01-26T09:00:00Z')
  const office = await createOffice(server)
  // Stored against the order of their ids, which is the order of locking.
  const tail = office.id.slice(1)
  const add = (digit) => office.addClient({ id: digit + tail, track_from })
  const [, second, first] = [await add('c'), await add('b'), await add('a')]
  const cell = cellIdOf({ client_id: first.id, type: 'vat', period: '2026-12' })
  return { office, owner: office.owner, first, second, cell }
}

const someoneWaits = () =>
  expect
    .poll(
      () =>
        server.db.$count(
          sql`pg_stat_activity`,
          sql`datname = current_database() and wait_event_type = 'Lock'`,
        ),
      { timeout: 10_000 },
    )
    .toBe(1)

/** Starts the call while the client is held, and goes on once the call waits for it. */
async function cross(owner, client, call, goOn) {
  let reply
  await owner.inScope(async (scope) => {
    await lockClients(scope, [client.id])
    reply = call()
    await someoneWaits()
    await goOn(scope)
  })
  expect((await reply).status).toBe(200)
}

const renumber = (client) => (scope) =>
  updateClient(scope, client.id, { tax_no: makeTaxNo(newNumber++) })

// The embedded database runs one transaction at a time.
describe.runIf(postgresUrl)('no deadlock', () => {
  test('between a mark and a change of tax number', async () => {
    const { owner, first, cell } = await arrange()
    const mark = () => owner.put(`/returns/${cell}`, FILED)
    await cross(owner, first, mark, renumber(first))
  })

  test('between a confirmed folder and a change of tax number', async () => {
    const { owner, first } = await arrange()
    const items = await drop(owner, await slipOf(first))
    await cross(owner, first, () => confirmDrop(owner, items), renumber(first))
  })

  test('between tracking earlier and a writer of several clients', async () => {
    const { owner, first, second } = await arrange('2027-01')
    await drop(owner, await slipOf(second), await slipOf(first))
    await cross(
      owner,
      first,
      () => owner.post('/returns/import/track', { period: '2026-12' }),
      (scope) => lockClients(scope, [second.id]),
    )
  })

  test('between unlinking an erased person from a return and its client', async () => {
    const { owner, first, cell } = await arrange()
    await ok(owner.put(`/returns/${cell}`, FILED))
    await owner.inScope(async (scope) => {
      await lockClients(scope, [first.id])
      const unlinked = await owner.inScope(async ({ db }) => {
        await db.execute(sql`set local lock_timeout = '5s'`)
        return db.update(returns).set({ updated_by: null })
      })
      expect(unlinked.rowCount).toBe(1)
    })
  })
})
