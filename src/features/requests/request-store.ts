import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { collectingStages, stageOf } from '@portal/domain/collection'
import { clientNameOf } from '#/db/client-name-sql'
import { keyset } from '#/db/keyset'
import { found, isAmongIds, isOneOfFew, mayBeRare } from '#/db/queries'
import { lastReminders } from '#/db/schema/reminders'
import { documentRequests } from '#/db/schema/requests'
import { countTallied } from '#/db/tallies'
import { clientIsNamed } from '../clients/client-filter-sql'
import { fewNamed } from '../clients/client-search-store'
import { COUNTS_AS_SENT, isOverdue } from './papers-sql'
import type { SQL } from 'drizzle-orm'
import type { RequestStatus } from '@portal/contract/enums'
import type { Page } from '@portal/contract/paging'
import type { DocumentRequest, RequestFilter } from '@portal/contract/requests'
import type { RequestState } from '@portal/domain/collection'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

const r = alias(documentRequests, 'r')
const { reopened: _, ...shownColumns } = getTableColumns(r)

const newestFirst = keyset(r, ['created_at', 'id'], 'desc')

/** By stage where that is the same, since the stage is what the index holds. */
const stageOfStatus: Partial<Record<RequestStatus, 'waiting' | 'cancelled'>> = {
  open: 'waiting',
  cancelled: 'cancelled',
}

function stageAsked({ state, status }: RequestFilter): string | undefined {
  if (state) return stageOf(state)
  return status && stageOfStatus[status]
}

function hasStatus(status: RequestStatus): SQL {
  const stage = stageOfStatus[status]
  return stage ? eq(r.stage, stage) : eq(r.status, status)
}

function inState(state: RequestState, today: Day): SQL | undefined {
  if (state === 'overdue') return isOverdue(today)
  return and(
    eq(r.stage, state),
    state === 'waiting' ? sql`${isOverdue(today)} is not true` : undefined,
  )
}

function matching(scope: Scope, filter: RequestFilter): SQL | undefined {
  const { status, state, collecting, batch_id, category, period } = filter
  const ownClient = scope.caller.client_id
  return and(
    ownClient ? eq(r.client_id, ownClient) : undefined,
    filter.client_id ? eq(r.client_id, filter.client_id) : undefined,
    batch_id ? eq(r.batch_id, batch_id) : undefined,
    category && eq(r.category, category),
    period ? eq(r.period, period) : undefined,
    status && hasStatus(status),
    state && inState(state, scope.today),
    collecting === undefined
      ? undefined
      : eq(inArray(r.stage, collectingStages).inlineParams(), collecting),
  )
}

/** So many clients' requests are gathered. With more, the newest requests soon fill a page. */
const MOST_GATHERED = 40

async function ofClientsNamed(scope: Scope, q: string): Promise<SQL> {
  const ids = await fewNamed(scope, q)
  if (!ids)
    return sql`exists (select from clients where clients.id = r.client_id and ${clientIsNamed(q)} offset 0)`
  return ids.length <= MOST_GATHERED
    ? isOneOfFew(r.client_id, ids)
    : isAmongIds(r.client_id, ids)
}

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
  const { client_id, batch_id, period, q } = filter
  const narrowed =
    scope.caller.client_id ?? client_id ?? batch_id ?? period ?? q
  const stage = narrowed ? undefined : stageAsked(filter)
  const where = and(
    matching(scope, filter),
    q ? await ofClientsNamed(scope, q) : undefined,
    stage ? mayBeRare(r.stage, stage) : undefined,
    filter.category && !narrowed
      ? mayBeRare(r.category, filter.category)
      : undefined,
    newestFirst.after(filter.cursor),
  )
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
