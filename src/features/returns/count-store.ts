import { sql } from 'drizzle-orm'
import { clients } from '#/db/schema/clients'
import {
  dueDayTable,
  filedClients,
  isAmong,
  isTheirDay,
  pendingClients,
} from './due-day-sql'
import type { SQL } from 'drizzle-orm'
import type { Scope } from '#/db/scope'
import type { DueDay } from './office-calendar'

export type Tally = DueDay & { filed: number; pending: number }

/** How many of the matching clients have filed, and how many have not, on each of the days. */
export async function countOnDays(
  { db }: Scope,
  days: Array<DueDay>,
  matching: SQL,
): Promise<Array<Tally>> {
  const isMatching = isAmong(
    sql`client_id`,
    sql`select id from ${clients} where ${matching}`,
  )
  const { rows } = await db.execute<{ filed: number; pending: number }>(sql`
    select counts.* from ${dueDayTable(days)}, lateral (
      select count(*) filter (where filed)::int as filed, count(*) filter (where not filed)::int as pending
      from (
        select client_id, true as filed from (${filedClients}) filed
        union all select client_id, false from (${pendingClients}) pending offset 0) cells
      where ${isTheirDay(days)} and ${isMatching}) counts
    order by k.place`)
  return days.map((day, index) => ({ ...day, ...rows[index]! }))
}
