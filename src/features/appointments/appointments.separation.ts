import { ok, separationCases } from '#/testing/separation/cases'

let slotCount = 0

function freeTime(): object {
  const starts_at = new Date(Date.UTC(2099, 0, ++slotCount)).toISOString()
  return { starts_at, minutes: 30 }
}

export default separationCases({
  async seed({ owner, login, mark }) {
    const newSlot = async (): Promise<string> =>
      (await ok(owner.post('/slots', freeTime()))).id
    const asked = await ok(
      login.post('/appointments', { slot_id: await newSlot(), note: mark }),
    )
    return {
      appointment: asked.id,
      wanted: await newSlot(),
      spare: await newSlot(),
    }
  },
  officeWide: ['wanted', 'spare'],
  routes: ({ appointment, wanted, spare, client }) => [
    ['GET /slots', undefined, { shared: true }],
    ['POST /slots', freeTime()],
    `DELETE /slots/${spare}`,
    'GET /appointments',
    `GET /appointments?client_id=${client}`,
    ['POST /appointments', { slot_id: wanted }],
    [`PATCH /appointments/${appointment}`, { status: 'cancelled' }],
  ],
  tables: { slots: 'everyone', appointments: 'client' },
})
