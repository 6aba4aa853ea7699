import { describe, expect, it } from 'vitest'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { readPastedLines } from './pasted-lines'

const server = await useServer()

const line = {
  number: '0039',
  date: '2026-12-27',
  counterparty: '=Öncü Döner',
  net: '100.00',
  vat_rate: 20,
  vat: '20.00',
  total: '120.00',
}

async function arrange() {
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Kaya Gıda' })
  const save = (...lines) =>
    office.owner.post('/invoices', { client_id: client.id, lines })
  const list = async (query = '') =>
    (await office.owner.get(`/invoices?client_id=${client.id}${query}`)).body
  return { ...office, client, save, list }
}

describe('invoices', () => {
  it('saves lines, working out a missing VAT and total', async () => {
    const { save, client } = await arrange()
    const saved = await save(line, {
      ...line,
      net: '1.05',
      vat_rate: 10,
      vat: undefined,
      total: undefined,
    })
    expect(saved.status).toBe(201)
    expect(saved.body.items).toMatchObject([
      { ...line, client_id: client.id, source: 'manual' },
      { net: '1.05', vat: '0.11', total: '1.16' },
    ])
  })

  it.each([
    [{ total: '125.00' }, 'total', 'mismatch: should be 120.00'],
    [{ total: '125', number: undefined }, 'total', 'mismatch'],
    [{ vat: '20.02' }, 'vat', 'mismatch'],
    [{ vat_rate: 18 }, 'vat_rate', '0, 1, 10 or 20'],
    [{ net: '1,00' }, 'net', 'amount invalid'],
    [{ date: '2026-02-30' }, 'date', 'date invalid'],
    [
      { net: '999999999999', vat: undefined, total: undefined },
      'total',
      'too long',
    ],
  ])('saves nothing when one line has %j', async (fault, field, message) => {
    const { save, list } = await arrange()
    const refused = await save(line, { ...line, ...fault })
    expect(refused.status).toBe(422)
    expect(refused.body.fields[`lines.1.${field}`]).toContain(message)
    expect((await list()).items).toEqual([])
  })

  it('pages through 2,000 lines, and filters by month', async () => {
    const { save, list } = await arrange()
    await save(...Array(1999).fill(line), { ...line, date: '2027-02-28' })
    const seen = new Set()
    let cursor = ''
    do {
      const page = await list(`&limit=500&cursor=${cursor}`)
      for (const { id } of page.items) seen.add(id)
      cursor = page.next_cursor
    } while (cursor)
    expect(seen.size).toBe(2000)
    expect((await list('&period=2027-02')).items).toHaveLength(1)
  })

  it('corrects under the same rules, and deletes', async () => {
    const { save, list, owner } = await arrange()
    const [{ id }] = (await save({ ...line, source: 'assistant' })).body.items
    const correct = (change) =>
      owner.put(`/invoices/${id}`, { ...line, ...change })
    expect((await correct({ net: '200' })).status).toBe(422)
    await correct({ net: '200', vat: '40', total: '240', source: 'manual' })
    expect((await list()).items).toMatchObject([
      { total: '240.00', source: 'assistant' },
    ])
    expect((await owner.delete(`/invoices/${id}`)).status).toBe(204)
    expect((await list()).items).toEqual([])
  })

  it.each(['tr', 'en'])(
    'exports a sheet (%s) that can be pasted back',
    async (language) => {
      const { save, owner, client } = await arrange()
      await save(line)
      const file = await owner.get(`/invoices/export?client_id=${client.id}`, {
        'accept-language': language,
      })
      const [rows] = await readSheets(file.bytes)
      const pasted = rows.map(({ cells }) => cells.join('\t')).join('\n')
      expect(readPastedLines(pasted).drafts).toMatchObject([line])
    },
  )

  it("lists only a staff member's own clients' invoices", async () => {
    const { save, addStaff, client } = await arrange()
    await save(line)
    const count = async (staff) =>
      (await staff.get('/invoices')).body.items.length
    expect(await count(await addStaff())).toBe(0)
    expect(await count(await addStaff([client]))).toBe(1)
  })
})
