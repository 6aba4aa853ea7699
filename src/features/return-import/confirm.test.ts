import { beforeEach, describe, expect, it } from 'vitest'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import {
  cellOf,
  confirmDrop,
  drop,
  returnOf,
  slipOf,
  toldOf,
} from '#/testing/returns'
import { useServer } from '#/testing/use-server'

const server = await useServer()
let office, owner, x, y, login, cell

beforeEach(async () => {
  server.setNow('2027-01-28T09:00:00Z')
  office = await createOffice(server)
  owner = office.owner
  x = await office.addClient({ track_from: '2026-11' })
  y = await office.addClient({ track_from: '2026-11' })
  login = await office.addLogin(x)
  cell = await cellOf(owner, x, '2026-12')
})

const seenByClient = async () => (await login.get(`/returns/${cell.id}`)).body
const fileAll = async (...files) =>
  confirmDrop(owner, await drop(owner, ...files))
const undo = ({ body }) => owner.post(`/returns/changes/${body.change_id}/undo`)
const open = (file) => login.get(`/documents/${file.document_id}/file`)

describe('one confirmation', () => {
  it('marks the cells, attaches the files and tells the clients', async () => {
    const slip = await slipOf(x)
    const { body } = await fileAll(await returnOf(x), slip, await slipOf(y))
    expect(body).toMatchObject({ files: 3, returns: 2, clients: 2 })
    const seen = await seenByClient()
    expect(seen).toMatchObject({
      status: 'filed',
      filed_at: '2027-01-25',
      amount: '1250.75',
      pay_by: '2027-01-28',
      files: [{ kind: 'return' }, { kind: 'slip' }],
    })
    expect((await open(seen.files[1])).bytes).toEqual(slip[1])
    expect(await toldOf(login)).toEqual([cell.id])
    expect((await owner.get('/returns/import/count')).body.count).toBe(0)
  })

  it('changes nothing for the same folder twice', async () => {
    const slip = await slipOf(x)
    await fileAll(slip, slip)
    const before = await seenByClient()
    const again = await drop(owner, slip)
    expect(again).toMatchObject([{ state: 'attached', return_id: cell.id }])
    expect((await confirmDrop(owner, again)).body).toMatchObject({
      change_id: null,
      files: 0,
    })
    expect(await seenByClient()).toEqual(before)
    expect(before.files).toHaveLength(1)
  })

  it('changes nothing the second time for a file that was matched by hand', async () => {
    const misnumbered = await slipOf(y)
    const [{ id }] = await drop(owner, misnumbered)
    const { body } = await owner.put(`/returns/import/${id}`, {
      ...cell,
      kind: 'slip',
      filed_at: '2027-01-25',
    })
    await confirmDrop(owner, [body])
    expect(await drop(owner, misnumbered)).toMatchObject([
      { state: 'attached', return_id: cell.id },
    ])
  })

  it.each([
    ['first', 'correction'],
    ['correction', 'first'],
  ])(
    'keeps a correction beside the first filing (%s, then %s)',
    async (...order) => {
      const later = { filedAt: '2027-01-27', amount: '99.00', corrected: true }
      const papers = {
        first: [await slipOf(x), await returnOf(x)],
        correction: [await slipOf(x, later), await returnOf(x, later)],
      }
      for (const name of order) await fileAll(...papers[name])
      const seen = await seenByClient()
      expect(seen).toMatchObject({ filed_at: '2027-01-25', amount: '99.00' })
      expect(
        seen.files
          .filter((file) => file.kind === 'return')
          .map((file) => file.corrected),
      ).toEqual([false, true])
    },
  )

  it('is refused if a file would go elsewhere than the caller saw, or access was lost', async () => {
    const staff = await office.addStaff([x, y])
    const [mine, other] = await drop(staff, await slipOf(x), await slipOf(y))
    expect(
      (await confirmDrop(staff, [{ ...other, return_id: mine.return_id }]))
        .status,
    ).toBe(409)
    await owner.put(`/staff/${staff.id}/clients`, { client_ids: [x.id] })
    expect((await confirmDrop(staff, [mine, other])).status).toBe(403)
    expect((await seenByClient()).status).toBe('pending')
  })

  it('is undone with its files and notifications, and can be made again', async () => {
    const confirmed = await fileAll(await slipOf(x))
    const [file] = (await seenByClient()).files
    await undo(confirmed)
    expect(await seenByClient()).toMatchObject({
      status: 'pending',
      amount: null,
      files: [],
    })
    expect((await open(file)).status).toBe(403)
    expect(await toldOf(login)).toEqual([])
    expect((await fileAll(await slipOf(x))).body.files).toBe(1)
  })
})

describe('a filed cell', () => {
  const attach = (file) =>
    owner.post(`/returns/${cell.id}/files`, formOf({}, file))
  const mark = (status) =>
    owner.put(`/returns/${cell.id}`, { status, filed_at: '2027-01-28' })

  it('takes a slip by hand and reads its amount, but not someone else’s', async () => {
    expect((await attach(await slipOf(x))).body.code).toBe('not_filed')
    await mark('filed')
    expect((await attach(await slipOf(y))).body.code).toBe(
      'another_returns_paper',
    )
    expect(
      (await attach(await slipOf(x, { period: '2026-11' }))).body.code,
    ).toBe('another_returns_paper')
    expect((await attach(['x.pdf', 'words'])).status).toBe(415)
    expect((await attach(await slipOf(x))).body).toMatchObject({
      amount: '1250.75',
      filed_at: '2027-01-25',
    })
  })

  it('refuses a slip whose unlabelled numbers are all someone else’s', async () => {
    await mark('filed')
    const slipNaming = async (...numbers) => [
      'a.pdf',
      await paperPdf([['TAHAKKUK FİŞİ'], ...numbers.map((each) => [each])]),
    ]
    const stray = makeTaxNo(1)
    expect((await attach(await slipNaming(y.tax_no, stray))).body.code).toBe(
      'another_returns_paper',
    )
    expect((await attach(await slipNaming(x.tax_no, stray))).status).toBe(201)
  })

  it('loses its files with its filing, or one at a time, until that is undone', async () => {
    await fileAll(await slipOf(x))
    const [file] = (await seenByClient()).files
    for (const takeOff of [
      () => mark('pending'),
      () => owner.delete(`/returns/${cell.id}/files/${file.document_id}`),
    ]) {
      const change = await takeOff()
      expect((await open(file)).status).toBe(403)
      await undo(change)
      expect((await seenByClient()).files).toEqual([file])
    }
  })
})
