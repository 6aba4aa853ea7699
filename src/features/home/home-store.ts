import { sql } from 'drizzle-orm'
import { found } from '#/db/queries'
import { talliesOf } from '#/db/tallies'
import type { Home } from '@portal/contract/home'
import type { Scope } from '#/db/scope'

export async function readFirstSteps({ db }: Scope): Promise<Home['started']> {
  // Each first `exists` implies the next, and spares a policy from listing a staff member's clients.
  const { rows } = await db.execute<Home['started']>(sql`select
    exists (select from staff_access) or exists (select from clients) as clients,
    exists (select from client_logins) or exists (select from profiles where role = 'client')
      or exists (select from invites where client_id is not null) as invites,
    (select coalesce(sum(amount), 0) > 0 from ${talliesOf('requests')} mine) as requests`)
  return found(rows)
}
