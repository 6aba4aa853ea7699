import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { cameraPhoto, smallPhoto } from './support/photos'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

const UPLOAD = /^Upload(:|$)/
const isUpload = (url) => url.pathname === '/documents' && !url.search
const photos = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => smallPhoto(index + 1)),
  )

async function pdf(name) {
  const paper = await PDFDocument.create()
  paper.addPage().drawText(String(Math.random()))
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(await paper.save()),
  }
}

async function askedFor(category) {
  const office = await createOffice(server)
  const client = await office.addClient({
    name: 'Kaya Gıda Sanayi ve Ticaret Limited Şirketi',
  })
  const login = await office.addLogin(client)
  const { body } = await office.owner.post('/requests', {
    client_ids: [client.id],
    category,
    period: '2026-12',
  })
  const received = async () =>
    (await office.owner.get('/documents?limit=500')).body.items
  const bytesOf = async ({ id }) =>
    (await office.owner.get(`/documents/${id}/file`)).bytes
  return { office, client, login, request: body.items[0], received, bytesOf }
}

test('acceptance check 3: a PDF from Files fulfils the request, is filed under Invoice, and the owner is told', async () => {
  const { office, login, request, received, bytesOf } =
    await askedFor('invoice')
  const file = await pdf('Şubat ödeme İş.pdf')
  const app = await browser.open({ as: login })
  await app.tap(UPLOAD)
  await app.expectAccessible()
  await app.chooseFiles('Files', file)
  await app.tap('Send 1 file')
  await app.see('Your file was received.')

  await app.tap('Documents')
  await app.role('heading', 'Invoices').waitFor()
  await app.see(file.name)
  const [document] = await received()
  expect(document).toMatchObject({
    category: 'invoice',
    request_id: request.id,
    period: '2026-12',
  })
  expect(await bytesOf(document)).toEqual(file.buffer)
  expect((await office.owner.get(`/requests/${request.id}`)).body.status).toBe(
    'fulfilled',
  )

  const owner = await browser.open({
    as: office.owner,
    path: '/office/notifications',
  })
  await owner.button(/Kaya Gıda.*sent a document/i).waitFor()
})

test('acceptance check 4: a photo taken offline is queued, survives a reload, and arrives after reconnecting', async () => {
  const { login, received, bytesOf } = await askedFor('receipt')
  const photo = await cameraPhoto()
  const app = await browser.open({
    as: login,
    context: { serviceWorkers: 'allow' },
  })
  await app.button(UPLOAD).waitFor()
  await expect
    .poll(
      () => app.page.evaluate('Boolean(navigator.serviceWorker.controller)'),
      { timeout: 120_000 },
    )
    .toBe(true)

  await app.setOffline(true)
  await app.tap(UPLOAD)
  await app.chooseFiles('Camera', photo)
  await app.tap('Send 1 file')
  await app.see('Waiting for connection')

  await app.goto('/client')
  await app.see(/^Offline\./)
  await app.see('Receipts · December 2026')
  await app.see('Waiting for connection')
  await app.screenshot('uploads-offline-home')
  await app.expectAccessible()
  await app
    .button(/0 of 1 received/)
    .last()
    .click()
  await app.role('heading', 'Uploads').waitFor()
  await app.screenshot('uploads-offline-list')
  expect(await received()).toEqual([])

  await app.setOffline(false)
  await app.see('Your file was received.')
  await app.seeNo(/^Offline\./)
  const documents = await received()
  expect(documents).toHaveLength(1)
  const stored = await bytesOf(documents[0])
  const { width, height, exif } = await sharp(stored).metadata()
  expect(photo.buffer.length).toBeGreaterThan(2_000_000)
  expect(stored.length).toBeLessThan(620_000)
  expect({ upright: height > width, exif }).toEqual({
    upright: true,
    exif: undefined,
  })
  expect(height).toBeGreaterThan(1900)
})

test('80 gallery photos cost three taps besides choosing them', async () => {
  const { login, received } = await askedFor('receipt')
  const app = await browser.open({ as: login })
  const taps = await app.countTaps(async () => {
    await app.tap(UPLOAD)
    await app.chooseFiles('Gallery', await photos(80))
    await app.tap('Send 80 files')
  })
  await app.text('All 80 files were received.').waitFor({ timeout: 180_000 })
  expect(taps).toBe(3)
  expect(
    new Set((await received()).map(({ file_name }) => file_name)).size,
  ).toBe(80)
})

test('a reply that is lost three times, with two tabs open, gives one document and one notification', async () => {
  const { office, login, received } = await askedFor('invoice')
  const app = await browser.open({ as: login })
  const otherTab = await app.page.context().newPage()
  let lost = 0
  await app.page.context().route(isUpload, async (route) => {
    if (lost === 3) return route.continue()
    lost += 1
    await route.fetch()
    await route.abort()
  })
  await otherTab.goto(`${browser.origin}/app/client/uploads`)
  await app.page.bringToFront()
  await app.tap(UPLOAD)
  await app.chooseFiles('Files', await pdf('fatura.pdf'))
  await app.tap('Send 1 file')

  await otherTab.getByText('1 of 1 received').waitFor()
  expect(lost).toBe(3)
  expect(await received()).toHaveLength(1)
  expect((await office.owner.get('/notifications')).body.items).toMatchObject([
    { kind: 'upload', count: 1 },
  ])
})

