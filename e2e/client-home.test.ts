import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const now = '2027-01-20T09:00:00Z'

async function arrange() {
  server.setNow(now)
  const office = await createOffice(server)
  const client = await office.addClient({ track_from: '2026-11' })
  return { owner: office.owner, client, as: await office.addLogin(client) }
}

test('the count of open requests follows an answer, whose toast covers no tab', async () => {
  const { owner, client, as } = await arrange()
  await owner.post('/requests', {
    client_ids: [client.id],
    categories: ['receipt', 'invoice'],
    period: '2026-12',
    due_date: '2027-01-10',
  })
  const app = await browser.open({ as, now })
  await app.see('2 overdue')
  await app.tap('Nothing this month: Receipts · December 2026')
  await app.see('1 overdue')
  const toast = await app.role('status').boundingBox()
  const tabs = await app.role('navigation').boundingBox()
  expect(toast.y + toast.height).toBeLessThanOrEqual(tabs.y)
})

test('the home adds up what is still to pay, and a past return is not shown as a debt', async () => {
  const { owner, client, as } = await arrange()
  const { body } = await owner.get(`/clients/${client.id}/returns?year=2026`)
  for (const [type, period, amount] of [
    ['vat', '2026-11', '700.00'],
    ['vat', '2026-12', '1000.50'],
    ['withholding', '2026-12', '200.25'],
  ]) {
    const { id } = body.items.find(
      (cell) => cell.type === type && cell.period === period,
    )
    await owner.put(`/returns/${id}`, {
      status: 'filed',
      filed_at: '2027-01-05',
      amount,
    })
  }
  const app = await browser.open({ as, now })
  await app.tap(/^Tax to pay ₺1,200\.75 2 payments, first: 26 Jan/)
  await app.tap('By year')
  await app.see('Amount assessed')
  expect(await app.text('To pay').count()).toBe(2)
})

test('a link to what is not theirs offers no useless Retry', async () => {
  const { as } = await arrange()
  const path = `/client/requests/${crypto.randomUUID()}`
  const app = await browser.open({ as, path })
  await app.role('alert').waitFor()
  expect(await app.button('Retry').count()).toBe(0)
})

test('no tab is cut short on a narrow phone', async () => {
  const { as } = await arrange()
  const app = await browser.open({ as, width: 360 })
  const label = app.role('navigation').getByText('Appointments')
  expect(
    await label.evaluate((text) => text.scrollWidth - text.clientWidth),
  ).toBe(0)
})
