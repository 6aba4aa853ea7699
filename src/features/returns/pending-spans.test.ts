import fc from 'fast-check'
import { expect, test } from 'vitest'
import { worklistViews } from '@portal/contract/return-table'
import { isCollecting, requestStages } from '@portal/domain/collection'
import { periodOf, shiftDay, shiftPeriod } from '@portal/domain/days'
import { loadFilingCalendar } from '@portal/domain/filing-calendar'
import {
  FREQUENCIES_OF,
  periodsBetween,
  returnStatuses,
  taxTypes,
} from '@portal/domain/return-periods'
import { documentRequests } from '#/db/schema/requests'
import { createOffice } from '#/testing/builders'
import { ok } from '#/testing/separation/cases'
import { useServer } from '#/testing/use-server'
import { cellIdOf } from './cell-id'
import { readCells } from './cell-store'
import { loadOfficeCalendar } from './office-calendar'

// Lists and counts read `pending_spans`; a cell comes from the domain's plain rule. They must agree.

const server = await useServer()
const { dueDate } = await loadFilingCalendar()

// These months hold 2024-12, in which no provisional period ends.
const PERIODS = periodsBetween('2024-07', '2025-09')
const TODAY = '2025-04-27'
const MONTH = periodOf(TODAY)
const CLIENTS = 8

const anyPeriod = fc.constantFrom(...PERIODS, '2024-12', '2025-03')
const anyType = fc.constantFrom(...taxTypes)
const someClients = fc.uniqueArray(fc.nat(CLIENTS - 1), { minLength: 1 })
const obligationsOf = (type) =>
  fc
    .tuple(
      fc.uniqueArray(anyPeriod, { minLength: 3, maxLength: 3 }),
      fc.array(fc.constantFrom(...FREQUENCIES_OF[type]), { maxLength: 2 }),
      fc.boolean(),
    )
    .map(([bounds, frequencies, open]) => {
      const [first, second, third] = bounds.sort()
      const ranges = [
        { starts: open ? null : first, ends: second },
        { starts: third, ends: null },
      ]
      return frequencies.map((frequency, index) => ({
        type,
        frequency,
        ...ranges[index],
      }))
    })

const mark = fc.record({
  act: fc.constant('mark'),
  type: anyType,
  periods: fc.uniqueArray(anyPeriod, { minLength: 1, maxLength: 8 }),
  status: fc.constantFrom(...returnStatuses, 'filed'),
  undone: fc.constantFrom(false, false, false, true),
})
const change = fc.oneof(
  { arbitrary: mark, weight: 6 },
  fc.record({
    act: fc.constant('oblige'),
    items: fc.tuple(...taxTypes.map(obligationsOf)).map((all) => all.flat()),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      act: fc.constant('edit'),
      on: fc.constantFrom(...PERIODS.slice(0, 9)),
      fields: fc.oneof(
        fc.record({ track_from: fc.constantFrom(...PERIODS.slice(0, 9)) }),
        fc.record({ archived: fc.boolean() }),
        fc.record({ name: fc.constantFrom('Can Ay', 'Çınar', 'Zeytin') }),
        fc.record({ book_type: fc.constantFrom('none', 'balance_sheet') }),
      ),
    }),
  },
  fc.record({
    act: fc.constant('extend'),
    type: anyType,
    period: anyPeriod,
    days: fc.constantFrom(1, 20, 70),
    forAll: fc.boolean(),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      act: fc.constant('ask'),
      period: fc.constantFrom(...periodsBetween('2024-11', MONTH)),
      stage: fc.constantFrom(...requestStages, 'accepted', 'all_sent'),
    }),
  },
)

