import { cellWriters } from './client-cells'
import type {
  ImportResult,
  ImportRow,
  ImportStatus,
} from '@portal/contract/client-import'
import type { Language } from '@portal/contract/phrase'
import type { ClientList } from './client-list.worker'
import type { PlannedRow } from './plan-import'

function describeRow(planned: PlannedRow, language: Language): ImportRow {
  const { status, listed } = planned
  const row = {
    row: listed.row,
    status,
    name: listed.name,
    number: listed.number,
  }
  if (planned.status === 'faulty')
    return { ...row, message: planned.fault[language] }
  const { name, kind, book_type } = planned.client
  const described = { ...row, name, kind, book_type }
  if (planned.status === 'new')
    return { ...described, defaulted: !listed.values.book_type }
  const changes = planned.fields.map((field) => ({
    field,
    from: cellWriters[field](planned.before, language) ?? '',
    to: cellWriters[field](planned.client, language) ?? '',
  }))
  return { ...described, client_id: planned.client.id, changes }
}

export function describePlan(
  plan: Array<PlannedRow>,
  { columns, unreadSheets }: ClientList,
  language: Language,
): ImportResult {
  const rows = plan.map((planned) => describeRow(planned, language))
  const count = (status: ImportStatus): number =>
    rows.filter((row) => row.status === status).length
  return {
    created: count('new'),
    updated: count('changed'),
    unchanged: count('unchanged'),
    errors: rows.flatMap(({ row, message }) =>
      message ? [{ row, message }] : [],
    ),
    columns,
    unread_sheets: unreadSheets,
    rows,
  }
}
