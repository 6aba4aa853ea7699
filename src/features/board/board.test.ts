import { expect, test } from 'vitest'
import { categories } from '@portal/contract/enums'
import { collectionStates } from '@portal/domain/collection'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const period = '2026-12'

/** Six clients in Turkish order, one in each state. */
async function arrange() {
  server.setNow('2027-01-15T09:00:00Z')
  const office = await createOffice(server)
  const { owner } = office
  const clients = []
  for (const name of ['Can', 'Çelik', 'Işık', 'İnci', 'Sema', 'Şen']) {
    clients.push(await office.addClient({ name }))
  }
  const ask = async (asked, terms = {}) => {
    const { body } = await owner.post('/requests', {
      client_ids: asked.map(({ id }) => id),
      category: 'receipt',
      period,
      ...terms,
    })
    return body.items
  }
  await ask([clients[0]], { due_date: '2027-01-14' })
  const [, some, all, paper] = await ask(clients.slice(1, 5))
  const sender = await office.addLogin(clients[2])
  await upload(sender, { request_id: some.id, category: 'receipt' })
  await upload(sender, { request_id: some.id, category: 'receipt' })
  const idle = await office.addLogin(clients[3])
  await idle.put(`/requests/${all.id}/answer`, { answer: 'nothing' })
  await owner.patch(`/requests/${paper.id}`, { status: 'fulfilled' })

  const read = async (query = '', user = owner) =>
    (await user.get(`/board?period=${period}&${query}`)).body
  const names = async (query, user = owner) =>
    (await read(query, user)).items.map(({ client_name }) => client_name)
  const totals = async (user = owner) =>
    (await user.get(`/board/totals?period=${period}`)).body
  return { ...office, clients, ask, read, names, totals }
}

test('shows every live client with the state of each category, and totals', async () => {
  const { addClient, read, totals } = await arrange()
  await addClient({ name: 'Arşiv', archived: true })
  const { items } = await read()
  expect(
    items.map(({ client_name, cells: [{ state, file_count }] }) =>
      [client_name, state, file_count].join(' '),
    ),
  ).toEqual([
    'Can overdue 0',
    'Çelik waiting 0',
    'Işık some_sent 2',
    'İnci all_sent 0',
    'Sema accepted 0',
    'Şen not_asked 0',
  ])
  expect(await totals()).toEqual({
    clients: Object.fromEntries(items.map(({ state }) => [state, 1])),
    categories: [{ category: 'receipt', asked: 5, complete: 2 }],
  })
})

test('answers "who is still missing?", page by page', async () => {
  const { read, names } = await arrange()
  const { next_cursor } = await read('state=missing&limit=2')
  expect(await names('state=missing')).toEqual(['Can', 'Çelik', 'Işık'])
  expect(await names(`state=missing&cursor=${next_cursor}`)).toEqual(['Işık'])
  expect(await names('state=not_asked')).toEqual(['Şen'])
  expect(await names('q=isik')).toEqual(['Işık'])
})

test('a client counts as their least advanced request, of this period and not cancelled', async () => {
  const { owner, clients, ask, names, read } = await arrange()
  const sema = clients[4]
  await ask([sema], { period: '2026-11' })
  const [again] = await ask([sema])
  expect((await read('q=sema')).items[0].cells[0]).toMatchObject({
    state: 'waiting',
    request_id: again.id,
  })
  await owner.patch(`/requests/${again.id}`, { status: 'cancelled' })
  expect(await names('state=accepted')).toEqual(['Sema'])

  await ask([sema], { category: 'invoice' })
  expect(await names('state=accepted')).toEqual([])
  expect(await names('state=accepted&category=receipt')).toEqual(['Sema'])
})

test('files sent unasked show in their cell, and make nobody missing', async () => {
  const { clients, addLogin, read } = await arrange()
  await upload(await addLogin(clients[5]), { period })
  const [row] = (await read('state=not_asked')).items
  expect(row.cells[1]).toMatchObject({ category: 'invoice', file_count: 1 })
})

test('staff see their own clients, in the totals too', async () => {
  const { clients, addStaff, names, totals } = await arrange()
  const staff = await addStaff([clients[0]])
  expect(await names('', staff)).toEqual(['Can'])
  expect(await names(`staff_id=${staff.id}`)).toEqual(['Can'])
  expect(await totals(staff)).toMatchObject({
    clients: { overdue: 1, waiting: 0, not_asked: 0 },
    categories: [{ asked: 1 }],
  })
})

test.each(['', 'receipt', 'invoice', 'other'])(
  'the totals agree with the rows when judged by "%s"',
  async (category) => {
    const { owner } = await arrange()
    const query = `period=${period}${category && `&category=${category}`}`
    const { items } = (await owner.get(`/board?${query}`)).body
    const { clients } = (await owner.get(`/board/totals?${query}`)).body
    const states = Object.entries(clients).flatMap(([state, count]) =>
      Array(count).fill(state),
    )
    expect(states.sort()).toEqual(items.map(({ state }) => state).sort())
  },
)

test.each(['', 'receipt', 'invoice', 'other'])(
  'each state’s filter keeps the rows in that state when judged by "%s"',
  async (category) => {
    const { owner, clients, ask, read } = await arrange()
    await ask([clients[4]], { category: 'invoice' })
    await ask([clients[5]], { period: '2026-11' })
    const [withdrawn] = await ask([clients[5]])
    await owner.patch(`/requests/${withdrawn.id}`, { status: 'cancelled' })
    const { items } = await read(`category=${category}`)
    for (const state of collectionStates) {
      expect((await read(`category=${category}&state=${state}`)).items).toEqual(
        items.filter((row) => row.state === state),
      )
    }
  },
)

test('finds who is missing among many requests as among few', async () => {
  const office = await createOffice(server)
  const clients = []
  for (let count = 0; count < 91; count++)
    clients.push(await office.addClient())
  const client_ids = clients.slice(1).map(({ id }) => id)
  await office.owner.post('/requests', { client_ids, categories, period })

  const { body } = await office.owner.get(
    `/board?period=${period}&state=missing&limit=100`,
  )
  expect(body.items.map((row) => row.client_id).sort()).toEqual(
    client_ids.sort(),
  )
})
