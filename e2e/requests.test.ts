import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'
import { awaitPoll } from './support/polling'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const now = '2027-01-15T09:00:00Z'

async function arrange() {
  server.setNow(now)
  const office = await createOffice(server)
  const clients = []
  for (const name of ['Kaya Gıda', 'Işık İnşaat', 'Şen Eczanesi']) {
    const client = await office.addClient({ name, phone: '0532 123 45 67' })
    clients.push({ ...client, login: await office.addLogin(client) })
  }
  const ask = async (terms = {}) => {
    const { body } = await office.owner.post('/requests', {
      client_ids: clients.map(({ id }) => id),
      category: 'invoice',
      period: '2026-12',
      due_date: '2027-01-10',
      ...terms,
    })
    return body
  }
  const open = (as, path, more = {}) => browser.open({ as, path, now, ...more })
  return { ...office, clients, ask, open }
}

test('acceptance check 2: a bulk request makes three open requests and notifies each client', async () => {
  const { owner, clients, open } = await arrange()
  const phones = []
  for (const { login } of clients) {
    const phone = await open(login, '/client')
    await phone.see('Nothing is wanted from you right now.')
    phones.push(phone)
  }

  const app = await open(owner, '/office/requests/new')
  await app.tap('Next')
  await app.see('Choose at least one client.')
  await app.tap(/^Select all/)
  await app.tap('Next')
  await app.tap('Invoices')
  await app.field('Note').fill('Aralık alış faturaları')
  await app.expectAccessible()
  await app.tap('Next')
  await app.button('Send request').dblclick()
  await app.see('0 of 3 complete')

  const { items } = (await owner.get('/requests')).body
  expect(items.map(({ status }) => status)).toEqual(['open', 'open', 'open'])
  for (const phone of phones) {
    await awaitPoll(phone, 'Your advisor sent a document request')
    await phone.button('Notifications, 1 unread').waitFor()
    await phone.see('Aralık alış faturaları')
  }
})

test('due 28 January reads as late at 21:30 UTC that day, in any time zone', async () => {
  const { clients, ask, open } = await arrange()
  await ask({ due_date: '2027-01-28' })
  server.setNow('2027-01-28T21:30:00Z')
  const phone = await open(clients[0].login, '/client', {
    now: '2027-01-28T21:30:00Z',
    context: { timezoneId: 'America/Los_Angeles' },
  })
  await phone.see('1 day late')
  await phone.expectAccessible()
})

test('a client says "nothing this month", undoes it, and says "that is all"', async () => {
  const { owner, clients, ask, open } = await arrange()
  const [request] = (await ask()).items
  const { login } = clients[0]
  const phone = await open(login, '/client')
  await phone.tap(/^Nothing this month/)
  await phone.see('Nothing is wanted from you right now.')
  await phone.tap('Undo')
  await phone.see('5 days late')

  await upload(login, { request_id: request.id })
  await phone.goto('/client')
  await phone.tap(/^That is all/)
  await phone.see('Nothing is wanted from you right now.')
  const { body } = await owner.get(`/requests/${request.id}`)
  expect(body.stage).toBe('all_sent')
})

test('the office takes one on paper, then reopens it with a reason that the client sees', async () => {
  const { owner, clients, ask, open } = await arrange()
  await ask()
  const app = await open(owner, '/office/requests', { width: 1280 })
  await app.tap(/^Kaya Gıda/)
  await app.tap('Received on paper')
  await app.tap('Reopen')
  await app.field('Reason').fill('15 Aralık faturası eksik')
  await app.tap('Reopen')
  await app.see('Asked again')
  await app.expectAccessible()

  const phone = await open(clients[0].login, '/client/notifications')
  await phone.expectAccessible()
  await phone.tap(/^Your advisor reopened a document request/)
  await phone.see('15 Aralık faturası eksik')
  await expect
    .poll(
      async () =>
        (await clients[0].login.get('/notifications?unread=true')).body.items,
    )
    .toHaveLength(1)
})

test('a batch is reminded, extended and cancelled as one', async () => {
  const { owner, ask, open } = await arrange()
  await ask()
  const app = await open(owner, '/office/requests')
  await app.tap('Batches')
  await app.tap(/^Invoices · December 2026/)
  await app.tap('Remind')
  await app.tap('Send reminder')
  await app.see('3 clients were reminded.')
  await app.tap('Extend')
  await app.field('Due date').fill('2027-01-22')
  await app.tap('Save')
  await app.see('Due: 22 Jan 2027')
  await app.expectAccessible()
  await app.tap('Cancel the rest')
  await app.see('Cancel 3 requests that have no answer?')
  await app.tap('Cancel the rest')
  await app.see('The unanswered requests are cancelled.')
  expect((await owner.get('/requests?status=open')).body.items).toEqual([])
})

test('the board shows who is missing, reminds the late in two taps, and opens a cell', async () => {
  const { owner, clients, ask, open } = await arrange()
  const { items } = await ask()
  await owner.patch(`/requests/${items[0].id}`, { status: 'fulfilled' })
  await upload(clients[1].login, {
    request_id: items[1].id,
    name: 'aralık.pdf',
  })
  const app = await open(owner, '/office/board')
  await app.see('1 of 3 clients complete')
  await app.expectAccessible()
  await app.tap(/^Missing/)
  await app.seeNo('Kaya Gıda')

  const taps = await app.countTaps(async () => {
    await app.tap('Remind those who are late')
    await app.tap('Send reminder')
    await app.see('1 client was reminded.')
  })
  expect(taps).toBe(2)
  await app.see('Reminded: Today 12:00')

  await app.tap(/^Şen Eczanesi Reminded/)
  await app.see('5 days late')
  await app.expectAccessible()
  await app.tap('Close')

  await app.tap('Işık İnşaat, Invoices: Some sent, 1 file')
  await app.see('aralık.pdf')
})

test('a ready-made message is edited and shared, and counts as a reminder', async () => {
  const { owner, ask, open } = await arrange()
  const [request] = (await ask()).items
  const app = await open(owner, `/office/requests/${request.id}`, {
    context: { permissions: ['clipboard-read', 'clipboard-write'] },
  })
  await app.tap('Ready-made message')
  const ready = await app.field('Message').inputValue()
  expect(ready).toContain('Faturalar, Aralık 2026 (son gün 10.01.2027)')
  await app.field('Message').fill(`${ready}\nKolay gelsin`)
  await app.expectAccessible()
  await app.tap('Share')
  await app.see('Today 12:00')
  expect(await app.page.evaluate('navigator.clipboard.readText()')).toBe(
    `${ready}\nKolay gelsin`,
  )
})

test('the owner sets the reminder schedule', async () => {
  const { owner, open } = await arrange()
  const app = await open(owner, '/office/requests/standing')
  await app.tap(/^Automatic reminders 3 days before/)
  await app.tap('7 days before')
  await app.tap('Every day')
  await app.expectAccessible()
  await app.tap('Save')
  await app.see(
    '7 days before · 3 days before · On the day · Every day when late',
  )
})
