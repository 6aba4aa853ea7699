import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { and, eq } from 'drizzle-orm'
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { notifications } from '#/db/schema/notifications'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { createOffice } from '#/testing/builders'
import { cellOf, slipOf, zipOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'
import { asUpload } from './support/photos'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const now = '2027-01-26T09:00:00Z'
let office, owner

beforeEach(async () => {
  server.setNow(now)
  office = await createOffice(server)
  owner = office.owner
})

const addClient = (name) => office.addClient({ name, track_from: '2026-12' })

test(
  '300 slips become 300 filed cells and 300 notified clients in at most six taps',
  { timeout: 300_000 },
  async () => {
    const slips = []
    for (let index = 0; index < 300; index++) {
      const client = await addClient(`Mükellef ${index}`)
      await office.addLogin(client)
      slips.push(asUpload(await slipOf(client, { amount: `${index}.50` })))
    }
    const app = await browser.open({
      as: owner,
      path: '/office/returns',
      width: 1280,
      now,
    })
    const taps = await app.countTaps(async () => {
      await app.tap('Drop a folder')
      await app.chooseFiles('Choose files', slips)
      await app.see(/^\d+ of 300 read$/)
      await app.button('Confirm 300 files').click({ timeout: 120_000 })
      await app.see('300 returns are filed')
      await app.tap('See the table')
      await app.button(/^Dec 300 \/ 300 filed/).waitFor()
    })
    expect(taps).toBeLessThanOrEqual(6)
    const told = await server.db
      .selectDistinct({ user: notifications.user_id })
      .from(notifications)
      .where(
        and(
          eq(notifications.office_id, office.id),
          eq(notifications.kind, 'return_filed'),
        ),
      )
    expect(told).toHaveLength(300)
  },
)

test('a doubtful file is matched beside its preview, and the confirmation can be undone', async () => {
  const kaya = await addClient('Kaya')
  const files = [
    await slipOf(kaya, { taxId: '1234567890' }),
    ['tarama.pdf', await paperPdf([[]])],
  ]
  const app = await browser.open({
    as: owner,
    path: '/office/returns/import',
    now,
  })
  await app.see(/^Choose the month/)
  await app.expectAccessible()
  await app.chooseFiles('Choose files', files.map(asUpload))
  await app.tap(/^Set aside/)
  await app.see('Unreadable: a scan, with no text')
  await app.expectAccessible()
  await app.tap(/^Doubtful/)
  await app.tap(/No client of yours has this tax number/)
  await app.page.locator('canvas').first().waitFor()
  await app.expectAccessible()
  await app.tap(/^Client: /)
  await app.tap(/Kaya/)
  await app.tap('Save the match')
  await app.tap('Confirm 1 file')
  await app.see('1 return is filed')
  expect((await cellOf(owner, kaya, '2026-12')).amount).toBe('1250.75')
  await app.tap('Undo')
  await app.see('Undone')
  expect((await cellOf(owner, kaya, '2026-12')).status).toBe('pending')
})

test('a staff member confirms the slips of their own clients only, also after losing one', async () => {
  const clients = await Promise.all(['Kaya', 'Demir', 'Işık'].map(addClient))
  const [kaya, demir] = clients
  const slips = await Promise.all(clients.map((client) => slipOf(client)))
  const staff = await office.addStaff([kaya, demir])
  const app = await browser.open({ as: staff, path: '/office/returns', now })
  await app.tap('Drop a folder')
  await app.chooseFiles('Choose files', slips.map(asUpload))
  await app.tap(/^Doubtful/)
  await app.tap(/^Işık_THK.pdf.*No client of yours/)
  await app.see(/^If the client is not assigned to you/)
  await app.tap('Leave out')
  await app.button(/^Demir VAT/).waitFor()

  await owner.put(`/staff/${staff.id}/clients`, { client_ids: [kaya.id] })
  await app.tap('Confirm 2 files')
  await app.see('Nothing was confirmed')
  await app.tap('Confirm 1 file')
  await app.see('1 return is filed')
  await app.seeNo('Nothing was confirmed')
  await app.tap('See the table')
  await app.button(/^Dec 1 \/ 1 filed/).waitFor()
  const cells = await Promise.all(
    clients.map((client) => cellOf(owner, client, '2026-12')),
  )
  expect(cells.map(({ status }) => status)).toEqual([
    'filed',
    'pending',
    'pending',
  ])
})

test('files that did not get through are kept for a retry', async () => {
  const slip = asUpload(await slipOf(await addClient('Kaya')))
  const app = await browser.open({
    as: owner,
    path: '/office/returns/import',
    now,
  })
  await app.button('Choose files').waitFor()
  await app.page.route(
    (url) => url.pathname === '/returns/import',
    (route) => route.abort(),
    { times: 1 },
  )
  await app.chooseFiles('Choose files', [slip])
  await app.see('1 file was not read')
  await app.tap('Retry')
  await app.see('₺1,250.75')
})

test('a folder is dragged in, with the files of its own folders', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'returns-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await mkdir(join(folder, 'KDV'))
  for (const place of ['', 'KDV']) {
    const [name, bytes] = await slipOf(await addClient(`Kaya${place}`))
    await writeFile(join(folder, place, name), bytes)
  }
  const app = await browser.open({
    as: owner,
    path: '/office/returns/import',
    width: 1280,
    now,
  })
  await app.see(/^Drop the month/)
  // A drag made in the page cannot carry a folder.
  const chromium = await app.page.context().newCDPSession(app.page)
  const data = { items: [], files: [folder], dragOperationsMask: 1 }
  const drag = (type) =>
    chromium.send('Input.dispatchDragEvent', { type, x: 700, y: 250, data })
  await drag('dragEnter')
  await drag('dragOver')
  await app.see('Release to add the files')
  await drag('drop')
  await app.tap('Confirm 2 files')
  await app.see('2 returns are filed')
})

