import { makeTaxNo } from '@portal/domain/tax-numbers'
import { ok, separationCases } from '#/testing/separation/cases'

export default separationCases({
  async seed({ owner, client, mark }) {
    await ok(
      owner.patch(`/clients/${client.id}`, {
        tax_office: mark,
        notes: mark,
        officers: [{ full_name: mark, role: 'partner' }],
      }),
    )
    return {}
  },
  routes: (id) => [
    `GET /clients?staff_id=${id.staff}`,
    `GET /clients/ids?staff_id=${id.staff}`,
    `GET /clients/count?staff_id=${id.staff}`,
    `GET /clients/export?format=csv&staff_id=${id.staff}`,
    'GET /clients?q=mark',
    'GET /clients/tax-offices',
    'GET /clients/import/template',
    `GET /clients/${id.client}`,
    [`PATCH /clients/${id.client}`, { phone: '0212 000 00 00' }],
    ['POST /clients', { name: 'Yeni', tax_no: makeTaxNo(1) }],
    [
      'POST /clients/import',
      {},
      { file: ['liste.csv', `Ünvan;Vergi No\nYeni;${makeTaxNo(2)}`] },
    ],
  ],
  tables: {
    clients: 'client',
    client_officers: 'client',
    client_notes: 'staff',
  },
})
