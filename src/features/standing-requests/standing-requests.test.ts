import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { standingJob } from './standing-router'

const server = await useServer()
const on = (day) => server.setNow(`2027-${day}T09:00:00Z`)

async function runOn(day) {
  on(day)
  await Promise.all([
    server.jobs.runScheduled(standingJob),
    server.jobs.runScheduled(standingJob),
  ])
}

async function arrange(terms = {}) {
  on('01-06')
  const office = await createOffice(server)
  const client = await office.addClient()
  const rule = {
    client_ids: [client.id],
    categories: ['receipt'],
    send_day: 20,
    due_day: 25,
    ...terms,
  }
  const { body } = await office.owner.post('/standing-requests', rule)
  const asked = async () =>
    (await office.owner.get('/requests')).body.items
      .map(({ period, due_date }) => `${period} by ${due_date}`)
      .sort()
  const url = `/standing-requests/${body.id}`
  const change = (fields) => office.owner.put(url, { ...rule, ...fields })
  return { ...office, client, rule, standing: body, url, asked, change }
}

test('each period is sent once, with two servers and after downtime', async () => {
  const { client, addLogin, asked } = await arrange()
  const login = await addLogin(client)
  await runOn('01-19')
  expect(await asked()).toEqual([])
  await runOn('01-20')
  await runOn('01-21')
  await runOn('03-22')
  expect(await asked()).toEqual([
    '2026-12 by 2027-01-25',
    '2027-01 by 2027-03-27',
    '2027-02 by 2027-03-25',
  ])
  expect((await login.get('/notifications')).body.items).toHaveLength(3)
})

test('"send now" takes the place of this month\'s sending', async () => {
  const { standing, asked } = await arrange({ send_now: true })
  expect(standing.next_send_on).toBe('2027-02-20')
  await runOn('01-20')
  expect(await asked()).toEqual(['2026-12 by 2027-01-25'])
})

test('"every client" takes in later ones, but not the archived or those already asked', async () => {
  const { owner, client, addClient } = await arrange({ all_clients: true })
  const later = await addClient()
  await addClient({ archived: true })
  await owner.post('/requests', {
    client_ids: [client.id],
    category: 'receipt',
    period: '2026-12',
  })
  await runOn('01-20')
  const { items } = (await owner.get('/requests')).body
  expect(items.map(({ client_id }) => client_id)).toEqual([later.id, client.id])
})

test('moving the day neither skips nor repeats a month', async () => {
  const { asked, change } = await arrange()
  await change({ send_day: 2 })
  await runOn('01-06')
  await change({ send_day: 15 })
  await runOn('01-15')
  expect(await asked()).toEqual(['2026-12 by 2027-01-25'])
})

test('paused months are not made up, and ending it keeps what was sent', async () => {
  const { owner, url, asked, change } = await arrange()
  await change({ active: false })
  await runOn('02-21')
  expect((await change({})).body.next_send_on).toBe('2027-03-20')
  await runOn('03-20')
  expect((await owner.delete(url)).status).toBe(204)
  await runOn('04-20')
  expect(await asked()).toEqual(['2027-02 by 2027-03-25'])
})

test('staff keep their own standing requests, for their own clients', async () => {
  const { owner, client, rule, url, addClient, addStaff } = await arrange()
  const staff = await addStaff([client])
  const create = (fields) =>
    staff.post('/standing-requests', { ...rule, ...fields })
  const other = await addClient()
  expect((await staff.get(url)).status).toBe(403)
  expect((await create({ all_clients: true })).status).toBe(403)
  expect((await create({ client_ids: [other.id] })).status).toBe(403)
  expect((await create({ send_now: true })).body.client_ids).toEqual([
    client.id,
  ])
  expect((await staff.get('/standing-requests')).body.items).toHaveLength(1)
  expect((await owner.get('/standing-requests')).body.items).toHaveLength(2)
})
