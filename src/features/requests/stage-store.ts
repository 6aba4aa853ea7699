import { sql } from 'drizzle-orm'
import { arrayOf } from '#/db/queries'
import type { RequestStage } from '@portal/domain/collection'
import type { Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

const FEW_REQUESTS = 200

/**
 * The clients with a request of these periods at one of these stages, where they are few.
 * A list would otherwise look at every client to find them. With more, it soon fills a page.
 */
export async function fewClientsAt(
  { db }: Scope,
  stages: ReadonlyArray<RequestStage>,
  periods: Array<Period>,
): Promise<Array<string> | undefined> {
  const { rows } = await db.execute<{ ids: Array<string> | null }>(sql`
    select array_agg(client_id) as ids from (
      select client_id from document_requests
      where period = any(${arrayOf(periods, 'text')}) and stage = any(${arrayOf(stages, 'text')})
      limit ${FEW_REQUESTS + 1}) found
    having count(*) <= ${FEW_REQUESTS}`)
  return rows[0] && [...new Set(rows[0].ids)]
}
