import { existsSync, readFileSync } from 'node:fs'
import QRCode from 'qrcode'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import { useServer } from '#/testing/use-server'

const server = await useServer()

const SAMPLES = '../shared/samples'
const LINE = 'A-1;27.08.2024;Kaya Gıda;3.000;%20;600;3.600'

async function arrange() {
  const office = await createOffice(server)
  const scan = (...files) =>
    office.owner.post('/assistant', formOf({}, ...files))
  return { ...office, client: await office.addClient(), scan }
}

describe('pasted lines', () => {
  it('become drafts, which are saved once', async () => {
    const { owner, client } = await arrange()
    const { body } = await owner.post('/assistant', {
      text: `${LINE}\n${LINE}`,
    })
    expect(body).toMatchObject({ intent: 'invoice_drafts', draft_count: 2 })
    expect((await owner.get(`/chat/${body.id}/drafts`)).body.drafts).toEqual(
      body.drafts,
    )

    const confirm = () =>
      owner.post(`/chat/${body.id}/invoices`, {
        client_id: client.id,
        lines: body.drafts,
      })
    const replies = await Promise.all([confirm(), confirm(), confirm()])
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409])
    expect((await owner.get('/invoices')).body.items).toMatchObject([
      { total: '3600.00', source: 'assistant' },
      { total: '3600.00', source: 'assistant' },
    ])
    const [answer] = (await owner.get('/chat')).body.items
    expect(answer.payload.saved_for).toBe(client.id)
  })

  it('are not saved a second time without a choice', async () => {
    const { owner, client, addClient } = await arrange()
    async function save(text, choice) {
      const { body } = await owner.post('/assistant', { text })
      const given = { client_id: client.id, lines: body.drafts, ...choice }
      return (await owner.post(`/chat/${body.id}/invoices`, given)).body
    }
    const otherRate = 'A-1;27.08.2024;Kaya Gıda;3.000;%10'
    const again = `${otherRate}\na-1;2024-08-27;1234567890;3000,00;20`
    await save(LINE)
    expect(await save(again)).toMatchObject({
      code: 'lines_repeated',
      message: expect.stringContaining('a-1'),
    })
    expect((await save(again, { repeats: 'skip' })).items).toMatchObject([
      { vat_rate: 10 },
    ])
    expect((await save(again, { repeats: 'skip' })).items).toEqual([])
    expect((await save(again, { repeats: 'save' })).items).toHaveLength(2)
    const other = await addClient()
    expect((await save(again, { client_id: other.id })).items).toHaveLength(2)
  })

  it('are checked again on saving, and stay open when refused', async () => {
    const { owner, client } = await arrange()
    const { body } = await owner.post('/assistant', {
      text: 'A-1;27.08.2024;X;100;20;125',
    })
    expect(body.answer).toContain('1 must be fixed')
    const refused = await owner.post(`/chat/${body.id}/invoices`, {
      client_id: client.id,
      lines: body.drafts,
    })
    expect(refused.body.message).toContain('mismatch')
    expect((await owner.get(`/chat/${body.id}/drafts`)).status).toBe(200)
  })

  it('are limited to 2,000', async () => {
    const { owner } = await arrange()
    const paste = (count) =>
      owner.post('/assistant', { text: `${LINE}\n`.repeat(count) })
    expect((await paste(2000)).body.drafts).toHaveLength(2000)
    expect((await paste(2001)).body.code).toBe('too_many_lines')
    expect((await owner.get('/chat')).body.items).toHaveLength(2)
  })

  it('leave the history with the client that they were saved for', async () => {
    const { owner, client, addStaff } = await arrange()
    const staff = await addStaff([client])
    const { body } = await staff.post('/assistant', { text: LINE })
    await staff.post(`/chat/${body.id}/invoices`, {
      client_id: client.id,
      lines: body.drafts,
    })
    await owner.put(`/staff/${staff.id}/clients`, { client_ids: [] })
    expect((await staff.get('/chat')).body.items).toEqual([])
  })

  it('are not for clients', async () => {
    const { addLogin, client } = await arrange()
    const login = await addLogin(client)
    expect((await login.post('/assistant', { text: LINE })).body.intent).toBe(
      'unknown',
    )
    expect(
      (await login.post('/assistant', formOf({}, ['a.png', 'x']))).status,
    ).toBe(403)
  })
})

describe('photos', { timeout: 180_000 }, () => {
  it('reads a QR code, a receipt, and says where it found nothing', async () => {
    const { scan } = await arrange()
    const code = await QRCode.toBuffer(
      '{"vkntckn":"0123456789", "avkntckn":"1234567890 ", ",  ", "tarih":"2027-01-03", "no":"ABC2027000000001", "kdvmatrah(20)":"1500", "hesaplanankdv(20)":"300","vergidahil":"1800"}',
    )
    const receipt = await paperPdf([
      ['KAYA MARKET'],
      ['TARİH : 03/01/2027'],
      ['FİŞ NO : 0042'],
      ['TOPKDV *10,00'],
      ['TOPLAM *110,00'],
    ])
    const blank = await sharp({
      create: { width: 300, height: 400, channels: 3, background: 'white' },
    })
      .jpeg()
      .toBuffer()
    const { body } = await scan(
      ['a.png', code],
      ['fiş.pdf', receipt],
      ['boş.jpg', blank],
    )
    expect(body.drafts).toMatchObject([
      {
        read_from: 'qr',
        number: 'ABC2027000000001',
        total: '1800.00',
        buyer: '1234567890',
        problems: [],
      },
      {
        read_from: 'ocr',
        number: '0042',
        net: '100.00',
        vat_rate: 10,
        problems: [],
      },
      { origin: 'boş.jpg', number: null, total: null },
    ])
  })

  it.each([
    ['boş.jpg', '', 422],
    ['liste.txt', LINE, 415],
    ['bozuk.pdf', '%PDF-1.7 and no more', 422],
    ['bozuk.jpg', Buffer.from('ffd8ffe000104a464946', 'hex'), 422],
  ])('refuses %s by name', async (name, bytes, status) => {
    const { scan } = await arrange()
    const refused = await scan([name, bytes])
    expect([refused.status, refused.body.message]).toEqual([
      status,
      expect.stringContaining(name),
    ])
  })

  it.skipIf(!existsSync(SAMPLES))('reads the samples', async () => {
    const { scan } = await arrange()
    const sample = (path) => [path, readFileSync(`${SAMPLES}/${path}`)]
    const names = ['SARJ.pdf', 'TEVKIFAT.pdf', 'restaurant-10pct.jpg']
    const { body } = await scan(
      ...names.map((name) => sample(`invoices/${name}`)),
    )
    expect(body.drafts).toMatchObject([
      {
        number: 'GIB2023000000001',
        net: '1500.00',
        total: '1800.00',
        problems: [],
      },
      {
        number: 'SRM2012000086985',
        vat_rate: 18,
        problems: [{ code: 'rate' }],
      },
      {
        number: '0039',
        date: '2024-08-27',
        vat_rate: 10,
        vat: '14.55',
        total: '160.00',
        problems: [],
      },
    ])
    const locked = await scan(sample('formats/pdf/password-aes256.pdf'))
    expect(locked.body.code).toBe('pdf_locked')
    const photo = await scan(sample('formats/heic/pug.heic'))
    expect(photo.body.drafts).toMatchObject([{ total: null }])
  })
})
