import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { foldForSearch } from '@portal/domain/turkish-text'
import { madeUpClient } from '#/demo/made-up-clients'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { findCandidates } from './client-search-store'

const server = await useServer()
const [office, other] = [await createOffice(server), await createOffice(server)]
const { owner } = office
const clients = []
for (let seed = 0; seed < 250; seed++)
  clients.push((await owner.post('/clients', madeUpClient(seed))).body)
await other.owner.post('/clients', madeUpClient(0))
const assigned = clients.filter((_, index) => index % 5 === 0)
const staff = await office.addStaff(assigned)

const idsOf = (rows) => rows.map(({ id }) => id).sort()
const candidatesOf = (user, q) =>
  user.inScope(async (scope) => (await findCandidates(scope, { q }))?.sort())
const namesOf = ({ name, officers }) =>
  foldForSearch([name, ...officers.map((each) => each.full_name)].join(' '))

test('any parts of a name find exactly the clients that have them all', async () => {
  const part = fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 9 })).map(
    ([from, length]) =>
      (names) =>
        names.slice(from, from + length),
  )
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...clients),
      fc.array(part, { minLength: 1, maxLength: 2 }),
      async (client, parts) => {
        const q = parts.map((cut) => cut(namesOf(client))).join(' ')
        const query = new URLSearchParams({ q, limit: '500' })
        for (const [user, reached] of [
          [owner, clients],
          [staff, assigned],
        ]) {
          const expected = reached.filter((each) =>
            q.split(' ').every((word) => namesOf(each).includes(word)),
          )
          const { body } = await user.get(`/clients?${query}`)
          expect(idsOf(body.items)).toEqual(idsOf(expected))
        }
      },
    ),
    { seed: 3, numRuns: 40 },
  )
})

test("a name's candidates are all within reach, and two letters have none", async () => {
  const inFood = (rows) => rows.filter(({ name }) => name.includes('Gıda'))
  expect(await candidatesOf(owner, 'gıda')).toEqual(idsOf(inFood(clients)))
  expect(await candidatesOf(staff, 'gıda')).toEqual(idsOf(inFood(assigned)))
  const login = await office.addLogin(clients[0])
  expect(await candidatesOf(login, 'gıda')).toEqual([clients[0].id])
  expect(await candidatesOf(owner, 'gı')).toBeUndefined()
})

test.each([
  '/clients?q=ltd',
  // This filter drops most candidates, so the first few do not fill a page.
  `/clients?q=ltd&staff_id=${staff.id}`,
  `/board?period=2027-01&q=ltd&staff_id=${staff.id}`,
  `/returns?type=vat&year=2027&q=ltd&staff_id=${staff.id}`,
])('short pages of %s add up to the whole list, in order', async (path) => {
  const shown = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await owner.get(`${path}&limit=7&cursor=${cursor}`)
    shown.push(...body.items.map((row) => row.client_id ?? row.id))
    cursor = body.next_cursor
  }
  const { items } = (await owner.get('/clients?limit=500')).body
  const reached = idsOf(path.includes('staff_id') ? assigned : clients)
  expect(shown).toEqual(
    items
      .filter(({ id, name }) => name.includes('Ltd') && reached.includes(id))
      .map(({ id }) => id),
  )
})

test('a name with more matches than the index takes has no candidates', async () => {
  const { rows } = await owner.inScope(({ db }) =>
    db.execute(
      sql`select clients_with_trigrams('{ltd}', '{%ltd%}', 20, '', ${owner.id}, 5) as ids`,
    ),
  )
  expect(rows).toEqual([{ ids: null }])
})

test('a renamed client is found by the new name alone', async () => {
  const client = await other.addClient({ name: 'Papatya' })
  await other.owner.patch(`/clients/${client.id}`, { name: 'Menekşe' })
  expect(await candidatesOf(other.owner, 'menekse')).toEqual([client.id])
  expect(await candidatesOf(other.owner, 'papatya')).toEqual([])
})
