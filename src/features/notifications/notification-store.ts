import { and, desc, eq, lt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, instant } from '@portal/contract/fields'
import { dayAt } from '@portal/domain/days'
import { clientNameOf } from '#/db/client-name-sql'
import { readCursor, toPage } from '#/db/paging'
import { isAnyId } from '#/db/queries'
import {
  notifications as n,
  notificationSettings as settings,
} from '#/db/schema/notifications'
import type {
  Notification,
  NotificationFilter,
  NotificationSettings,
} from '@portal/contract/notifications'
import type { Page } from '@portal/contract/paging'
import type { Day } from '@portal/domain/days'
import type { Scope, UserScope } from '#/db/scope'

const cursorKey = z.tuple([instant, id])

/**
 * The rows, named `g`, of the group that a notification belongs to. A group
 * with no client has its own branch, as `is not distinct from` cannot use an index.
 * For the user that is wanted: their own indexes would read the whole day for each group.
 */
const ITS_GROUP = sql.raw(
  `(${[
    '= notifications.client_id',
    'is null and notifications.client_id is null',
  ]
    .map(
      (client) => `select created_at, id from notifications g
        where g.user_id is not distinct from notifications.user_id and g.day = notifications.day and g.client_id ${client}
          and g.kind = notifications.kind and g.read = notifications.read`,
    )
    .join(' union all ')}) g`,
)

const IS_NEWEST_OF_GROUP = sql`not exists (
  select from ${ITS_GROUP} where (g.created_at, g.id) > (notifications.created_at, notifications.id) offset 0)`

/** A group is shown as its newest row, so a page reads no further than its last one. */
export async function pageNotifications(
  { db, caller }: UserScope,
  { grouped, unread, cursor, limit }: NotificationFilter,
): Promise<Page<Notification>> {
  const after = readCursor(cursor, cursorKey)
  const rows = await db
    .select({
      id: n.id,
      ref_id: n.ref_id,
      detail: n.detail,
      created_at: n.created_at,
      count: grouped
        ? sql<number>`(select count(*)::int from ${ITS_GROUP})`
        : sql<number>`1`,
      user_id: n.user_id,
      kind: n.kind,
      read: n.read,
      client_id: n.client_id,
      client_name: clientNameOf<string | null>('notifications'),
    })
    .from(n)
    .where(
      and(
        eq(n.user_id, caller.user_id),
        unread === undefined
          ? undefined
          : sql.raw(unread ? 'not read' : 'read'),
        grouped ? IS_NEWEST_OF_GROUP : undefined,
        after &&
          sql`(${n.day}, ${n.created_at}, ${n.id}) < (${dayAt(after[0])}, ${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(n.day), desc(n.created_at), desc(n.id))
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
