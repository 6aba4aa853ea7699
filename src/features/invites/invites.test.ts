import { expect, test } from 'vitest'
import { invites } from '#/db/schema/invites'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { PASSWORD, accept, newAddress } from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const tryCode = (code, extra) =>
  server.nobody.post('/auth/invite/accept', {
    code,
    password: PASSWORD,
    ...extra,
  })

test('a client is invited at their own address, joins once, and the owner is told', async () => {
  const office = await createOffice(server)
  const client = await office.addClient({
    name: 'Kaya Gıda',
    email: newAddress(),
  })
  const staff = await office.addStaff([client])
  await server.takeMail()

  const { status, body: invite } = await staff.post(
    `/clients/${client.id}/invite`,
  )
  expect(status).toBe(201)
  expect(invite.link).toBe(
    `${server.services.origin()}/app/invite?code=${invite.code}`,
  )
  expect(await server.takeMail()).toMatchObject([
    { to: client.email, text: expect.stringContaining(invite.link) },
  ])
  const stored = JSON.stringify(await server.db.select().from(invites))
  expect(stored).not.toContain(invite.code.slice(0, 9))

  const preview = await server.nobody.post('/auth/invite/preview', invite)
  expect(preview.body).toEqual({
    office_name: 'Yılmaz Mali Müşavirlik',
    role: 'client',
    name: 'Kaya Gıda',
    email: client.email,
  })

  const typed = invite.code.toLowerCase().replaceAll('-', ' ')
  const replies = await Promise.all([tryCode(typed), tryCode(typed)])
  const [joined, late] = replies.sort((a, b) => a.status - b.status)
  expect(joined.body.profile).toMatchObject({
    role: 'client',
    client_id: client.id,
  })
  expect(late.body.code).toBe('invite_invalid')

  expect((await office.owner.get('/notifications')).body.items).toMatchObject([
    { kind: 'client_joined', ref_id: client.id },
  ])
  expect((await staff.get(`/clients/${client.id}/logins`)).body).toMatchObject({
    logins: [{ email: client.email, invited_by_name: 'Mehmet Demir' }],
    invites: [],
  })
})

test('an invite ends when it expires, is revoked or is sent again', async () => {
  const office = await createOffice(server)
  const client = await office.addClient()
  const invite = async (email) =>
    (await office.owner.post(`/clients/${client.id}/invite`, { email })).body
  const email = newAddress()
  const [replaced, current] = [await invite(email), await invite(email)]
  const revoked = await invite(newAddress())
  await office.owner.delete(`/invites/${revoked.id}`)
  expect((await tryCode(replaced.code)).status).toBe(422)
  expect((await tryCode(revoked.code)).status).toBe(422)

  server.setNow(current.expires_at)
  expect((await tryCode(current.code)).status).toBe(422)
  const access = await office.owner.get(`/clients/${client.id}/logins`)
  expect(access.body.invites).toMatchObject([{ email, expired: true }])
  server.setNow()
  expect((await tryCode(current.code)).status).toBe(200)
})

test('whoever accepts gives the address only where the invite names none', async () => {
  const office = await createOffice(server)
  const client = await office.addClient()
  const joinAs = async (invited, email) => {
    const url = `/clients/${client.id}/invite`
    const { body } = await office.owner.post(url, { email: invited })
    return (await tryCode(body.code, { email })).body.profile.email
  }
  const [own, invited] = [newAddress(), newAddress()]
  expect(await joinAs(undefined, own)).toBe(own)
  expect(await joinAs(invited, newAddress())).toBe(invited)
  expect(await joinAs(undefined, undefined)).toBeNull()
})

test('many are invited at once, by mail where they have an address, and listed on a sheet', async () => {
  const office = await createOffice(server)
  const { owner } = office
  const mailed = await office.addClient({ name: 'Çınar', email: newAddress() })
  const unmailed = await office.addClient({
    name: '=Demir',
    phone: '0532 000 00 00',
  })
  await office.addLogin(await office.addClient())
  await office.addClient({ archived: true })
  const { ids } = (await owner.get('/invites/missing')).body
  expect(ids.sort()).toEqual([mailed.id, unmailed.id].sort())

  await server.takeMail()
  const send = () =>
    owner.post('/invites', { client_ids: ids }, { 'idempotency-key': 'k' })
  const { items } = (await send()).body
  expect((await send()).body.items).toEqual(items)
  expect(items).toMatchObject([{ mailed: true }, { mailed: false }])
  expect(await server.takeMail()).toHaveLength(1)
  expect((await owner.get('/invites/missing')).body.ids).toEqual([])

  await accept(server, { body: items[0] })
  const sheet = await owner.post('/invites/sheet', {
    codes: items.map(({ code }) => code),
  })
  const [rows] = await readSheets(sheet.bytes)
  expect(rows).toHaveLength(2)
  expect(JSON.stringify(rows[1])).toContain(items[1].link)
  expect(JSON.stringify(rows[1])).toContain('"=Demir"')
})

test('one archived client refuses the whole call, by name', async () => {
  const office = await createOffice(server)
  const live = await office.addClient()
  const gone = await office.addClient({ name: 'Eski Ltd', archived: true })
  const reply = await office.owner.post('/invites', {
    client_ids: [live.id, gone.id],
  })
  expect([reply.status, reply.body.message]).toEqual([
    409,
    expect.stringContaining('Eski Ltd'),
  ])
  expect((await office.owner.get('/invites/missing')).body.ids).toEqual([
    live.id,
  ])
})

test("a sheet lists nothing for codes of clients beyond the caller's reach", async () => {
  const office = await createOffice(server)
  const client = await office.addClient()
  const { code } = (await office.owner.post(`/clients/${client.id}/invite`))
    .body
  const strangers = [
    await office.addStaff(),
    (await createOffice(server)).owner,
  ]
  for (const stranger of strangers) {
    const sheet = await stranger.post('/invites/sheet', { codes: [code] })
    expect((await readSheets(sheet.bytes))[0]).toHaveLength(1)
  }
})
