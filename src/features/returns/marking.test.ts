import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createOffice } from '#/testing/builders'
import { cellOf, toldOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const filed = { status: 'filed', filed_at: '2027-01-25' }
let office, owner, x, y, login, cell

beforeEach(async () => {
  server.setNow('2027-01-28T21:30:00Z')
  office = await createOffice(server)
  owner = office.owner
  x = await office.addClient({ track_from: '2026-11' })
  y = await office.addClient({ track_from: '2026-11' })
  login = await office.addLogin(x)
  cell = await cellOf(owner, x, '2026-12')
})
afterEach(() => vi.unstubAllEnvs())

const put = (body, id = cell.id) => owner.put(`/returns/${id}`, body)
const undo = ({ body }, user = owner) =>
  user.post(`/returns/changes/${body.change_id}/undo`)
const current = (client = x) => cellOf(owner, client, '2026-12')

describe('one cell', () => {
  it.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'takes a filing date up to today in Istanbul, on a host in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone)
      const refused = await put({ ...filed, filed_at: '2027-01-30' })
      expect(refused).toMatchObject({
        status: 422,
        body: { fields: { filed_at: expect.stringContaining('2027-01-29') } },
      })
      expect(
        (await put({ ...filed, filed_at: '2027-01-29' })).body,
      ).toMatchObject({ id: cell.id, status: 'filed', filed_at: '2027-01-29' })
    },
  )

  it.each([
    { status: 'filed' },
    { status: 'filed', filed_at: null },
    { status: 'filed', filed_at: '2026-02-30' },
    { ...filed, amount: '-1' },
    { status: 'pending', amount: '0' },
  ])('refuses %j', async (body) => {
    expect((await put(body)).status).toBe(422)
    expect(await current()).toEqual(cell)
  })

  it('goes through every status with nothing but `status` and `filed_at`', async () => {
    for (const [body, filed_at] of [
      [filed, '2027-01-25'],
      [{ ...filed, filed_at: '2027-01-20' }, '2027-01-20'],
      [{ status: 'n_a', filed_at: null }, null],
      [{ status: 'pending', filed_at: '' }, null],
      [{ ...filed, status: 'n_a' }, null],
      [{ status: 'pending' }, null],
    ]) {
      const reply = await put(body)
      const stored = await current()
      expect(reply).toMatchObject({ status: 200, body: stored })
      expect(stored).toMatchObject({ status: body.status, filed_at })
    }
    expect((await login.put(`/returns/${cell.id}`, filed)).status).toBe(403)
  })

  it('can be filed ahead of its period, or made pending where no obligation applies', async () => {
    expect(
      (await put(filed, (await cellOf(owner, x, '2027-03')).id)).status,
    ).toBe(200)
    const special = await cellOf(owner, x, '2027-06', 'corporate')
    expect(special).toMatchObject({ status: 'n_a', due_date: null })
    expect((await put({ status: 'pending' }, special.id)).body).toMatchObject({
      status: 'pending',
      due_date: '2027-11-01',
    })
  })

  it('does not exist before tracking starts', async () => {
    expect(
      (await put(filed, cell.id.replace(/202612$/, '202610'))).body.code,
    ).toBe('not_tracked')
  })

  it('gives one answer for a foreign and an unknown id', async () => {
    const stranger = (await createOffice(server)).owner
    const foreign = await stranger.put(`/returns/${cell.id}`, filed)
    const unknown = await stranger.put(`/returns/${randomUUID()}`, filed)
    expect([foreign.status, foreign.body]).toEqual([403, unknown.body])
  })

  it('tells zero from not entered, and keeps an amount that a call leaves out', async () => {
    expect((await put(filed)).body.amount).toBeNull()
    expect((await put({ ...filed, amount: '0' })).body.amount).toBe('0.00')
    expect((await put(filed)).body).toMatchObject({
      amount: '0.00',
      change_id: null,
    })
    expect((await put({ ...filed, amount: null })).body.amount).toBeNull()
  })

  it('refuses a stale copy with the current state, also in a race', async () => {
    const replies = await Promise.all([
      put({ ...filed, version: 0 }),
      put({ status: 'n_a', version: 0 }),
    ])
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409])
    expect(replies.find((reply) => reply.status === 409).body.current).toEqual([
      await current(),
    ])
  })

  it('has a history, which only the office reads', async () => {
    await undo(await put({ ...filed, amount: '10' }))
    expect((await owner.get(`/returns/${cell.id}`)).body.history).toMatchObject(
      [
        { cause: 'undo', status: null, amount: null },
        {
          cause: 'mark',
          status: 'filed',
          amount: '10.00',
          changed_by_name: 'Ayşe Yılmaz',
        },
      ],
    )
    expect((await login.get(`/returns/${cell.id}`)).body.history).toEqual([])
  })
})

