import { dayAt, periodOf } from '@portal/domain/days'
import { drop, slipOf } from '#/testing/returns'
import { ok, separationCases } from '#/testing/separation/cases'
import type { CallOptions } from '#/testing/separation/cases'

const today = dayAt(new Date())
const period = periodOf(today)
const asStaff: CallOptions = { as: 'staff' }
const withFile: CallOptions = { file: ['a.pdf', '%PDF-1.7'] }

export default separationCases({
  async seed({ staff, client }) {
    const [item] = await drop(
      staff,
      await slipOf(client, { period, filedAt: today }),
    )
    const cell = item!.return_id!
    await ok(
      staff.put(`/returns/${cell}`, { status: 'filed', filed_at: today }),
    )
    return { dropped: item!.id, cell }
  },
  routes: (id) => [
    'GET /returns/import',
    'GET /returns/import/count',
    [`GET /returns/import/${id.dropped}/file`, undefined, asStaff],
    ['POST /returns/import', {}, withFile],
    [
      `PUT /returns/import/${id.dropped}`,
      {
        client_id: id.client,
        type: 'vat',
        period,
        kind: 'slip',
        filed_at: today,
      },
      asStaff,
    ],
    ['POST /returns/import/track', { period }],
    ['POST /returns/import/discard', { ids: [id.dropped] }, asStaff],
    [
      'POST /returns/import/confirm',
      { items: [{ id: id.dropped, return_id: id.cell }] },
      asStaff,
    ],
    [`POST /returns/${id.cell}/files`, {}, withFile],
  ],
  tables: { dropped_files: 'user' },
})
