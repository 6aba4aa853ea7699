import { expect, test } from 'vitest'
import {
  PASSWORD,
  accept,
  givePassword,
  newAddress,
  signedInAs,
} from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const { nobody } = server
const login = (email, password = PASSWORD) =>
  nobody.post('/auth/login', { email, password })
const invite = (by, client, email) =>
  by.post(`/clients/${client.id}/invite`, { email })
const tryInvite = ({ body: { code } }, password) =>
  nobody.post('/auth/invite/accept', { code, password })

async function twoCompanies() {
  const office = await createOffice(server)
  const first = await office.addClient({ name: 'Ada' })
  const second = await office.addClient({ name: 'Bora' })
  const email = newAddress()
  const inFirst = await accept(server, await invite(office.owner, first, email))
  const inSecond = await accept(
    server,
    await invite(office.owner, second, email),
  )
  return { office, first, second, email, inFirst, inSecond }
}

test('one login holds two companies, and each token reaches one', async () => {
  const { office, first, second, email, inFirst, inSecond } =
    await twoCompanies()
  expect(inSecond.id).toBe(inFirst.id)
  const { items } = (await inFirst.get('/me/companies')).body
  expect(items.map(({ name }) => name)).toEqual(['Ada', 'Bora'])

  const client_ids = [first.id, second.id]
  await office.owner.post('/requests', {
    client_ids,
    category: 'invoice',
    note: 'x',
  })
  const switched = signedInAs(
    server,
    await inSecond.post('/auth/company', { client_id: first.id }),
  )
  expect((await switched.get('/requests')).body.items).toMatchObject([
    { client_id: first.id },
  ])
  expect((await inSecond.get('/requests')).body.items).toMatchObject([
    { client_id: second.id },
  ])
  expect((await login(email)).body.profile.client_id).toBe(first.id)
})

test('a company joins a login only with its current password, which stays as it is', async () => {
  const { office, email } = await twoCompanies()
  const third = await invite(office.owner, await office.addClient(), email)
  expect((await tryInvite(third, 'a new password')).status).toBe(409)
  expect((await login(email, 'a new password')).status).toBe(401)
  expect((await tryInvite(third, PASSWORD)).status).toBe(200)
})

test('nobody gains reach by inviting an address that has a login', async () => {
  const { office, first, email, inFirst } = await twoCompanies()
  const { owner } = office
  await givePassword(server, owner)
  const staff = await office.addStaff([first])
  const other = await createOffice(server)
  const attempts = [
    await invite(staff, first, owner.profile.email),
    await invite(other.owner, await other.addClient(), email),
    await other.owner.post('/staff', {
      email: owner.profile.email,
      display_name: 'x',
    }),
    await owner.post('/staff', { email, display_name: 'x' }),
  ]
  for (const attempt of attempts) {
    expect(attempt.status).toBe(201)
    const guessed = await tryInvite(attempt, 'their own choice')
    expect(guessed.body.code).toBe('cannot_join_login')
    expect((await tryInvite(attempt, PASSWORD)).body).toEqual(guessed.body)
  }
  expect((await login(owner.profile.email)).body.profile).toEqual(owner.profile)
  expect((await inFirst.get('/me')).body).toEqual(inFirst.profile)
  expect((await inFirst.get('/me/companies')).body.items).toHaveLength(2)
})

test('removing a login ends its tokens for that company for good, and frees the address with the last', async () => {
  const { office, first, second, email, inFirst, inSecond } =
    await twoCompanies()
  const remove = (client) =>
    office.owner.delete(`/clients/${client.id}/logins/${inFirst.id}`)
  expect((await remove(first)).status).toBe(204)
  expect((await inSecond.get('/me')).status).toBe(200)
  expect(
    (await inSecond.post('/auth/company', { client_id: first.id })).status,
  ).toBe(403)

  await accept(server, await invite(office.owner, first, email))
  expect((await inFirst.get('/me')).status).toBe(401)

  await Promise.all([remove(first), remove(second)])
  expect((await login(email)).body.code).toBe('wrong_credentials')
  const again = await tryInvite(
    await invite(office.owner, first, email),
    'a new password',
  )
  expect(again.status).toBe(200)
})

test("the owner's reset code sets a new password once, within a day, and ends the sign-ins", async () => {
  const { office, email, inFirst } = await twoCompanies()
  const issue = async () =>
    (await office.owner.post(`/logins/${inFirst.id}/reset-code`)).body
  const reset = ({ code }) =>
    nobody.post('/auth/password/reset', { code, password: 'a new password' })
  const [replaced, current] = [await issue(), await issue()]
  expect((await reset(replaced)).status).toBe(401)
  server.setNow(current.expires_at)
  expect((await reset(current)).status).toBe(401)
  server.setNow()

  expect((await inFirst.get('/me')).status).toBe(200)
  expect((await reset(current)).body.profile.id).toBe(inFirst.id)
  expect((await reset(current)).status).toBe(401)
  expect((await inFirst.get('/me')).status).toBe(401)
  expect((await login(email, 'a new password')).status).toBe(200)
})

test("an owner's token cannot be turned into the owner's password", async () => {
  const { owner } = await createOffice(server)
  expect((await owner.post(`/logins/${owner.id}/reset-code`)).status).toBe(409)
})
