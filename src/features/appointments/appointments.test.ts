import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { notifications } from '#/db/schema/notifications'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const tenOClock = { starts_at: '2027-03-02T10:00:00+03:00', minutes: 30 }

async function officeWithSlot() {
  server.setNow('2027-03-01T09:00:00Z')
  const office = await createOffice(server)
  const { body: slot } = await office.owner.post('/slots', tenOClock)
  return {
    ...office,
    slot,
    newLogin: async () => office.addLogin(await office.addClient()),
    ask: (login) =>
      login.post('/appointments', { slot_id: slot.id, note: 'KDV' }),
    state: async () => (await office.owner.get('/slots')).body.items[0].state,
  }
}

const decide = (user, { body }, status) =>
  user.patch(`/appointments/${body.id}`, { status })

async function kindsFor(user) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.user_id, user.id))
  return rows.map(({ kind }) => kind).sort()
}

test('a slot is held, booked and freed, and each side is told', async () => {
  const { owner, newLogin, ask, state } = await officeWithSlot()
  const login = await newLogin()
  const asked = await ask(login)
  expect([asked.body.status, await state()]).toEqual(['pending', 'held'])
  expect((await login.get('/slots')).body.items).toEqual([])
  expect((await decide(login, asked, 'approved')).status).toBe(403)

  await decide(owner, asked, 'approved')
  expect(await state()).toBe('booked')
  await decide(login, asked, 'cancelled')
  expect(await state()).toBe('open')
  expect(await kindsFor(login)).toEqual(['appointment_decision'])
  expect(await kindsFor(owner)).toEqual([
    'appointment_request',
    'appointment_withdrawal',
  ])
})

test('of 20 parallel requests one wins and 19 are told "slot taken"', async () => {
  const { newLogin, ask } = await officeWithSlot()
  const logins = await Promise.all(Array.from({ length: 20 }, newLogin))
  const replies = await Promise.all(logins.map(ask))
  const losers = replies.filter(({ status }) => status !== 201)
  expect(losers.map(({ status, body }) => [status, body.message])).toEqual(
    Array(19).fill([409, 'slot taken']),
  )
})

test("cancelling an old appointment again does not free a newer one's slot", async () => {
  const { owner, newLogin, ask, state } = await officeWithSlot()
  const old = await ask(await newLogin())
  await decide(owner, old, 'cancelled')
  await ask(await newLogin())
  expect((await decide(owner, old, 'cancelled')).status).toBe(200)
  expect((await decide(owner, old, 'approved')).status).toBe(409)
  expect(await state()).toBe('held')
})

test('slots may touch but not overlap, even when added at once', async () => {
  const { owner } = await officeWithSlot()
  const add = async (time, minutes = 30) => {
    const starts_at = `2027-03-02T${time}:00+03:00`
    return (await owner.post('/slots', { starts_at, minutes })).status
  }
  expect(await add('09:45')).toBe(409)
  expect(await add('10:30')).toBe(201)
  expect(await add('15:00', 121)).toBe(422)
  expect(await add('25:00')).toBe(422)
  const race = await Promise.all([add('12:00'), add('12:10'), add('12:20')])
  expect(race.sort()).toEqual([201, 409, 409])
})

test('a hold lapses when its time passes, and a past slot cannot be asked for', async () => {
  const { owner, newLogin, ask, state } = await officeWithSlot()
  const asked = await ask(await newLogin())
  server.setNow('2027-03-02T07:01:00Z')
  expect((await owner.get('/appointments')).body.items).toMatchObject([
    { status: 'cancelled', lapsed: true },
  ])
  expect(await state()).toBe('open')
  expect((await decide(owner, asked, 'approved')).status).toBe(409)
  expect((await ask(await newLogin())).body.code).toBe('slot_in_past')
})

test("staff see another client's booking only as busy", async () => {
  const { addStaff, newLogin, ask } = await officeWithSlot()
  await ask(await newLogin())
  const staff = await addStaff()
  expect((await staff.get('/slots')).body.items).toMatchObject([
    { state: 'held' },
  ])
  expect((await staff.get('/appointments')).body.items).toEqual([])
})

test('a slot is removed only when open, and its cancelled appointment stays', async () => {
  const { owner, slot, newLogin, ask } = await officeWithSlot()
  const asked = await ask(await newLogin())
  expect((await owner.delete(`/slots/${slot.id}`)).status).toBe(409)
  await decide(owner, asked, 'cancelled')
  expect((await owner.delete(`/slots/${slot.id}`)).status).toBe(204)
  expect((await owner.get('/appointments')).body.items).toMatchObject([
    { slot_id: null, starts_at: slot.starts_at },
  ])
})
