import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'
import { documentRequests } from '#/db/schema/requests'
import { createOffice } from '#/testing/builders'
import { cellOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'
import { countReturnsDue } from './worklist-service'

const server = await useServer()
let office, owner, a, b

beforeEach(async () => {
  server.setNow('2027-01-27T09:00:00Z')
  office = await createOffice(server)
  owner = office.owner
  a = await office.addClient({ name: 'A', track_from: '2026-11' })
  b = await office.addClient({ name: 'B', track_from: '2026-12' })
})

const describeRow = (row) =>
  `${row.due_date.slice(5)} ${row.type} ${row.client_name}`
const list = async (query = '') =>
  (await owner.get(`/returns/worklist?${query}`)).body.items.map(describeRow)
const file = async (...cell) =>
  owner.put(`/returns/${(await cellOf(owner, ...cell)).id}`, {
    status: 'filed',
    filed_at: '2027-01-20',
  })
const extend = (changes, user = owner) =>
  user.post('/return-extensions', {
    type: 'vat',
    period: '2026-12',
    ...changes,
  })

describe('the worklist', () => {
  const january = [
    '01-26 withholding A',
    '01-26 withholding B',
    '01-28 vat A',
    '01-28 vat B',
  ]

  it('has everything due in the month, by date, a page at a time', async () => {
    const rows = []
    let cursor = ''
    do {
      const { body } = await owner.get(
        `/returns/worklist?limit=1&cursor=${cursor}`,
      )
      rows.push(...body.items.map(describeRow))
      cursor = body.next_cursor
    } while (cursor)
    expect(rows).toEqual(january)
    expect(await list('month=2027-02&q=a')).toEqual([
      '02-17 provisional A',
      '02-26 withholding A',
    ])
  })

  it('tells filed returns, and overdue ones of any month, from the rest', async () => {
    await file(a, '2026-12', 'withholding')
    await file(a, '2026-11', 'withholding')
    expect(await list('show=filed')).toEqual(['01-26 withholding A'])
    expect(await list('show=overdue')).toEqual([
      '12-28 vat A',
      '01-26 withholding B',
    ])
  })

  it('finds an overdue exception among returns that are all filed', async () => {
    const c = await office.addClient({
      name: 'C',
      book_type: 'none',
      track_from: '2026-01',
    })
    await owner.put(
      `/returns/${(await cellOf(owner, c, '2026-02', 'corporate')).id}`,
      { status: 'pending' },
    )
    expect(await list('show=overdue&q=c')).toEqual(['06-30 corporate C'])
  })

  it('is ready where the period’s papers are in, and waiting where they are not', async () => {
    await owner.post('/requests', {
      client_ids: [a.id, b.id],
      category: 'invoice',
      note: '',
      period: '2026-12',
    })
    await server.db
      .update(documentRequests)
      .set({ stage: 'all_sent' })
      .where(eq(documentRequests.client_id, a.id))
    expect(await list('show=ready&type=vat')).toEqual(['01-28 vat A'])
    expect(await list('show=waiting&type=vat')).toEqual(['01-28 vat B'])
    await owner.post('/requests', {
      client_ids: [a.id],
      category: 'receipt',
      note: '',
      period: '2026-11',
    })
    const { body } = await owner.get('/returns/worklist?month=2027-02&q=a')
    expect(body.items.map((row) => row.papers)).toEqual([
      'waiting',
      'not_asked',
    ])
  })
})

it('counts the month’s pending returns, and lays out its deadlines', async () => {
  await file(a, '2026-11', 'withholding')
  await file(b, '2026-12')
  expect(await owner.inScope(countReturnsDue)).toBe(3)
  expect(await (await office.addStaff([b])).inScope(countReturnsDue)).toBe(1)
  const { items } = (await owner.get('/returns/outlook')).body
  expect(
    items.map(
      (each) => `${each.due_date} ${each.type} ${each.filed}+${each.pending}`,
    ),
  ).toEqual([
    '2026-12-28 vat null+1',
    '2027-01-26 withholding 0+2',
    '2027-01-28 vat 1+1',
    '2027-02-17 provisional 0+2',
    '2027-02-26 withholding 0+2',
  ])
})

describe('extensions', () => {
  it('move a due date for all or for some, the latest winning, even into another month', async () => {
    await extend({ due_date: '2027-01-29' })
    await extend({ due_date: '2027-02-03', client_ids: [b.id] })
    const last = await extend({ due_date: '2027-09-01', client_ids: [b.id] })
    expect(last.body).toMatchObject({
      standing_due_date: '2027-01-28',
      client_count: 1,
    })
    expect(await list('type=vat')).toEqual(['01-29 vat A'])
    expect(await list('type=vat&month=2027-09&q=b')).toContain('09-01 vat B')
    await owner.delete(`/return-extensions/${last.body.id}`)
    expect(await list('type=vat&month=2027-02')).toEqual(['02-03 vat B'])
    expect(
      (await cellOf(await office.addLogin(b), b, '2026-12')).due_date,
    ).toBe('2027-02-03')
  })

  it('keep a return from being overdue', async () => {
    await extend({
      period: '2026-11',
      due_date: '2027-01-27',
      client_ids: [a.id],
    })
    expect(await list('show=overdue&type=vat')).toEqual([])
  })

  it('are the owner’s to enter, and must be later than the standing date', async () => {
    const staff = await office.addStaff([a])
    expect((await extend({ due_date: '2027-02-03' }, staff)).status).toBe(403)
    expect((await extend({ due_date: '2027-01-28' })).body.code).toBe(
      'not_an_extension',
    )
    await extend({ due_date: '2027-02-03', client_ids: [b.id] })
    await extend({ due_date: '2027-02-02', client_ids: [a.id, b.id] })
    expect((await staff.get('/return-extensions')).body.items).toMatchObject([
      { due_date: '2027-02-02', client_count: 1 },
    ])
  })
})
