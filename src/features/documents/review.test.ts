import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'
import { emptyTrash } from './erasure'
import { countNewUploads } from './inbox-store'

const server = await useServer()

async function arrange() {
  const office = await createOffice(server)
  const { owner } = office
  const client = await office.addClient({ name: 'Çınar Gıda' })
  const login = await office.addLogin(client)
  async function ask(category = 'invoice', { id } = client) {
    const asked = { client_ids: [id], category, period: '2026-12' }
    return (await owner.post('/requests', asked)).body.items[0].id
  }
  const request_id = await ask()
  return {
    office,
    owner,
    client,
    login,
    ask,
    send: async (fields) =>
      (await upload(login, { request_id, ...fields })).body,
    request: async (id = request_id) =>
      (await owner.get(`/requests/${id}`)).body,
    async storedFiles() {
      let count = 0
      for await (const _ of server.services.files.list(office.id)) count += 1
      return count
    },
  }
}

const ids = ({ body }) => body.items.map(({ id }) => id)
const kindsToldTo = async (user) =>
  (await user.get('/notifications')).body.items.map(({ kind }) => kind)

test('the inbox lists senders by name, and counts what nobody has opened', async () => {
  const { office, owner, client, login, send } = await arrange()
  const first = await office.addClient({ name: 'Cem Oto' })
  await office.addClient({ name: 'Aaa, who sent nothing' })
  await upload(await office.addLogin(first))
  const sent = []
  for (let n = 0; n < 5; n += 1) sent.push(await send())
  await login.get(`/documents/${sent[0].id}/file`)
  await owner.get(`/documents/${sent[1].id}/file`)

  const page = await owner.get('/documents/inbox?limit=1')
  expect(page.body.items).toMatchObject([
    { client_name: 'Cem Oto', waiting: 1 },
  ])
  const next = await owner.get(
    `/documents/inbox?cursor=${page.body.next_cursor}`,
  )
  expect(next.body.items).toMatchObject([
    {
      client_id: client.id,
      waiting: 5,
      unseen: 4,
      last_uploaded_at: sent[4].uploaded_at,
    },
  ])
  expect(next.body.items[0].latest).toHaveLength(4)
  expect(await owner.inScope(countNewUploads)).toBe(5)
  const staff = await office.addStaff([first])
  expect(await staff.inScope(countNewUploads)).toBe(1)
})

test("accepting a client's files leaves out what came after the screen was drawn", async () => {
  const { owner, client, send, request } = await arrange()
  server.setNow('2027-01-05T09:00:00Z')
  const shown = await send()
  server.setNow('2027-01-05T09:01:00Z')
  const later = await send()
  const accept = async (body) =>
    (await owner.post('/documents/accept', body)).body.ids
  expect(
    await accept({ client_id: client.id, until: shown.uploaded_at }),
  ).toEqual([shown.id])
  expect((await request()).stage).toBe('some_sent')
  expect(await accept({ client_id: client.id, close: true })).toEqual([
    later.id,
  ])
  expect((await request()).stage).toBe('accepted')
  expect((await owner.get('/documents/inbox')).body.items).toEqual([])

  await owner.post('/documents/unaccept', { ids: [later.id] })
  expect(ids(await owner.get('/documents?review=pending'))).toEqual([later.id])
  expect((await request()).stage).not.toBe('accepted')
})

test('one foreign id refuses a whole acceptance', async () => {
  const { owner, send } = await arrange()
  const { id } = await send()
  const reply = await owner.post('/documents/accept', {
    ids: [id, randomUUID()],
  })
  expect(reply.status).toBe(403)
  expect((await owner.get(`/documents/${id}`)).body.review).toBe('pending')
})

test('a rejection reopens the request, and the client sees which file and why', async () => {
  const { owner, login, send, request } = await arrange()
  const { id } = await send()
  const reject = (reason) => owner.post(`/documents/${id}/reject`, { reason })
  expect((await reject(' ')).status).toBe(422)
  await reject('Okunmuyor')
  await reject('Okunmuyor')
  expect(await request()).toMatchObject({ status: 'open', reason: 'Okunmuyor' })
  expect(
    (await login.get('/documents?review=rejected')).body.items,
  ).toMatchObject([{ id, reject_reason: 'Okunmuyor' }])
  expect(
    (await kindsToldTo(login)).filter((kind) => kind === 'rejection'),
  ).toHaveLength(1)

  await owner.post('/documents/accept', { ids: [id] })
  expect((await login.get(`/documents/${id}`)).body.reject_reason).toBeNull()
  expect(await kindsToldTo(login)).not.toContain('rejection')
  expect((await request()).status).toBe('fulfilled')
})

