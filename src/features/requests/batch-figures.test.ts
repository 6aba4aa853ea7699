import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { requestStates, stateOf } from '@portal/domain/collection'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { postgresUrl } from '#/testing/test-database'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const TODAY = '2027-01-15'

const latest = (requests) =>
  requests
    .map(({ due_date }) => due_date)
    .filter(Boolean)
    .sort()
    .at(-1)

/** Each batch's figures, worked out from the requests that this user is shown. */
async function recount(user) {
  const { items } = (await user.get('/requests?limit=500')).body
  const ids = [...new Set(items.map(({ batch_id }) => batch_id))].sort()
  return ids.map((id) => {
    const asked = items.filter(({ batch_id }) => batch_id === id)
    const open = asked.filter(({ stage }) =>
      ['waiting', 'some_sent'].includes(stage),
    )
    const client_count = new Set(asked.map(({ client_id }) => client_id)).size
    const inState = (state) =>
      asked.filter((each) => stateOf(each, TODAY) === state).length
    return {
      id,
      client_count,
      client_name: client_count === 1 ? asked[0].client_name : null,
      due_date: latest(open) ?? latest(asked) ?? null,
      progress: Object.fromEntries(
        requestStates.map((state) => [state, inState(state)]),
      ),
    }
  })
}

async function expectTrueFigures(user) {
  const { items } = (await user.get('/request-batches')).body
  expect(items.sort((a, b) => (a.id < b.id ? -1 : 1))).toMatchObject(
    await recount(user),
  )
}

async function arrange() {
  server.setNow(`${TODAY}T09:00:00Z`)
  const office = await createOffice(server)
  const clients = await Promise.all([0, 1, 2].map(() => office.addClient()))
  const logins = await Promise.all(clients.map((each) => office.addLogin(each)))
  const staff = await office.addStaff(clients.slice(1))
  const requests = []
  async function ask(places, categories, due_date?) {
    const client_ids = places.map((place) => clients[place].id)
    const { body } = await office.owner.post('/requests', {
      client_ids,
      categories,
      due_date,
    })
    requests.push(...body.items)
    return body.items
  }
  const loginOf = ({ client_id }) =>
    logins.find(({ profile }) => profile.client_id === client_id)
  return { ...office, staff, requests, ask, loginOf }
}

const dueDate = fc.constantFrom('2027-01-10', '2027-01-15', '2027-01-20')
const acts = {
  ask: ({ ask }, _, { places, categories, due_date }) =>
    ask(places, categories, due_date),
  send: ({ loginOf }, request) =>
    upload(loginOf(request), { request_id: request.id }),
  answer: ({ loginOf }, request) =>
    loginOf(request).put(`/requests/${request.id}/answer`, {
      answer: 'nothing',
    }),
  change: ({ owner }, { id }, { status }) =>
    owner.patch(`/requests/${id}`, { status }),
  move: ({ owner }, { id }, { due_date = null }) =>
    owner.patch(`/requests/${id}`, { due_date }),
  extend: ({ staff }, { batch_id }, { due_date = TODAY }) =>
    staff.put(`/request-batches/${batch_id}/due-date`, { due_date }),
  cancel: ({ staff }, { batch_id }) =>
    staff.post(`/request-batches/${batch_id}/cancel`),
  remove: (_, { batch_id, client_id }) =>
    server.db.execute(
      sql`delete from document_requests where batch_id = ${batch_id} and client_id = ${client_id}`,
    ),
}
const step = fc.record({
  act: fc.constantFrom(...Object.keys(acts)),
  place: fc.nat(),
  places: fc.subarray([0, 1, 2], { minLength: 1 }),
  categories: fc.subarray(['receipt', 'invoice'], { minLength: 1 }),
  due_date: fc.option(dueDate, { nil: undefined }),
  status: fc.constantFrom('open', 'fulfilled', 'cancelled'),
})

test("a batch's figures equal a recount after any run of changes", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 14 }),
      async (steps) => {
        const office = await arrange()
        const { ask, requests, owner, staff } = office
        await ask([0, 1, 2], ['receipt', 'invoice'], '2027-01-10')
        for (const each of steps) {
          await acts[each.act](
            office,
            requests[each.place % requests.length],
            each,
          )
          await expectTrueFigures(owner)
        }
        await expectTrueFigures(staff)
      },
    ),
    { seed: 1, numRuns: 12 },
  )
})

// The embedded database runs one transaction at a time.
test.runIf(postgresUrl)(
  'writers who cross two batches in opposite orders do not wait for each other',
  async () => {
    const { owner, ask } = await arrange()
    const [a, b] = [
      await ask([0, 1], ['receipt']),
      await ask([0, 1], ['invoice']),
    ]
    const accept = ({ db }, { id }) =>
      db.execute(
        sql`update document_requests set stage = 'accepted' where id = ${id}`,
      )
    await owner.inScope(async (first) => {
      await accept(first, a[0])
      await owner.inScope(async (second) => {
        await accept(second, b[1])
        await accept(first, b[0])
        await accept(second, a[1])
      })
    })
    await expectTrueFigures(owner)
    await owner.patch(`/requests/${a[0].id}`, { status: 'open' })
    await expectTrueFigures(owner)
  },
)
