import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'
import { digestJob } from '../notifications/notifications-router'
import { reminderJob } from './reminders-router'

const server = await useServer()
const on = (day, time = '09:00') =>
  server.setNow(`2027-01-${String(day).padStart(2, '0')}T${time}:00Z`)

async function arrange() {
  on(1)
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Kaya Gıda' })
  const login = await office.addLogin(client)
  const ask = async (clients, due_date = '2027-01-10') => {
    const { body } = await office.owner.post('/requests', {
      client_ids: clients.map(({ id }) => id),
      categories: ['receipt', 'bank_slip'],
      period: '2026-12',
      due_date,
    })
    return body
  }
  return { ...office, client, login, ask, asked: await ask([client]) }
}

async function remindedDays(login) {
  const { body } = await login.get('/notifications')
  return body.items
    .filter(({ kind }) => kind === 'reminder')
    .map(({ created_at }) => Number(created_at.slice(8, 10)))
    .reverse()
}

async function runDaily(from, to) {
  for (let day = from; day <= to; day++) {
    on(day)
    await Promise.all([
      server.jobs.runScheduled(reminderJob),
      server.jobs.runScheduled(reminderJob),
    ])
  }
}

test('two servers remind once on each planned day, until the client answers', async () => {
  const { login, asked } = await arrange()
  await runDaily(1, 15)
  for (const { id } of asked.items) {
    await login.put(`/requests/${id}/answer`, { answer: 'nothing' })
  }
  await runDaily(16, 18)
  expect(await remindedDays(login)).toEqual([7, 10, 11, 14])
})

test("the owner's schedule is followed, and only the owner sets it", async () => {
  const { owner, login, addStaff } = await arrange()
  const schedule = { automatic: true, days_before: [5], repeat_days: null }
  const staff = await addStaff()
  expect((await staff.put('/reminder-schedule', schedule)).status).toBe(403)
  await owner.put('/reminder-schedule', schedule)
  expect((await staff.get('/reminder-schedule')).body).toEqual(schedule)
  await runDaily(4, 12)
  expect(await remindedDays(login)).toEqual([5])
})

test('reminding the late reaches logins and addresses, once a day, and counts the rest', async () => {
  const { owner, login, addClient, ask } = await arrange()
  const byMail = await addClient({ name: 'Öz Şen', email: 'oz@example.com' })
  const early = await addClient({ email: 'early@example.com' })
  const archived = await addClient({ email: 'archived@example.com' })
  await ask([byMail, archived, await addClient()])
  await ask([early], '2027-01-20')
  await owner.patch(`/clients/${archived.id}`, { archived: true })
  const remind = async () =>
    (await owner.post('/reminders', { overdue: true })).body

  on(11)
  expect(await remind()).toEqual({
    reminded: 2,
    already_reminded: 0,
    unreachable: 1,
    not_waiting: 0,
  })
  const mails = await server.takeMail()
  expect(mails.map(({ to }) => to)).toEqual(['oz@example.com'])
  expect(mails[0].text).toContain('Fişler, Aralık 2026 (son gün 10.01.2027)')

  on(11, '20:59')
  expect(await remind()).toMatchObject({ reminded: 0, already_reminded: 2 })
  await server.jobs.runScheduled(digestJob)
  const digests = await server.takeMail()
  expect(digests.filter(({ to }) => to === login.profile.email)).toHaveLength(1)

  on(11, '21:00')
  expect(await remind()).toMatchObject({ reminded: 2 })
})

test('a client who switched reminders off is not counted as reminded', async () => {
  const { owner, login, asked } = await arrange()
  await login.put('/notification-settings', { muted: ['reminder'], mail: true })
  const { body } = await owner.post('/reminders')
  expect(body).toMatchObject({ reminded: 0, unreachable: 1 })
  const request = await owner.get(`/requests/${asked.items[0].id}`)
  expect(request.body.last_reminded_at).toBeNull()
})

test('acting on a request reads its notification and the reminder, and no other', async () => {
  const { owner, login, asked } = await arrange()
  await owner.post('/reminders')
  await upload(login, { request_id: asked.items[0].id })
  expect(
    (await login.get('/notifications?unread=true')).body.items,
  ).toMatchObject([{ ref_id: asked.items[1].id }])
})

test('staff remind only their own clients', async () => {
  const { client, login, addClient, addLogin, addStaff, ask } = await arrange()
  const [mine, idle] = [await addClient(), await addClient()]
  await addLogin(mine)
  await ask([mine])
  const staff = await addStaff([mine, idle])
  const remind = (...clients) =>
    staff.post('/reminders', { client_ids: clients.map(({ id }) => id) })
  expect((await remind(mine, client)).status).toBe(403)
  expect((await remind(mine, idle)).body).toMatchObject({
    reminded: 1,
    not_waiting: 1,
  })
  await staff.post('/reminders')
  expect(await remindedDays(login)).toEqual([])
})

test("the ready-made message lists what is owed, and sharing it is the day's reminder", async () => {
  const { owner, client, login, asked } = await arrange()
  const url = `/clients/${client.id}/reminder-message`
  await owner.patch(`/requests/${asked.items[0].id}`, { status: 'fulfilled' })
  const { text } = (await owner.get(url)).body
  expect(text.en).toContain('• Bank slips, December 2026 (due 10.01.2027)')
  expect(text.tr).toContain('Sayın Kaya Gıda')
  expect(text.tr).not.toContain('Fişler')

  on(7, '06:00')
  await owner.post(`${url}/shared`)
  await runDaily(7, 7)
  expect(await remindedDays(login)).toEqual([])
  const { body } = await owner.get(`/requests/${asked.items[1].id}`)
  expect(body.last_reminded_at).toBe('2027-01-07T06:00:00.000Z')
})
