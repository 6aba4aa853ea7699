import { dayAt, periodOf, shiftDay, yearOf } from '@portal/domain/days'
import { formOf } from '#/testing/http-caller'
import { cellOf, slipOf } from '#/testing/returns'
import { ok, separationCases } from '#/testing/separation/cases'

const today = dayAt(new Date())
const period = periodOf(today)
const filed = { status: 'filed', filed_at: today }
const extension = { type: 'vat', period, due_date: shiftDay(today, 90) }
const table = `type=vat&year=${yearOf(period)}`

export default separationCases({
  async seed({ owner, staff, client, mark }) {
    const cell = await cellOf(owner, client, period)
    await ok(owner.put(`/returns/${cell.id}`, filed))
    const slip = await slipOf(client, { period, filedAt: today })
    await ok(owner.post(`/returns/${cell.id}/files`, formOf({}, slip)))
    const { files } = await ok(owner.get(`/returns/${cell.id}`))
    const other = await cellOf(owner, client, period, 'withholding')
    const change = await ok(staff.put(`/returns/${other.id}`, filed))
    const extended = await ok(
      owner.post('/return-extensions', {
        ...extension,
        note: mark,
        client_ids: [client.id],
      }),
    )
    return {
      cell: cell.id,
      file: files[0].document_id,
      change: change.change_id,
      extension: extended.id,
    }
  },
  routes: (id) => [
    `GET /returns?${table}&client_id=${id.client}&staff_id=${id.staff}`,
    `GET /returns?${table}`,
    `GET /returns/totals?${table}&client_id=${id.client}&staff_id=${id.staff}`,
    `GET /returns/totals?${table}`,
    `GET /returns/export?${table}&client_id=${id.client}&staff_id=${id.staff}`,
    `GET /returns/export?${table}`,
    `GET /returns/worklist?show=filed&month=${periodOf(extension.due_date)}`,
    `GET /returns/worklist?staff_id=${id.staff}`,
    'GET /returns/outlook',
    `GET /returns/${id.cell}`,
    `GET /clients/${id.client}/returns`,
    `GET /clients/${id.client}/obligations`,
    'GET /return-extensions',
    [`PUT /returns/${id.cell}`, { status: 'pending' }],
    ['POST /returns/mark', { status: 'n_a', cells: [{ id: id.cell }] }],
    [`POST /returns/changes/${id.change}/undo`, {}, { as: 'staff' }],
    `DELETE /returns/${id.cell}/files/${id.file}`,
    [`PUT /clients/${id.client}/obligations`, { items: [] }],
    ['POST /return-extensions', { ...extension, client_ids: [id.client] }],
    `DELETE /return-extensions/${id.extension}`,
  ],
  tables: {
    returns: 'client',
    return_obligations: 'client',
    pending_spans: 'client',
    return_files: 'client',
    return_changes: 'staff',
    return_extensions: 'client',
    return_extension_clients: 'client',
  },
})
