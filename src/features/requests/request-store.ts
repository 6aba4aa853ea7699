import { eq, getTableColumns, sql } from 'drizzle-orm'
import { clientNameOf } from '#/db/client-name-sql'
import { found } from '#/db/queries'
import { lastReminders } from '#/db/schema/reminders'
import { countTallied } from '#/db/tallies'
import { COUNTS_AS_SENT, isOverdue } from './papers-sql'
import { isListed, newestFirst, r } from './request-filter-sql'
import type { SQL } from 'drizzle-orm'
import type { Page } from '@portal/contract/paging'
import type { DocumentRequest, RequestFilter } from '@portal/contract/requests'
import type { Scope } from '#/db/scope'

const { reopened: _, ...shownColumns } = getTableColumns(r)

function selectRequests(
  { db, today }: Scope,
  where: SQL | undefined,
  limit: number,
): Promise<Array<DocumentRequest>> {
  return db
    .select({
      ...shownColumns,
      client_name: clientNameOf('r'),
      overdue: sql<boolean>`${isOverdue(today)} is true`,
      file_count: sql<number>`(select count(*)::int from documents d where d.request_id = r.id and ${COUNTS_AS_SENT})`,
      last_reminded_at: sql`(select l.reminded_at from ${lastReminders} l
        where l.client_id = r.client_id and l.reminded_at >= r.created_at)`.mapWith(
        lastReminders.reminded_at,
      ),
    })
    .from(r)
    .where(where)
    .orderBy(...newestFirst.by)
    .limit(limit)
}

export async function pageRequests(
  scope: Scope,
  filter: RequestFilter,
): Promise<Page<DocumentRequest>> {
  const where = await isListed(scope, filter)
  const rows = await selectRequests(scope, where, filter.limit + 1)
  return newestFirst.page(rows, filter.limit)
}

export async function readRequest(
  scope: Scope,
  requestId: string,
): Promise<DocumentRequest> {
  return found(await selectRequests(scope, eq(r.id, requestId), 1))
}

export function countWaiting(scope: Scope): Promise<number> {
  return countTallied(scope, 'requests', sql`detail ->> 'stage' = 'waiting'`)
}
