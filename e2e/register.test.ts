import { expect, test } from 'vitest'
import { sheetMediaTypes } from '@portal/contract/sheets'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { writeSheet } from '#/integrations/sheets/write-sheet'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const path = '/office/clients'
const SEARCH = 'Name, number or partner'

const isik = {
  name: 'IŞIK İNŞAAT TAAHHÜT VE GAYRİMENKUL GELİŞTİRME SAN. VE TİC. LTD. ŞTİ.',
  tax_no: '0123456789',
  tax_office: 'Kadıköy',
  nace_code: '41.00.01',
  phone: '5320000001',
  email: 'muhasebe.departmani@isik-insaat.example.com',
  notes: 'Dekontları ayın son günü gönderir.',
  officers: [
    { full_name: 'Şükrü Işık', role: 'partner', share_pct: 66.5 },
    { full_name: 'Gülşen Çağlar', role: 'manager' },
  ],
}

async function officeWithClients() {
  const office = await createOffice(server)
  const { body: client } = await office.owner.post('/clients', isik)
  const kaya = await office.addClient({
    name: 'Kaya Gıda',
    tax_office: 'Şişli',
  })
  await office.addClient({
    name: 'Çağrı Örnek',
    kind: 'person',
    tax_no: null,
    national_id: '10000000146',
    book_type: 'simplified',
  })
  await office.addLogin(kaya)
  await office.addStaff([kaya])
  return { ...office, client, url: `/clients/${client.id}` }
}

test('acceptance check 1: an invalid tax number is rejected', async () => {
  const { owner } = await createOffice(server)
  const app = await browser.open({ as: owner, path })
  await app.tap('Add client')
  await app.field('Name').fill('Kaya Gıda')
  await app.field('Tax number').fill('1234567891')
  await app.tap('Save')
  await app.see(/^tax number invalid/i)
  await app.see('Check the marked fields.')
  expect((await owner.get('/clients')).body.items).toEqual([])

  await app.field('Tax number').fill('123 456 7890')
  await app.tap('Save')
  await app.tap('Send an invite')
  await app.tap('Create the invite')
  await app.see('The invite is ready')
  expect((await owner.get('/clients')).body.items).toMatchObject([
    { name: 'Kaya Gıda', tax_no: '1234567890' },
  ])
})

test('a person is added with every field, and a taken number loses nothing typed', async () => {
  const { owner } = await officeWithClients()
  const app = await browser.open({ as: owner, path, width: 1280 })
  await app.tap('Add client')
  await app.tap('Person')
  await app.field('Full name').fill('Gül Deneme')
  await app.field('National ID').fill('10000000147')
  await app.see(/^national ID invalid/i)
  await app.field('National ID').fill('10000000146')
  await app.field('Tax office').fill('sis')
  await app.tap('Şişli')
  await app.field('NACE code').pressSequentially('561101')
  for (const [number, share] of [
    [1, '60'],
    [2, '50'],
  ]) {
    await app.tap('Add a partner or manager')
    await app.field(`Name of person ${number}`).fill(`Ortak ${number}`)
    await app.field(`Share of person ${number} (%)`).fill(share)
  }
  await app.tap('Save')
  await app.see(/^shares total more than 100/i)
  await app.expectAccessible()
  await app.tap('Remove person 1')
  await app.tap('Save')
  await app.see(/already registered to Çağrı Örnek/)
  await app.field('National ID').fill('19090909018')
  await app.tap('Save')

  await app.role('heading', 'Gül Deneme').waitFor()
  const [{ id }] = (await owner.get('/clients?q=deneme')).body.items
  expect((await owner.get(`/clients/${id}`)).body).toMatchObject({
    kind: 'person',
    book_type: 'business_account',
    tax_office: 'Şişli',
    nace_code: '56.11.01',
    officers: [{ full_name: 'Ortak 2', share_pct: 50 }],
  })
})

test('search and filters narrow the list, and the export follows them', async () => {
  const { owner } = await officeWithClients()
  const app = await browser.open({ as: owner, path })
  await app.see('3 clients')
  await app.expectAccessible()
  await app.field(SEARCH).pressSequentially('sukru')
  await app.seeNo('Kaya Gıda')
  await app.see(isik.name)
  await app.tap('Simplified')
  await app.tap('Clear filters')
  await app.see('3 clients')

  await app.tap('Filters')
  await app.tap('Mehmet Demir')
  await app.expectAccessible()
  await app.tap('Done')
  await app.see('1 client')
  await app.tap('Export')
  const file = await app.download(/xlsx/)
  const [rows] = await readSheets(file.bytes)
  expect(rows.map(({ cells }) => cells[0])).toEqual(['Name', 'Kaya Gıda'])
})

