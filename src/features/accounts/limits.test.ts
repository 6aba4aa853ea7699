import { afterAll, expect, test } from 'vitest'
import { rateLimits } from '#/db/schema/auth'
import { PASSWORD, newAddress, registerOffice } from '#/testing/accounts'
import { startTestServer } from '#/testing/test-server'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const { database, secret } = server
const env = { PUBLIC_URL: 'https://portal.example.com' }
const second = await startTestServer({ database, secret, env })
afterAll(() => second.close())

async function post(url, payload, remoteAddress, to = server) {
  const reply = await to.http.inject({
    method: 'POST',
    url,
    payload,
    remoteAddress,
  })
  return {
    status: reply.statusCode,
    wait: Number(reply.headers['retry-after']),
  }
}
const login = (email, password, from, to) =>
  post('/auth/login', { email, password }, from, to)
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)))
const count = (replies, status) =>
  replies.filter((reply) => reply.status === status).length

test('ten wrong passwords, over two servers, lock that address out of the account for a while', async () => {
  const { email } = await registerOffice(server)
  const from = '192.0.2.1'
  for (let guess = 0; guess < 10; guess++) {
    const to = guess % 2 ? server : second
    expect((await login(email, 'a guess', from, to)).status).toBe(401)
  }
  const locked = await login(email, PASSWORD, from)
  expect(locked.status).toBe(429)
  expect(locked.wait).toBeGreaterThan(0)
  expect((await login(email, PASSWORD, '192.0.2.2')).status).toBe(200)

  await server.db.update(rateLimits).set({ expire: new Date(0) })
  expect((await login(email, PASSWORD, from)).status).toBe(200)
})

test('guesses sent all at once get barely further', async () => {
  const replies = await times(40, () =>
    login('a@example.com', 'a guess', '192.0.2.3'),
  )
  expect(count(replies, 401)).toBeLessThanOrEqual(12)
  expect(count(replies, 401) + count(replies, 429)).toBe(40)
})

test('right passwords never count, and wipe the slips before them', async () => {
  const { email } = await registerOffice(server)
  const from = '192.0.2.4'
  await times(9, () => login(email, 'a slip', from))
  expect(count(await times(15, () => login(email, PASSWORD, from)), 200)).toBe(
    15,
  )
  expect(count(await times(2, () => login(email, 'a slip', from)), 401)).toBe(2)
})

test('an account is guarded against many addresses, and an address against many guesses', async () => {
  const verify = (index) =>
    post(
      '/auth/code/verify',
      { email: 'b@example.com', code: '0' },
      `198.51.100.${index}`,
    )
  expect(count(await times(60, verify), 401)).toBeLessThanOrEqual(52)

  const accept = () =>
    post(
      '/auth/invite/accept',
      { code: 'guess', password: PASSWORD },
      '192.0.2.5',
    )
  const replies = await times(110, accept)
  expect(count(replies, 422)).toBeGreaterThanOrEqual(100)
  expect(count(replies, 429)).toBeGreaterThan(0)
})

test('codes are rationed alike for a known and an unknown address', async () => {
  const owner = await registerOffice(server)
  for (const email of [owner.email, newAddress()]) {
    const replies = await times(7, () =>
      post('/auth/code/request', { email }, '192.0.2.6'),
    )
    expect([count(replies, 202), count(replies, 429)]).toEqual([5, 2])
  }
  expect(JSON.stringify(await server.db.select().from(rateLimits))).not.toMatch(
    /example\.com|192\.0\.2/,
  )
})

test('on a public server, registering takes a set-up code, which works once', async () => {
  const options = (to) => to.nobody.get('/auth/options')
  expect((await options(server)).body).toEqual({
    mail: true,
    registration: 'open',
  })
  expect((await options(second)).body.registration).toBe('setup_code')

  const register = (setup_code, email = newAddress()) =>
    second.nobody.post('/auth/register', {
      office_name: 'Ofis',
      email,
      password: PASSWORD,
      setup_code,
    })
  const code = await server.services.auth.issueSetupCode()
  expect((await register()).status).toBe(403)
  expect((await register('7K2M-9XQD-4TBW-H3ZC')).status).toBe(403)
  const taken = await registerOffice(server)
  expect((await register(code, taken.email)).status).toBe(409)
  const replies = await times(2, () => register(code.toLowerCase()))
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 403])
})
