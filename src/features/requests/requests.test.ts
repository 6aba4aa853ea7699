import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()

async function arrange(terms = {}) {
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Kaya Gıda' })
  const login = await office.addLogin(client)
  const { body } = await office.owner.post('/requests', {
    client_ids: [client.id],
    category: 'invoice',
    note: 'Aralık',
    ...terms,
  })
  const [request] = body.items
  return { ...office, client, login, request, url: `/requests/${request.id}` }
}

const kindsOf = async (user) =>
  (await user.get('/notifications')).body.items.map(({ kind }) => kind)

test('a request to three clients makes three open requests and tells each', async () => {
  const { owner, addClient, addLogin } = await createOffice(server)
  const clients = [await addClient(), await addClient(), await addClient()]
  const logins = await Promise.all(clients.map((client) => addLogin(client)))
  const { status, body } = await owner.post('/requests', {
    client_ids: clients.map(({ id }) => id),
    category: 'invoice',
    note: 'Ocak faturaları',
  })
  expect(status).toBe(201)
  for (const [index, login] of logins.entries()) {
    const item = body.items[index]
    expect(item).toMatchObject({ status: 'open', batch_id: body.batch_id })
    expect((await login.get('/requests')).body.items).toEqual([item])
    expect((await login.get('/notifications')).body.items).toMatchObject([
      { kind: 'document_request', ref_id: item.id, read: false },
    ])
  }
})

test('a repeated key, client or category asks once', async () => {
  const { owner, addClient } = await createOffice(server)
  const { id } = await addClient()
  const body = {
    client_ids: [id, id.toUpperCase()],
    categories: ['bank_slip', 'receipt', 'receipt'],
  }
  const send = () => owner.post('/requests', body, { 'idempotency-key': 'k1' })
  const [first, second] = await Promise.all([send(), send()])
  expect(second.body).toEqual(first.body)
  expect((await owner.get('/requests')).body.items).toHaveLength(2)
})

test('one client who is out of reach or archived refuses the whole call', async () => {
  const { owner, addClient, addStaff } = await createOffice(server)
  const [mine, other] = [await addClient(), await addClient()]
  const archived = await addClient({ name: 'Eski Ltd.', archived: true })
  const staff = await addStaff([mine, archived])
  const ask = (second) =>
    staff.post('/requests', {
      client_ids: [mine.id, second.id],
      category: 'receipt',
    })
  expect((await ask(other)).status).toBe(403)
  expect((await ask(archived)).body.message).toContain('Eski Ltd. is archived')
  expect((await owner.get('/requests')).body.items).toEqual([])
  expect((await owner.get('/request-batches')).body.items).toEqual([])
})

test.each([
  [{ category: undefined }, 'category'],
  [{ client_ids: [] }, 'client_ids'],
  [{ due_date: '2027-02-30' }, 'due_date'],
  [{ period: '2027-13' }, 'period'],
  [{ note: 'a\0b' }, 'note'],
])('%j is refused by its field', async (fault, field) => {
  const { owner, addClient } = await createOffice(server)
  const { id } = await addClient()
  const valid = { client_ids: [id], category: 'other' }
  const { status, body } = await owner.post('/requests', { ...valid, ...fault })
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
})

test('due 28 January is overdue at 21:30 UTC that day', async () => {
  server.setNow('2027-01-28T20:59:00Z')
  const { owner, login, url } = await arrange({ due_date: '2027-01-28' })
  expect((await login.get(url)).body.overdue).toBe(false)
  expect((await owner.get('/requests?state=overdue')).body.items).toEqual([])

  server.setNow('2027-01-28T21:30:00Z')
  expect((await login.get(url)).body.overdue).toBe(true)
  expect((await owner.get('/requests?state=overdue')).body.items).toHaveLength(
    1,
  )
  expect((await owner.get('/requests?state=waiting')).body.items).toEqual([])
})

test('received on paper closes it; reopening tells the client why', async () => {
  const { owner, login, url } = await arrange({ due_date: '2020-01-01' })
  const closed = await owner.patch(url, { status: 'fulfilled', on_paper: true })
  expect(closed.body).toMatchObject({
    status: 'fulfilled',
    stage: 'accepted',
    outcome: 'on_paper',
    overdue: false,
  })
  expect((await login.get('/requests?collecting=true')).body.items).toEqual([])

  await owner.patch(url, { status: 'open', reason: 'İkinci sayfa eksik' })
  await owner.patch(url, { status: 'open' })
  expect(
    (await login.get('/requests?collecting=true')).body.items,
  ).toMatchObject([
    { status: 'open', outcome: null, reason: 'İkinci sayfa eksik' },
  ])
  expect(await kindsOf(login)).toEqual(['request_reopened', 'document_request'])
})

