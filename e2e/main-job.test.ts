import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import sharp from 'sharp'
import { afterAll, expect, test } from 'vitest'
import { dayAt, periodOf } from '@portal/domain/days'
import { makeTaxNo } from '@portal/domain/tax-numbers'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { hasSampleFormats, sampleBytes } from '#/testing/papers'
import { startServerProcess } from '#/testing/server-process'
import { createFormats } from '../mobile/lib/i18n/formats'
import { inkOn } from './support/ink'
import { useBrowser } from './support/use-browser'

// The built server as `npm start` runs it, with nothing arranged behind the screens.
const folder = await mkdtemp(join(tmpdir(), 'main-job-'))
const settings = { DATA_DIR: join(folder, 'data') }
let server = await startServerProcess(settings)
const browser = await useBrowser(server.origin)
afterAll(async () => {
  await server.stop()
  await rm(folder, { recursive: true, force: true })
})

const PASSWORD = 'uzun bir parola 2027'
const period = periodOf(dayAt(new Date()))
const month = createFormats('en').period(period)
const returnTable = `/office/returns?type=vat&period=${period}`

/** A scan, and a 3024 × 4032 photo that is stored on its side. */
async function papers() {
  const file = (name, mimeType, buffer) => ({ name, mimeType, buffer })
  if (hasSampleFormats) {
    return [
      file('scan.pdf', 'application/pdf', sampleBytes('pdf/scanned-only.pdf')),
      file('photo.heic', 'image/heic', sampleBytes('heic/arrow.heic')),
    ]
  }
  const create = { width: 4032, height: 3024, channels: 3, background: 'grey' }
  const photo = sharp({ create }).withMetadata({ orientation: 6 }).jpeg()
  return [
    file('scan.pdf', 'application/pdf', await paperPdf([['FATURA']])),
    file('photo.jpg', 'image/jpeg', await photo.toBuffer()),
  ]
}

async function registerOffice() {
  const owner = await browser.open()
  await owner.tap('Register an office')
  await owner.field('Office name').fill('Yılmaz Mali Müşavirlik')
  await owner.field('E-mail').fill('ayse@example.com')
  await owner.field('Password').fill(PASSWORD)
  await owner.tap('Create the office')
  return owner
}

async function addClient(owner, name, seed) {
  await owner.tap('Add client')
  await owner.field('Name').fill(name)
  await owner.field('Tax number').fill(makeTaxNo(seed))
  await owner.tap('Save')
  await owner.button('Send an invite').waitFor()
}

async function openBothPapers(app) {
  await app.tap(/^scan\.pdf/)
  expect(await inkOn(app, 'Page 1')).toBeGreaterThan(0)
  await app.tap('Back')
  await app.tap(/^photo\.jpg/)
  const { width, height } = await app.role('img', 'photo.jpg').boundingBox()
  expect(height / width).toBeCloseTo(4 / 3, 1)
}

test('the main job runs from an empty server to a filed return, and survives a restart', async () => {
  const owner = await registerOffice()
  await owner.tap('Clients')
  for (const [seed, name] of ['Çınar Eczanesi', 'Işık İnşaat'].entries()) {
    await addClient(owner, name, seed)
    await owner.tap('Back')
  }
  await addClient(owner, 'Kaya Gıda', 2)
  await owner.tap('Send an invite')
  await owner.field('E-mail').fill('zeynep@example.com')
  await owner.tap('Create the invite')
  const code = await owner.shownCode()
  await owner.tap('Close')
  await owner.tap('Back')

  await owner.tap('Documents')
  await owner.tap('Ask for papers')
  await owner.tap(/^Select all/)
  await owner.tap('Next')
  await owner.tap('Invoices')
  await owner.tap('Next')
  await owner.tap('Send request')
  await owner.see('0 of 3 complete')

  const client = await browser.open({ path: `/invite?code=${code}` })
  await client
    .field(/password/i)
    .first()
    .fill(PASSWORD)
  await client.tap('Join')
  await client.tap(/^Upload:/)
  await client.chooseFiles('Files', await papers())
  await client.tap('Send 2 files')
  await client.see('All 2 files were received.')

  await owner.goto('/office')
  await owner.tap(/^Notifications, \d unread/)
  await owner.tap(/^Kaya Gıda sent 2 documents/)
  await openBothPapers(owner)
  await owner.screenshot('main-job-photo')

  await owner.goto(returnTable)
  await owner.tap(new RegExp(`^Kaya Gıda, ${month}: `))
  await owner.tap('Mark as filed')
  await owner.button(`Kaya Gıda, ${month}: Filed`).waitFor()

  await server.stop()
  server = await startServerProcess({
    ...settings,
    PORT: new URL(browser.origin).port,
  })

  // A device that has cached nothing.
  const later = await browser.open()
  await later.signIn('ayse@example.com', PASSWORD)
  await later.tap('Clients')
  await later.see('Çınar Eczanesi')
  await later.see('Işık İnşaat')
  await later.tap('Documents')
  await later.tap(/^Kaya Gıda/)
  await openBothPapers(later)
  await later.goto(returnTable)
  await later.button(`Kaya Gıda, ${month}: Filed`).waitFor()

  await client.goto('/client/documents')
  await openBothPapers(client)
}, 300_000)
