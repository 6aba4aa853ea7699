import QRCode from 'qrcode'
import { expect, it } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

async function arrange() {
  const office = await createOffice(server)
  const kaya = await office.addClient({
    name: 'Kaya Gıda',
    track_from: '2025-01',
  })
  const isik = await office.addClient({
    name: 'Işık İnşaat',
    track_from: '2025-01',
  })
  for (const [client, category, note] of [
    [kaya, 'receipt', 'Akaryakıt fişleri'],
    [kaya, 'invoice', 'Toptancı faturaları'],
    [isik, 'bank_slip', 'Şantiye dekontları'],
  ]) {
    await office.owner.post('/requests', {
      client_ids: [client.id],
      category,
      note,
      period: '2026-12',
    })
  }
  const invoices = async () => (await office.owner.get('/invoices')).body.items
  return { ...office, kaya, invoices }
}

async function send(app, text) {
  await app.field('Message').fill(text)
  await app.tap('Send')
}

async function chooseKaya(app, label) {
  await app.tap(new RegExp(`^${label}`))
  await app.tap(/^Kaya Gıda/)
}

it('acceptance check 6: a client is told only of their own open requests', async () => {
  const { kaya, addLogin } = await arrange()
  const app = await browser.open({
    as: await addLogin(kaya),
    path: '/client/assistant',
  })
  await send(app, 'which documents are missing?')
  await app.see('2 requests are still open:')

  await app.goto('/client/assistant')
  await app.see('Akaryakıt fişleri')
  await app.see('Toptancı faturaları')
  expect(await app.text(/Şantiye|Işık/).count()).toBe(0)
  await app.expectAccessible()
  await app.tap(/^Receipts/)
  await app.page.waitForURL(/client\/requests\//)
  await app.see('Akaryakıt fişleri')
})

it('offers questions to tap when it does not understand', async () => {
  const { owner } = await arrange()
  const app = await browser.open({
    as: owner,
    path: '/office/assistant',
    width: 1280,
  })
  await app.field('Message').fill('what is the weather like')
  await app.field('Message').press('Enter')
  await app.see(/^I did not understand that/)
  await app.button("Is last month's VAT filed?").last().click()
  await app.see(/0 of 2 filed/)
  expect(await app.field('Message').inputValue()).toBe('')
  await app.expectAccessible()
})

it('keeps what was typed when it cannot be sent', async () => {
  const { owner } = await arrange()
  const app = await browser.open({
    as: owner,
    path: '/office/assistant',
    context: { permissions: ['clipboard-read', 'clipboard-write'] },
  })
  const lines = 'A-1;27.08.2024;X;1;0\n'.repeat(2001)
  // A real paste: `fill` inserts line by line, which a busy machine does not finish.
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), lines)
  await app.field('Message').press('ControlOrMeta+V')
  await app.tap('Send')
  await app.see(/^At most 2,000 lines/)
  expect(await app.field('Message').inputValue()).toBe(lines)
})

it('acceptance check 11: net 100, rate 20, total 125 is blocked as a mismatch', async () => {
  const { owner, invoices } = await arrange()
  const app = await browser.open({ as: owner, path: '/office/assistant' })
  await send(
    app,
    'A-1;27.08.2024;Öncü Döner;100;%20;125\nA-2;28.08.2024;Işık;3.000;%10\nbunu sonra sor',
  )
  await app.tap('Open the draft table')
  await chooseKaya(app, 'Whose invoices')
  await app.tap('Save 3 lines')
  await app.see('Not saved: fix or remove the 2 red lines.')
  await app.see('Total – mismatch: should be 120.00')
  expect(await invoices()).toEqual([])
  await app.expectAccessible()

  await app.tap(/^bunu sonra sor/)
  await app.tap('Remove')
  await app.tap(/^Öncü Döner/)
  await app.see('mismatch: should be 120.00')
  await app.expectAccessible()
  await app.field('Total').fill('120')
  await app.tap('Done')
  await app.button('Save 2 lines').dblclick()
  await app.see('2 invoice lines saved')
  await app.role('heading', 'Invoices').waitFor()
  expect(await invoices()).toMatchObject([
    { number: 'A-2', total: '3300.00', source: 'assistant' },
    { number: 'A-1', total: '120.00' },
  ])
})

it('names an invoice that was saved before, and saves only the new one', async () => {
  const { owner, kaya, invoices } = await arrange()
  const lines = [
    { number: 'A-1', date: '2024-08-27', net: '100', vat_rate: 20 },
  ]
  await owner.post('/invoices', { client_id: kaya.id, lines })
  const app = await browser.open({ as: owner, path: '/office/assistant' })
  await send(
    app,
    'A-1;27.08.2024;Öncü Döner;100;%20\nA-2;28.08.2024;Işık;3.000;%10',
  )
  await app.tap('Open the draft table')
  await chooseKaya(app, 'Whose invoices')
  await app.tap('Save 2 lines')
  await app.see(/this client already has A-1,/)
  await app.tap('Save only new')
  await app.see('1 invoice line saved')
  expect(await invoices()).toMatchObject([{ number: 'A-2' }, { number: 'A-1' }])
})

it("reads a QR code, and names the buyer on the client's own sale", async () => {
  const { owner, kaya, invoices } = await arrange()
  const buffer = await QRCode.toBuffer(
    `{"vkntckn":"${kaya.tax_no}","avkntckn":"1234567890","tarih":"2027-01-03","no":"ABC2027000000001","kdvmatrah(20)":"1500","hesaplanankdv(20)":"300","vergidahil":"1800"}`,
  )
  const app = await browser.open({ as: owner, path: '/office/assistant' })
  await app.tap('Read invoices from photos')
  await app.chooseFiles('Files', {
    name: 'fatura.png',
    mimeType: 'image/png',
    buffer,
  })
  await app.button('Open the draft table').click({ timeout: 90_000 })
  await chooseKaya(app, 'Whose invoices')
  await app.see('1234567890')
  await app.tap('Save 1 line')
  await app.see('1 invoice line saved')
  expect(await invoices()).toMatchObject([
    { counterparty: '1234567890', total: '1800.00' },
  ])
})

it("adds, corrects and exports a client's invoices", async () => {
  const { owner, invoices } = await arrange()
  const app = await browser.open({
    as: owner,
    path: '/office/invoices',
    width: 1280,
  })
  await chooseKaya(app, 'Client:')
  await app.tap('Add invoice')
  await app.field('Number').fill('F-7')
  await app.field('Net').fill('1.234,56')
  await app.tap('20%')
  await app.tap('Save')
  await app.see('₺1,481.47')
  await app.expectAccessible()

  await app.tap(/^F-7/)
  await app.tap('10%')
  await app.tap('Save')
  await app.see('mismatch: should be 123.46')
  await app.field('VAT').fill('')
  await app.field('Total').fill('')
  await app.tap('Save')
  await app.see('₺1,358.02')
  expect(await invoices()).toMatchObject([{ vat: '123.46', source: 'manual' }])

  const file = await app.download('Export to Excel')
  expect(file.name).toMatch(/Kaya Gıda.*\.xlsx$/)
})
