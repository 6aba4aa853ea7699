import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id } from '@portal/contract/fields'
import { periodOf } from '@portal/domain/days'
import { readCursor, toPage } from '#/db/paging'
import { isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientMatches } from '../clients/client-filter-sql'
import { statusOfClientAndTerm, termsTable, toCell } from './cell-sql'
import type { SQL } from 'drizzle-orm'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { MonthTotal, TableFilters } from '@portal/contract/return-table'
import type { Cell } from '@portal/contract/returns'
import type { Scope } from '#/db/scope'
import type { Term } from './office-calendar'

export type TableClient = {
  id: string
  name: string
  tax_id: string
  sort_key: string
}

const cursorKey = z.tuple([z.string().regex(/^[ -~]*$/), id])

function tableClients(
  { caller, today }: Scope,
  filters: TableFilters,
  terms: Array<Term>,
  after?: SQL,
): SQL {
  // Asked for by id, an archived client's history stays readable.
  const only = filters.client_id ?? caller.client_id
  const matching = only ? eq(clients.id, only) : clientMatches(filters)
  const ended = terms.filter((term) => term.period < periodOf(today))
  const lacksOne = sql`exists (
    select from ${termsTable(ended)}, ${statusOfClientAndTerm} where cell.tracked and cell.status = 'pending' offset 0)`
  return sql`
    select * from (select * from ${clients} where ${and(matching, after)}) c
    where ${filters.missing ? lacksOne : sql`true`}`
}

export async function pageTableClients(
  scope: Scope,
  filters: TableFilters,
  terms: Array<Term>,
  { cursor, limit }: PageQuery,
): Promise<Page<TableClient>> {
  const key = readCursor(cursor, cursorKey)
  const after =
    key && sql`(${clients.sort_key}, ${clients.id}) > (${key[0]}, ${key[1]})`
  const { rows } = await scope.db.execute<TableClient>(sql`
    select id, name, coalesce(tax_no, national_id) as tax_id, sort_key
    from (${tableClients(scope, filters, terms, after)}) matching
    order by sort_key, id limit ${limit + 1}`)
  return toPage(rows, limit, (row) => [row.sort_key, row.id])
}

/** Only what the table shows, since a page has hundreds of cells. By period. */
export async function readTableCells(
  { db }: Scope,
  clientIds: Array<string>,
  terms: Array<Term>,
): Promise<Array<Cell>> {
  const { rows } = await db.execute<Omit<Cell, 'id'>>(sql`
    select cell.client_id, cell.type, cell.period, cell.status,
      cell.filed_at, cell.amount, cell.pay_by, cell.due_date, cell.version
    from clients c, ${termsTable(terms)}, ${statusOfClientAndTerm}
    where ${isAnyId(sql`c.id`, clientIds)} and cell.tracked order by k.period collate "C"`)
  return rows.map(toCell)
}

export async function readTotals(
  scope: Scope,
  filters: TableFilters,
  terms: Array<Term>,
): Promise<Array<MonthTotal>> {
  const { rows } = await scope.db.execute<MonthTotal>(sql`
    select k.period,
      count(*) filter (where cell.status = 'filed')::int as filed,
      count(*) filter (where cell.status = 'pending')::int as pending,
      count(*) filter (where cell.status = 'pending' and cell.due_date < ${scope.today})::int as overdue
    from (${tableClients(scope, filters, terms)} offset 0) c, ${termsTable(terms)}, ${statusOfClientAndTerm}
    where cell.tracked and cell.status <> 'n_a'
    group by k.period order by k.period`)
  return rows
}
