import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { cellOf } from '#/testing/returns'
import { useServer } from '#/testing/use-server'
import { awaitPoll } from './support/polling'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

async function arrange() {
  const { owner, addClient, addLogin } = await createOffice(server)
  const login = await addLogin(await addClient({ name: 'Kaya Gıda' }))
  return { owner, login }
}

test('uploads are announced as one, and the toast opens them', async () => {
  const { owner, login } = await arrange()
  const app = await browser.open({ as: owner, path: '/office' })
  await app.button('Notifications').waitFor()
  await app.loaded()
  await upload(login, { name: 'ocak.pdf' })
  await upload(login, { name: 'şubat.pdf' })

  await awaitPoll(app, 'Kaya Gıda sent 2 documents')
  await app.tap('Open')
  await app.button('Accept all (2)').waitFor()
  await expect
    .poll(
      async () => (await owner.get('/notifications?unread=true')).body.items,
    )
    .toEqual([])
})

test('the bell leads to the list, where all are marked as read', async () => {
  const { owner, login } = await arrange()
  await upload(login)
  const app = await browser.open({ as: owner, path: '/office', width: 1280 })
  await app.tap('Notifications, 1 unread')
  await app.see(/^sent a document/)
  await app.expectAccessible()
  await app.tap('Mark all as read')
  await app.button('Notifications').waitFor()
})

test('a client reads which return was filed', async () => {
  const { owner, addClient, addLogin } = await createOffice(server)
  const client = await addClient({ track_from: '2025-01' })
  const login = await addLogin(client)
  const { id } = await cellOf(owner, client, '2025-03', 'provisional')
  await owner.put(`/returns/${id}`, { status: 'filed', filed_at: '2025-05-12' })
  const app = await browser.open({ as: login, path: '/client/notifications' })
  await app.see(/^Provisional tax · Q1 2025/)
})

test('a toggle that is switched off takes effect, and is remembered', async () => {
  const { owner, login } = await arrange()
  const app = await browser.open({ as: owner, path: '/office/settings' })
  const off = app.page.getByRole('switch', {
    name: 'New documents',
    checked: false,
  })
  await app.tap('New documents')
  await off.waitFor()
  await upload(login)
  await app.goto('/office/settings')
  await off.waitFor()
  expect((await owner.get('/notifications')).body.items).toEqual([])
})
