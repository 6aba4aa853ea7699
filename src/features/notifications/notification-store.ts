import { and, desc, eq, lt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, instant } from '@portal/contract/fields'
import { dayAt } from '@portal/domain/days'
import { readCursor, toPage } from '#/db/paging'
import { isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import {
  notifications as n,
  notificationSettings as settings,
} from '#/db/schema/notifications'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type {
  Notification,
  NotificationFilter,
  NotificationSettings,
} from '@portal/contract/notifications'
import type { Page } from '@portal/contract/paging'
import type { Day } from '@portal/domain/days'
import type { Scope, UserScope } from '#/db/scope'

const cursorKey = z.tuple([instant, id])

const newest = <T>(column: SQLWrapper): SQL<T> =>
  sql`(array_agg(${column} order by ${n.created_at} desc, ${n.id} desc))[1]`

export async function pageNotifications(
  { db, caller }: UserScope,
  { grouped, unread, cursor, limit }: NotificationFilter,
): Promise<Page<Notification>> {
  const after = readCursor(cursor, cursorKey)
  const row = {
    id: grouped ? newest<string>(n.id) : n.id,
    ref_id: grouped ? newest<string>(n.ref_id) : n.ref_id,
    detail: grouped ? newest<Notification['detail']>(n.detail) : n.detail,
    created_at: grouped
      ? sql`max(${n.created_at})`.mapWith(n.created_at)
      : n.created_at,
    count: grouped ? sql<number>`count(*)::int` : sql<number>`1`,
  }
  const beforeCursor =
    after &&
    sql`(${n.day}, ${row.created_at}, ${row.id}) < (${dayAt(after[0])}, ${after[0]}, ${after[1]})`
  const query = db
    .select({
      ...row,
      user_id: n.user_id,
      kind: n.kind,
      read: n.read,
      client_id: n.client_id,
      client_name: sql<
        string | null
      >`(select c.name from ${clients} c where c.id = ${n}.client_id)`,
    })
    .from(n)
    .where(
      and(
        eq(n.user_id, caller.user_id),
        unread === undefined
          ? undefined
          : sql.raw(unread ? 'not read' : 'read'),
        grouped ? after && sql`${n.day} <= ${dayAt(after[0])}` : beforeCursor,
      ),
    )
    .$dynamic()
  if (grouped) {
    query
      .groupBy(n.day, n.user_id, n.kind, n.client_id, n.read)
      .having(beforeCursor)
  }
  const rows = await query
    .orderBy(desc(n.day), desc(row.created_at), desc(row.id))
    .limit(limit + 1)
  return toPage(rows, limit, (last) => [last.created_at, last.id])
}

/** What joined a group after the named row stays unread. */
export async function markRead(
  { db, caller }: UserScope,
  ids?: Array<string>,
): Promise<void> {
  const inNamedGroup =
    ids &&
    sql`exists (
      select from ${n} named
      where ${isAnyId(sql`named.id`, ids)} and named.day = ${n}.day and named.kind = ${n}.kind
        and named.client_id is not distinct from ${n}.client_id and named.created_at >= ${n}.created_at)`
  await db
    .update(n)
    .set({ read: true })
    .where(and(eq(n.user_id, caller.user_id), sql`not read`, inNamedGroup))
}

export async function deleteBefore({ db }: Scope, day: Day): Promise<void> {
  await db
    .delete(n)
    .where(and(sql`${n.user_id} in (select id from profiles)`, lt(n.day, day)))
}

export async function readSettings({
  db,
  caller,
}: UserScope): Promise<NotificationSettings> {
  const rows = await db
    .select({ muted: settings.muted, mail: settings.mail })
    .from(settings)
    .where(eq(settings.user_id, caller.user_id))
  return rows[0] ?? { muted: [], mail: true }
}

export async function saveSettings(
  { db, caller }: UserScope,
  values: NotificationSettings,
): Promise<void> {
  await db
    .insert(settings)
    .values({ ...values, user_id: caller.user_id })
    .onConflictDoUpdate({
      target: [settings.office_id, settings.user_id],
      set: values,
    })
}
