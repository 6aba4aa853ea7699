import { expect, test } from 'vitest'
import { callerFor } from '#/testing/http-caller'
import { useServer } from '#/testing/use-server'
import { createDemo } from './demo'

const demo = createDemo()
const server = await useServer(demo)

test('the demo has three fixed users and something waiting in every feature', async () => {
  await demo.seed(server.http)
  const [owner, staff, client] = await Promise.all(
    demo.demoLogins.map(async (login) => {
      const { body } = await server.nobody.post('/auth/login', login)
      expect(body.profile).toMatchObject({
        role: login.role,
        display_name: login.display_name,
      })
      return callerFor(server.http, body.token)
    }),
  )
  const size = async (user, path) => (await user.get(path)).body.items.length
  expect(
    await Promise.all(
      [owner, staff, client].map((user) => size(user, '/clients')),
    ),
  ).toEqual([40, 14, 1])

  const { body: home } = await owner.get('/home')
  expect(Object.keys(home).filter((count) => home[count] === 0)).toEqual([])
  for (const path of [
    '/returns/worklist?show=overdue',
    '/requests?state=overdue',
    '/invoices',
    '/deletion-requests',
  ]) {
    expect(await size(owner, path), path).toBeGreaterThan(0)
  }
  expect(await size(client, '/documents?of_returns=true')).toBeGreaterThan(0)
  const { body: me } = await client.get('/me')
  const { body: latest } = await client.get(`/clients/${me.client_id}/returns`)
  expect(latest.items.filter(({ amount }) => amount)).not.toEqual([])
}, 600_000)
