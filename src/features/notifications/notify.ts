import { sql } from 'drizzle-orm'
import { arrayOf } from '#/db/queries'
import type { NotificationKind } from '@portal/contract/enums'
import type { Scope } from '#/db/scope'

/** `office` is the owner and the client's staff; `client` is the client's logins. */
type Audience = 'office' | 'client' | 'owner'

interface Subject {
  id: string
  client_id: string | null
}

/** One notification for each subject and recipient. The caller is never told of their own act. */
export async function notify(
  { db, now }: Scope,
  audience: Audience,
  kind: NotificationKind,
  subjects: Subject | Array<Subject>,
  detail?: Record<string, string>,
): Promise<void> {
  const list = [subjects].flat()
  const column = (key: keyof Subject) =>
    arrayOf(
      list.map((subject) => subject[key]),
      'uuid',
    )
  await db.execute(sql`select add_notifications(
    ${kind}, ${audience}, ${column('client_id')}, ${column('id')}, ${detail ?? null}, ${now})`)
}