describe('many cells', () => {
  const markBoth = async (user) =>
    user.post('/returns/mark', { ...filed, cells: [cell, await current(y)] })

  it('take one date, and are undone together', async () => {
    const marked = await markBoth(owner)
    expect(marked.body.items).toMatchObject([filed, filed])
    expect((await undo(marked)).body.items).toMatchObject([
      { status: 'pending' },
      { status: 'pending' },
    ])
    expect((await undo(marked)).status).toBe(409)
  })

  it('are all refused when one is not the staff member’s', async () => {
    expect((await markBoth(await office.addStaff([x]))).status).toBe(403)
    expect([await current(), await current(y)]).toMatchObject([
      { version: 0 },
      { version: 0 },
    ])
    expect(await toldOf(login)).toEqual([])
  })

  it('are not undone over a later change, or by someone else', async () => {
    const marked = await markBoth(owner)
    expect((await undo(marked, await office.addStaff([x, y]))).status).toBe(403)
    await put({ ...filed, amount: '5' })
    expect((await undo(marked)).status).toBe(409)
    expect((await current(y)).status).toBe('filed')
  })
})

describe('the client', () => {
  const latest = async () =>
    (await login.get(`/clients/${x.id}/returns`)).body.items

  it('is told which returns were filed', async () => {
    const quarter = await cellOf(owner, x, '2026-12', 'provisional')
    await owner.post('/returns/mark', { cells: [cell, quarter], ...filed })
    const { items } = (await login.get('/notifications')).body
    expect(Object.fromEntries(items.map((n) => [n.ref_id, n.detail]))).toEqual({
      [cell.id]: { type: 'vat', period: '2026-12', months: '1' },
      [quarter.id]: { type: 'provisional', period: '2026-12', months: '3' },
    })
  })

  it('is told once, and sees the latest ended period of each type', async () => {
    await put(filed)
    await put({ ...filed, amount: '1250.5', pay_by: '2027-01-28' })
    expect(await toldOf(login)).toEqual([cell.id])
    expect(await latest()).toMatchObject([
      {
        type: 'vat',
        period: '2026-12',
        status: 'filed',
        amount: '1250.50',
        pay_by: '2027-01-28',
      },
      { type: 'withholding', period: '2026-12', status: 'pending' },
      { type: 'provisional', period: '2026-12', months: 3 },
      { type: 'corporate', period: '2026-12', months: 12 },
    ])
  })

  it('keeps seeing an earlier return until its payment date', async () => {
    await put({ ...filed, amount: '10', pay_by: '2027-02-05' })
    const vatPeriods = async () =>
      (await latest())
        .filter((item) => item.type === 'vat')
        .map((item) => item.period)
    server.setNow('2027-02-05T09:00:00Z')
    expect(await vatPeriods()).toEqual(['2027-01', '2026-12'])
    server.setNow('2027-02-06T09:00:00Z')
    expect(await vatPeriods()).toEqual(['2027-01'])
  })

  it('loses the amount and the notification when the filing is taken back', async () => {
    await put({ ...filed, amount: '10', pay_by: '2027-01-28' })
    const unfiled = await put({ status: 'pending', filed_at: null })
    expect((await latest())[0]).toMatchObject({
      status: 'pending',
      filed_at: null,
      amount: null,
      pay_by: null,
    })
    expect(await toldOf(login)).toEqual([])
    await undo(unfiled)
    expect((await latest())[0].amount).toBe('10.00')
    expect(await toldOf(login)).toEqual([cell.id])
  })
})
