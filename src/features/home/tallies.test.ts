import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { holdTallies } from '#/db/tallies'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { ok } from '#/testing/separation/cases'
import { postgresUrl } from '#/testing/test-database'
import { useServer } from '#/testing/use-server'
import { cellIdOf } from '../returns/cell-id'
import { assignClients, handOverOffice } from '../staff/staff-service'

// The home and the batches read `tallies`. They must agree with a plain count of the rows that the reader reaches.

const server = await useServer()
const TODAY = '2027-01-15'
let newNumber = 200_000

const PLAIN_COUNTS = sql`select
  (select count(*)::int from documents where not seen_by_office and deleted_at is null) as new_uploads,
  (select count(*)::int from document_requests where stage = 'waiting') as open_requests,
  (select count(*)::int from recurring_tasks where active and next_due <= '2027-01-22') as tasks_due,
  json_build_object(
    'clients', exists (select from clients),
    'invites', exists (select from profiles where role = 'client'),
    'requests', exists (select from document_requests)) as started`

const PLAIN_BATCHES = sql`
  select batch_id as id, count(distinct client_id)::int as client_count,
    json_build_object('cancelled', count(*) filter (where stage = 'cancelled'),
      'some_sent', count(*) filter (where stage = 'some_sent')) as progress
  from document_requests group by batch_id order by batch_id`

async function expectTrueCounts({ owner, staff }) {
  for (const user of [owner, ...staff]) {
    const plain = async (query) =>
      (await user.inScope(({ db }) => db.execute(query))).rows
    // The outlook counts the spans themselves.
    const returns_due = (await ok(user.get('/returns/outlook'))).items
      .filter(({ due_date }) => due_date.startsWith('2027-01'))
      .reduce((count, { pending }) => count + pending, 0)
    const [counts] = await plain(PLAIN_COUNTS)
    expect(await ok(user.get('/home'))).toMatchObject({
      ...counts,
      returns_due,
    })
    const { items } = await ok(user.get('/request-batches?limit=500'))
    expect(items.sort((a, b) => (a.id < b.id ? -1 : 1))).toMatchObject(
      await plain(PLAIN_BATCHES),
    )
  }
}

async function arrange() {
  server.setNow(`${TODAY}T09:00:00Z`)
  const office = await createOffice(server)
  const clients = []
  for (let count = 0; count < 4; count++) {
    const client = await office.addClient({ track_from: '2026-11' })
    clients.push({ id: client.id, login: await office.addLogin(client) })
  }
  const staff = [
    await office.addStaff(clients.slice(0, 2)),
    await office.addStaff(clients.slice(1, 3)),
  ]
  return { ...office, clients, staff, documents: [], requests: [], tasks: [] }
}

const idsOf = (rows) => rows.map(({ id }) => id)
const pick = (rows, { place }) => rows[place % rows.length]
const clientsOf = ({ clients }, { places }) => places.map((at) => clients[at])

/** Adds what a call has made to a list. */
async function keep(list, call) {
  const reply = await call
  if (reply.status < 300) list.push(...(reply.body.items ?? [reply.body]))
  return reply
}

/** An act on one of the rows made so far. */
const onOneOf = (name, act) => (office, step) => {
  const row = pick(office[name], step)
  return row && act(office, row, step)
}

const acts = {
  upload: onOneOf('clients', ({ documents }, { login }) =>
    keep(documents, upload(login)),
  ),
  answer: onOneOf('requests', ({ clients, documents }, { id, client_id }) => {
    const { login } = clients.find((client) => client.id === client_id)
    return keep(documents, upload(login, { request_id: id }))
  }),
  accept: onOneOf('documents', ({ owner }, { id }) =>
    owner.post('/documents/accept', { ids: [id] }),
  ),
  trash: onOneOf('documents', ({ owner }, { id }, { flag }) =>
    flag
      ? owner.delete(`/documents/${id}`)
      : owner.post(`/documents/${id}/restore`),
  ),
  move: onOneOf('documents', (office, { id }, step) =>
    office.owner.patch(`/documents/${id}`, {
      client_id: clientsOf(office, step)[0].id,
    }),
  ),
  ask: (office, step) =>
    keep(
      office.requests,
      office.owner.post('/requests', {
        client_ids: idsOf(clientsOf(office, step)),
        categories: ['receipt', 'invoice'],
      }),
    ),
  cancel: onOneOf('requests', ({ owner }, { id }) =>
    owner.patch(`/requests/${id}`, { status: 'cancelled' }),
  ),
  addTask: onOneOf('clients', ({ owner, tasks }, { id }, { flag, place }) =>
    keep(
      tasks,
      owner.post('/tasks', {
        title: 'Bordro',
        rule: 'monthly',
        day: 20 + (place % 5),
        client_id: flag ? id : null,
      }),
    ),
  ),
  changeTask: onOneOf('tasks', (office, { id }, step) =>
    office.owner.patch(`/tasks/${id}`, {
      active: step.flag,
      client_id: clientsOf(office, step)[0].id,
    }),
  ),
  doTask: onOneOf('tasks', ({ owner }, { id }) =>
    owner.post(`/tasks/${id}/done`),
  ),
  mark: onOneOf('clients', ({ owner }, { id }, { flag }) =>
    owner.put(
      `/returns/${cellIdOf({ client_id: id, type: 'vat', period: '2026-12' })}`,
      flag ? { status: 'filed', filed_at: TODAY } : { status: 'pending' },
    ),
  ),
  archive: onOneOf('clients', ({ owner }, { id }, { flag }) =>
    owner.patch(`/clients/${id}`, { archived: flag }),
  ),
  register: onOneOf('staff', (_, member) =>
    member.post('/clients', {
      name: 'Yeni',
      tax_no: makeTaxNo(newNumber++),
      track_from: '2026-12',
    }),
  ),
  assign: onOneOf('staff', (office, { id }, step) =>
    office.owner.put(`/staff/${id}/clients`, {
      client_ids: idsOf(clientsOf(office, step)),
    }),
  ),
}

