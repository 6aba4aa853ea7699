import { beforeEach, expect, test } from 'vitest'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { createOffice } from '#/testing/builders'
import { cellOf, confirmDrop, drop, slipOf, toldOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const now = '2027-01-26T09:00:00Z'
let office, owner, isik, kaya

beforeEach(async () => {
  server.setNow(now)
  office = await createOffice(server)
  owner = office.owner
  isik = await office.addClient({ name: 'Işık', track_from: '2026-11' })
  kaya = await office.addClient({ name: 'Kaya', track_from: '2026-11' })
})

const open = (path, options) =>
  browser.open({ as: owner, path, now, ...options })
const december = (client) => cellOf(owner, client, '2026-12')

test('acceptance check 10: March VAT set to Filed turns green and stays so', async () => {
  const app = await open('/office/returns')
  await app.button('Kaya, December 2026: Due soon').waitFor()
  await app.expectAccessible()
  await app.tap('Later months')
  const taps = await app.countTaps(async () => {
    await app.tap('Kaya, March 2027: Pending')
    await app.expectAccessible()
    await app.tap('Mark as filed')
  })
  expect(taps).toBe(2)
  const filed = app.button('Kaya, March 2027: Filed')
  const ground = () =>
    filed.evaluate((cell) => getComputedStyle(cell).backgroundColor)
  expect(await ground()).toBe('rgb(236, 253, 245)')
  await app.page.reload()
  expect(await ground()).toBe('rgb(236, 253, 245)')
  expect((await cellOf(owner, kaya, '2027-03')).filed_at).toBe('2027-01-26')
})

test('a whole month is marked with one date, and undone', async () => {
  const app = await open('/office/returns')
  await app.tap(/^Dec 0 \/ 2 filed/)
  await app.tap('Mark')
  await app.field('Filing date').fill('2027-01-22')
  await app.tap('Mark as filed')
  await app.button(/^Dec 2 \/ 2 filed/).waitFor()
  expect((await december(isik)).filed_at).toBe('2027-01-22')
  await app.tap('Undo')
  await app.button('Işık, December 2026: Due soon').waitFor()
})

test('holding a cell starts a selection, which taps then add to', async () => {
  const app = await open('/office/returns')
  await app.button('Işık, December 2026: Due soon').hover()
  await app.page.mouse.down()
  await app.see('1 selected')
  await app.page.mouse.up()
  await app.tap('Kaya, December 2026: Due soon')
  await app.see('2 selected')
})

test('at a desk the table works from the keyboard, and exports', async () => {
  const app = await open('/office/returns', { width: 1280 })
  await app.button('Işık, December 2026: Due soon').focus()
  const press = async (...keys) => {
    for (const key of keys) await app.page.keyboard.press(key)
  }
  await press('ArrowDown', 'ArrowLeft', 'f')
  await app.button('Kaya, November 2026: Filed').waitFor()
  await press('ArrowUp', 'Space', 'End', 'Space')
  await app.see('2 selected')
  await app.expectAccessible()
  await press('Escape', 'Enter')
  await app.field('Amount to pay').fill('3.000')
  await press('Enter')
  await app.button('Işık, December 2026: Filed').waitFor()
  expect(await december(isik)).toMatchObject({
    amount: '3000.00',
    pay_by: '2027-01-28',
  })

  const file = await app.download('Export to Excel')
  const [rows] = await readSheets(file.bytes)
  expect(rows.map((row) => row.cells[0])).toEqual(['Client', 'Işık', 'Kaya'])
})

test('a change on a stale copy is refused, and the current state shown', async () => {
  const app = await open('/office/returns')
  await app.tap('Kaya, December 2026: Due soon')
  await app.tap('Not applicable')
  await owner.put(`/returns/${(await december(kaya)).id}`, {
    status: 'filed',
    filed_at: '2027-01-20',
    amount: '5',
  })
  await app.tap('Mark as not applicable')
  await app.see(/^Someone else changed this/)
  await app.see('Filed on 20 Jan 2027 · ₺5.00')
  expect((await december(kaya)).status).toBe('filed')
})

test('only the visible rows of a long table are drawn', async () => {
  for (let index = 0; index < 150; index++)
    await office.addClient({ name: `Z ${1000 + index}`, track_from: '2026-12' })
  const app = await open('/office/returns')
  await app.text('Kaya').hover()
  await expect
    .poll(
      async () => {
        await app.page.mouse.wheel(0, 3000)
        return app.text('Z 1149').count()
      },
      { timeout: 60_000 },
    )
    .toBe(1)
  expect(await app.button(/December 2026: Due soon/).count()).toBeLessThan(60)
  await app.tap(/^Dec 0 \/ 152 filed/)
  await app.see('152 selected')
})

test('the worklist reminds those who are waited for, and marks the rest', async () => {
  const login = await office.addLogin(kaya)
  await owner.post('/requests', {
    client_ids: [kaya.id],
    category: 'invoice',
    note: '',
    period: '2026-12',
  })
  server.setNow('2027-01-27T09:00:00Z')
  const app = await open('/office/returns/worklist', {
    now: '2027-01-27T09:00:00Z',
  })
  await app.see('Papers not asked for')
  await app.expectAccessible()
  await app.tap('Waiting for papers')
  await app.seeNo('Işık')
  await app.tap('Remind')
  await app.tap(/^Send/)
  await expect
    .poll(async () => (await login.get('/notifications')).body.items[0].kind)
    .toBe('reminder')

  await app.tap('Overdue')
  await app.tap('Select all')
  await app.tap('Mark')
  await app.tap('Mark as filed')
  await app.see('6 returns marked as filed')
  await app.see('No return is overdue.')
})

test('the owner extends a due date for chosen clients', async () => {
  const app = await open('/office/returns/extensions')
  await app.tap('Add an extension')
  await app.field('New due date').fill('2027-02-03')
  await app.tap('Chosen clients')
  await app.expectAccessible()
  await app.tap(/^Chosen clients: /)
  await app.tap(/Kaya/)
  await app.tap('Done')
  await app.tap('Save')
  await app.see('28 Jan → 3 Feb 2027')
  await app.expectAccessible()
  expect([
    (await december(isik)).due_date,
    (await december(kaya)).due_date,
  ]).toEqual(['2027-01-28', '2027-02-03'])
})

test('a simplified client gets an obligation on their Returns tab', async () => {
  const barber = await office.addClient({
    book_type: 'simplified',
    track_from: '2026-10',
  })
  const app = await open(`/office/clients/${barber.id}?tab=returns`)
  await app.tap('Add an obligation')
  await app.tap('Quarterly')
  await app.expectAccessible()
  await app.tap('Save')
  await app.see('VAT · Q4 2026')
  await app.expectAccessible()
})

test('the client sees what to pay and opens the slip; a failed fetch says no such thing', async () => {
  const login = await office.addLogin(kaya)
  await confirmDrop(
    owner,
    await drop(
      owner,
      await slipOf(kaya),
      await slipOf(kaya, { type: 'withholding', amount: '0.00' }),
    ),
  )
  expect(await toldOf(login)).toHaveLength(2)
  const app = await open('/client/returns', { as: login })
  await app.see('₺1,250.75')
  await app.see('by 28 Jan 2027')
  await app.see('Nothing to pay')
  await app.expectAccessible()
  await app.button('Open the slip: VAT · December 2026').first().click()
  await app.see('Kaya_THK.pdf')

  const fresh = await open('/client/more', { as: login })
  await fresh.page.route('**/clients/*/returns*', (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'server_fault', message: 'Fault' },
    }),
  )
  await fresh.goto('/client/returns')
  await fresh.button('Retry').first().waitFor()
  expect(await fresh.text(/to pay|No return/i).count()).toBe(0)
})
