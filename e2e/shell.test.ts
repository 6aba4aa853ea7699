import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

const cachedReplies = (app) =>
  app.page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('cache')
        opening.onsuccess = () => {
          const reading = opening.result
            .transaction('replies')
            .objectStore('replies')
            .getAll()
          reading.onsuccess = () => resolve(reading.result.join())
        }
      }),
  )

test('each side is closed to the other, and to someone who is signed out', async () => {
  const office = await createOffice(server)
  const login = await office.addLogin(await office.addClient())
  const client = await browser.open({ as: login, path: '/office/clients' })
  await client.expectAt('/client')
  const owner = await browser.open({
    as: office.owner,
    path: '/client/documents',
  })
  await owner.expectAt('/office')
  const nobody = await browser.open({ path: '/office/clients' })
  await nobody.expectAt('/sign-in')
})

test('a 401 returns to sign-in and wipes the cached replies', async () => {
  const office = await createOffice(server)
  await office.addClient({ name: 'Kaya Gıda' })
  const app = await browser.open({ as: office.owner, path: '/office/clients' })
  await app.see('Kaya Gıda')
  await expect.poll(() => cachedReplies(app)).toContain('Kaya Gıda')

  await office.owner.post('/auth/logout')
  await app.goto('/office/clients')
  await app.expectAt('/sign-in')
  await expect.poll(() => cachedReplies(app)).toBe('')
})

test('with the server away a list shows its last copy, and catches up by itself', async () => {
  const office = await createOffice(server)
  await office.addClient({ name: 'Kaya Gıda' })
  const app = await browser.open({ as: office.owner, path: '/office/clients' })
  await app.see('Kaya Gıda')
  await expect.poll(() => cachedReplies(app)).toContain('Kaya Gıda')

  const isApi = (url) => !url.pathname.startsWith('/app')
  await app.page.route(isApi, (route) => route.abort())
  await office.addClient({ name: 'Demir İnşaat' })
  await app.goto('/office/clients')
  await app.see(/^Offline\./)
  await app.see('Kaya Gıda')
  await app.expectAccessible()

  await app.page.unroute(isApi)
  await app.see('Demir İnşaat')
  await app.seeNo(/^Offline\./)
})

test('an unsaved form asks before any way out, and offline it cannot be saved', async () => {
  const office = await createOffice(server)
  const app = await browser.open({
    as: office.owner,
    path: '/office/tasks',
    width: 1280,
  })
  await app
    .button(/^(Add|New) task/)
    .first()
    .click()
  await app.field('Title').fill('Pay the rent')
  await app.field('Day of the month').fill('5')

  for (const leave of [
    () => app.tap('Back'),
    () => app.tap('Clients'),
    () => app.page.evaluate('history.back()'),
  ]) {
    await leave()
    await app.tap('Keep editing')
    await app.expectAt('/office/tasks/new')
    expect(await app.field('Title').inputValue()).toBe('Pay the rent')
  }

  await app.setOffline(true)
  await app.see(/^Offline\./)
  await app.tap('Save')
  await app.see(/^You are offline/)
  await app.setOffline(false)

  await app.page.evaluate('history.back()')
  await app.tap('Discard')
  await app.expectAt('/office/tasks')
  expect((await office.owner.get('/tasks')).body.items).toEqual([])
})

test('a screen opened by its address leads back to the one above it', async () => {
  const { owner, addClient } = await createOffice(server)
  const { id } = await addClient()
  const { body: batch } = await owner.post('/requests', {
    client_ids: [id],
    category: 'receipt',
  })
  const app = await browser.open({ as: owner, path: '/office/tasks/new' })
  await app.field('Title').fill('Pay the rent')
  await app.field('Day of the month').fill('5')
  await app.tap('Save')
  await app.expectAt('/office/tasks')

  for (const [path, above] of [
    ['/office/notifications', '/office'],
    [`/office/clients/${id}/edit`, `/office/clients/${id}`],
    [`/office/documents/inbox/${id}`, '/office/documents'],
    [`/office/requests/batches/${batch.batch_id}`, '/office/requests'],
  ]) {
    await app.goto(path)
    await app.tap('Back')
    await app.expectAt(above)
  }
})

test("the rail leads everywhere, and the browser's Back retraces the way", async () => {
  const office = await createOffice(server)
  const app = await browser.open({
    as: office.owner,
    path: '/office/tasks',
    width: 1280,
  })
  const visit = async (name, path) => {
    await app.role('link', name).click()
    await app.expectAt(path)
  }
  await visit('Clients', '/office/clients')
  await visit('Appointments', '/office/appointments')
  await visit('Tasks', '/office/tasks')
  await visit('Clients', '/office/clients')
  for (const path of ['/office/tasks', '/office/appointments']) {
    await app.page.goBack()
    await app.expectAt(path)
  }
  await app.role('heading', 'Appointments').waitFor()
})

test('a tab comes back as it was left, and its sheet covers no other tab', async () => {
  const office = await createOffice(server)
  for (let index = 0; index < 30; index++)
    await office.addClient({ name: `Z ${100 + index}` })
  const app = await browser.open({ as: office.owner, path: '/office/clients' })
  const visit = async (name) => {
    await app.role('link', name).click()
    await app.role('heading', name).waitFor()
  }
  const row = app.text('Z 108')
  await app.text('Z 100').hover()
  await app.page.mouse.wheel(0, 600)
  await expect.poll(async () => (await row.boundingBox()).y).toBeLessThan(700)
  await visit('Returns')
  await visit('Clients')
  expect((await row.boundingBox()).y).toBeLessThan(700)
  expect(await app.page.title()).toMatch(/^Clients/)

  await app.tap('Filters')
  await app.role('heading', 'Filters').waitFor()
  await app.page.goBack()
  await app.role('heading', 'Returns').waitFor()
  expect(await app.page.getByRole('dialog').count()).toBe(0)
})

test("More lists the owner's pages for the owner alone", async () => {
  const office = await createOffice(server)
  const owner = await browser.open({
    as: office.owner,
    path: '/office/more',
    language: 'tr',
  })
  await owner.button('Personel').waitFor()
  await owner.screenshot('more-tr')
  await owner.expectAccessible()
  expect(await owner.page.getAttribute('html', 'lang')).toBe('tr')

  const staff = await browser.open({
    as: await office.addStaff(),
    path: '/office/more',
  })
  await staff.button('Tasks').waitFor()
  expect(await staff.button('Audit log').count()).toBe(0)
})
