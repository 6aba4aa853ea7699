import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { staffAccess } from '#/db/schema/people'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { forgetOldReplies } from './idempotency'

const server = await useServer()
const task = { title: 'Bordro', rule: 'monthly', day: 5 }
const json = { 'content-type': 'application/json' }

test('the token as the database stores it signs nobody in', async () => {
  const { owner } = await createOffice(server)
  const [stored] = owner.token.split('.')
  for (const token of [stored, `${stored}.forged`]) {
    const headers = { authorization: `Bearer ${token}` }
    expect((await server.nobody.get('/tasks', headers)).status).toBe(401)
  }
})

test('faulty fields each get a message in the language asked for', async () => {
  const { owner } = await createOffice(server)
  const body = { title: ' ', day: 40 }
  const reply = await owner.post('/tasks', body, { 'accept-language': 'tr-TR' })
  expect(reply.status).toBe(422)
  expect(reply.body.fields).toEqual({
    title: 'bu alan zorunludur',
    rule: 'bu alan zorunludur',
    day: 'en çok 31 olabilir',
  })
})

test('malformed ids, JSON, cursors and text are 422', async () => {
  const { owner } = await createOffice(server)
  const replies = await Promise.all([
    owner.get('/tasks/nope'),
    owner.get('/tasks/%E0%A4%A'),
    owner.get('/tasks?cursor=bm9wZQ'),
    owner.get('/tasks?limit=501'),
    owner.post('/tasks', '{"title":', json),
    owner.post('/tasks', { ...task, title: 'a\0b' }),
  ])
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(422))
})

test('a blank optional field counts as absent, except in a PATCH', async () => {
  const { owner } = await createOffice(server)
  const client = { name: 'Kaya', tax_no: '1234567890' }
  const blanks = { kind: '', book_type: null, officers: null, track_from: '' }
  const { body } = await owner.post('/clients', { ...client, ...blanks })
  expect(body).toMatchObject({ kind: 'company', officers: [] })
  const list = await owner.get('/clients?q=&book_type=&archived=&cursor=')
  expect(list.body.items).toHaveLength(1)
  const replies = await Promise.all([
    owner.post(`/clients/${body.id}/invite`, { email: '' }),
    owner.post('/clients', { ...client, name: null }),
    owner.patch(`/clients/${body.id}`, { name: '' }),
  ])
  expect(replies.map(({ status }) => status)).toEqual([201, 422, 422])
})

test('cursors walk a list once', async () => {
  const { owner } = await createOffice(server)
  for (let n = 0; n < 5; n++) await owner.post('/tasks', task)
  const { body: first } = await owner.get('/tasks?limit=3')
  const { body: rest } = await owner.get(`/tasks?cursor=${first.next_cursor}`)
  const ids = [...first.items, ...rest.items].map(({ id }) => id)
  expect([ids.length, new Set(ids).size, rest.next_cursor]).toEqual([
    5,
    5,
    null,
  ])
})

test('a repeated key gives the first result, to its own user only', async () => {
  const office = await createOffice(server)
  const staff = await office.addStaff()
  const key = { 'idempotency-key': randomUUID() }
  const send = (user) => user.post('/tasks', task, key)
  const [a, b] = await Promise.all([send(office.owner), send(office.owner)])
  expect([b.status, b.body]).toEqual([201, a.body])
  expect((await send(staff)).body.id).not.toBe(a.body.id)
  expect((await staff.get('/tasks')).body.items).toHaveLength(2)

  server.setNow(new Date(Date.now() + 31 * 86_400_000).toISOString())
  await server.jobs.runScheduled(forgetOldReplies)
  expect((await send(office.owner)).body.id).not.toBe(a.body.id)
})

test('a remembered invite loses its code once that has expired', async () => {
  const { owner, addClient } = await createOffice(server)
  const { id } = await addClient()
  const invite = async () =>
    (
      await owner.post(
        `/clients/${id}/invite`,
        {},
        { 'idempotency-key': 'one' },
      )
    ).body
  const first = await invite()
  const after = async (days) => {
    server.setNow(new Date(Date.now() + days * 86_400_000).toISOString())
    await server.jobs.runScheduled(forgetOldReplies)
    return invite()
  }
  expect(await after(13)).toEqual(first)
  expect(await after(15)).toEqual({ ...first, code: '', link: '' })
})

test('a repeated key is refused once its client is out of reach', async () => {
  const office = await createOffice(server)
  const client = await office.addClient()
  const staff = await office.addStaff([client])
  const send = () =>
    staff.post(
      '/tasks',
      { ...task, client_id: client.id },
      { 'idempotency-key': 'one' },
    )
  expect((await send()).status).toBe(201)
  await office.owner.inScope(({ db }) => db.delete(staffAccess))
  expect((await send()).status).toBe(403)
})

test('a scope is dead once its transaction has ended', async () => {
  const { owner } = await createOffice(server)
  const leaked = await owner.inScope(async (scope) => scope)
  await expect(leaked.db.execute(sql`select 1`)).rejects.toMatchObject({
    cause: { message: 'This transaction has ended.' },
  })
})

test('a job is queued only when its transaction commits', async () => {
  const { owner } = await createOffice(server)
  const add = (scope) => server.jobs.add(scope, forgetOldReplies, null)
  const queued = async () =>
    (await server.db.execute(sql`select from pgboss.job`)).rowCount
  const failing = owner.inScope((scope) =>
    add(scope).then(() => Promise.reject(new Error('no'))),
  )
  await expect(failing).rejects.toThrow('no')
  expect(await queued()).toBe(0)
  await owner.inScope(add)
  expect(await queued()).toBe(1)
})

test('the OpenAPI document describes the routes', async () => {
  const { body } = await server.nobody.get('/openapi.json')
  const { schema } =
    body.paths['/tasks'].post.requestBody.content['application/json']
  expect(schema.required).toEqual(['title', 'rule', 'day'])
  expect(body.paths['/invites'].post.tags).toEqual(['accounts'])
})
