import { expect, test } from 'vitest'
import { fromBuffer as openZip } from 'yauzl'
import { reminderJob } from '#/features/reminders/reminders-router'
import { standingJob } from '#/features/standing-requests/standing-router'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { smallPhoto } from './support/photos'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

const photos = await Promise.all([1, 2, 3].map(smallPhoto))

/** Moves the server's clock, runs what it runs by itself, and gives the instant. */
async function dawn(day: string) {
  const now = `${day}T07:00:00Z`
  server.setNow(now)
  await server.jobs.runScheduled(standingJob)
  await server.jobs.runScheduled(reminderJob)
  return now
}

const entriesIn = (bytes: Buffer) =>
  new Promise((resolve, reject) =>
    openZip(bytes, (error, zip) =>
      error ? reject(error) : resolve(zip.entryCount),
    ),
  )

test('the month collects itself, in few taps', async () => {
  let now = await dawn('2027-01-20')
  const { owner, addClient, addLogin } = await createOffice(server)
  const shop = await addLogin(await addClient({ name: 'Kaya Gıda' }))
  const idle = await addLogin(await addClient({ name: 'Işık İnşaat' }))

  const setUp = await browser.open({ as: owner, path: '/office/more', now })
  await setUp.tap('Standing requests')
  await setUp.tap('New standing request')
  await setUp.tap('Every client')
  await setUp.tap('Next')
  await setUp.tap('Invoices')
  await setUp.tap('Bank slips')
  await setUp.expectAccessible()
  await setUp.tap('Next')
  await setUp.see('The first goes out on 1 Feb 2027, for January 2027.')
  await setUp.tap('Save')
  await setUp.see('Next: 1 Feb')
  await setUp.expectAccessible()

  // Asking: nobody in the office touches the app.
  now = await dawn('2027-02-01')
  const phone = await browser.open({ as: shop, path: '/client', now })
  const sending = await phone.countTaps(async () => {
    await phone.tap('Upload: Receipts · January 2027')
    await phone.chooseFiles('Gallery', photos)
    await phone.tap('Send 3 files')
    await phone.see('All 3 files were received.')
    await phone.tap('That is all: Receipts · January 2027')
    await phone.see('Nothing is wanted from you right now.')
  })
  expect(sending).toBeLessThanOrEqual(5)

  now = await dawn('2027-02-11')
  const late = await browser.open({
    as: idle,
    path: '/client/notifications',
    now,
  })
  await late.tap(/^Reminder: your advisor is waiting/)
  await late.tap('Nothing this month: Receipts · January 2027')
  await late.see('Nothing is wanted from you right now.')

  const desk = await browser.open({
    as: owner,
    path: '/office/documents',
    width: 1280,
    now,
  })
  const accepting = await desk.countTaps(async () => {
    await desk.tap(/^Kaya Gıda/)
    await desk.tap('Accept all (3)')
    await desk.see('3 files accepted')
  })
  expect(accepting).toBeLessThanOrEqual(2)

  await desk.goto('/office/board')
  await desk.see('2 of 2 clients complete')
  await desk.button('Kaya Gıda, Receipts: Accepted, 3 files').waitFor()

  let zip
  const exporting = await desk.countTaps(async () => {
    await desk.tap('Documents')
    await desk.tap('Export')
    zip = await desk.download('Download ZIP')
  })
  expect(exporting).toBeLessThanOrEqual(3)
  const indexSheet = 1
  expect(await entriesIn(zip.bytes)).toBe(photos.length + indexSheet)
})
