import { expect, test } from 'vitest'
import { PASSWORD, accept, givePassword, newAddress } from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const { nobody } = server
const clientIds = async (user) =>
  (await user.get('/clients')).body.items.map(({ id }) => id).sort()
const tryInvite = ({ body: { code } }) =>
  nobody.post('/auth/invite/accept', { code, password: PASSWORD })
const addTask = async (user, client) =>
  (
    await user.post('/tasks', {
      title: 'Bordro',
      rule: 'monthly',
      day: 5,
      client_id: client?.id,
    })
  ).body
const assigneeOf = async (user, task) =>
  (await user.get(`/tasks/${task.id}`)).body.assignee

async function staffedOffice() {
  const office = await createOffice(server)
  const [x, y] = [await office.addClient(), await office.addClient()]
  const staff = await office.addStaff([x, y])
  const invite = (client) =>
    staff.post(`/clients/${client.id}/invite`, { email: newAddress() })
  return { office, owner: office.owner, staff, x, y, invite }
}

test('staff are given clients before they join, and see only those', async () => {
  const { owner, x, y } = await staffedOffice()
  const person = { email: newAddress(), display_name: 'Elif Şahin' }
  const invite = await owner.post('/staff', person)
  const { id } = invite.body
  await owner.put(`/staff/${id}/clients`, { client_ids: [x.id] })
  expect((await owner.get(`/staff/${id}`)).body).toMatchObject({
    ...person,
    joined: false,
    invite_expires_at: invite.body.expires_at,
    client_ids: [x.id],
  })
  expect((await owner.post('/staff', person)).body.fields).toHaveProperty(
    'email',
  )

  const elif = await accept(server, invite)
  expect(elif.profile).toMatchObject({ id, role: 'staff', ...person })
  expect(await clientIds(elif)).toEqual([x.id])
  expect((await elif.get(`/clients/${y.id}`)).status).toBe(403)
  expect((await owner.post(`/staff/${id}/invite`)).status).toBe(409)
})

test('a mistyped address is mended by inviting again', async () => {
  const { owner } = await staffedOffice()
  const first = await owner.post('/staff', {
    email: newAddress(),
    display_name: 'Elif',
  })
  const email = newAddress()
  const second = await owner.post(`/staff/${first.body.id}/invite`, { email })
  expect((await tryInvite(first)).status).toBe(422)
  expect((await accept(server, second)).email).toBe(email)
})

test('losing a client cancels its invites, puts its logins to the owner and moves its tasks', async () => {
  const { owner, staff, x, y, invite } = await staffedOffice()
  const joined = await accept(server, await invite(x))
  const [openX, openY] = [await invite(x), await invite(y)]
  const [taskX, taskY] = [await addTask(staff, x), await addTask(staff, y)]

  await owner.put(`/staff/${staff.id}/clients`, { client_ids: [y.id] })
  expect((await staff.get(`/clients/${x.id}`)).status).toBe(403)
  await owner.put(`/staff/${staff.id}/clients`, { client_ids: [x.id, y.id] })
  expect((await tryInvite(openX)).status).toBe(422)
  expect((await tryInvite(openY)).status).toBe(200)
  expect(await assigneeOf(owner, taskX)).toBe(owner.id)
  expect(await assigneeOf(owner, taskY)).toBe(staff.id)

  const toReview = async () => (await owner.get('/logins/to-review')).body.items
  expect(await toReview()).toMatchObject([{ user_id: joined.id }])
  expect((await owner.get('/notifications')).body.items).toContainEqual(
    expect.objectContaining({ kind: 'login_review', ref_id: x.id }),
  )
  await owner.post(`/clients/${x.id}/logins/${joined.id}/keep`)
  expect(await toReview()).toEqual([])
})