test('a refused file shows its reason and blocks nothing, after a restart with the server away', async () => {
  const { login, received } = await askedFor('invoice')
  const app = await browser.open({ as: login })
  await app.page.route(isUpload, (route) => route.abort())
  await app.tap(UPLOAD)
  await app.chooseFiles('Files', [
    await pdf('1.pdf'),
    {
      name: 'not.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('plain words'),
    },
    { name: 'boş.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) },
    await pdf('2.pdf'),
  ])
  await app.see('“boş.pdf” is empty.')
  await app.tap('Send 3 files')
  await app.see('Waiting for connection')

  await app.goto('/client/uploads')
  await app.see('0 of 3 received')
  await app.page.unroute(isUpload)
  await app.see('2 of 3 received')
  await app.see('“not.pdf” is not a JPEG, PNG, HEIC or PDF file.')
  await app.screenshot('uploads-failed')
  await app.expectAccessible()
  expect(await received()).toHaveLength(2)

  await app.tap('Remove not.pdf')
  await app.tap('Remove')
  await app.see('2 of 2 received')
})

test('photos outlast a reload before they are sent, and can become one PDF', async () => {
  const { login, received, bytesOf } = await askedFor('invoice')
  const app = await browser.open({ as: login })
  await app.tap(UPLOAD)
  await app.chooseFiles('Gallery', await photos(4))
  await app.tap('Preview IMG_2.jpg')
  await app.expectAccessible()
  await app.tap('Remove')
  await app.button('Send 3 files').waitFor()

  await app.goto('/client')
  await app.button('3 files are not sent yet').first().click()
  await app.tap('Combine into one PDF')
  await app.tap('Send as one PDF')
  await app.see('Your file was received.')

  const documents = await received()
  expect(documents).toMatchObject([
    { mime: 'application/pdf', category: 'invoice' },
  ])
  expect(
    (await PDFDocument.load(await bytesOf(documents[0]))).getPageCount(),
  ).toBe(3)
})

test('the office drops files on the sheet to upload for a client', async () => {
  const { office, client, received } = await askedFor('invoice')
  const app = await browser.open({
    as: office.owner,
    path: `/office/clients/${client.id}`,
    width: 1280,
  })
  await app.tap(/^Upload/)
  await app.see(/drop files here/)
  await app.screenshot('uploads-sheet-empty')
  const dataTransfer = await app.page.evaluateHandle(() => {
    const dragged = new DataTransfer()
    dragged.items.add(
      new File(['%PDF-1.7\n'], 'Vergi levhası.pdf', {
        type: 'application/pdf',
      }),
    )
    return dragged
  })
  await app.text(/drop files here/).dispatchEvent('drop', { dataTransfer })
  await app.tap('Certificate')
  await app.screenshot('uploads-sheet-office')
  await app.tap('Send 1 file')
  await app.see('Your file was received.')
  expect(await received()).toMatchObject([
    { client_id: client.id, category: 'certificate', origin: 'office' },
  ])
})

test('signing out with a file waiting warns first, and the file is kept for that user alone', async () => {
  const { office, client, login, received } = await askedFor('invoice')
  const app = await browser.open({ as: login })
  await app.page.route(isUpload, (route) => route.abort())
  // The same token stands in for the next sign-in.
  await app.page.route('**/auth/logout', (route) =>
    route.fulfill({ status: 204 }),
  )
  await app.tap(UPLOAD)
  await app.chooseFiles('Files', await pdf('fatura.pdf'))
  await app.tap('Send 1 file')
  await app.see('Waiting for connection')
  await app.goto('/client/settings')
  await app.tap('Sign out')
  await app.see('1 file has not been sent')
  await app.tap('Sign out anyway')
  await app.expectAt('/sign-in')
  await app.page.unroute(isUpload)

  const signIn = async ({ token, profile }) => {
    const session = JSON.stringify({ origin: browser.origin, token, profile })
    await app.page.evaluate(
      (saved) => localStorage.setItem('session', saved),
      session,
    )
    await app.goto('/client/uploads')
  }
  await signIn(await office.addLogin(client, 'Ali Kaya'))
  await app.see(/^Nothing is waiting/)
  expect(await received()).toEqual([])
  await signIn(login)
  await app.see('1 of 1 received')
})

test('the sheet and the list read well in Turkish', async () => {
  const { login } = await askedFor('receipt')
  const app = await browser.open({
    as: login,
    path: '/client/uploads',
    language: 'tr',
    width: 360,
  })
  await app.tap('Evrak yükle')
  await app.screenshot('uploads-sheet-empty-tr')
  await app.chooseFiles('Galeri', await photos(12))
  await app.tap('Fiş')
  await app.button('12 dosyayı gönder').waitFor()
  await app.screenshot('uploads-sheet-tr')
  await app.expectAccessible()
  await app.tap('12 dosyayı gönder')
  await app.see('12 dosyanız ulaştı.')
  await app.screenshot('uploads-list-tr')
})
