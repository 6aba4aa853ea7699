import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm'
import { keyset } from '#/db/keyset'
import { arrayOf, found } from '#/db/queries'
import {
  standingRequests as standing,
  standingClients,
} from '#/db/schema/requests'
import type { SQL } from 'drizzle-orm'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { StandingRequest } from '@portal/contract/standing-requests'
import type { Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { Ask } from '../requests/batch-service'

export type StandingRow = typeof standing.$inferSelect
type NewStanding = typeof standing.$inferInsert

const order = keyset(standing, ['created_at', 'id'])

function selectStanding(
  { db }: Scope,
  where: SQL | undefined,
  limit: number,
): Promise<Array<StandingRequest>> {
  return db
    .select({
      ...getTableColumns(standing),
      client_ids: sql<
        Array<string>
      >`array(select client_id::text from standing_clients where standing_id = ${standing}.id)`,
    })
    .from(standing)
    .where(where)
    .orderBy(...order.by)
    .limit(limit)
}

export async function pageStanding(
  scope: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<StandingRequest>> {
  const rows = await selectStanding(scope, order.after(cursor), limit + 1)
  return order.page(rows, limit)
}

export async function readStanding(
  scope: Scope,
  standingId: string,
): Promise<StandingRequest> {
  return found(await selectStanding(scope, eq(standing.id, standingId), 1))
}

export async function lockStanding(
  { db }: Scope,
  standingId: string,
): Promise<StandingRow> {
  return found(
    await db
      .select()
      .from(standing)
      .where(eq(standing.id, standingId))
      .for('update'),
  )
}

/** A second server waits for the lock, and then finds nothing due. */
export function lockDue({ db, today }: Scope): Promise<Array<StandingRow>> {
  return db
    .select()
    .from(standing)
    .where(and(eq(standing.active, true), lte(standing.next_send_on, today)))
    .orderBy(standing.created_at, standing.id)
    .for('update')
}

export async function insertStanding(
  { db }: Scope,
  values: NewStanding,
): Promise<StandingRow> {
  return found(await db.insert(standing).values(values).returning())
}

export async function changeStanding(
  { db }: Scope,
  standingId: string,
  change: Partial<NewStanding>,
): Promise<void> {
  await db.update(standing).set(change).where(eq(standing.id, standingId))
}

export async function removeStanding(
  { db }: Scope,
  standingId: string,
): Promise<void> {
  await db.delete(standing).where(eq(standing.id, standingId))
}

export async function replaceClients(
  { db }: Scope,
  standingId: string,
  clientIds: Array<string>,
): Promise<void> {
  await db
    .delete(standingClients)
    .where(eq(standingClients.standing_id, standingId))
  await db.execute(sql`
    insert into standing_clients (standing_id, client_id)
    select ${standingId}::uuid, unnest(${arrayOf(clientIds, 'uuid')})`)
}

/** Leaves out archived clients, and what a client was already asked for that period. */
export async function stillToAsk(
  { db }: Scope,
  row: StandingRow,
  period: Period,
): Promise<Array<Ask>> {
  const { rows } = await db.execute<Pick<Ask, keyof Ask>>(sql`
    select c.id as client_id, wanted.category
    from clients c cross join unnest(${arrayOf(row.categories, 'text')}) with ordinality as wanted (category, place)
    where not c.archived
      and (${row.all_clients} or c.id in (select client_id from standing_clients where standing_id = ${row.id}))
      and not exists (
        select from document_requests r
        where r.client_id = c.id and r.period = ${period} and r.category = wanted.category and r.stage <> 'cancelled')
    order by c.sort_key, c.id, wanted.place`)
  return rows
}
