import { sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'
import type { Scope } from './scope'

const MOST_ROWS = 200

/**
 * The clients of these rows, given as what follows `from`, where they are few.
 * A list would otherwise look at every client to find them. With more, it soon fills a page.
 */
export async function fewClientsOf(
  { db }: Scope,
  source: SQL,
): Promise<Array<string> | undefined> {
  const { rows } = await db.execute<{ ids: Array<string> | null }>(sql`
    select array_agg(client_id) as ids from (select client_id from ${source} limit ${MOST_ROWS + 1}) found
    having count(*) <= ${MOST_ROWS}`)
  return rows[0] && [...new Set(rows[0].ids)]
}
