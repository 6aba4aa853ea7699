import { and, sql } from 'drizzle-orm'
import { toPage } from '#/db/paging'
import { prepared } from '#/db/prepared'
import { clients } from '#/db/schema/clients'
import { conditions } from './client-filter-sql'
import { inTurkishOrder, summaryColumns } from './client-store'
import { isOnPage, isPastCursor, pageValues } from './name-page-sql'
import type { ClientFilter, ClientSummary } from '@portal/contract/clients'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'
import type { PageValues } from './name-page-sql'

/** A word that takes more rows than this for each find is looked up in the index. */
const STEPS_A_FIND = 15

type PageRow = ClientSummary & { sort_key: string }
type PageStatement = ReturnType<typeof prepared<Array<PageRow>>>

/** One for each combination of filters, so that each has its own plan. */
const pageStatements = new Map<string, PageStatement>()

function pageStatement(values: PageValues): PageStatement {
  const combination = Object.keys(values).join()
  const statement =
    pageStatements.get(combination) ??
    prepared((db) =>
      db
        .select({ ...summaryColumns, sort_key: clients.sort_key })
        .from(clients)
        .where(isOnPage(values, sql.placeholder))
        .orderBy(...inTurkishOrder)
        .limit(sql.placeholder('rows')),
    )
  pageStatements.set(combination, statement)
  return statement
}

/** A search of the next rows alone. It spares a common word the index, which reads every match. */
const selectNearby = prepared((db) =>
  db
    .select({ ...summaryColumns, sort_key: clients.sort_key })
    .from(
      // Under the table's own name, which the columns and conditions use.
      db
        .select()
        .from(clients)
        .where(
          and(
            conditions.archived(sql.placeholder('archived')),
            isPastCursor(sql.placeholder),
          ),
        )
        .orderBy(...inTurkishOrder)
        .limit(sql.placeholder('steps'))
        .as('clients'),
    )
    .where(conditions.patterns(sql.placeholder('patterns')))
    .orderBy(...inTurkishOrder)
    .limit(sql.placeholder('rows')),
)

export async function pageClients(
  scope: Scope,
  query: ClientFilter & PageQuery,
): Promise<Page<ClientSummary>> {
  const values = pageValues(query)
  // A staff member's next rows lie among everyone else's, which costs more than the index.
  const nearby =
    values.parts && scope.caller.role === 'owner'
      ? await selectNearby(scope, {
          ...values,
          steps: STEPS_A_FIND * query.limit,
        })
      : []
  const rows =
    nearby.length > query.limit
      ? nearby
      : await pageStatement(values)(scope, values)
  return toPage(rows, query.limit, (row) => [row.sort_key, row.id])
}