test('a client withdraws a file until the office has seen it', async () => {
  const { owner, login, send, request, storedFiles } = await arrange()
  const mistake = await send()
  expect((await login.delete(`/documents/${mistake.id}`)).status).toBe(204)
  expect((await request()).status).toBe('open')
  expect(await storedFiles()).toBe(0)
  expect(await kindsToldTo(owner)).not.toContain('upload')
  expect(ids(await owner.get('/documents?deleted=true'))).toEqual([])

  const seen = await send()
  await owner.get(`/documents/${seen.id}/file`)
  expect((await login.delete(`/documents/${seen.id}`)).body.code).toBe(
    'already_seen',
  )
  expect(await storedFiles()).toBe(1)
})

test('a recategorised file answers the request that fits it', async () => {
  const { owner, ask, send, request } = await arrange()
  const slips = await ask('bank_slip')
  const { id } = await send()
  const { body } = await owner.patch(`/documents/${id}`, {
    category: 'bank_slip',
  })
  expect(body).toMatchObject({
    category: 'bank_slip',
    period: '2026-12',
    request_id: slips,
  })
  expect([(await request()).status, (await request(slips)).status]).toEqual([
    'open',
    'fulfilled',
  ])

  const undated = await owner.patch(`/documents/${id}`, { period: null })
  expect(undated.body).toMatchObject({ period: null, request_id: null })
})

test('a moved file leaves nothing with the wrong client', async () => {
  const { office, owner, client, login, send } = await arrange()
  const right = await office.addClient()
  const rightLogin = await office.addLogin(right)
  const { id } = await send({ name: 'kira.pdf' })
  await owner.post(`/documents/${id}/reject`, { reason: 'Sizin değil' })
  const staff = await office.addStaff([client])
  const move = (user) => user.patch(`/documents/${id}`, { client_id: right.id })
  expect((await move(staff)).status).toBe(403)
  expect((await move(owner)).body).toMatchObject({
    client_id: right.id,
    request_id: null,
    reject_reason: null,
    uploaded_by: owner.id,
  })
  expect((await login.get(`/documents/${id}/file`)).status).toBe(403)
  expect(await kindsToldTo(login)).not.toContain('rejection')
  expect(ids(await login.get('/documents?q=kira'))).toEqual([])
  expect(ids(await rightLogin.get('/documents?q=kira'))).toEqual([id])
})

test('a deleted file can be restored for 30 days, and is then erased', async () => {
  const { owner, login, send, request, storedFiles } = await arrange()
  server.setNow('2027-01-01T09:00:00Z')
  const [kept, lost] = [await send(), await send()]
  for (const { id } of [kept, lost]) await owner.delete(`/documents/${id}`)
  expect((await request()).status).toBe('open')
  expect(ids(await owner.get('/documents'))).toEqual([])
  expect(ids(await owner.get('/documents?deleted=true'))).toHaveLength(2)
  expect((await login.get(`/documents/${kept.id}/file`)).status).toBe(403)
  expect((await login.get('/documents?deleted=true')).status).toBe(403)
  expect(
    (await owner.patch(`/documents/${kept.id}`, { period: null })).body.code,
  ).toBe('in_trash')

  server.setNow('2027-01-31T08:59:00Z')
  await server.jobs.runScheduled(emptyTrash)
  expect(
    (await owner.post(`/documents/${kept.id}/restore`)).body.deleted_at,
  ).toBeNull()
  expect((await request()).status).toBe('fulfilled')

  server.setNow('2027-01-31T09:01:00Z')
  await server.jobs.runScheduled(emptyTrash)
  expect((await owner.post(`/documents/${lost.id}/restore`)).status).toBe(403)
  expect(ids(await login.get('/documents'))).toEqual([kept.id])
  expect(await storedFiles()).toBe(1)
})