const acts = {
  async mark({ owner }, clients, { type, periods, status, undone }) {
    const cells = []
    for (const { id } of clients) {
      const { track_from } = await ok(owner.get(`/clients/${id}`))
      for (const period of periods.filter((each) => each >= track_from))
        cells.push({ id: cellIdOf({ client_id: id, type, period }) })
    }
    if (cells.length === 0) return
    const { change_id } = await ok(
      owner.post('/returns/mark', { cells, status, filed_at: TODAY }),
    )
    if (change_id && undone)
      await ok(owner.post(`/returns/changes/${change_id}/undo`))
  },
  oblige: ({ owner }, [{ id }], { items }) =>
    ok(owner.put(`/clients/${id}/obligations`, { items })),
  async edit({ owner }, [{ id }], { on, fields }) {
    server.setNow(`${on}-15T09:00:00Z`)
    await ok(owner.patch(`/clients/${id}`, fields))
    server.setNow(`${TODAY}T09:00:00Z`)
  },
  extend: ({ owner }, clients, { type, period, days, forAll }) =>
    ok(
      owner.post('/return-extensions', {
        type,
        period,
        due_date: shiftDay(dueDate(type, period), days),
        client_ids: forAll ? undefined : clients.map(({ id }) => id),
      }),
    ),
  ask: (office, clients, { period, stage }) =>
    server.db.insert(documentRequests).values(
      clients.map(({ id }) => ({
        office_id: office.id,
        client_id: id,
        category: 'invoice',
        period,
        stage,
        created_at: `${TODAY}T09:00:00Z`,
      })),
    ),
}

async function readAll(user, path) {
  const items = []
  let cursor = ''
  do {
    const page = await ok(user.get(`${path}&limit=7&cursor=${cursor}`))
    items.push(...page.items)
    cursor = page.next_cursor
  } while (cursor)
  return items
}

/** Every cell of the clients that a filter matches, one by one, in the worklist's order. */
async function plainCells(user, filter = '') {
  const { ids } = await ok(user.get(`/clients/ids?${filter}`))
  const requests = await server.db.select().from(documentRequests)
  const cells = await user.inScope(async (scope) => {
    const { termOf } = await loadOfficeCalendar(scope)
    const terms = periodsBetween('2024-01', '2025-12').flatMap((period) =>
      taxTypes.map((type) => termOf(type, period)),
    )
    return readCells(scope, ids, terms)
  })
  function papersOf({ client_id, period, months }) {
    const asked = requests.filter(
      (each) =>
        each.client_id === client_id &&
        each.stage !== 'cancelled' &&
        each.period <= period &&
        each.period > shiftPeriod(period, -months),
    )
    if (asked.length === 0) return 'not_asked'
    return asked.some(({ stage }) => isCollecting(stage)) ? 'waiting' : 'in'
  }
  const rank = (cell) => cell.due_date + cell.type + cell.period
  const listed = cells
    .filter((cell) => cell.status !== 'n_a')
    .map((cell) => ({ ...cell, papers: papersOf(cell) }))
    .sort((a, b) => rank(a).localeCompare(rank(b)))
  return { ids, cells: listed }
}

const isPending = (cell) => cell.status === 'pending'
const isOverdue = (cell) => isPending(cell) && cell.due_date < TODAY
const tally = (cells) => ({
  filed: cells.filter((cell) => cell.status === 'filed').length,
  pending: cells.filter(isPending).length,
})
const distinct = (values) => [...new Set(values)]

async function checkWorklist(user, filter, month) {
  const { cells } = await plainCells(user, filter)
  const due = cells.filter((cell) => periodOf(cell.due_date) === month)
  const pending = due.filter(isPending)
  const views = {
    pending,
    ready: pending.filter((cell) => cell.papers === 'in'),
    waiting: pending.filter((cell) => cell.papers === 'waiting'),
    overdue: cells.filter(isOverdue),
    filed: due.filter((cell) => cell.status === 'filed'),
  }
  const brief = ({ id, due_date, papers }) => `${id} ${due_date} ${papers}`
  for (const show of worklistViews) {
    if (show === 'overdue' && month !== MONTH) continue
    const path = `/returns/worklist?show=${show}&month=${month}&${filter}`
    expect((await readAll(user, path)).map(brief), path).toEqual(
      views[show].map(brief),
    )
  }
  return worklistViews.filter((show) => views[show].length > 0)
}

