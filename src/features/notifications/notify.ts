import { sql } from 'drizzle-orm'
import { arrayOf, columnsOf } from '#/db/queries'
import type { SQL } from 'drizzle-orm'
import type { NotificationKind } from '@portal/contract/enums'
import type { Scope } from '#/db/scope'

/** `office` is the owner and the client's staff; `client` is the client's logins. */
type Audience = 'office' | 'client' | 'owner' | 'everyone'

interface Subject {
  id: string
  client_id: string | null
}

function clientsAndIds(subjects: Subject | Array<Subject>): SQL {
  return columnsOf([subjects].flat(), { client_id: 'uuid', id: 'uuid' })
}

/** One notification for each subject and recipient. The caller is never told of their own act. */
export async function notify(
  { db, now }: Scope,
  audience: Audience,
  kind: NotificationKind,
  subjects: Subject | Array<Subject>,
  detail?: Record<string, string>,
): Promise<void> {
  await db.execute(
    sql`select add_notifications(${kind}, ${audience}, ${clientsAndIds(subjects)}, ${detail ?? null}, ${now})`,
  )
}

/** Takes back what was said about a client's subjects, when the act is undone. */
export async function withdraw(
  { db }: Scope,
  kinds: NotificationKind | Array<NotificationKind>,
  subjects: Subject | Array<Subject>,
): Promise<void> {
  await db.execute(
    sql`select withdraw_notifications(${arrayOf([kinds].flat(), 'text')}, ${clientsAndIds(subjects)})`,
  )
}

/** Those of these clients with a login that has not switched this kind off. */
export async function clientsListening(
  { db }: Scope,
  kind: NotificationKind,
  clientIds: Array<string>,
): Promise<Set<string>> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select id from clients_listening(${kind}, ${arrayOf(clientIds, 'uuid')}) as id`,
  )
  return new Set(rows.map(({ id }) => id))
}

/** A client who has acted on a request has seen it, and needs no mail that asks or reminds. */
export async function markAskingRead(
  { db, caller }: Scope,
  request: Subject,
): Promise<void> {
  if (caller.role !== 'client') return
  await db.execute(sql`
    update notifications set read = true
    where user_id = ${caller.user_id} and not read and (ref_id = ${request.id} or kind = 'reminder')`)
}
