import { sql } from 'drizzle-orm'
import { clients } from '#/db/schema/clients'
import { returns } from '#/db/schema/returns'
import { obligedMonths } from './cell-sql'
import type { SQL } from 'drizzle-orm'
import type { Cell } from '@portal/contract/returns'
import type { Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { Term } from './office-calendar'

// Cheap ways to rule cells out before each is looked at. They may let too much through, never too little.

type Exception = Pick<Cell, 'client_id' | 'type' | 'period'>

/** Cells that count as due although no obligation may say so. An office has few. */
export function readExceptions({ db }: Scope): Promise<Array<Exception>> {
  const { client_id, type, period } = returns
  return db
    .select({ client_id, type, period })
    .from(returns)
    .where(sql`(status = 'pending' or off_cycle)`)
}

export async function firstTrackedPeriod({
  db,
}: Scope): Promise<Period | null> {
  const [row] = await db
    .select({
      first: sql<Period | null>`min(${clients.track_from} collate "C")`,
    })
    .from(clients)
  return row?.first ?? null
}

const monthNumber = (period: SQL): SQL =>
  sql`(left(${period}, 4)::int * 12 + right(${period}, 2)::int)`

/** Clients with fewer settled cells, up to the last of these terms, than an obligation of theirs has periods. */
export async function findClientsBehind(
  { db }: Scope,
  terms: Array<Term>,
): Promise<Array<string>> {
  const inOrder = terms.toSorted((a, b) => a.period.localeCompare(b.period))
  const lastPeriods = Object.fromEntries(
    inOrder.map(({ type, period }) => [type, period]),
  )
  const { rows } = await db.execute<{ id: string }>(sql`
    select distinct c.id from clients c,
    lateral (
      select o.type, ${obligedMonths} as months,
        greatest(o.starts, c.track_from collate "C") as first_period,
        least(o.ends, coalesce(${JSON.stringify(lastPeriods)}::jsonb ->> o.type, '0000-00')) as last_period
      from return_obligations o where o.client_id = c.id offset 0
    ) duty
    where ${monthNumber(sql`last_period`)} / months - (${monthNumber(sql`first_period`)} - 1) / months > (
      select count(*) from returns r
      where r.client_id = c.id and r.type = duty.type and r.period between first_period and last_period
        and r.status <> 'pending' and (months = 1 or right(r.period, 2)::int % months = 0))`)
  return rows.map((row) => row.id)
}
