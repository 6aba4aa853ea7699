import sharp from 'sharp'
import { expect, test } from 'vitest'
import { PDFDocument } from 'pdf-lib'
import { dayAt, periodOf, shiftPeriod } from '@portal/domain/days'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { createOffice } from '#/testing/builders'
import { hasSampleFormats, sampleBytes, upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'
import { inkOn } from './support/ink'
import { smallPhoto } from './support/photos'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const lastMonth = shiftPeriod(periodOf(dayAt(new Date())), -1)
const SHOP = 'Kaya Gıda Sanayi ve Ticaret Limited Şirketi'

const invoice = (number) =>
  paperPdf([
    ['e-FATURA'],
    ['Fatura no', `KYA2026${number}`],
    [],
    ['Çimento', '1.234,56'],
  ])

function receipt(number) {
  const lines = [
    'ANADOLU MARKET',
    `FIS NO ${number}`,
    'EKMEK *20,00',
    'TOPLAM *160,00',
  ]
  const text = lines.map(
    (line, at) =>
      `<text x="60" y="${120 + at * 90}" font-size="52" font-family="monospace">${line}</text>`,
  )
  const svg = `<svg width="600" height="900"><rect width="600" height="900" fill="#f3efe4"/>${text.join('')}</svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}

async function arrange() {
  const office = await createOffice(server)
  const client = await office.addClient({ name: SHOP })
  const login = await office.addLogin(client)
  const { body } = await office.owner.post('/requests', {
    client_ids: [client.id],
    category: 'receipt',
    period: lastMonth,
  })
  const request_id = body.items[0].id
  const send = async (name, bytes, fields) =>
    (
      await upload(login, {
        name,
        bytes: await bytes,
        category: 'receipt',
        request_id,
        ...fields,
      })
    ).body
  return { office, owner: office.owner, client, login, request_id, send }
}

test('an opened file stops being new, even when its details arrive before its bytes', async () => {
  const { owner, client, send } = await arrange()
  const { id } = await send('fis.jpg', receipt(1))
  const app = await browser.open({
    as: owner,
    path: `/office/documents/inbox/${client.id}`,
  })
  await app.see('New')
  let served
  const isSeen = new Promise((resolve) => (served = resolve))
  await app.page.route(`${browser.origin}/documents/${id}`, async (route) => {
    await isSeen
    await route.continue()
  })
  await app.page.route(`**/documents/${id}/file`, async (route) => {
    const response = await route.fetch()
    const details = app.page.waitForResponse(`**/documents/${id}`)
    served()
    await (await details).finished()
    await app.role('heading', 'fis.jpg').hover()
    await route.fulfill({ response })
  })
  await app.tap(/^fis\.jpg/)
  await app.button('Accept').click({ trial: true })
  await app.tap('Back')
  await app.button('Accept all (1)').waitFor()
  await app.seeNo('New')
})

test("accepting a client's month takes two taps, and exporting it two", async () => {
  const { owner, login, send } = await arrange()
  for (let n = 1; n <= 3; n += 1) await send(`fiş ${n}.jpg`, receipt(n))
  const app = await browser.open({ as: owner, path: '/office/documents' })
  await app.see('3 new')

  const accepting = await app.countTaps(async () => {
    await app.tap(/^Kaya Gıda/)
    await app.tap('Accept all (3)')
  })
  await app.see(/^Nothing is waiting/)
  expect(accepting).toBe(2)
  expect(
    (await login.get('/documents?review=accepted')).body.items,
  ).toHaveLength(3)

  let zip
  const exporting = await app.countTaps(async () => {
    await app.tap('Export')
    await app.see(/^3 files · /)
    zip = await app.download('Download ZIP')
  })
  expect(exporting).toBe(2)
  expect(zip.name).toBe(`Documents ${lastMonth}.zip`)
  expect(zip.bytes.includes(`${SHOP}/${lastMonth}/Receipts/fiş 2.jpg`)).toBe(
    true,
  )

  await app.tap('Export')
  await app.see('You have already exported all of these.')
})

test('exported files stop being new, even when the browser is slow to start the download', async () => {
  const { owner, send } = await arrange()
  await send('fiş.jpg', receipt(1))
  const app = await browser.open({ as: owner, path: '/office/documents' })
  await app.see('1 new')
  await app.page.evaluate(`HTMLAnchorElement.prototype.click = function () {
    window.startDownload = () => HTMLElement.prototype.click.call(this)
  }`)
  await app.tap('Export')
  await app.see(/^1 file · /)
  await Promise.all([
    app.page.waitForResponse(/\/inbox\b/),
    app.tap('Download ZIP'),
  ])
  await app.page.evaluate('startDownload()')
  const beforeNextPoll = { timeout: 15_000 }
  await expect.poll(() => app.text('1 new').count(), beforeNextPoll).toBe(0)
})

test('a request that the client has not finished is closed only when the office says so', async () => {
  const { owner, login, request_id, send } = await arrange()
  await send('fiş.jpg', receipt(1))
  const app = await browser.open({ as: owner, path: '/office/documents' })
  await app.tap(/^Kaya Gıda/)
  await app.see(/^The client has not said/)
  await app.expectAccessible()
  await app.screenshot('documents-unfinished')
  await app.tap('Accept and close the request')
  await app.see(/^Nothing is waiting/)
  expect((await login.get(`/requests/${request_id}`)).body.stage).toBe(
    'accepted',
  )
})

test("the certificates are one tap from the client's home", async () => {
  const { owner, client, login } = await arrange()
  for (const name of ['Vergi levhası.pdf', 'İmza sirküleri.pdf'])
    await upload(owner, { client_id: client.id, category: 'certificate', name })
  const app = await browser.open({ as: login, path: '/client' })
  await app.button(/^Tax certificate\s*Vergi levhası/).waitFor()
  await app.tap(/^Certificates\s*2 files/)
  await app.button(/^Vergi levhası/).waitFor()
  await app.button(/^İmza sirküleri/).waitFor()
})

test('the viewer steps with the arrow keys, zooms, rotates and downloads', async () => {
  const { owner, client, send } = await arrange()
  const long = await PDFDocument.create()
  for (let n = 1; n <= 40; n += 1)
    long.addPage().drawText(`Page ${n}`, { x: 80, y: 700, size: 60 })
  const bytes = await long.save()
  await send('Şubat ödeme İş.pdf', bytes)
  await send('fiş.jpg', receipt(1))
  const app = await browser.open({
    as: owner,
    path: `/office/documents/inbox/${client.id}`,
    width: 1280,
  })
  await app.tap(/^fiş\.jpg/)

  const picture = app.role('img', 'fiş.jpg')
  const size = () => picture.boundingBox()
  const upright = await size()
  expect(upright.height).toBeGreaterThan(upright.width)
  await app.tap('Zoom in')
  await expect
    .poll(async () => (await size()).height / upright.height)
    .toBeCloseTo(1.5, 1)
  await app.tap('Rotate')
  await expect
    .poll(async () => (await size()).width > (await size()).height)
    .toBe(true)

  await app.page.keyboard.press('ArrowRight')
  expect(await inkOn(app, 'Page 1')).toBeGreaterThan(0)
  await app.role('img', 'Page 40').scrollIntoViewIfNeeded()
  expect(await inkOn(app, 'Page 40')).toBeGreaterThan(0)
  await expect.poll(() => app.page.locator('canvas').count()).toBeLessThan(6)

  const file = await app.download('Download')
  expect(file.name).toBe('Şubat ödeme İş.pdf')
  expect(file.bytes.equals(bytes)).toBe(true)
  await app.page.keyboard.press('ArrowLeft')
  await picture.waitFor()
})

test('Print hands the file to the browser, within the content policy', async () => {
  const { owner, send } = await arrange()
  const photo = await send('fiş.jpg', receipt(1))
  const pdf = await send('fatura.pdf', invoice('1'))
  const app = await browser.open({ as: owner, width: 1280 })
  const printed = []
  await app.page.exposeFunction('printed', (what) => printed.push(what))
  await app.page.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(
      HTMLIFrameElement.prototype,
      'contentWindow',
    )
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get() {
        const { document } = get.call(this)
        return {
          print: () =>
            printed(document.images[0]?.naturalWidth ?? document.contentType),
        }
      },
    })
  })
  for (const [done, { id }] of [photo, pdf].entries()) {
    await app.goto(`/office/documents/${id}`)
    await app.tap('Print')
    await expect.poll(() => printed, { timeout: 30_000 }).toHaveLength(done + 1)
  }
  expect(printed).toEqual([600, 'application/pdf'])
})

test.skipIf(!hasSampleFormats)(
  'a locked PDF asks for its password',
  async () => {
    const { login, send } = await arrange()
    const { id } = await send(
      'ekstre.pdf',
      sampleBytes('pdf/password-aes256.pdf'),
    )
    const app = await browser.open({
      as: login,
      path: `/client/documents/${id}`,
    })
    await app.field('PDF password').fill('guess')
    await app.tap('Open')
    await app.see('That password is wrong.')
    await app.screenshot('documents-locked')
    await app.expectAccessible()
    await app.field('PDF password').fill('view')
    await app.tap('Open')
    expect(await inkOn(app, 'Page 1')).toBeGreaterThan(0)
  },
)

test('a rejected file reaches the client with its reason', async () => {
  const { owner, login, client, request_id, send } = await arrange()
  await send('bulanık.jpg', receipt(1))
  const office = await browser.open({
    as: owner,
    path: `/office/documents/inbox/${client.id}`,
  })
  await office.tap(/^bulanık/)
  await office.tap('Reject')
  await office.tap('It cannot be read')
  await office.screenshot('documents-reject')
  await office.expectAccessible()
  await office.tap('Reject')
  await office.see('Nothing from this client is waiting.')
  expect((await login.get(`/requests/${request_id}`)).body.status).toBe('open')

  const phone = await browser.open({ as: login, path: '/client/documents' })
  await phone.tap(/^bulanık/)
  await phone.see('Rejected: It cannot be read')
  await phone.tap('Send a new one')
  await phone.chooseFiles('Files', [await smallPhoto(2)])
  await phone.tap('Send 1 file')
  await phone.button(/^IMG_2/).waitFor()
  expect(phone.path()).toBe(`/client/requests/${request_id}`)
})

test('a client withdraws a file that the office has not seen', async () => {
  const { login, send } = await arrange()
  await send('yanlış.jpg', receipt(1))
  const app = await browser.open({ as: login, path: '/client/documents' })
  await app.tap(/^yanlış/)
  await app.tap('Withdraw')
  await app.see('Withdraw this file?')
  await app.tap('Withdraw')
  await app.see(/^No documents yet/)
})

test('a file is found by its text, moved, deleted and restored', async () => {
  const { office, owner, send } = await arrange()
  const right = await office.addClient({ name: 'Işık İnşaat' })
  const { id } = await send('tarama 1.pdf', invoice('0042'))
  await send('tarama 2.pdf', invoice('0043'))
  await server.jobs.runQueued()
  const app = await browser.open({
    as: owner,
    path: '/office/documents/search',
  })
  await app.see('tarama 2.pdf')
  await app.field('File name or text in a PDF').fill('cimento kya20260042')
  await app.seeNo('tarama 2.pdf')
  await app.tap(/^tarama 1/)

  await app.tap('Details and more')
  await app.tap('Change category, period or client')
  await app.tap('Invoice')
  await app.tap(/^Client: /)
  await app.tap(/^Işık İnşaat/)
  await app.screenshot('documents-refile')
  await app.expectAccessible()
  await app.tap('Save')
  await app.see(/^Invoice · .*Işık İnşaat$/)
  expect((await owner.get(`/documents/${id}`)).body.client_id).toBe(right.id)

  await app.tap('Details and more')
  await app.tap('Move to trash')
  await app.see('No document matches.')
  await app.goto('/office/documents/trash')
  await app.tap('Restore tarama 1.pdf')
  await app.see('The trash is empty.')
})

test.each([
  ['tr', 390],
  ['en', 1280],
])('the screens hold a full month in %s at %i', async (language, width) => {
  const { office, owner, client, login, send } = await arrange()
  const other = await office.addLogin(
    await office.addClient({ name: 'Çınar Eczanesi' }),
  )
  await upload(other, { bytes: await invoice('1') })
  await upload(owner, {
    client_id: client.id,
    category: 'certificate',
    name: 'Vergi levhası 2026.pdf',
    bytes: await invoice('2'),
  })
  const old = await send('eski fiş.jpg', receipt(0))
  await owner.delete(`/documents/${old.id}`)
  for (const n of [1, 2, 3, 4, 5, 5]) await send(`IMG_20${n}.jpg`, receipt(n))
  const blurred = await send('IMG_2099.jpg', receipt(9))
  await owner.post(`/documents/${blurred.id}/reject`, {
    reason: 'Tutar okunmuyor, lütfen yeniden çekin',
  })
  await send('bozuk.pdf', Buffer.from('%PDF-1.7'))
  const pdf = await send(
    'Aralık ayı alış faturası - Anadolu Çimento Sanayi AŞ.pdf',
    invoice('3'),
    { category: 'invoice' },
  )
  await server.jobs.runQueued()

  async function look(app, name, path) {
    if (path) await app.goto(path)
    await app.role('heading').first().waitFor()
    await app.page.waitForLoadState('networkidle')
    await app.screenshot(`documents-${name}`)
    await app.expectAccessible()
  }
  const desk = await browser.open({ as: owner, language, width })
  await look(desk, 'inbox', `/office/documents?selected=${client.id}`)
  await desk.tap(language === 'tr' ? 'Dışa aktar' : 'Export')
  await look(desk, 'export')
  await look(desk, 'waiting', `/office/documents/inbox/${client.id}`)
  await desk.tap(/^Aralık/)
  expect(await inkOn(desk, /^(Page|Sayfa) 1$/)).toBeGreaterThan(0)
  await look(desk, 'viewer')
  await desk.tap(/^(Details|Ayrıntılar)/)
  await look(desk, 'details')
  await look(desk, 'search', `/office/documents/search?selected=${pdf.id}`)
  await look(desk, 'trash', '/office/documents/trash')

  const shop = await browser.open({ as: login, language, width })
  await look(shop, 'mine', '/client/documents')
  await look(shop, 'rejected', `/client/documents/${blurred.id}`)
})
