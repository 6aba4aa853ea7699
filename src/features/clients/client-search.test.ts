import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { foldForSearch } from '@portal/domain/turkish-text'
import { madeUpClient } from '#/demo/made-up-clients'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { fewNamed } from './client-search-store'
import { BEFORE_ALL } from './name-page-sql'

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
  user.inScope(async (scope) => (await fewNamed(scope, q))?.sort())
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

test("a name's candidates are all within reach, and a common name has none", async () => {
  const inFood = (rows) => rows.filter(({ name }) => name.includes('Gıda'))
  expect(await candidatesOf(owner, 'gıda')).toEqual(idsOf(inFood(clients)))
  expect(await candidatesOf(staff, 'gıda')).toEqual(idsOf(inFood(assigned)))
  const login = await office.addLogin(clients[0])
  expect(await candidatesOf(login, 'gıda')).toEqual([clients[0].id])
  expect(await candidatesOf(owner, 'gı')).toEqual(idsOf(inFood(clients)))
  expect(await candidatesOf(owner, 'lt')).toBeUndefined()
  expect(await candidatesOf(staff, 'ltd')).toEqual(
    idsOf(assigned.filter(({ name }) => name.includes('Ltd'))),
  )
})

test.each(['Gıda', 'Gı', 'Ltd', 'td'])(
  'a search of the worklist for %s keeps those clients’ rows, in order',
  async (name) => {
    const path = '/returns/worklist?month=2027-03&type=vat&limit=500'
    for (const user of [owner, staff]) {
      const { items } = (await user.get(path)).body
      const expected = items.filter((row) => row.client_name.includes(name))
      expect(expected.length).toBeGreaterThan(0)
      const { body } = await user.get(`${path}&q=${encodeURIComponent(name)}`)
      expect(body.items).toEqual(expected)
    }
  },
)

test.each([
  '/clients?q=ltd',
  '/board?period=2027-01&q=ltd',
  '/returns?type=vat&year=2027&q=ltd',
  '/board?period=2027-01&q=td',
  '/returns?type=vat&year=2027&q=td',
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

test('a name too common for the index is still found, page after page', async () => {
  const big = await createOffice(server)
  await big.owner.inScope(({ db }) =>
    db.execute(sql`
      insert into clients (name, kind, tax_no, book_type, track_from, sort_key, search_text, created_at)
      select 'Ortak ' || n, 'company', n, 'simplified', '2027-01', n, 'ortak ' || n || E'\\t\\t', now()
      from generate_series(1000, 2100) n`),
  )
  expect(await candidatesOf(big.owner, 'ortak')).toBeUndefined()
  const rare = await big.addClient({ name: 'Ortak Zx' })
  expect(await candidatesOf(big.owner, 'ortak zx')).toEqual([rare.id])
  const first = (await big.owner.get('/clients?q=ortak&limit=2')).body
  const second = await big.owner.get(
    `/clients?q=ortak&limit=2&cursor=${first.next_cursor}`,
  )
  expect(
    [...first.items, ...second.body.items].map(({ name }) => name),
  ).toEqual([1000, 1001, 1002, 1003].map((n) => `Ortak ${n}`))
})

test('a search too short for the index stays within reach, and apart from the archive', async () => {
  const small = await createOffice(server)
  const add = () => small.addClient({ name: 'Gıda' })
  const [own, foreign, archived] = [await add(), await add(), await add()]
  const member = await small.addStaff([own, archived])
  const login = await small.addLogin(own)
  await small.owner.patch(`/clients/${archived.id}`, { archived: true })
  const foundBy = async (user, filter = '') =>
    idsOf((await user.get(`/clients?q=gi${filter}`)).body.items)
  expect(await foundBy(small.owner)).toEqual(idsOf([own, foreign]))
  expect(await foundBy(member)).toEqual([own.id])
  expect(await foundBy(member, '&archived=true')).toEqual([archived.id])
  for (const user of [member, login]) {
    const { rows } = await user.inScope(({ db }) =>
      db.execute(
        sql`select clients_with_trigrams('{}', '{}', 0, false, ${BEFORE_ALL[0]}, ${BEFORE_ALL[1]}, 10) as ids`,
      ),
    )
    expect(rows[0].ids).toEqual([own.id])
  }
})

test('a renamed client is found by the new name alone', async () => {
  const client = await other.addClient({ name: 'Papatya' })
  await other.owner.patch(`/clients/${client.id}`, { name: 'Menekşe' })
  expect(await candidatesOf(other.owner, 'menekse')).toEqual([client.id])
  expect(await candidatesOf(other.owner, 'papatya')).toEqual([])
})