function stepsOf(seed, numRuns) {
  const step = fc.record({
    act: fc.constantFrom(...Object.keys(acts), 'upload', 'assign'),
    place: fc.nat(),
    places: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 1 }),
    flag: fc.boolean(),
  })
  return fc.sample(step, { seed, numRuns, unbiased: true })
}

/** A step may be refused, but may not fail, as it would in a deadlock. */
async function take(office, step) {
  const reply = await acts[step.act](office, step)
  expect(reply?.status ?? 200, step.act).toBeLessThan(500)
  return reply?.status < 300
}

const rowsNaming = (column, id) =>
  server.db.$count(sql`tallies`, sql`${sql.raw(column)} = ${id}`)

test('the counts equal a recount after every change', async () => {
  const office = await arrange()
  const done = new Set()
  for (const step of stepsOf(1, 120)) {
    if (await take(office, step)) done.add(step.act)
    await expectTrueCounts(office)
  }
  expect(done).toEqual(new Set(Object.keys(acts)))
})

test('they follow a deleted client, a hand-over, and the erasure of a person and of the office', async () => {
  const office = await arrange()
  const { owner, clients, staff } = office
  for (const step of stepsOf(2, 40)) await take(office, step)
  await acts.assign(office, { place: 0, places: [0, 1] })
  await server.db.execute(sql`delete from clients where id = ${clients[0].id}`)
  await expectTrueCounts(office)

  await owner.inScope((scope) => handOverOffice(scope, staff[1].id))
  await expectTrueCounts(office)

  await server.db.execute(sql`delete from profiles where id = ${staff[0].id}`)
  expect(await rowsNaming('reader_id', staff[0].id)).toBe(0)
  await server.db.execute(sql`delete from offices where id = ${office.id}`)
  expect(await rowsNaming('office_id', office.id)).toBe(0)
})

// The embedded database runs one transaction at a time.
describe.runIf(postgresUrl)('at the same moment', () => {
  test('an upload does not wait for a change of access, and counts for whoever gains its client', async () => {
    const office = await arrange()
    const { owner, clients, staff } = office
    const [lost, , , gained] = clients
    await owner.inScope(async (scope) => {
      await holdTallies(scope)
      await ok(upload(gained.login))
      await assignClients(scope, staff[0].id, [gained.id])
      await ok(upload(gained.login))
      await ok(upload(lost.login))
      await expectTrueCounts(office)
    })
    expect(await rowsNaming('client_id', gained.id)).toBe(2)
    expect((await ok(staff[0].get('/home'))).new_uploads).toBe(2)
    await expectTrueCounts(office)

    await ok(upload(lost.login))
    expect(await rowsNaming('client_id', gained.id)).toBe(0)
    await expectTrueCounts(office)
  })

  test('a change of access waits for a writer before it locks any row', async () => {
    const office = await arrange()
    let assigned
    await office.owner.inScope(async ({ db }) => {
      await db.execute(sql`update clients set archived = true`)
      assigned = acts.assign(office, { place: 0, places: [3] })
      await expect
        .poll(
          () =>
            server.db.$count(
              sql`pg_stat_activity`,
              sql`datname = current_database() and wait_event = 'advisory'`,
            ),
          { timeout: 10_000 },
        )
        .toBe(1)
      await db.execute(sql`update offices set name = 'Ofis'`)
    })
    await ok(assigned)
    await expectTrueCounts(office)
  })

  test.each([3, 4])('any changes all count (seed %i)', async (seed) => {
    const office = await arrange()
    const steps = stepsOf(seed, 240)
    while (steps.length > 0) {
      await Promise.all(steps.splice(0, 8).map((step) => take(office, step)))
      await expectTrueCounts(office)
    }
  })
})
