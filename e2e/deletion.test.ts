import { expect, it } from 'vitest'
import { PASSWORD, registerOffice } from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)

const REQUEST = 'Request deletion of my account and data'
const requestsOf = async (owner) =>
  (await owner.get('/deletion-requests')).body.items

it('acceptance check 12: a deletion request is recorded and the owner is notified', async () => {
  const { owner, addClient, addLogin } = await createOffice(server)
  const login = await addLogin(await addClient({ name: 'Kaya Gıda' }))
  const client = await browser.open({ as: login, path: '/client/settings' })
  await client.tap(REQUEST)
  await client.see('What stays, and why')
  await client.expectAccessible()
  await client.tap('Request deletion')
  await client.see('Deletion request received')
  expect(await requestsOf(owner)).toMatchObject([
    { user_id: login.id, status: 'received' },
  ])

  const office = await browser.open({
    as: owner,
    path: '/office/notifications',
  })
  await office.tap(/delet/i)
  await office.see('Zeynep Kaya')
  await office.see(/^To be deleted on/)
  await office.expectAccessible()

  await client.tap('Withdraw the request')
  await client.button(REQUEST).waitFor()
  expect(await requestsOf(owner)).toEqual([])
})

it('an owner closes the office with its name and their password', async () => {
  const owner = await registerOffice(server)
  const app = await browser.open({
    as: owner,
    path: '/office/settings',
    width: 1280,
  })
  await app.tap(REQUEST)
  await app.tap(/^Close the office/)
  await app.field('Office name').fill('Yılmaz')
  await app.field('Your password').fill(PASSWORD)
  await app.tap('Close the office')
  await app.see("This is not the office's name.")
  await app.expectAccessible()
  await app.field('Office name').fill(owner.profile.office_name)
  await app.tap('Close the office')
  await app.see(/^The office and all its data will be deleted on/)
  expect(await requestsOf(owner)).toMatchObject([{ closes_office: true }])
})
