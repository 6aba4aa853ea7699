import { ok, separationCases } from '#/testing/separation/cases'

export default separationCases({
  async seed({ owner, client, mark }) {
    const { batch_id, items } = await ok(
      owner.post('/requests', {
        client_ids: [client.id],
        categories: ['receipt', 'bank_slip'],
        period: '2026-12',
        note: mark,
      }),
    )
    return { batch: batch_id, request: items[0].id }
  },
  routes: (id) => [
    ['POST /requests', { client_ids: [id.client], category: 'other' }],
    `GET /requests?client_id=${id.client}&batch_id=${id.batch}`,
    `GET /requests/${id.request}`,
    [`PUT /requests/${id.request}/answer`, { answer: 'nothing' }],
    [`PATCH /requests/${id.request}`, { status: 'open' }],
    'GET /request-batches',
    `GET /request-batches/${id.batch}`,
    [`PUT /request-batches/${id.batch}/due-date`, { due_date: '2027-02-01' }],
    `POST /request-batches/${id.batch}/cancel`,
  ],
  tables: { document_requests: 'client', request_batches: 'staff' },
})
