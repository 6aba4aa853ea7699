import { sql } from 'drizzle-orm'
import type { Role } from '@portal/contract/enums'
import type { Headlined } from '@portal/contract/notification-headline'
import type { Language } from '@portal/contract/phrase'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

export interface Digest {
  email: string
  display_name: string
  role: Role
  language: Language
  office_name: string
  lines: Array<Headlined & { client_id: string | null }>
}

interface DigestWindow {
  /** Older ones are stale, as when mail is first set up. */
  since: Day
  /** Someone's oldest unmailed notification must be this old. */
  unreadSince: Date
  /** And their last mail, if its notifications are still unread, this old. */
  mailedBefore: Date
}

/**
 * Marks what is to be mailed and gives it, a row for each person. A job sees
 * every row, so each person's present access is checked here.
 */
export async function claimDigests(
  { db, now }: Scope,
  { since, unreadSince, mailedBefore }: DigestWindow,
): Promise<Array<Digest>> {
  const { rows } = await db.execute<Pick<Digest, keyof Digest>>(sql`
    with unread as (
      select n.id, n.user_id, n.created_at, n.mailed_at
      from notifications n
      join profiles p on p.id = n.user_id and p.active and p.email is not null
      left join notification_settings s on s.user_id = n.user_id
      where not n.read and n.day >= ${since} and coalesce(s.mail and n.kind <> all(s.muted), true)
        and (n.client_id is null or p.role = 'owner'
          or exists (select from staff_access a where a.staff_id = p.id and a.client_id = n.client_id)
          or exists (select from client_logins l where l.user_id = p.id and l.client_id = n.client_id))
    ), due as (
      select user_id from unread group by user_id
      having min(created_at) filter (where mailed_at is null) <= ${unreadSince}
        and coalesce(max(mailed_at) <= ${mailedBefore}, true)
    ), claimed as (
      update notifications n set mailed_at = ${now}
      where n.mailed_at is null and n.id in (select id from unread join due using (user_id))
      returning n.user_id, n.kind, n.client_id, n.created_at, n.detail
    ), lines as (
      select user_id, kind, client_id, count(*) as count, min(created_at) as first_at, (array_agg(detail))[1] as detail
      from claimed group by user_id, kind, client_id
    )
    select p.email, p.display_name, p.role, p.language, o.name as office_name,
      json_agg(json_build_object('kind', l.kind, 'count', l.count, 'client_id', l.client_id, 'client_name', c.name, 'detail', l.detail) order by l.first_at) as lines
    from lines l
    join profiles p on p.id = l.user_id
    join offices o on o.id = p.office_id
    left join clients c on c.id = l.client_id
    group by p.id, o.id`)
  return rows
}
