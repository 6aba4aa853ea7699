import { sql } from 'drizzle-orm'
import { found } from '#/db/queries'
import type { Home } from '@portal/contract/home'
import type { Scope } from '#/db/scope'

export async function readFirstSteps({ db }: Scope): Promise<Home['started']> {
  // Asked plainly, the planner would look for a request by reading every office's.
  const { rows } = await db.execute<Home['started']>(sql`select
    exists (select from clients) as clients,
    exists (select from profiles where role = 'client') or exists (select from invites where client_id is not null) as invites,
    exists (select from clients c where (select true from document_requests where client_id = c.id limit 1)) as requests`)
  return found(rows)
}
