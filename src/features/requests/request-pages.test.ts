import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()

async function pagedIds(caller, path, limit) {
  const ids = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await caller.get(`${path}&limit=${limit}&cursor=${cursor}`)
    ids.push(...body.items.map(({ id }) => id))
    cursor = body.next_cursor
  }
  return ids
}

test('the pages of one state hold the whole list’s requests in that state, in its order', async () => {
  const { owner, addClient } = await createOffice(server)
  const clients = await Promise.all([1, 2, 3, 4].map(() => addClient()))
  for (const [day, category] of ['receipt', 'invoice', 'other'].entries()) {
    server.setNow(`2027-01-1${day}T09:00:00Z`)
    await owner.post('/requests', {
      client_ids: clients.map(({ id }) => id),
      category,
      note: 'x',
    })
  }
  const stages = ['waiting', 'cancelled', 'accepted']
  const { items: asked } = (await owner.get('/requests')).body
  expect(asked).toHaveLength(12)

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...stages), { minLength: 12, maxLength: 12 }),
      fc.integer({ min: 1, max: 5 }),
      async (given, limit) => {
        await server.database.pool.query(
          `update document_requests r set stage = given.stage
           from unnest($1::uuid[], $2::text[]) given (id, stage) where r.id = given.id`,
          [asked.map(({ id }) => id), given],
        )
        for (const stage of stages) {
          expect(
            await pagedIds(owner, `/requests?state=${stage}`, limit),
          ).toEqual(
            asked.filter((_, at) => given[at] === stage).map(({ id }) => id),
          )
        }
      },
    ),
    { seed: 7, numRuns: 10 },
  )
})

test('the pages of a name hold the whole list’s requests of those clients, in its order', async () => {
  const ask = fc.record({
    who: fc.subarray([0, 1, 2, 3], { minLength: 1 }),
    period: fc.constantFrom(undefined, '2026-10', '2026-11', '2026-12'),
    category: fc.constantFrom('receipt', 'invoice'),
    day: fc.integer({ min: 10, max: 14 }),
    status: fc.constantFrom('open', 'fulfilled', 'cancelled'),
  })
  const filters = [
    '',
    'status=open',
    'status=fulfilled',
    'category=invoice',
    'period=2026-11',
  ]
  await fc.assert(
    fc.asyncProperty(
      fc.array(ask, { minLength: 6, maxLength: 10 }),
      fc.integer({ min: 1, max: 5 }),
      async (asks, limit) => {
        const { owner, addClient } = await createOffice(server)
        const clients = await Promise.all(
          ['Ali Kaya', 'Can Kaya', 'Ece Kaya', 'Efe Ak'].map((name) =>
            addClient({ name }),
          ),
        )
        for (const { who, day, status, ...terms } of asks) {
          server.setNow(`2027-01-${day}T09:00:00Z`)
          const client_ids = who.map((at) => clients[at].id)
          const { body } = await owner.post('/requests', {
            client_ids,
            ...terms,
          })
          await owner.patch(`/requests/${body.items[0].id}`, { status })
        }
        for (const filter of filters) {
          const { items } = (await owner.get(`/requests?${filter}`)).body
          expect(
            await pagedIds(owner, `/requests?q=kaya&${filter}`, limit),
          ).toEqual(
            items
              .filter(({ client_name }) => client_name.endsWith('Kaya'))
              .map(({ id }) => id),
          )
        }
      },
    ),
    { seed: 7, numRuns: 10 },
  )
})
