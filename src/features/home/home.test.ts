import { expect, test } from 'vitest'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const counts = (each, returns_due) => ({
  new_uploads: each,
  open_requests: each,
  pending_appointments: each,
  tasks_due: each,
  returns_due,
})

test("the counts cover the caller's clients and no others", async () => {
  server.setNow('2027-01-10T09:00:00Z')
  const { owner, addClient, addLogin, addStaff } = await createOffice(server)
  const pdf = await paperPdf([['Fatura']])
  const clients = []
  for (const hour of [10, 11]) {
    const client = await addClient({ track_from: '2026-12' })
    const login = await addLogin(client)
    const slot = await owner.post('/slots', {
      starts_at: `2027-01-11T${hour}:00:00Z`,
      minutes: 30,
    })
    await login.post('/appointments', { slot_id: slot.body.id })
    await login.post(
      '/documents',
      formOf({ category: 'invoice' }, ['a.pdf', pdf]),
    )
    await owner.post('/requests', {
      client_ids: [client.id],
      category: 'receipt',
    })
    for (const day of [17, 18]) {
      await owner.post('/tasks', {
        title: 'Bordro',
        rule: 'monthly',
        day,
        client_id: client.id,
      })
    }
    clients.push(client)
  }
  const homeOf = async (user) => (await user.get('/home')).body
  expect(await homeOf(owner)).toMatchObject(counts(2, 4))
  expect(await homeOf(await addStaff([clients[0]]))).toMatchObject(counts(1, 2))
  expect(await homeOf(await addStaff())).toMatchObject(counts(0, 0))
})

test('a new office is shown which first steps it has taken', async () => {
  const { owner, addClient } = await createOffice(server)
  const started = async () => (await owner.get('/home')).body.started
  expect(await started()).toEqual({
    clients: false,
    invites: false,
    requests: false,
  })
  await owner.post(`/clients/${(await addClient()).id}/invite`)
  expect(await started()).toEqual({
    clients: true,
    invites: true,
    requests: false,
  })
})
