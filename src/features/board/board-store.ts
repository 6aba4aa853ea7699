import { and, sql } from 'drizzle-orm'
import { categories } from '@portal/contract/enums'
import {
  collectingStages,
  missingStates,
  stageOf,
} from '@portal/domain/collection'
import { toPage } from '#/db/paging'
import { arrayOf, isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { lastReminders } from '#/db/schema/reminders'
import { clientMatches } from '../clients/client-filter-sql'
import { isOnPage, pageValues } from '../clients/name-page-sql'
import { COUNTS_AS_SENT, leastState, stateRank } from '../requests/papers-sql'
import { fewClientsAt } from '../requests/stage-store'
import { fewUnasked } from './asked-spans-store'
import type { SQL } from 'drizzle-orm'
import type {
  BoardCell,
  BoardQuery,
  BoardRow,
  BoardScope,
} from '@portal/contract/board'
import type { Category } from '@portal/contract/enums'
import type { Page } from '@portal/contract/paging'
import type { CollectionState } from '@portal/domain/collection'
import type { Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

type Cell<TKey extends keyof BoardCell> = Pick<BoardCell, 'category' | TKey> & {
  client_id: string
}

async function isInState(
  scope: Scope,
  { state, period, category }: BoardQuery,
): Promise<SQL | undefined> {
  if (!state) return undefined
  const requests = sql`document_requests r where r.period = ${period} ${category ? sql`and r.category = ${category}` : sql``}`
  const states = state === 'missing' ? missingStates : [state]
  // Naming the clients who can be in the state, where they are few, changes no result.
  const ids =
    state === 'not_asked'
      ? await fewUnasked(scope, period, category)
      : await fewClientsAt(
          scope,
          state === 'missing' ? collectingStages : [stageOf(state)],
          [period],
        )
  return and(
    sql`(select ${leastState(scope.today)} from ${requests} and r.client_id = ${clients}.id) = any(${arrayOf(states, 'text')})`,
    ids && isAnyId(clients.id, ids),
  )
}

export async function pageClients(
  scope: Scope,
  query: BoardQuery,
): Promise<Page<Omit<BoardRow, 'cells' | 'state'>>> {
  const { q, staff_id, state, cursor, limit } = query
  const rows = await scope.db
    .select({
      client_id: clients.id,
      client_name: clients.name,
      sort_key: clients.sort_key,
      last_reminded_at:
        sql`(select l.reminded_at from ${lastReminders} l where l.client_id = ${clients}.id)`.mapWith(
          lastReminders.reminded_at,
        ),
    })
    .from(clients)
    .where(
      and(
        isOnPage(pageValues({ q, staff_id, cursor, limit }, Boolean(state))),
        await isInState(scope, query),
      ),
    )
    .orderBy(clients.sort_key, clients.id)
    .limit(limit + 1)
  return toPage(rows, limit, (row) => [row.sort_key, row.client_id])
}

export async function askedCells(
  { db, today }: Scope,
  period: Period,
  clientIds: Array<string>,
): Promise<Array<Cell<'state' | 'request_id'>>> {
  const { rows } = await db.execute<Cell<'state' | 'request_id'>>(sql`
    select r.client_id, r.category, ${leastState(today)} as state,
      (array_agg(r.id order by ${stateRank(today)}, r.created_at))[1] as request_id
    from document_requests r
    where ${isAnyId(sql`r.client_id`, clientIds)} and r.period = ${period} and r.stage <> 'cancelled'
    group by r.client_id, r.category`)
  return rows
}

export async function fileCounts(
  { db }: Scope,
  period: Period,
  clientIds: Array<string>,
): Promise<Array<Cell<'file_count'>>> {
  const { rows } = await db.execute<Cell<'file_count'>>(sql`
    select wanted.client_id, sent.*
    from unnest(${arrayOf(clientIds, 'uuid')}) as wanted (client_id)
    cross join lateral (
      select d.category, count(*)::int as file_count from documents d
      where d.client_id = wanted.client_id and d.period = ${period} and d.origin <> 'return' and ${COUNTS_AS_SENT}
      group by d.category) sent`)
  return rows
}

export type Standing = Record<Category, CollectionState> & { clients: number }

/** How many clients have each combination of states. One lookup a client, whatever the planner's estimates. */
export async function countStandings(
  { db, today }: Scope,
  { period, q, staff_id }: BoardScope,
): Promise<Array<Standing>> {
  const states = categories.map(
    (name) =>
      sql`${leastState(today, sql.raw(`r.category = '${name}'`))} as ${sql.identifier(name)}`,
  )
  const { rows } = await db.execute<Standing>(sql`
    select cells.*, count(*)::int as clients
    from clients cross join lateral (
      select ${sql.join(states, sql`, `)} from document_requests r
      where r.client_id = clients.id and r.period = ${period}) cells
    where ${clientMatches({ q, staff_id })}
    group by ${sql.raw(categories.map((name) => `cells.${name}`).join())}`)
  return rows
}
