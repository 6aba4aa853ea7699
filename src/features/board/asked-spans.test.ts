import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { categories } from '@portal/contract/enums'
import { createOffice } from '#/testing/builders'
import { postgresUrl } from '#/testing/test-database'
import { useServer } from '#/testing/use-server'
import { fewUnasked } from './asked-spans-store'

// The "not asked" filter starts from `asked_spans`; a row's state comes from its requests. They must agree.

const server = await useServer()
const periods = ['2026-11', '2026-12', '2027-01']

async function arrange() {
  const { owner, addClient } = await createOffice(server)
  const clients = [await addClient(), await addClient(), await addClient()]
  return { owner, ids: clients.map(({ id }) => id) }
}

/** Gives the clients who were not asked, after checking that the filter finds just them. */
async function unasked(owner, period, category = '') {
  const path = `/board?period=${period}&category=${category}`
  const { items } = (await owner.get(path)).body
  const rows = items.filter(({ state }) => state === 'not_asked')
  expect((await owner.get(`${path}&state=not_asked`)).body.items).toEqual(rows)
  return rows.map(({ client_id }) => client_id).sort()
}

async function expectExactSpans(owner, period, category) {
  const named = await owner.inScope((scope) =>
    fewUnasked(scope, period, category),
  )
  expect(named.sort()).toEqual(await unasked(owner, period, category))
}

const step = fc.record({
  kind: fc.constantFrom('ask', 'ask', 'cancelled', 'open', 'archive'),
  period: fc.constantFrom(undefined, ...periods),
  categories: fc.subarray([...categories], { minLength: 1, maxLength: 2 }),
  pick: fc.nat(100),
})

async function take(owner, ids, { kind, pick, ...terms }) {
  if (kind === 'ask')
    return owner.post('/requests', {
      client_ids: ids.slice(pick % 3),
      note: 'x',
      ...terms,
    })
  if (kind === 'archive')
    return owner.patch(`/clients/${ids[0]}`, { archived: pick % 2 === 0 })
  const list = await owner.get('/requests')
  const request = list.body.items[pick % list.body.items.length]
  return request
    ? owner.patch(`/requests/${request.id}`, { status: kind })
    : list
}

test('after any changes, the spans name exactly the clients who were not asked', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 16 }),
      async (steps) => {
        const { owner, ids } = await arrange()
        for (const each of steps) await take(owner, ids, each)
        for (const period of periods)
          for (const category of [undefined, ...categories])
            await expectExactSpans(owner, period, category)
      },
    ),
    { seed: 20, numRuns: 8 },
  )
})

test.each(categories)(
  'a request for %s ends only that category’s span',
  async (category) => {
    const { owner, ids } = await arrange()
    await owner.post('/requests', {
      client_ids: ids,
      category,
      period: periods[0],
      note: 'x',
    })
    expect(await unasked(owner, periods[0], category)).toEqual([])
    for (const each of categories)
      await expectExactSpans(owner, periods[0], each)
  },
)

// The embedded database runs one transaction at a time.
test.runIf(postgresUrl)(
  'two writers who each cancel one of a client’s two requests do not wait, and the client is found',
  async () => {
    const { owner, ids } = await arrange()
    const ask = (period) =>
      owner.post('/requests', {
        client_ids: ids,
        categories: ['receipt', 'invoice'],
        period,
      })
    const cancel = ({ db }, category) =>
      db.execute(sql`update document_requests set stage = 'cancelled'
        where client_id = ${ids[0]} and category = ${category}`)
    await ask(periods[0])
    await owner.inScope(async (first) => {
      await cancel(first, 'receipt')
      await owner.inScope((second) => cancel(second, 'invoice'))
    })
    expect(await unasked(owner, periods[0])).toEqual([ids[0]])

    await server.jobs.runScheduled({ name: 'settle-asked-spans' })
    for (const period of periods) await expectExactSpans(owner, period)
  },
)
