import { periodsOfYear } from '@portal/domain/return-periods'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { groupBy } from './group-by'
import { loadOfficeCalendar } from './office-calendar'
import { pageTableClients, readTableCells, readTotals } from './table-store'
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
  const { items, next_cursor } = await pageTableClients(
    scope,
    query,
    terms,
    query,
  )
  const cells = await readTableCells(
    scope,
    items.map((client) => client.id),
    terms,
  )
  const cellsOf = groupBy(cells, (cell) => cell.client_id)
  return {
    items: items.map(({ id, name, tax_id }) => ({
      client_id: id,
      client_name: name,
      tax_id,
      cells: cellsOf.get(id) ?? [],
    })),
    next_cursor,
  }
}

export async function totalTable(
  scope: Scope,
  filters: TableFilters,
): Promise<{ items: Array<MonthTotal> }> {
  return {
    items: await readTotals(scope, filters, await columnsOf(scope, filters)),
  }
}

/** A page to a transaction, so that a large export never holds the database for long. */
export async function readWholeTable(
  inScope: InScope,
  filters: TableFilters,
): Promise<Array<NumberedRow>> {
  const rows: Array<NumberedRow> = []
  let cursor: string | undefined
  do {
    const page = await inScope((scope) =>
      listTable(scope, { ...filters, limit: EXPORT_PAGE, cursor }),
    )
    rows.push(...page.items)
    cursor = page.next_cursor ?? undefined
  } while (cursor)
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
