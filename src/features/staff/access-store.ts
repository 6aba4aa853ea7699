import { and, eq, not, sql } from 'drizzle-orm'
import { arrayOf, isAnyId } from '#/db/queries'
import { invites } from '#/db/schema/invites'
import { clientLogins, staffAccess } from '#/db/schema/people'
import { standingRequests as standing } from '#/db/schema/requests'
import { recurringTasks as tasks } from '#/db/schema/tasks'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { Scope } from '#/db/scope'

interface ClientRow {
  client_id: string
}

const clientIds = (rows: Array<ClientRow>): Array<string> =>
  rows.map((row) => row.client_id)

/** With no list, everything. */
function among(column: SQLWrapper, ids?: Array<string>): SQL | undefined {
  return ids && isAnyId(column, ids)
}

export async function assignedTo(
  { db }: Scope,
  staffId: string,
): Promise<Array<string>> {
  return clientIds(
    await db
      .select({ client_id: staffAccess.client_id })
      .from(staffAccess)
      .where(eq(staffAccess.staff_id, staffId)),
  )
}

/** With no list, every client. Returns those that are new to the staff member. */
export async function grant(
  { db }: Scope,
  staffId: string,
  ids?: Array<string>,
): Promise<Array<string>> {
  const source = ids
    ? sql`unnest(${arrayOf(ids, 'uuid')})`
    : sql`(select id from clients)`
  const { rows } = await db.execute<{ client_id: string }>(sql`
    insert into staff_access (staff_id, client_id)
    select ${staffId}::uuid, id from ${source} as granted (id)
    on conflict do nothing returning client_id`)
  return clientIds(rows)
}

/** Returns those that were taken away. */
export async function revokeAllBut(
  { db }: Scope,
  staffId: string,
  kept: Array<string>,
): Promise<Array<string>> {
  return clientIds(
    await db
      .delete(staffAccess)
      .where(
        and(
          eq(staffAccess.staff_id, staffId),
          not(isAnyId(staffAccess.client_id, kept)),
        ),
      )
      .returning(),
  )
}

export async function cancelInvitesBy(
  { db }: Scope,
  userId: string,
  ids?: Array<string>,
): Promise<void> {
  await db
    .delete(invites)
    .where(and(eq(invites.invited_by, userId), among(invites.client_id, ids)))
}

/** Returns the clients that now have a login to review. */
export async function flagLoginsInvitedBy(
  { db }: Scope,
  userId: string,
  ids?: Array<string>,
): Promise<Array<string>> {
  const rows = await db
    .update(clientLogins)
    .set({ needs_review: true })
    .where(
      and(
        eq(clientLogins.invited_by, userId),
        not(clientLogins.needs_review),
        among(clientLogins.client_id, ids),
      ),
    )
    .returning()
  return [...new Set(clientIds(rows))]
}

export async function moveTasks(
  { db }: Scope,
  from: string,
  to: string,
  ids?: Array<string>,
): Promise<void> {
  await db
    .update(tasks)
    .set({ assignee: to })
    .where(and(eq(tasks.assignee, from), among(tasks.client_id, ids)))
}

/** Those that ask one of these clients, or all clients. With no list, every one. */
export async function moveStandingRequests(
  { db }: Scope,
  from: string,
  to: string,
  ids?: Array<string>,
): Promise<void> {
  const asksThem =
    ids &&
    sql`(${standing.all_clients} or ${standing.id} in (
      select asked.standing_id from standing_clients asked where ${isAnyId(sql`asked.client_id`, ids)}))`
  await db
    .update(standing)
    .set({ created_by: to })
    .where(and(eq(standing.created_by, from), asksThem))
}
