import { and, eq, inArray, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { collectingStages, stageOf } from '@portal/domain/collection'
import { keyset } from '#/db/keyset'
import {
  FEW_ROWS,
  arrayOf,
  isAmongIds,
  isOneOfFew,
  mayBeRare,
} from '#/db/queries'
import { documentRequests } from '#/db/schema/requests'
import { clientIsNamed } from '../clients/client-filter-sql'
import { fewNamed } from '../clients/client-search-store'
import { isOverdue } from './papers-sql'
import type { SQL } from 'drizzle-orm'
import type { RequestStatus } from '@portal/contract/enums'
import type { RequestFilter } from '@portal/contract/requests'
import type { RequestState } from '@portal/domain/collection'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

export const r = alias(documentRequests, 'r')

export const newestFirst = keyset(r, ['created_at', 'id'], 'desc')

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
const MOST_GATHERED = 75

/**
 * Changes no result. Any requests that fill a page show how old its last row can be,
 * and each client's latest periods give a close limit. Older ones then stay in the index.
 */
function isRecentAmong(
  scope: Scope,
  filter: RequestFilter,
  ids: Array<string>,
): SQL {
  const listed = and(
    sql`r.client_id = named.id and r.period is not null`,
    matching(scope, filter),
    newestFirst.after(filter.cursor),
  )
  // Under row security, only a plain value may be tested in the index.
  return sql`${r.created_at} >= (select coalesce((
    select latest.created_at from unnest(${arrayOf(ids, 'uuid')}) named (id), lateral (
      select r.created_at from document_requests r where ${listed}
      order by r.period desc limit ${Math.ceil(filter.limit / ids.length) + 1}) latest
    order by 1 desc offset ${filter.limit} limit 1), '-infinity'))`
}

async function ofClientsNamed(
  scope: Scope,
  filter: RequestFilter,
): Promise<SQL | undefined> {
  const ids = await fewNamed(scope, filter.q)
  if (!ids)
    return sql`exists (select from clients where clients.id = r.client_id and ${clientIsNamed(filter.q)} offset 0)`
  if (ids.length > MOST_GATHERED) return isAmongIds(r.client_id, ids)
  const gathered = sql`${FEW_ROWS} ${isOneOfFew(r.client_id, ids)}`
  if (ids.length === 0 || filter.period || filter.batch_id) return gathered
  return and(
    gathered,
    // As a literal, so that the index of waiting requests is used.
    stageAsked(filter) === 'waiting'
      ? sql`r.stage = 'waiting'`
      : isRecentAmong(scope, filter, ids),
  )
}

/** Which rows of `r` the filter lists, from its cursor on. */
export async function isListed(
  scope: Scope,
  filter: RequestFilter,
): Promise<SQL | undefined> {
  const { client_id, batch_id, period, q } = filter
  const narrowed =
    scope.caller.client_id ?? client_id ?? batch_id ?? period ?? q
  const stage = narrowed ? undefined : stageAsked(filter)
  return and(
    matching(scope, filter),
    q ? await ofClientsNamed(scope, filter) : undefined,
    stage ? mayBeRare(r.stage, stage) : undefined,
    filter.category && !narrowed
      ? mayBeRare(r.category, filter.category)
      : undefined,
    newestFirst.after(filter.cursor),
  )
}
