import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { profiles } from '#/db/schema/people'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const office = await createOffice(server)
const { owner } = office
const add = async (fields) => (await owner.post('/clients', fields)).body

const isik = await add({
  name: 'IŞIK İNŞAAT',
  tax_no: '0123456789',
  officers: [{ full_name: 'Şükrü Çağlar', role: 'partner' }],
})
const cagri = await add({
  name: 'Çağrı Örnek',
  national_id: '10000000146',
  book_type: 'simplified',
})
const pure = await add({ name: '%100 Doğal_Gıda', tax_no: '4444444444' })
const depot = await add({ name: 'Depo 45', tax_no: '1234567890' })
const staff = await office.addStaff([isik, cagri])
const leaver = await office.addStaff([pure])
await server.db
  .update(profiles)
  .set({ active: false })
  .where(eq(profiles.id, leaver.id))
const login = await office.addLogin(cagri)

const ids = (clients) => clients.map(({ id }) => id)
const listed = async (query, caller = owner) =>
  ids((await caller.get(`/clients?${new URLSearchParams(query)}`)).body.items)

test.each([
  ...[
    'isik',
    'ışık',
    'inş',
    'INSAAT',
    'inşaat ışık',
    'sukru',
    '012 345 6789',
  ].map((q) => [{ q }, [isik]]),
  [{ q: '1000000014' }, [cagri]],
  [{ q: '%' }, [pure]],
  [{ q: '_' }, [pure]],
  [{ q: '\\' }, []],
  [{ q: '"a,{b}' }, []],
  [{ q: 'depo 45' }, [depot]],
  [{ q: 'depo 12' }, []],
  [{ q: ' ' }, [pure, cagri, depot, isik]],
  [{ book_type: 'simplified' }, [cagri]],
  [{ kind: 'company' }, [pure, depot, isik]],
  [{ staff_id: staff.id }, [cagri, isik]],
  [{ staff_id: 'none' }, [pure, depot]],
  [{ joined: true }, [cagri]],
  [{ joined: false, staff_id: staff.id }, [isik]],
])('list, count and "select all" agree on %o', async (filter, expected) => {
  const query = new URLSearchParams(filter)
  expect(await listed(filter)).toEqual(ids(expected))
  expect((await owner.get(`/clients/ids?${query}`)).body.ids).toEqual(
    ids(expected),
  )
  expect((await owner.get(`/clients/count?${query}`)).body.count).toBe(
    expected.length,
  )
})

test('staff list their clients and a client lists only itself', async () => {
  expect(await listed({}, staff)).toEqual(ids([cagri, isik]))
  expect(await listed({ q: 'depo' }, staff)).toEqual([])
  expect(await listed({}, login)).toEqual([cagri.id])
})

test('pages run in Turkish order and repeat nobody', async () => {
  const names = [
    '***',
    'Cem',
    'Çam',
    'Irmak',
    'İnci',
    'İnci',
    'İnci',
    'Oya',
    'Öz',
    'Su',
    'Şan',
  ]
  const other = await createOffice(server)
  for (const name of names.toReversed()) await other.addClient({ name })
  const seen = []
  let cursor = ''
  do {
    const { body } = await other.owner.get(`/clients?limit=2&cursor=${cursor}`)
    seen.push(...body.items)
    cursor = body.next_cursor
  } while (cursor)
  expect(seen.map(({ name }) => name)).toEqual(names)
  expect(new Set(ids(seen)).size).toBe(names.length)
  expect(seen[0]).not.toHaveProperty('sort_key')
})

test.each(['cursor=abc', 'limit=0', 'book_type=x', 'staff_id=1', 'q=%00'])(
  'refuses %s',
  async (query) => {
    expect((await owner.get(`/clients?${query}`)).status).toBe(422)
  },
)
