import { ok, separationCases } from '#/testing/separation/cases'

const line = { number: 'A-1', date: '2027-01-02', net: '100.00', vat_rate: 20 }

export default separationCases({
  async seed({ owner, client, mark }) {
    const lines = [{ ...line, counterparty: mark }]
    const { items } = await ok(
      owner.post('/invoices', { client_id: client.id, lines }),
    )
    return { invoice: items[0].id }
  },
  routes: (id) => [
    `GET /invoices?client_id=${id.client}`,
    `GET /invoices/export?client_id=${id.client}`,
    ['POST /invoices', { client_id: id.client, lines: [line] }],
    [`PUT /invoices/${id.invoice}`, line],
    `DELETE /invoices/${id.invoice}`,
  ],
  tables: { invoices: 'staff' },
})
