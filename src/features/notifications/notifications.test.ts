import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { profiles, staffAccess } from '#/db/schema/people'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { digestJob, forgetJob } from './notifications-router'
import { notify } from './notify'

const server = await useServer()
const at = (time) => server.setNow(`2027-01-11T${time}:00Z`)

async function arrange() {
  at('09:00')
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Kaya Gıda' })
  const login = await office.addLogin(client)
  const upload = (count = 1) =>
    login.inScope((scope) =>
      notify(
        scope,
        'office',
        'upload',
        Array.from({ length: count }, () => ({
          id: randomUUID(),
          client_id: client.id,
        })),
      ),
    )
  return { ...office, client, login, upload }
}

const listOf = async (user, query = '') =>
  (await user.get(`/notifications?${query}`)).body.items

async function digestsFor(...users) {
  await server.jobs.runScheduled(digestJob)
  const mails = await server.takeMail()
  return users.map(({ profile }) =>
    mails.filter(({ to }) => to === profile.email),
  )
}

test('80 uploads are 80 rows and one group, for the owner and assigned staff', async () => {
  const { owner, client, login, addStaff, upload } = await arrange()
  const [assigned, other] = [await addStaff([client]), await addStaff()]
  await upload(80)
  expect(await listOf(owner, 'limit=500')).toHaveLength(80)
  expect(await listOf(assigned, 'grouped=true')).toMatchObject([
    { kind: 'upload', client_name: 'Kaya Gıda', count: 80, read: false },
  ])
  expect([await listOf(other), await listOf(login)]).toEqual([[], []])
})

test('notices about no client group by themselves', async () => {
  const { owner, client, addStaff } = await arrange()
  const staff = await addStaff([client])
  const subjects = [null, null, client.id].map((client_id) => ({
    id: client.id,
    client_id,
  }))
  await staff.inScope((scope) =>
    notify(scope, 'owner', 'deletion_request', subjects),
  )
  const groups = await listOf(owner, 'grouped=true')
  expect(
    groups.map(({ count, client_id }) => [count, client_id]).sort(),
  ).toEqual([
    [1, client.id],
    [2, null],
  ])
})

test('reading a group leaves what joined it afterwards unread', async () => {
  const { owner, upload } = await arrange()
  await upload(3)
  const [shown] = await listOf(owner, 'grouped=true')
  at('09:01')
  await upload(2)
  await owner.post('/notifications/read', { ids: [shown.id] })
  expect(await listOf(owner, 'grouped=true')).toMatchObject([
    { count: 2, read: false },
    { count: 3, read: true },
  ])
  await owner.post('/notifications/read')
  expect(await listOf(owner, 'unread=true')).toEqual([])
})

test.each([
  ['true', [3, 2, 2]],
  ['false', [1, 1, 1, 1, 1, 1, 1]],
])("pages with grouped=%s follow Istanbul's days", async (grouped, counts) => {
  const { owner, upload } = await arrange()
  await upload(2)
  at('21:00')
  await upload(2)
  server.setNow('2027-01-13T05:00:00Z')
  await upload(3)
  const seen = []
  for (let cursor = ''; cursor !== null;) {
    const query = `grouped=${grouped}&limit=1&cursor=${cursor}`
    const { body } = await owner.get(`/notifications?${query}`)
    seen.push(...body.items.map(({ count }) => count))
    cursor = body.next_cursor
  }
  expect(seen).toEqual(counts)
})

test('a muted kind does not arrive, and a deletion request cannot be muted', async () => {
  const { owner, client, addStaff, upload } = await arrange()
  const staff = await addStaff([client])
  const muted = ['upload', 'deletion_request']
  await owner.put('/notification-settings', { muted, mail: true })
  await upload()
  expect((await owner.get('/notification-settings')).body.muted).toEqual([
    'upload',
  ])
  expect(await listOf(owner)).toEqual([])
  expect(await listOf(staff)).toHaveLength(1)
})

test('what stays unread for five minutes goes out as one mail, once', async () => {
  const { owner, upload } = await arrange()
  await upload(79)
  at('09:04')
  await upload()
  expect(await digestsFor(owner)).toEqual([[]])

  at('09:05')
  const [[first], [second]] = [await digestsFor(owner), await digestsFor(owner)]
  expect(first).toMatchObject([{ subject: 'Kaya Gıda 80 evrak gönderdi' }])
  expect(first[0].text).toContain('/app/office/notifications')
  expect(second).toEqual([])

  await upload(2)
  at('09:30')
  expect(await digestsFor(owner)).toEqual([[]])
  at('10:05')
  expect(await digestsFor(owner)).toMatchObject([
    [{ subject: 'Kaya Gıda 2 evrak gönderdi' }],
  ])
})

test('a client’s mail links to the company that it is about', async () => {
  const { owner, client, login } = await arrange()
  await owner.post('/requests', { client_ids: [client.id], category: 'other' })
  at('09:10')
  const [[mail]] = await digestsFor(login)
  expect(mail.text).toContain(`/app/client?company=${client.id}\n`)
})

test('no mail for someone who has read it, turned mail off or lost the client', async () => {
  const { owner, client, addStaff, upload } = await arrange()
  const [reader, quiet, moved] = [
    await addStaff([client]),
    await addStaff([client]),
    await addStaff([client]),
  ]
  await upload()
  await reader.post('/notifications/read')
  await quiet.put('/notification-settings', { muted: [], mail: false })
  await server.db.delete(staffAccess).where(eq(staffAccess.staff_id, moved.id))
  at('09:10')
  const mails = await digestsFor(owner, reader, quiet, moved)
  expect(mails.map((each) => each.length)).toEqual([1, 0, 0, 0])
  expect(await listOf(moved)).toEqual([])
})

test('a login that joined without an address gets no mail', async () => {
  const { owner, client, login } = await arrange()
  await server.db
    .update(profiles)
    .set({ email: null })
    .where(eq(profiles.id, login.id))
  await owner.post('/requests', { client_ids: [client.id], category: 'other' })
  at('09:10')
  await server.jobs.runScheduled(digestJob)
  expect((await server.takeMail()).filter(({ to }) => !to)).toEqual([])
  expect(await listOf(login)).toHaveLength(1)
})

test('notifications are forgotten after 90 days', async () => {
  const { owner, upload } = await arrange()
  await upload()
  server.setNow('2027-04-12T09:00:00Z')
  await upload()
  await server.jobs.runScheduled(forgetJob)
  expect(await listOf(owner)).toMatchObject([
    { created_at: '2027-04-12T09:00:00.000Z' },
  ])
})