test('the detail has its four tabs, and archives and restores', async () => {
  const { owner, url } = await officeWithClients()
  const app = await browser.open({ as: owner, path })
  await app.tap(/^IŞIK/)
  await app.button('Call 0532 000 00 01').waitFor()
  await app.see('Partner · 66.5%')
  for (const tab of ['Documents', 'Returns', 'Appointments', 'Info']) {
    await app.role('tab', tab).click()
    await app.expectAccessible()
  }
  await app.tap('Archive')
  await app.see(/^New requests, reminders/)
  await app.tap('Archive')
  await app.see(/^This client is archived/)
  await app.tap('Back')
  await app.see('2 clients')

  await app.tap('Filters')
  await app.tap('Archived')
  await app.tap('Done')
  await app.tap(/^IŞIK/)
  await app.tap('Restore')
  await app.see('Client restored')
  expect((await owner.get(url)).body.archived).toBe(false)
})

test('two people editing one client both keep their changes', async () => {
  const { owner, client, url } = await officeWithClients()
  const app = await browser.open({ as: owner, path: `${path}/${client.id}` })
  await app.tap('Edit')
  await app.field('Office notes').fill('Benim notum')
  await owner.patch(url, { phone: '0212 000 00 00', notes: 'Onun notu' })
  await app.tap('Save')
  await app.see('Phone: 0212 000 00 00')
  await app.see(/they saved “Onun notu”/)
  expect((await owner.get(url)).body.notes).toBe('Onun notu')

  await app.tap('Done')
  await app.tap('Save')
  await app.button('Call 0212 000 00 00').waitFor()
  await app.see('Benim notum')
})

test('a list with unknown titles is matched by hand, previewed and imported', async () => {
  const { owner } = await createOffice(server)
  const csv = [
    'Kim;Kod',
    `Ada Yapı;${makeTaxNo(1)}`,
    'Bozuk Ltd.;1234567891',
  ].join('\n')
  const app = await browser.open({ as: owner, path })
  await app.tap('Import a list')
  await app.expectAccessible()
  await app.chooseFiles('Choose a file', {
    name: 'eski.xls',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  })
  await app.see(/save it as \.xlsx/)
  await app.chooseFiles('Choose another file', {
    name: 'liste.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  })
  await app.field('Kim').selectOption('name')
  await app.field('Kod').selectOption('tax_no')
  await app.expectAccessible()
  await app.tap('Next')
  await app.see(/^Row 3 · 1234567891/)
  await app.see(/^tax number invalid/i)
  await app.field('Books of companies').selectOption('simplified')
  await app.see(/Simplified \(default\)$/)
  await app.expectAccessible()
  expect((await owner.get('/clients')).body.items).toEqual([])

  await app.tap('Import 1 client')
  await app.see('1 row was left out')
  await app.tap('Go to the register')
  await app.see(/Simplified$/)
  await app.see('Ada Yapı')
})

test('a 300-row list goes from file to invited clients in at most 12 taps', async () => {
  const { owner } = await createOffice(server)
  const addresses = Array.from(
    { length: 300 },
    (_, n) => `mukellef${n}@example.com`,
  )
  const buffer = await writeSheet('xlsx', {
    name: 'Liste',
    header: ['Uzun Ad', 'Vergi No', 'E-posta'],
    rows: addresses.map((email, n) => [
      `Mükellef ${n} Ltd. Şti.`,
      makeTaxNo(n),
      email,
    ]),
  })
  const app = await browser.open({ as: owner, path: '/office' })
  const taps = await app.countTaps(async () => {
    await app.role('link', 'Clients').or(app.role('tab', 'Clients')).click()
    await app.tap('Import')
    await app.chooseFiles('Choose a file', {
      name: 'liste.xlsx',
      mimeType: sheetMediaTypes.xlsx,
      buffer,
    })
    await app.tap('Import 300 clients')
    await app.tap('Invite the clients')
    await app.tap('Invite 300 clients')
    await app.see('300 invites are ready')
  })
  expect(taps).toBeLessThanOrEqual(12)
  const mail = await server.takeMail()
  expect(mail.map(({ to }) => to).sort()).toEqual(addresses.sort())
})

test('the picker selects all that match, loaded or not, and keeps them across searches', async () => {
  const office = await createOffice(server)
  for (let n = 0; n < 60; n++) await office.addClient({ name: `Market ${n}` })
  await office.addClient({ name: 'Zeytin Ltd.', book_type: 'simplified' })
  const app = await browser.open({ as: office.owner, path: `${path}/invite` })
  await app.tap('Select all (61)')
  await app.see('0 selected')
  await app.field(SEARCH).fill('market')
  await app.tap('Select all (60)')
  await app.tap(/^Market 0 /)
  await app.see('59 selected')
  await app.field(SEARCH).fill('')
  await app.tap('Simplified')
  await app.tap(/^Zeytin/)
  await app.see('60 selected')
  await app.expectAccessible()
  await app.tap('Clear the selection')
  await app.see('0 selected')
})
