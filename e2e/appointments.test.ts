import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const now = '2027-03-01T05:00:00Z'

async function officeWithClients() {
  server.setNow(now)
  const office = await createOffice(server)
  const login = async (name) =>
    office.addLogin(await office.addClient({ name }))
  return {
    owner: office.owner,
    kaya: await login('Kaya Gıda'),
    cinar: await login('Çınar İnşaat'),
  }
}

test('acceptance check 7: an approved request books its slot and the client is told', async () => {
  const { owner, kaya } = await officeWithClients()
  const office = await browser.open({
    as: owner,
    path: '/office/appointments',
    now,
  })
  await office.tap('Add a slot')
  await office.field('Start time').fill('10:00')
  await office.tap('45 min')
  await office.expectAccessible()
  await office.tap('Save')
  await office.see('10:00–10:45')

  const client = await browser.open({
    as: kaya,
    path: '/client/appointments',
    now,
  })
  await client.tap('10:00–10:45')
  await client.field(/What is it about/).fill('A new branch')
  await client.tap('Send the request')
  await client.see('Pending')
  await client.expectAccessible()

  await office.goto('/office/appointments')
  await office.see('A new branch')
  await office.expectAccessible()
  await office.button('Approve').first().click()
  await office.see('Approved')
  expect((await owner.get('/slots')).body.items).toMatchObject([
    { state: 'booked' },
  ])

  await client.goto('/client/notifications')
  await client.button(/appointment/i).click()
  await client.see('Approved')
})

test('acceptance check 8: the second client to ask for a slot sees "slot taken"', async () => {
  const { owner, kaya, cinar } = await officeWithClients()
  await owner.post('/slots', {
    starts_at: '2027-03-02T10:00:00+03:00',
    minutes: 30,
  })
  const [first, second] = await Promise.all(
    [kaya, cinar].map(async (as) => {
      const app = await browser.open({ as, path: '/client/appointments', now })
      await app.tap('10:00–10:30')
      return app
    }),
  )
  await first.tap('Send the request')
  await first.see('Pending')
  await second.tap('Send the request')
  await second.see(/slot taken/i)
  expect((await cinar.get('/appointments')).body.items).toEqual([])
})

test('a slot that was removed meanwhile leaves the list once asking for it is refused', async () => {
  const { owner, kaya } = await officeWithClients()
  const { body: slot } = await owner.post('/slots', {
    starts_at: '2027-03-02T10:00:00+03:00',
    minutes: 30,
  })
  const app = await browser.open({
    as: kaya,
    path: '/client/appointments',
    now,
  })
  await app.tap('10:00–10:30')
  await owner.delete(`/slots/${slot.id}`)
  await app.tap('Send the request')
  await app.role('alert').waitFor()
  await app.tap('Close')
  await app.seeNo('10:00–10:30')
})

test('the notification of a request that a colleague has answered opens its day', async () => {
  server.setNow(now)
  const { owner, addClient, addLogin, addStaff } = await createOffice(server)
  const client = await addClient({ name: 'Kaya Gıda' })
  const [login, staff] = [await addLogin(client), await addStaff([client])]
  const { body: slot } = await owner.post('/slots', {
    starts_at: '2027-04-02T10:00:00+03:00',
    minutes: 30,
  })
  const { body: asked } = await login.post('/appointments', {
    slot_id: slot.id,
  })
  await owner.patch(`/appointments/${asked.id}`, { status: 'approved' })

  const app = await browser.open({
    as: staff,
    path: '/office/notifications',
    now,
  })
  await app.tap(/asked for an appointment/)
  await app.see('Approved')
  expect(
    await app
      .role('radio', /2 April/)
      .first()
      .isChecked(),
  ).toBe(true)
})
