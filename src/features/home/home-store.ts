import { sql } from 'drizzle-orm'
import { found } from '#/db/queries'
import type { Home } from '@portal/contract/home'
import type { Scope } from '#/db/scope'

export async function readFirstSteps({ db }: Scope): Promise<Home['started']> {
  const { rows } = await db.execute<Home['started']>(sql`select
    exists (select from clients) as clients,
    exists (select from profiles where role = 'client') or exists (select from invites where client_id is not null) as invites,
    exists (select from document_requests) as requests`)
  return found(rows)
}
