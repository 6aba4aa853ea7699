import { sql } from 'drizzle-orm'
import { MY_READER } from './policies'
import { found } from './queries'
import type { SQL } from 'drizzle-orm'
import type { Scope } from './scope'

/** The caller's rows of `tallies` for one topic, as a relation. Only their sums have a meaning. */
export function talliesOf(topic: SQL | string): SQL {
  const rows = sql`select detail, amount from tallies where topic = ${topic}`
  // The policy says the same, but with an `or`, which no index serves.
  return sql`(${rows} and reader_id = ${sql.raw(MY_READER)} union all ${rows} and reader_id is null)`
}

/** A topic's count over the caller's clients. The condition may read `detail`. */
export async function countTallied(
  { db }: Scope,
  topic: string,
  where: SQL = sql`true`,
): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(sql`
    select coalesce(sum(amount), 0)::int as count from ${talliesOf(topic)} mine where ${where}`)
  return found(rows).count
}

/**
 * Comes before any other lock of a transaction that changes `staff_access`, whose
 * trigger takes this one. It waits for the office's writers, who may be waiting for a row.
 */
export async function holdTallies({ db, caller }: Scope): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(tally_lock(${caller.office_id}))`,
  )
}
