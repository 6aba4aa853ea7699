import { beforeEach, expect, test } from 'vitest'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { createOffice } from '#/testing/builders'
import { slipOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const now = '2027-01-26T09:00:00Z'
let office

beforeEach(async () => {
  server.setNow(now)
  office = await createOffice(server)
})

const open = (path, as = office.owner) =>
  browser.open({ as, path, now, width: 360 })

test('an empty office is led to its import, its invites and its first request', async () => {
  const app = await open('/office')
  await app.tap('Ask for papers')
  await app.tap('Import a list')
  await app.chooseFiles('Choose a file', {
    name: 'liste.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      `Unvan;Vergi No;E-posta\nKaya Gıda;${makeTaxNo(1)};kaya@example.com`,
    ),
  })
  await app.tap('Track from December 2026')
  await app.button('Track from December 2026').waitFor({ state: 'hidden' })
  await app.tap('Import 1 client')
  await app.see('1 added.')
  await app.tap('Invite the clients')
  await app.tap('Invite 1 client')
  await app.tap('Done')

  await app.tap(/^Ask for the first papers/)
  await app.tap('Select all (1)')
  await app.tap('Next')
  await app.tap('Receipts')
  await app.tap('Next')
  await app.tap('Send request')
  await app.button(/^Open requests 1 /).waitFor()
  await app.button(/^Returns due 2 /).waitFor()
  await app.seeNo('Get started')
})

test('the first folder of slips, from before tracking starts, is matched in one tap', async () => {
  const clients = [await office.addClient(), await office.addClient()]
  const slips = await Promise.all(clients.map((client) => slipOf(client)))
  const app = await open('/office/returns/import')
  await app.chooseFiles(
    'Choose files',
    slips.map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/pdf',
    })),
  )
  await app.see('December 2026 is not tracked for 2 clients')
  await app.expectAccessible()
  await app.tap('Track from December 2026')
  await app.tap('Confirm 2 files')
  await app.see('2 returns are filed')
})

test('the home counts overdue returns, and opens them', async () => {
  await office.addClient({ name: 'Kaya Gıda', track_from: '2026-11' })
  const app = await open('/office')
  await app.tap(/^Overdue returns 2 /)
  await app.see('VAT · November 2026')
  expect(app.path()).toBe('/office/returns/worklist')
})

test('before anyone is late, the board reminds all who are missing', async () => {
  const client = await office.addClient()
  await office.addLogin(client)
  await office.owner.post('/requests', {
    client_ids: [client.id],
    category: 'receipt',
    period: '2026-12',
  })
  const app = await open('/office/board')
  await app.tap('Remind')
  await app.tap('Send reminder')
  await app.see('1 client was reminded.')
})

test('a long address stays inside its card', async () => {
  const email = `${'muhasebe.'.repeat(6)}birimi@example.com`
  const { id } = await office.addClient({ email })
  const app = await open(`/office/clients/${id}`)
  const { x, width } = await app.text(email).boundingBox()
  expect(x + width).toBeLessThan(360)
})

test('staff with no clients are told why their home is empty', async () => {
  await office.addClient()
  const app = await open('/office', await office.addStaff())
  await app.see(/^No clients are assigned to you yet/)
})