test('a standing request goes to whoever may still reach all of its clients', async () => {
  const { office, owner, staff, x, y } = await staffedOffice()
  const rule = { categories: ['invoice'], send_day: 1, due_day: 10 }
  const add = async (user, clients) =>
    (await user.post('/standing-requests', { ...rule, ...clients })).body.id
  const seenBy = async (user) =>
    (await user.get('/standing-requests')).body.items.map(({ id }) => id)
  const both = await add(staff, { client_ids: [x.id, y.id] })
  const onlyY = await add(staff, { client_ids: [y.id] })
  const all = await add(owner, { all_clients: true })

  await owner.put(`/staff/${staff.id}/clients`, { client_ids: [y.id] })
  expect(await seenBy(staff)).toEqual([onlyY])

  const heir = await office.addStaff()
  await owner.patch(`/staff/${staff.id}`, {
    active: false,
    successor_id: heir.id,
  })
  expect(await seenBy(heir)).toEqual([onlyY])

  await givePassword(server, owner)
  await owner.post(`/staff/${heir.id}/ownership`, { password: PASSWORD })
  expect(await seenBy(owner)).toEqual([both])
  expect(await seenBy(heir)).toContain(all)
})

test('deactivating ends the sign-ins for good, and hands clients and tasks over in the same step', async () => {
  const { office, owner, staff, x, y, invite } = await staffedOffice()
  await givePassword(server, staff)
  const heir = await office.addStaff([x])
  const tasks = [await addTask(staff, y), await addTask(staff)]
  const open = await invite(x)
  const change = (body) => owner.patch(`/staff/${staff.id}`, body)
  const login = () =>
    nobody.post('/auth/login', {
      email: staff.profile.email,
      password: PASSWORD,
    })

  expect((await change({ active: false, successor_id: staff.id })).status).toBe(
    422,
  )
  expect(
    (await change({ active: false, successor_id: heir.id })).body,
  ).toMatchObject({
    active: false,
    client_count: 0,
  })
  expect((await login()).body.code).toBe('account_closed')
  expect((await tryInvite(open)).status).toBe(422)
  expect(await clientIds(heir)).toEqual([x.id, y.id].sort())
  for (const task of tasks) expect(await assigneeOf(heir, task)).toBe(heir.id)

  await change({ active: true })
  expect((await staff.get('/me')).status).toBe(401)
  expect((await login()).status).toBe(200)
})

test('with no successor the owner takes the tasks, and the clients count as nobody’s', async () => {
  const { owner, staff, x } = await staffedOffice()
  const task = await addTask(staff, x)
  await owner.patch(`/staff/${staff.id}`, { active: false })
  expect(await assigneeOf(owner, task)).toBe(owner.id)
  expect((await owner.get('/clients/count?staff_id=none')).body.count).toBe(2)
})

test('the owner and clients are not staff', async () => {
  const { office, owner, x } = await staffedOffice()
  const login = await office.addLogin(x)
  expect(
    (await owner.patch(`/staff/${owner.id}`, { active: false })).status,
  ).toBe(409)
  expect(
    (await owner.put(`/staff/${login.id}/clients`, { client_ids: [x.id] }))
      .status,
  ).toBe(403)
})

test('the office is handed over with the password, and the codes that the old owner saw die', async () => {
  const { office, owner, staff, x, y } = await staffedOffice()
  await givePassword(server, owner)
  const { code } = (await owner.post(`/logins/${staff.id}/reset-code`)).body
  const invited = await owner.post('/staff', {
    email: newAddress(),
    display_name: 'Elif',
  })
  const handTo = (id, password = PASSWORD) =>
    owner.post(`/staff/${id}/ownership`, { password })
  expect((await handTo(staff.id, 'wrong')).status).toBe(422)
  expect((await handTo(invited.body.id)).body.code).toBe('not_joined')

  const rival = await office.addStaff()
  const replies = await Promise.all([handTo(staff.id), handTo(rival.id)])
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 403])
  const heir = replies[0].status === 204 ? staff : rival
  expect((await heir.get('/me')).body.role).toBe('owner')
  expect((await owner.get('/audit')).status).toBe(403)
  expect(await clientIds(owner)).toEqual([x.id, y.id].sort())
  expect((await tryInvite(invited)).status).toBe(422)
  const reset = await nobody.post('/auth/password/reset', {
    code,
    password: PASSWORD,
  })
  expect(reset.status).toBe(401)
})
