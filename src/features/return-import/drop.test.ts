import { existsSync, readFileSync } from 'node:fs'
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
  zipOf,
} from '#/testing/returns'
import { useServer } from '#/testing/use-server'
import { clearUnconfirmedFiles } from './review-service'

const server = await useServer()
const SAMPLES = '../shared/samples'
let office, owner, x, y

beforeEach(async () => {
  server.setNow('2027-01-26T09:00:00Z')
  office = await createOffice(server)
  owner = office.owner
  x = await office.addClient({ track_from: '2026-11' })
  y = await office.addClient({ track_from: '2026-11' })
})

const verdicts = (items) => items.map((item) => item.reason ?? item.state)
const review = async (user = owner) =>
  (await user.get('/returns/import')).body.items
const twoNumbers = async (first, second) => [
  'a.pdf',
  await paperPdf([
    ['KATMA DEĞER VERGİSİ BEYANNAMESİ'],
    ['Yıl 2026'],
    ['Ay Aralık'],
    ['Onay Zamanı: 25/01/2027 10:00:00'],
    ['Vergi Kimlik No', first],
    ['BEYANNAMEYİ DÜZENLEYEN'],
    ['Vergi Kimlik No', second],
  ]),
]

async function storedFiles() {
  const keys = []
  for await (const { key } of server.services.files.list(office.id))
    keys.push(key)
  return keys
}

describe('a dropped folder', () => {
  it('says so when the store has lost one of its files', async () => {
    const [{ id }] = await drop(owner, await slipOf(x))
    for (const key of await storedFiles())
      await server.services.files.remove(key)
    expect((await owner.get(`/returns/import/${id}/file`)).status).toBe(410)
  })

  it('reaches no client and changes no cell', async () => {
    const login = await office.addLogin(x)
    const [item] = await drop(owner, await slipOf(x))
    const cell = await cellOf(owner, x, '2026-12')
    expect(item).toMatchObject({
      state: 'sure',
      tax_id: x.tax_no,
      amount: '1250.75',
      return_id: cell.id,
    })
    expect(cell.status).toBe('pending')
    expect(await toldOf(login)).toEqual([])
    expect((await login.get('/documents')).body.items).toEqual([])
    expect(await review(await office.addStaff([x]))).toEqual([])
  })

  it('can be a ZIP, with folders and the system’s own files', async () => {
    const [, slip] = await slipOf(x)
    const zip = await zipOf([
      ['Ocak/Şubat İş.pdf', slip],
      ['__MACOSX/Ocak/._x.pdf', 'x'],
      ['Ocak/Thumbs.db', 'y'],
      ['notlar.txt', 'z'],
    ])
    const items = await drop(owner, ['ocak.zip', zip], await slipOf(y))
    expect(verdicts(items)).toEqual(['sure', 'not_pdf', 'sure'])
    expect(items[0].file_name).toBe('Şubat İş.pdf')
  })

  it('is refused whole for a broken ZIP or more than 2,000 files', async () => {
    const slip = await slipOf(x)
    const send = async (zip) =>
      (await owner.post('/returns/import', formOf({}, slip, ['a.zip', zip])))
        .body.code
    const many = await zipOf(
      Array.from({ length: 2000 }, (_, index) => [`${index}.pdf`, 'x']),
    )
    expect(await send(many)).toBe('too_many_files')
    expect(await send(many.subarray(0, 5000))).toBe('unreadable_zip')
    expect([await review(), await storedFiles()]).toEqual([[], []])
  })

  it('is refused whole for a ZIP whose packed bytes are damaged', async () => {
    const zip = await zipOf([['a.pdf', Buffer.alloc(1000, 0xff)]])
    const DEFLATED = 8
    zip.writeUInt16LE(DEFLATED, zip.indexOf('PK\x01\x02') + 10)
    // The fault comes sooner or later than the staged file opens.
    for (let count = 0; count < 20; count++) {
      const form = formOf({}, ['a.zip', zip])
      const { body } = await owner.post('/returns/import', form)
      expect(body.code).toBe('unreadable_zip')
    }
    expect([await review(), await storedFiles()]).toEqual([[], []])
  })

  it('lists what cannot be read with the reason, and lets the rest through', async () => {
    const items = await drop(
      owner,
      ['a.pdf', await paperPdf([[]])],
      ['b.pdf', '%PDF-1.7 cut'],
      ['c.pdf', ''],
      await slipOf(x),
    )
    expect(verdicts(items)).toEqual(['scanned', 'damaged', 'not_pdf', 'sure'])
  })

  it('is cleared after a day, or when discarded', async () => {
    await drop(owner, await slipOf(x))
    server.setNow('2027-01-27T09:01:00Z')
    const [fresh] = await drop(owner, await slipOf(y))
    await server.jobs.runScheduled(clearUnconfirmedFiles)
    expect(await review()).toEqual([fresh])
    expect(await storedFiles()).toHaveLength(1)
    await owner.post('/returns/import/discard', { ids: [fresh.id] })
    expect([await review(), await storedFiles()]).toEqual([[], []])
  })
})

