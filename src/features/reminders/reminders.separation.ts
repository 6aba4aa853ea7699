import { ok, separationCases } from '#/testing/separation/cases'

const schedule = { automatic: true, days_before: [2], repeat_days: 7 }

export default separationCases({
  async seed({ owner, client }) {
    const client_ids = [client.id]
    const { batch_id } = await ok(
      owner.post('/requests', { client_ids, category: 'other' }),
    )
    await ok(owner.post('/reminders', { client_ids }))
    await ok(owner.put('/reminder-schedule', schedule))
    return { batch: batch_id }
  },
  routes: (id) => [
    ['POST /reminders', { client_ids: [id.client], batch_id: id.batch }],
    `GET /clients/${id.client}/reminder-message`,
    `POST /clients/${id.client}/reminder-message/shared`,
    'GET /reminder-schedule',
    ['PUT /reminder-schedule', schedule],
  ],
  tables: { last_reminders: 'client', reminder_schedules: 'all staff' },
})
