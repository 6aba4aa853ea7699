import { periodsOfYear } from '@portal/domain/return-periods'
import { everyItem } from '#/db/paging'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { loadOfficeCalendar } from './office-calendar'
import { trackedCellsOf } from './stored-cell'
import { countTable, pageTableClients } from './table-store'
import type { Page, PageQuery } from '@portal/contract/paging'
import type {
  MonthTotal,
  TableFilters,
  TableRow,
} from '@portal/contract/return-table'
import type { InScope, Scope } from '#/db/scope'
import type { Term } from './office-calendar'

export type NumberedRow = TableRow & { tax_id: string }

const EXPORT_PAGE = 200

async function columnsOf(
  scope: Scope,
  filters: TableFilters,
): Promise<Array<Term>> {
  if (filters.client_id) await requireClients(scope, [filters.client_id])
  const { termOf } = await loadOfficeCalendar(scope)
  return periodsOfYear(filters.year).map((period) =>
    termOf(filters.type, period),
  )
}

export async function listTable(
  scope: Scope,
  query: TableFilters & PageQuery,
): Promise<Page<NumberedRow>> {
  const terms = await columnsOf(scope, query)
  const { items, next_cursor } = await pageTableClients(scope, query, terms)
  return {
    items: items.map((client) => ({
      client_id: client.id,
      client_name: client.name,
      tax_id: client.tax_id,
      cells: trackedCellsOf(client, terms),
    })),
    next_cursor,
  }
}

export async function totalTable(
  scope: Scope,
  filters: TableFilters,
): Promise<{ items: Array<MonthTotal> }> {
  const { today } = scope
  const terms = await columnsOf(scope, filters)
  const tallies = await countTable(scope, filters, terms)
  const totals = terms.map((term) => {
    const total = { period: term.period, filed: 0, pending: 0, overdue: 0 }
    for (const tally of tallies.filter((each) => each.term === term)) {
      total.filed += tally.filed
      total.pending += tally.pending
      if (tally.day < today) total.overdue += tally.pending
    }
    return total
  })
  return { items: totals.filter(({ filed, pending }) => filed + pending > 0) }
}

/** A page to a transaction, so that a large export never holds the database for long. */
export async function readWholeTable(
  inScope: InScope,
  filters: TableFilters,
): Promise<Array<NumberedRow>> {
  const rows: Array<NumberedRow> = []
  const table = everyItem((cursor) =>
    inScope((scope) =>
      listTable(scope, { ...filters, limit: EXPORT_PAGE, cursor }),
    ),
  )
  for await (const row of table) rows.push(row)
  const { type, year, client_id } = filters
  await inScope((scope) =>
    audit(
      scope,
      'export',
      'return',
      { client_id },
      { type, year, rows: rows.length },
    ),
  )
  return rows
}
