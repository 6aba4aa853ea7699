import { sql } from 'drizzle-orm'
import { columnsOf, found, isAmong } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { talliesOf } from '#/db/tallies'
import {
  dueDayTable,
  filedClients,
  isTheirDay,
  pendingClients,
  spanHoldsTerm,
} from './due-day-sql'
import type { SQL } from 'drizzle-orm'
import type { Day, Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'
import type { DueDay, Term } from './office-calendar'

export type Tally = DueDay & { filed: number; pending: number }

type Span = { type: TaxType; first_period: Period; last_period: Period }

/** How many of the matching clients have filed, and how many have not, on each of the days. */
export async function countOnDays(
  { db }: Scope,
  days: Array<DueDay>,
  matching: SQL,
  /** Filed returns that fell due earlier are not counted. */
  filedFrom: Day = '',
): Promise<Array<Tally>> {
  const isMatching = isAmong(
    sql`client_id`,
    sql`select id from ${clients} where ${matching}`,
  )
  const { rows } = await db.execute<{ filed: number; pending: number }>(sql`
    select counts.* from ${dueDayTable(days)}, lateral (
      select count(*) filter (where filed)::int as filed, count(*) filter (where not filed)::int as pending
      from (
        select client_id, true as filed from (${filedClients}) filed where k.day >= ${filedFrom}
        union all select client_id, false from (${pendingClients}) pending offset 0) cells
      where ${isTheirDay(days)} and ${isMatching}) counts
    order by k.place`)
  return days.map((day, index) => ({ ...day, ...rows[index]! }))
}

/** The pending cells of clients who are not archived, in the terms of these days, whichever day is theirs. */
export async function countPendingInTerms(
  { db }: Scope,
  days: Array<DueDay>,
): Promise<number> {
  const { rows } = await db.execute<{ pending: number }>(sql`
    select coalesce(sum(amount), 0)::int as pending from ${dueDayTable(days)}, lateral (
      select amount from ${talliesOf(sql`'pending ' || k.type`)} mine,
        jsonb_to_record(detail) as span (first_period text, last_period text, months int, by_hand boolean)
      where ${spanHoldsTerm} offset 0) spans`)
  return found(rows).pending
}

/** The runs of periods, up to each of these terms, in which anyone has a pending cell. */
export async function readPendingSpans(
  { db }: Scope,
  upTo: Array<Term>,
): Promise<Array<Span>> {
  const { rows } = await db.execute<Span>(sql`
    select k.type, span.* from unnest(${columnsOf(upTo, { type: 'text', period: 'text' })}) as k (type, period), lateral (
      select distinct first_period, least(last_period, k.period) as last_period from pending_spans
      where type = k.type and first_period <= k.period) span`)
  return rows
}