describe('matching', () => {
  it('gives a return to its taxpayer and never to its preparer', async () => {
    const paper = await returnOf(x, { preparerId: y.tax_no })
    expect((await drop(owner, paper))[0]).toMatchObject({
      state: 'sure',
      clients: [{ id: x.id }],
    })
    const preparersStaff = await office.addStaff([y])
    expect((await drop(preparersStaff, paper))[0]).toMatchObject({
      reason: 'no_client',
      return_id: null,
      clients: [],
    })
  })

  it('asks where two clients could be meant', async () => {
    const items = await drop(
      owner,
      await twoNumbers(x.tax_no, y.tax_no),
      await twoNumbers(makeTaxNo(1), y.tax_no),
      await twoNumbers(x.tax_no, makeTaxNo(1)),
    )
    expect(verdicts(items)).toEqual(['two_clients', 'maybe_preparer', 'sure'])
    expect(items[0]).toMatchObject({
      return_id: null,
      clients: [{ id: x.id }, { id: y.id }],
    })
  })

  it('doubts an untracked period, a future date, a return that does not apply and slips that disagree', async () => {
    const items = await drop(
      owner,
      await slipOf(x, { period: '2026-10' }),
      await slipOf(x, { filedAt: '2027-01-27' }),
      await slipOf(x, { type: 'income' }),
      await slipOf(y, { amount: '1.00' }),
      await slipOf(y, { amount: '2.00' }),
    )
    expect(verdicts(items)).toEqual([
      'not_tracked',
      'no_date',
      'not_applicable',
      'two_slips',
      'two_slips',
    ])
    expect((await confirmDrop(owner, items.slice(1))).status).toBe(409)
  })

  it('starts tracking earlier for just the clients whose files of that period wait', async () => {
    const z = await office.addClient({ track_from: '2026-11' })
    const staff = await office.addStaff([z])
    await drop(staff, await slipOf(z, { period: '2026-10' }))
    await drop(
      owner,
      await slipOf(x, { period: '2026-10' }),
      await returnOf(x, { period: '2026-10' }),
      await slipOf(y, { period: '2019-03' }),
    )
    const track = async () =>
      (await owner.post('/returns/import/track', { period: '2026-10' })).body
    expect(await track()).toEqual({ clients: 1 })
    expect(await track()).toEqual({ clients: 0 })

    const stored = await Promise.all(
      [x, y, z].map(async ({ id }) => (await owner.get(`/clients/${id}`)).body),
    )
    expect(stored).toMatchObject([
      { track_from: '2026-10', version: 2 },
      { track_from: '2026-11', version: 1 },
      { track_from: '2026-11', version: 1 },
    ])
    expect(verdicts(await review()).sort()).toEqual([
      'not_tracked',
      'sure',
      'sure',
    ])
  })

  it('gives nobody a PDF that joins two taxpayers’ slips', async () => {
    const rows = [x, y].flatMap((client) => [
      ['TAHAKKUK FİŞİ'],
      ['Ana Vergi Kodu', '0015'],
      ['VERGİ KİMLİK NUMARASI', client.tax_no],
    ])
    const [item] = await drop(owner, [`${x.tax_no}.pdf`, await paperPdf(rows)])
    expect(item).toMatchObject({ reason: 'several_taxpayers', return_id: null })
    const choice = {
      client_id: x.id,
      type: 'vat',
      period: '2026-12',
      kind: 'slip',
      filed_at: '2027-01-20',
    }
    expect(
      (await owner.put(`/returns/import/${item.id}`, choice)).body.code,
    ).toBe('joined_papers')
  })

  it('finds a client who was added after the drop', async () => {
    const tax_no = makeTaxNo(2)
    expect(
      verdicts(await drop(owner, await slipOf(x, { taxId: tax_no }))),
    ).toEqual(['no_client'])
    await office.addClient({ tax_no, track_from: '2026-12' })
    expect(verdicts(await review())).toEqual(['sure'])
  })

  it('takes a person’s word, after a preview', async () => {
    const scan = await paperPdf([[]])
    const [{ id }] = await drop(owner, ['scan.pdf', scan])
    expect((await owner.get(`/returns/import/${id}/file`)).bytes).toEqual(scan)
    const choice = {
      client_id: y.id,
      type: 'withholding',
      period: '2026-11',
      kind: 'slip',
      filed_at: '2026-12-20',
    }
    expect(
      (
        await owner.put(`/returns/import/${id}`, {
          ...choice,
          filed_at: '2027-01-27',
        })
      ).status,
    ).toBe(422)
    const { body } = await owner.put(`/returns/import/${id}`, choice)
    await confirmDrop(owner, [body])
    expect(await cellOf(owner, y, '2026-11', 'withholding')).toMatchObject({
      filed_at: '2026-12-20',
      amount: null,
    })
  })
})

describe.skipIf(!existsSync(SAMPLES))('the samples', () => {
  const sample = (path) => [path, readFileSync(`${SAMPLES}/${path}`)]

  it('give expected.json, though the preparer is a client', async () => {
    const taxpayer = await office.addClient({
      tax_no: '1002003001',
      track_from: '2026-01',
    })
    const person = await office.addClient({
      kind: 'person',
      tax_no: null,
      national_id: '10101010150',
      track_from: '2026-01',
    })
    await office.addClient({ tax_no: '4005006006', track_from: '2026-01' })
    for (const [name, expected] of Object.entries(
      JSON.parse(sample('returns/expected.json')[1]),
    )) {
      const [item] = await drop(owner, sample(`returns/${name}`))
      const client = name.startsWith('vat') ? taxpayer : person
      const return_id =
        expected &&
        (await cellOf(owner, client, expected.period, expected.type)).id
      expect(item, name).toMatchObject({
        ...(expected ?? { tax_id: null, reason: 'social_security' }),
        return_id,
      })
    }
  })

  it('name a scanned and a locked PDF as such', async () => {
    const items = await drop(
      owner,
      sample('formats/pdf/scanned-only.pdf'),
      sample('formats/pdf/password-aes256.pdf'),
    )
    expect(verdicts(items)).toEqual(['scanned', 'locked'])
  })
})
