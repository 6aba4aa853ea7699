import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { credentials, sessions, verifications } from '#/db/schema/auth'
import { PASSWORD, registerOffice, signedInAs } from '#/testing/accounts'
import { callerFor } from '#/testing/http-caller'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const { nobody } = server
const login = (email, password = PASSWORD) =>
  nobody.post('/auth/login', { email, password })

async function mailedCode(email) {
  await server.takeMail()
  expect((await nobody.post('/auth/code/request', { email })).status).toBe(202)
  const [mail] = await server.takeMail()
  return /\d{6}/.exec(mail.text)[0]
}

test('an owner registers, signs out and signs in again', async () => {
  const email = `${randomUUID()}@example.com`
  const reply = await nobody.post('/auth/register', {
    office_name: 'Işık Müşavirlik',
    email: ` ${email.toUpperCase()} `,
    password: PASSWORD,
  })
  expect(reply.status).toBe(201)
  expect(reply.body.profile).toMatchObject({
    role: 'owner',
    client_id: null,
    email,
    office_name: 'Işık Müşavirlik',
  })

  const owner = signedInAs(server, reply)
  expect((await owner.post('/auth/logout')).status).toBe(204)
  expect((await owner.get('/me')).status).toBe(401)
  expect((await login(email)).body.profile).toEqual(reply.body.profile)
})

test('an address registers once, also at the same moment, and a refusal leaves no office', async () => {
  const name = randomUUID()
  const body = {
    office_name: name,
    email: `${name}@example.com`,
    password: PASSWORD,
  }
  const replies = await Promise.all(
    [1, 2, 3].map(() => nobody.post('/auth/register', body)),
  )
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409])
  const { rows } = await server.database.pool.query(
    'select from offices where name = $1',
    [name],
  )
  expect(rows).toHaveLength(1)
})

test('a wrong password and an unknown address get one answer', async () => {
  const { email } = await registerOffice(server)
  const wrong = await login(email, 'not the password')
  expect(wrong.status).toBe(401)
  expect((await login('nobody@example.com')).body).toEqual(wrong.body)
})

test('a one-time code signs in once, and leaves the password as it was', async () => {
  const { email, id } = await registerOffice(server)
  const code = await mailedCode(email)
  const verify = () => nobody.post('/auth/code/verify', { email, code })
  const replies = await Promise.all([verify(), verify()])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401])
  expect(replies.find(({ body }) => body.token).body.profile.id).toBe(id)
  expect((await login(email)).status).toBe(200)
})

test('an unknown address is answered alike, gets no mail and no account', async () => {
  const { email } = await registerOffice(server)
  const known = await nobody.post('/auth/code/request', { email })
  await server.takeMail()
  const stranger = { email: 'stranger@example.com' }
  const unknown = await nobody.post('/auth/code/request', stranger)
  expect([unknown.status, unknown.bytes]).toEqual([known.status, known.bytes])
  expect(await server.takeMail()).toEqual([])
  const guess = await nobody.post('/auth/code/verify', {
    ...stranger,
    code: '123456',
  })
  expect(guess.body.code).toBe('wrong_code')
})

test('a code dies after five wrong tries, and when it expires', async () => {
  const { email } = await registerOffice(server)
  const verify = (code) => nobody.post('/auth/code/verify', { email, code })
  const code = await mailedCode(email)
  for (let tries = 0; tries < 5; tries++) await verify('wrong')
  expect((await verify(code)).status).toBe(401)

  const next = await mailedCode(email)
  await server.db.update(verifications).set({ expiresAt: new Date(0) })
  expect((await verify(next)).status).toBe(401)
})

test('a copy of the database signs nobody in', async () => {
  const { email, token } = await registerOffice(server)
  const code = await mailedCode(email)
  const stored = await server.db.select().from(sessions)
  const own = stored.find((row) => token.startsWith(row.token))
  expect((await callerFor(server.http, own.token).get('/me')).status).toBe(401)

  const codes = await server.db.select().from(verifications)
  expect(codes.map(({ value }) => value).join()).not.toContain(code)
  const passwords = await server.db.select().from(credentials)
  expect(JSON.stringify(passwords)).not.toContain(PASSWORD)
})

test('a forgotten password is replaced with a mailed code, which ends the other sign-ins', async () => {
  const owner = await registerOffice(server)
  const { email } = owner
  const code = await mailedCode(email)
  const reset = (password) =>
    nobody.post('/auth/password/reset', { email, code, password })
  expect((await reset('short')).body.fields).toHaveProperty('password')

  const fresh = signedInAs(server, await reset('a new password'))
  expect((await fresh.get('/me')).status).toBe(200)
  expect((await owner.get('/me')).status).toBe(401)
  expect((await login(email)).status).toBe(401)
  expect((await login(email, 'a new password')).status).toBe(200)
  expect((await reset('a third password')).status).toBe(401)
})

test('changing the password takes the current one, and keeps only this sign-in', async () => {
  const owner = await registerOffice(server)
  const elsewhere = signedInAs(server, await login(owner.email))
  const change = (current_password) =>
    owner.post('/me/password', { current_password, password: 'a new password' })
  expect(await change('wrong')).toMatchObject({
    status: 422,
    body: { fields: { current_password: expect.any(String) } },
  })
  expect((await change(PASSWORD)).status).toBe(204)
  expect((await owner.get('/me')).status).toBe(200)
  expect((await elsewhere.get('/me')).status).toBe(401)
  expect((await login(owner.email, 'a new password')).status).toBe(200)
})

test('sign-ins are listed and ended by their own user', async () => {
  const owner = await registerOffice(server)
  const second = signedInAs(server, await login(owner.email))
  const third = signedInAs(server, await login(owner.email))
  const { items } = (await second.get('/me/sign-ins')).body
  expect(items.map(({ current }) => current)).toEqual([true, false, false])

  await owner.delete(`/me/sign-ins/${items[0].id}`)
  expect((await second.get('/me')).status).toBe(401)
  expect((await third.get('/me')).status).toBe(200)
  await owner.delete('/me/sign-ins')
  expect((await third.get('/me')).status).toBe(401)
  expect((await owner.get('/me')).status).toBe(200)
})

test('a sign-in in use is prolonged, and an expired one is refused and forgotten', async () => {
  const owner = await registerOffice(server)
  const query = (text) => server.database.pool.query(text, [owner.id])
  await query(
    "update sessions set expires_at = now() + '1 day', updated_at = now() - interval '89 days' where user_id = $1",
  )
  await owner.get('/me')
  const prolonged = await query(
    "update sessions set expires_at = now() where user_id = $1 and expires_at > now() + '89 days'",
  )
  expect(prolonged.rowCount).toBe(1)
  expect((await owner.get('/me')).status).toBe(401)
  await server.jobs.runScheduled({ name: 'forget-expired-sign-ins' })
  expect((await query('select from sessions where user_id = $1')).rows).toEqual(
    [],
  )
})

test('mail follows the language on the profile', async () => {
  const owner = await registerOffice(server)
  await owner.patch('/me', { language: 'tr' })
  await server.takeMail()
  await nobody.post('/auth/code/request', { email: owner.email })
  expect(await server.takeMail()).toMatchObject([{ subject: 'Giriş kodunuz' }])
})