test('a ZIP shows how many of its files have been read', async () => {
  const kaya = await addClient('Kaya')
  const slips = []
  for (let index = 0; index < 26; index++)
    slips.push(await slipOf(kaya, { name: `Kaya ${index}` }))
  // The last file is held back until the count of the first batch has shown.
  let release
  const released = new Promise((resolve) => (release = resolve))
  const { files } = server.services
  const keep = files.keep
  const kept = vi.spyOn(files, 'keep').mockImplementation(async (...file) => {
    if (kept.mock.calls.length === slips.length) await released
    return keep(...file)
  })
  onTestFinished(() => {
    release()
    kept.mockRestore()
  })
  const app = await browser.open({
    as: owner,
    path: '/office/returns/import',
    now,
  })
  await app.chooseFiles('Choose files', [
    {
      name: 'ocak.zip',
      buffer: await zipOf(slips),
      mimeType: 'application/zip',
    },
  ])
  await app.see('25 read so far')
  release()
  await app.button('Confirm 26 files').waitFor()
})

test('a slip attached in the cell’s sheet fills in the amount, and someone else’s is refused', async () => {
  const [kaya, isik] = [await addClient('Kaya'), await addClient('Işık')]
  const { id } = await cellOf(owner, kaya, '2026-12')
  await owner.put(`/returns/${id}`, { status: 'filed', filed_at: '2027-01-25' })
  const app = await browser.open({ as: owner, path: '/office/returns', now })
  await app.tap('Kaya, December 2026: Filed')
  await app.chooseFiles('Attach PDF', [asUpload(await slipOf(isik))])
  await app.see(/names another taxpayer/)
  await app.chooseFiles('Attach PDF', [asUpload(await slipOf(kaya))])
  await app.see('Kaya_THK.pdf')
  await expect
    .poll(() => app.field('Amount to pay').inputValue(), { timeout: 30_000 })
    .toBe('1.250,75')
  await app.expectAccessible()
  await app.field('Amount to pay').fill('1.300')
  await app.tap('Save')
  await app.see('Saved')
  expect((await cellOf(owner, kaya, '2026-12')).amount).toBe('1300.00')
})
