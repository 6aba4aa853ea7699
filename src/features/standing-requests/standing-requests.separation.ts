import { ok, separationCases } from '#/testing/separation/cases'

const rule = { categories: ['certificate'], send_day: 1, due_day: 10 }

export default separationCases({
  async seed({ staff, client, mark }) {
    const { id } = await ok(
      staff.post('/standing-requests', {
        ...rule,
        client_ids: [client.id],
        note: mark,
      }),
    )
    return { standing: id }
  },
  routes: (id) => [
    'GET /standing-requests',
    `GET /standing-requests/${id.standing}`,
    ['POST /standing-requests', { ...rule, client_ids: [id.client] }],
    [
      `PUT /standing-requests/${id.standing}`,
      { ...rule, client_ids: [id.client] },
    ],
    `DELETE /standing-requests/${id.standing}`,
  ],
  tables: { standing_requests: 'staff', standing_clients: 'staff' },
})