async function checkTables(user, filter) {
  const { ids, cells } = await plainCells(user, filter)
  for (const year of ['2024', '2025']) {
    for (const type of taxTypes) {
      const query = `type=${type}&year=${year}&${filter}`
      const shown = cells.filter(
        (cell) => cell.type === type && cell.period.startsWith(year),
      )
      const totals = distinct(shown.map((cell) => cell.period))
        .sort()
        .map((period) => {
          const column = shown.filter((cell) => cell.period === period)
          const overdue = column.filter(isOverdue).length
          return { period, ...tally(column), overdue }
        })
      expect(await ok(user.get(`/returns/totals?${query}`)), query).toEqual({
        items: totals,
      })
      const lacking = shown
        .filter((cell) => isPending(cell) && cell.period < MONTH)
        .map((cell) => cell.client_id)
      const rows = await readAll(user, `/returns?missing=true&${query}`)
      expect(
        rows.map((row) => row.client_id),
        query,
      ).toEqual(ids.filter((id) => lacking.includes(id)))
    }
  }
}

async function checkHome(user) {
  const { cells } = await plainCells(user)
  const keyOf = (cell) => `${cell.due_date} ${cell.type} ${cell.period}`
  const deadlines = distinct(cells.map(keyOf)).flatMap((key) => {
    const [due_date, type, period] = key.split(' ')
    const { filed, pending } = tally(cells.filter((c) => keyOf(c) === key))
    const deadline = { due_date, type, period, filed, pending }
    if (periodOf(due_date) < MONTH)
      return pending > 0 ? { ...deadline, filed: null } : []
    return periodOf(due_date) <= shiftPeriod(MONTH, 1) ? deadline : []
  })
  expect((await ok(user.get('/returns/outlook'))).items).toEqual(deadlines)
  expect((await ok(user.get('/home'))).returns_due).toBe(
    tally(cells.filter((cell) => periodOf(cell.due_date) === MONTH)).pending,
  )
}

test.each([1, 2, 3])(
  'lists and counts agree with the cells after any changes (seed %i)',
  async (seed) => {
    server.setNow('2024-07-01T09:00:00Z')
    const office = await createOffice(server)
    const clients = []
    for (let index = 0; index < CLIENTS; index++) {
      const kind = index % 3 ? 'company' : 'person'
      clients.push(await office.addClient({ kind }))
    }
    server.setNow(`${TODAY}T09:00:00Z`)
    for (const [place, client] of clients.entries()) {
      const stage = requestStages[place % requestStages.length]
      await acts.ask(office, [client], { period: '2024-12', stage })
    }
    const steps = fc.sample(fc.tuple(someClients, change), {
      seed,
      numRuns: 90,
    })
    for (const [places, step] of steps) {
      const chosen = places.map((place) => clients[place])
      await acts[step.act](office, chosen, step)
    }

    const { owner } = office
    const staff = await office.addStaff(clients.slice(0, 3))
    const filled = []
    for (const month of periodsBetween('2025-01', '2025-05'))
      filled.push(...(await checkWorklist(owner, '', month)))
    expect(new Set(filled)).toEqual(new Set(worklistViews))
    await checkWorklist(owner, 'archived=true', MONTH)
    await checkWorklist(staff, 'kind=company', MONTH)
    await checkTables(owner, '')
    await checkTables(owner, 'archived=true')
    await checkHome(owner)
    await checkHome(staff)
  },
)

test('a mark and a change of obligations at the same moment both count', async () => {
  server.setNow(`${TODAY}T09:00:00Z`)
  const office = await createOffice(server)
  const { owner } = office
  for (let round = 0; round < 10; round++) {
    const client = await office.addClient({ track_from: '2025-01' })
    const items = [{ type: 'vat', frequency: 'quarterly' }]
    const cell = cellIdOf({
      client_id: client.id,
      type: 'vat',
      period: '2025-03',
    })
    await Promise.all([
      ok(owner.put(`/returns/${cell}`, { status: 'filed', filed_at: TODAY })),
      acts.oblige(office, [client], { items }),
    ])
  }
  await checkHome(owner)
})
