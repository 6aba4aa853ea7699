import { and, eq, sql } from 'drizzle-orm'
import { periodOf } from '@portal/domain/days'
import { longestMonths } from '@portal/domain/return-cells'
import { MONTHS_IN } from '@portal/domain/return-periods'
import { toPage } from '#/db/paging'
import { isAmong } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientMatches } from '../clients/client-filter-sql'
import {
  isOnPage,
  isPastCursor,
  pageValues,
  paramsOf,
} from '../clients/name-page-sql'
import { recordColumns } from './cell-store'
import { countOnDays } from './count-store'
import { someSpanHasBegun } from './due-day-sql'
import { dueDaysOf } from './office-calendar'
import type { SQL } from 'drizzle-orm'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { TableFilters } from '@portal/contract/return-table'
import type { TaxType } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'
import type { Tally } from './count-store'
import type { Term } from './office-calendar'
import type { ClientRecord } from './stored-cell'

/** The clients with a pending cell among these terms, which follow each other. */
function pendingInAny(type: TaxType, terms: Array<Term>): SQL {
  const periods = terms.map(({ period }) => period)
  const overlaps = (some: typeof periods): SQL =>
    sql`last_period >= ${some[0] ?? null} and first_period <= ${some.at(-1) ?? null}`
  const eachLength = Object.values(MONTHS_IN).map((months) => {
    const ends = periods.filter((each) => longestMonths(type, each) >= months)
    return sql`months = ${months} and ${overlaps(ends)}`
  })
  return sql`
    select client_id from pending_spans
    where type = ${type} and ${overlaps(periods)} and (by_hand or ${sql.join(eachLength, sql` or `)})`
}

/** Asked for by id, an archived client's history stays readable. */
function isTheOneAsked(
  { caller }: Scope,
  filters: TableFilters,
): SQL | undefined {
  const only = filters.client_id ?? caller.client_id
  return only ? eq(clients.id, only) : undefined
}

function isMissing(
  { today }: Scope,
  filters: TableFilters,
  terms: Array<Term>,
): SQL {
  if (!filters.missing) return sql`true`
  const ended = terms.filter((term) => term.period < periodOf(today))
  const begun = someSpanHasBegun(filters.type, ended.at(-1)?.period ?? null)
  return sql`${begun} and ${isAmong(clients.id, pendingInAny(filters.type, ended))}`
}

export async function pageTableClients(
  scope: Scope,
  query: TableFilters & PageQuery,
  terms: Array<Term>,
): Promise<Page<ClientRecord>> {
  const values = pageValues(query, query.missing)
  const asked = isTheOneAsked(scope, query)
  const where = and(
    asked ? and(asked, isPastCursor(paramsOf(values))) : isOnPage(values),
    isMissing(scope, query, terms),
  )
  const { rows } = await scope.db.execute<ClientRecord>(sql`
    select ${recordColumns(terms)} from (
      select * from ${clients} where ${where}
      order by sort_key, id limit ${query.limit + 1}) c
    order by sort_key, id`)
  return toPage(rows, query.limit, (row) => [row.sort_key, row.id])
}

export function countTable(
  scope: Scope,
  filters: TableFilters,
  terms: Array<Term>,
): Promise<Array<Tally>> {
  const matching = isTheOneAsked(scope, filters) ?? clientMatches(filters)
  return countOnDays(
    scope,
    dueDaysOf(terms),
    sql`${matching} and ${isMissing(scope, filters, terms)}`,
  )
}
