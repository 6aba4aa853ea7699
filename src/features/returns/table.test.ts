import { beforeEach, describe, expect, it } from 'vitest'
import { returns } from '#/db/schema/returns'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { createOffice } from '#/testing/builders'
import { cellOf, cellsOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'

const server = await useServer()
let office, owner

beforeEach(async () => {
  server.setNow('2026-11-10T09:00:00Z')
  office = await createOffice(server)
  owner = office.owner
})

/** A row as letters: pending, filed, or a dash for not applicable. */
async function row(client, year, type) {
  const cells = Object.values(await cellsOf(owner, client, year, type))
  return cells
    .map(({ status }) => ({ pending: 'p', filed: 'f', n_a: '-' })[status])
    .join('')
}
const names = async (query) =>
  (await owner.get(`/returns?type=vat&year=2026&${query}`)).body.items.map(
    (item) => item.client_name,
  )
const oblige = (client, items, revision) =>
  owner.put(`/clients/${client.id}/obligations`, { items, revision })

describe('cells', () => {
  it('begin in the month of creation and fill next year, with no job and no write', async () => {
    const client = await office.addClient()
    const stored = await server.db.$count(returns)
    expect(Object.keys(await cellsOf(owner, client, 2026))).toEqual([
      '2026-11',
      '2026-12',
    ])
    const nextYear = await cellsOf(owner, client, 2027)
    expect(Object.keys(nextYear)).toHaveLength(12)
    expect(nextYear['2027-01']).toMatchObject({
      status: 'pending',
      filed_at: null,
      due_date: '2027-03-01',
    })
    expect(await cellsOf(owner, client, 2027)).toEqual(nextYear)
    expect(await server.db.$count(returns)).toBe(stored)
  })

  it.each([
    ['company', 'provisional', '--p--p--p--p'],
    ['company', 'corporate', '-----------p'],
    ['company', 'income', '------------'],
    ['person', 'income', '-----------p'],
    ['person', 'corporate', '------------'],
    ['person', 'withholding', 'pppppppppppp'],
  ])('of a %s for %s are %s', async (kind, type, expected) => {
    expect(await row(await office.addClient({ kind }), 2027, type)).toBe(
      expected,
    )
  })

  it('skip the fourth provisional quarter of 2024', async () => {
    const client = await office.addClient({ track_from: '2024-01' })
    expect(await row(client, 2024, 'provisional')).toBe('--p--p--p---')
  })

  it('stop at archiving, while history stays readable', async () => {
    const client = await office.addClient({ track_from: '2026-09' })
    await owner.patch(`/clients/${client.id}`, { archived: true })
    expect(await row(client, 2026)).toBe('pp--')
    expect(await names('')).toEqual([])
    await owner.patch(`/clients/${client.id}`, { archived: false })
    expect(await row(client, 2026)).toBe('pppp')
  })
})

describe('obligations', () => {
  it('leave a simplified client not applicable until one is added', async () => {
    const client = await office.addClient({ book_type: 'simplified' })
    expect(await row(client, 2027)).toBe('------------')
    await oblige(client, [
      { type: 'vat', frequency: 'quarterly', ends: '2027-06' },
      { type: 'vat', frequency: 'monthly', starts: '2027-07', ends: '2027-10' },
    ])
    expect(await row(client, 2027)).toBe('--p--ppppp--')
  })

  it('never touch a filed cell or an exception', async () => {
    const client = await office.addClient({ track_from: '2026-09' })
    const cells = await cellsOf(owner, client, 2026)
    await owner.put(`/returns/${cells['2026-09'].id}`, {
      status: 'filed',
      filed_at: '2026-10-20',
    })
    await owner.put(`/returns/${cells['2026-11'].id}`, { status: 'n_a' })
    await oblige(client, [])
    expect(await row(client, 2026)).toBe('f---')
    await oblige(client, [{ type: 'vat', frequency: 'monthly' }])
    await owner.patch(`/clients/${client.id}`, { track_from: '2026-11' })
    expect(await row(client, 2026)).toBe('f-p')
  })

  it('follow a new book type from this month, and still owe the quarter and year begun', async () => {
    const client = await office.addClient({
      kind: 'person',
      book_type: 'business_account',
    })
    server.setNow('2027-05-10T09:00:00Z')
    await owner.patch(`/clients/${client.id}`, { book_type: 'simplified' })
    expect(await row(client, 2027)).toBe('pppp--------')
    expect(await row(client, 2027, 'provisional')).toBe('--p--p------')
    expect(await row(client, 2027, 'income')).toBe('-----------p')
    server.setNow('2027-09-10T09:00:00Z')
    await owner.patch(`/clients/${client.id}`, { book_type: 'balance_sheet' })
    expect(await row(client, 2027)).toBe('pppp----pppp')
    expect(await row(client, 2028, 'income')).toBe('-----------p')
  })

  it('take a change in the first month as a correction', async () => {
    const client = await office.addClient({ track_from: '2026-09' })
    await owner.patch(`/clients/${client.id}`, { book_type: 'none' })
    expect(await row(client, 2026)).toBe('----')
    await owner.patch(`/clients/${client.id}`, { book_type: 'balance_sheet' })
    expect(await row(client, 2026)).toBe('pppp')
  })

  it('are refused when they overlap, do not fit the type or come from a stale copy', async () => {
    const client = await office.addClient()
    const { revision, items } = (
      await owner.get(`/clients/${client.id}/obligations`)
    ).body
    const overlapping = await oblige(client, [
      ...items,
      { type: 'vat', frequency: 'quarterly', starts: '2027-03' },
    ])
    expect(overlapping.body.message).toContain('overlap')
    expect(
      (await oblige(client, [{ type: 'corporate', frequency: 'monthly' }]))
        .status,
    ).toBe(422)
    expect((await oblige(client, items.slice(1), revision)).status).toBe(200)
    expect((await oblige(client, items, revision)).status).toBe(409)
  })
})

describe('the table', () => {
  let cinar, isik

  beforeEach(async () => {
    isik = await office.addClient({
      name: 'Işık',
      track_from: '2026-09',
      book_type: 'business_account',
    })
    cinar = await office.addClient({ name: 'Çınar', track_from: '2026-10' })
    await office.addClient({ name: '=Zümrüt', book_type: 'simplified' })
    const { id } = await cellOf(owner, cinar, '2026-10')
    await owner.put(`/returns/${id}`, {
      status: 'filed',
      filed_at: '2026-11-09',
      amount: '0',
    })
  })

  it('pages in Turkish order', async () => {
    const first = await owner.get('/returns?type=vat&year=2026&limit=2')
    expect(first.body.items.map((item) => item.client_name)).toEqual([
      'Çınar',
      'Işık',
    ])
    expect(await names(`cursor=${first.body.next_cursor}`)).toEqual(['=Zümrüt'])
  })

  it('filters by search, book type, staff member and missing returns', async () => {
    const staff = await office.addStaff([cinar])
    expect(await names('q=isik')).toEqual(['Işık'])
    expect(await names('book_type=simplified')).toEqual(['=Zümrüt'])
    expect(await names(`staff_id=${staff.id}`)).toEqual(['Çınar'])
    expect(await names('missing=true')).toEqual(['Işık'])
  })

  it('totals each month for the clients in reach', async () => {
    const totals = async (user) =>
      (await user.get('/returns/totals?type=vat&year=2026')).body.items.slice(
        0,
        2,
      )
    expect(await totals(owner)).toEqual([
      { period: '2026-09', filed: 0, pending: 1, overdue: 1 },
      { period: '2026-10', filed: 1, pending: 1, overdue: 0 },
    ])
    expect((await totals(await office.addStaff([isik])))[1]).toMatchObject({
      filed: 0,
      pending: 1,
    })
  })

  it('shows a client their own row alone', async () => {
    const { body } = await (
      await office.addLogin(isik)
    ).get('/returns?type=vat&year=2026')
    expect(body.items.map((item) => item.client_id)).toEqual([isik.id])
  })

  it('exports statuses, dates and amounts', async () => {
    const { bytes } = await owner.get('/returns/export?type=vat&year=2026', {
      'accept-language': 'tr',
    })
    const [[header, ...rows]] = await readSheets(bytes)
    const column = (title) =>
      rows.map((line) => line.cells[header.cells.indexOf(title)] ?? '')
    expect(column('Mükellef')).toEqual(['Çınar', 'Işık', '=Zümrüt'])
    expect(column('Eylül')).toEqual(['', 'Gecikti', ''])
    expect(column('Ekim')).toEqual(['Verildi', 'Bekliyor', ''])
    expect(column('Ekim, tutar')).toEqual(['0', '', ''])
  })
})