test('cancelling takes the notification back, and refuses an answer', async () => {
  const { owner, login, url } = await arrange()
  await owner.patch(url, { status: 'cancelled' })
  expect(await kindsOf(login)).toEqual([])
  const { body } = await login.put(`${url}/answer`, { answer: 'nothing' })
  expect(body.code).toBe('request_closed')
})

test('"nothing this month" tells the office once, and can be taken back', async () => {
  const { owner, login, url } = await arrange()
  const answer = (word) => login.put(`${url}/answer`, { answer: word })
  expect((await answer('all_sent')).body.code).toBe('nothing_sent_yet')

  await answer('nothing')
  expect((await answer('nothing')).body).toMatchObject({
    status: 'fulfilled',
    outcome: 'nothing',
  })
  expect(await kindsOf(owner)).toEqual(['request_answer'])

  expect((await answer('more')).body.status).toBe('open')
  expect(await kindsOf(owner)).toEqual([])
})

test('a batch shows its progress, and is extended and cancelled as one', async () => {
  server.setNow('2027-01-15T09:00:00Z')
  const { owner, addClient, addStaff } = await createOffice(server)
  const clients = []
  for (const name of ['Şen', 'Çelik', 'Can']) {
    clients.push(await addClient({ name }))
  }
  const { body } = await owner.post('/requests', {
    client_ids: clients.map(({ id }) => id),
    category: 'receipt',
    due_date: '2027-01-10',
  })
  const url = `/request-batches/${body.batch_id}`
  await owner.patch(`/requests/${body.items[0].id}`, { status: 'fulfilled' })
  expect((await owner.get(url)).body).toMatchObject({
    client_count: 3,
    client_name: null,
    progress: { overdue: 2, accepted: 1, waiting: 0 },
  })

  const staff = await addStaff([clients[1]])
  const extended = await staff.put(`${url}/due-date`, {
    due_date: '2027-01-20',
  })
  expect(extended.body).toMatchObject({
    client_name: 'Çelik',
    due_date: '2027-01-20',
    progress: { overdue: 0, waiting: 1, accepted: 0 },
  })
  expect((await owner.get(url)).body.progress.overdue).toBe(1)

  await owner.post(`${url}/cancel`)
  const list = `/requests?batch_id=${body.batch_id}&limit=2`
  const first = (await owner.get(list)).body
  const rest = (await owner.get(`${list}&cursor=${first.next_cursor}`)).body
  expect(
    [...first.items, ...rest.items].map((r) => `${r.client_name} ${r.status}`),
  ).toEqual(['Şen fulfilled', 'Çelik cancelled', 'Can cancelled'])
})

test('filters narrow the list, and pages neither skip nor repeat', async () => {
  const { owner, client, addClient } = await arrange({ period: '2026-11' })
  const other = await addClient({ name: 'IŞIK İNŞAAT' })
  await owner.post('/requests', {
    client_ids: [client.id, other.id],
    categories: ['receipt', 'bank_slip'],
    period: '2026-12',
  })
  const count = async (query) =>
    (await owner.get(`/requests?${query}`)).body.items.length
  expect(await count('period=2026-11')).toBe(1)
  expect(await count(`client_id=${client.id}&status=open`)).toBe(3)
  expect(await count('q=isik&category=receipt')).toBe(1)
  expect(await count('status=fulfilled')).toBe(0)

  const seen = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await owner.get(`/requests?limit=2&cursor=${cursor}`)
    seen.push(...body.items.map(({ id }) => id))
    cursor = body.next_cursor
  }
  expect([seen.length, new Set(seen).size]).toEqual([5, 5])
})

test('a name that many clients share finds their requests and no others', async () => {
  const { owner, addClient } = await createOffice(server)
  const clients = []
  // Each count takes another way through the store.
  const trades = { Gıda: 55, Tekstil: 5, Yazılım: 105 }
  for (const [trade, count] of Object.entries(trades))
    for (let n = 0; n < count; n += 1)
      clients.push(await addClient({ name: `${trade} ${n}` }))
  await owner.post('/requests', {
    client_ids: clients.map(({ id }) => id),
    category: 'invoice',
  })
  const namesFor = async (q) =>
    (await owner.get(`/requests?limit=500&q=${q}`)).body.items.map(
      ({ client_name }) => client_name,
    )
  const names = clients.map(({ name }) => name)
  // Two letters are too few for the index.
  for (const q of ['gida', 'gi'])
    expect(await namesFor(q)).toEqual(names.slice(0, 55))
  for (const q of ['tekstil', 'ks'])
    expect(await namesFor(q)).toEqual(names.slice(55, 60))
  for (const q of ['yazilim', 'ya'])
    expect(await namesFor(q)).toEqual(names.slice(60))
  for (const q of ['mobilya', 'mo']) expect(await namesFor(q)).toEqual([])
})
