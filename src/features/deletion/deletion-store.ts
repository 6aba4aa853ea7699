import { and, eq, getTableColumns, lte } from 'drizzle-orm'
import { keyset } from '#/db/keyset'
import { found } from '#/db/queries'
import { deletionRequests as requests } from '#/db/schema/deletion'
import { offices } from '#/db/schema/offices'
import { profiles } from '#/db/schema/people'
import type { SQL } from 'drizzle-orm'
import type { DeletionFilter, DeletionRequest } from '@portal/contract/deletion'
import type { Page } from '@portal/contract/paging'
import type { Scope, UserScope } from '#/db/scope'

export type RequestRow = typeof requests.$inferSelect

const order = keyset(requests, ['created_at', 'id'], 'desc')

function selectRequests(
  { db }: Scope,
  where: SQL | undefined,
  limit: number,
): Promise<Array<DeletionRequest>> {
  const { display_name, email } = profiles
  return db
    .select({ ...getTableColumns(requests), display_name, email })
    .from(requests)
    .leftJoin(profiles, eq(profiles.id, requests.user_id))
    .where(where)
    .orderBy(...order.by)
    .limit(limit)
}

export async function pageRequests(
  scope: UserScope,
  { mine, cursor, limit }: DeletionFilter,
): Promise<Page<DeletionRequest>> {
  const where = and(
    mine ? eq(requests.user_id, scope.caller.user_id) : undefined,
    order.after(cursor),
  )
  const rows = await selectRequests(scope, where, limit + 1)
  return order.page(rows, limit)
}

/** A person has one request at most. `isNew` is false where they had made it before. */
export async function insertOwnRequest(
  scope: UserScope,
  values: Pick<RequestRow, 'closes_office' | 'due_date'>,
): Promise<{ request: DeletionRequest; isNew: boolean }> {
  const { user_id, role } = scope.caller
  const inserted = await scope.db
    .insert(requests)
    .values({ ...values, user_id, role, created_at: scope.now.toISOString() })
    .onConflictDoNothing()
    .returning({ id: requests.id })
  const own = await selectRequests(scope, eq(requests.user_id, user_id), 1)
  return { request: found(own), isNew: inserted.length > 0 }
}

export async function deleteRequest(
  { db }: Scope,
  requestId: string,
): Promise<void> {
  found(await db.delete(requests).where(eq(requests.id, requestId)).returning())
}

export async function officeName({ db }: Scope): Promise<string> {
  return found(await db.select({ name: offices.name }).from(offices)).name
}

export async function dueRequestIds({
  db,
  today,
}: Scope): Promise<Array<string>> {
  const rows = await db
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.status, 'received'), lte(requests.due_date, today)))
    .orderBy(requests.closes_office, requests.created_at)
  return rows.map((row) => row.id)
}

/** Nothing, where it was withdrawn meanwhile or another server took it. */
export async function markDone(
  { db, now }: Scope,
  requestId: string,
): Promise<RequestRow | undefined> {
  const [row] = await db
    .update(requests)
    .set({ status: 'done', done_at: now.toISOString() })
    .where(and(eq(requests.id, requestId), eq(requests.status, 'received')))
    .returning()
  return row
}
