import { and, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, text } from '@portal/contract/fields'
import { missingStates } from '@portal/domain/collection'
import { readCursor, toPage } from '#/db/paging'
import { arrayOf, isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { lastReminders } from '#/db/schema/reminders'
import { clientMatches } from '../clients/client-filter-sql'
import { COUNTS_AS_SENT, leastState, stateRank } from '../requests/papers-sql'
import type { SQL } from 'drizzle-orm'
import type {
  BoardCell,
  BoardQuery,
  BoardRow,
  BoardScope,
} from '@portal/contract/board'
import type { Page } from '@portal/contract/paging'
import type { CollectionState } from '@portal/domain/collection'
import type { Day, Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

type Cell<TKey extends keyof BoardCell> = Pick<BoardCell, 'category' | TKey> & {
  client_id: string
}

const cursorKey = z.tuple([text(1000), id])

/** Looked up for each row of `clients`, so that no estimate can turn it into a scan for each. */
function clientState(
  { period, category }: BoardScope,
  today: Day,
): SQL<CollectionState> {
  return sql`(select ${leastState(today)} from document_requests r
    where r.client_id = ${clients}.id and r.period = ${period} ${category ? sql`and r.category = ${category}` : sql``})`
}

export async function pageClients(
  { db, today }: Scope,
  query: BoardQuery,
): Promise<Page<Omit<BoardRow, 'cells'>>> {
  const { q, staff_id, state: wanted, limit } = query
  const after = readCursor(query.cursor, cursorKey)
  const state = clientState(query, today)
  const rows = await db
    .select({
      client_id: clients.id,
      client_name: clients.name,
      sort_key: clients.sort_key,
      state,
      last_reminded_at:
        sql`(select l.reminded_at from ${lastReminders} l where l.client_id = ${clients}.id)`.mapWith(
          lastReminders.reminded_at,
        ),
    })
    .from(clients)
    .where(
      and(
        clientMatches({ q, staff_id }),
        wanted &&
          sql`${state} = any(${arrayOf(wanted === 'missing' ? missingStates : [wanted], 'text')})`,
        after &&
          sql`(${clients.sort_key}, ${clients.id}) > (${after[0]}, ${after[1]})`,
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

export async function countClientsByState(
  { db, today }: Scope,
  query: BoardScope,
): Promise<Array<{ state: CollectionState; count: number }>> {
  const { rows } = await db.execute<{ state: CollectionState; count: number }>(
    sql`
    select ${clientState(query, today)} as state, count(*)::int as count from clients
    where ${clientMatches({ q: query.q, staff_id: query.staff_id })}
    group by 1`,
  )
  return rows
}

type CategoryTotal = Pick<BoardCell, 'category'> & {
  asked: number
  complete: number
}

export async function countByCategory(
  { db, today }: Scope,
  { period, q, staff_id }: BoardScope,
): Promise<Array<CategoryTotal>> {
  const { rows } = await db.execute<CategoryTotal>(sql`
    select category, count(*)::int as asked,
      count(*) filter (where state <> all(${arrayOf(missingStates, 'text')}))::int as complete
    from clients cross join lateral (
      select r.category, ${leastState(today)} as state from document_requests r
      where r.client_id = clients.id and r.period = ${period} and r.stage <> 'cancelled'
      group by r.category) cells
    where ${clientMatches({ q, staff_id })}
    group by category`)
  return rows
}
