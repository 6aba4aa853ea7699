import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const monthEnd = { title: 'Bordro', rule: 'monthly', day: 31 }

test('day 31, done late, gives 28 February and then 31 March', async () => {
  server.setNow('2027-01-10T09:00:00Z')
  const { owner } = await createOffice(server)
  const { status, body: task } = await owner.post('/tasks', monthEnd)
  expect(status).toBe(201)
  expect(task).toMatchObject({ next_due: '2027-01-31', assignee: owner.id })

  server.setNow('2027-02-03T09:00:00Z')
  const late = await owner.get('/tasks?due=overdue')
  expect(late.body.items).toMatchObject([{ id: task.id, overdue: true }])
  const done = () => owner.post(`/tasks/${task.id}/done`)
  expect((await done()).body.next_due).toBe('2027-02-28')
  expect((await done()).body.next_due).toBe('2027-03-31')
})

test('"done" twice for one occurrence creates one next', async () => {
  server.setNow('2027-01-10T09:00:00Z')
  const { owner } = await createOffice(server)
  const { body: task } = await owner.post('/tasks', monthEnd)
  const done = (due) => owner.post(`/tasks/${task.id}/done`, { due })
  const replies = await Promise.all([done('2027-01-31'), done('2027-01-31')])
  expect(replies.map(({ body }) => body.next_due)).toEqual([
    '2027-02-28',
    '2027-02-28',
  ])
  expect((await done('2027-06-30')).body.code).toBe('no_such_occurrence')
})

test('a new rule moves the due date past what is done; a new title does not move it', async () => {
  server.setNow('2027-01-10T09:00:00Z')
  const { owner } = await createOffice(server)
  const { body: task } = await owner.post('/tasks', monthEnd)
  await owner.post(`/tasks/${task.id}/done`)
  const change = async (body) =>
    (await owner.patch(`/tasks/${task.id}`, body)).body.next_due
  expect(await change({ day: 20 })).toBe('2027-02-20')
  server.setNow('2027-03-01T09:00:00Z')
  expect(await change({ title: 'SGK', day: 20 })).toBe('2027-02-20')
})

test('an overdue occurrence stays while the rule still falls on it', async () => {
  server.setNow('2027-01-10T09:00:00Z')
  const { owner } = await createOffice(server)
  const { body: task } = await owner.post('/tasks', {
    ...monthEnd,
    rule: 'quarterly',
  })
  server.setNow('2027-02-03T09:00:00Z')
  const change = async (body) =>
    (await owner.patch(`/tasks/${task.id}`, body)).body.next_due
  expect(await change({ month: 1 })).toBe('2027-01-31')
  expect(await change({ rule: 'monthly' })).toBe('2027-01-31')
  expect(await change({ day: 20 })).toBe('2027-02-20')
})

test('a task goes only to someone who can see its client', async () => {
  const office = await createOffice(server)
  const client = await office.addClient()
  const staff = await office.addStaff()
  const body = { ...monthEnd, client_id: client.id, assignee: staff.id }
  const reply = await office.owner.post('/tasks', body)
  expect(reply.body.code).toBe('assignee_lacks_access')
  expect((await staff.post('/tasks', body)).status).toBe(403)
})

test('a yearly task needs its month', async () => {
  const { owner } = await createOffice(server)
  const reply = await owner.post('/tasks', { ...monthEnd, rule: 'yearly' })
  expect(reply.status).toBe(422)
  expect(Object.keys(reply.body.fields)).toEqual(['month'])
})
