import { sql } from 'drizzle-orm'
import { completeStages } from '@portal/domain/collection'
import { isAmong, isAmongIds } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientMatches } from '../clients/client-filter-sql'
import { papersState } from '../requests/papers-sql'
import { filedClients, pendingClients, someSpanHasBegun } from './due-day-sql'
import type { SQL } from 'drizzle-orm'
import type { WorklistRow, WorklistView } from '@portal/contract/return-table'
import type { Day } from '@portal/domain/days'
import type { NarrowedFilter } from '../clients/client-filter-sql'

// A view's rows of `clients` for the due day `k`, in name order. Each reads an index in
// that order, so that only a page of them is looked at.

interface Selection {
  show: WorklistView
  filter: NarrowedFilter
  /** The sort key and id to go on from. */
  after: SQL
  /** A condition on `client_id`. */
  isTheirDay: SQL
  /** A cheap first test of `client_id` and `months`, where there is one. */
  mayBeShown: SQL | undefined
  today: Day
}

/** The views that hold only rows whose papers have come this far. */
export const papersInView: Partial<
  Record<WorklistView, WorklistRow['papers']>
> = { ready: 'in', waiting: 'waiting' }

/** A column for a row that has `months`, where its period ends in `lastMonth`. */
export const firstMonthOf = (lastMonth: SQL): SQL =>
  sql`period_numbered(month_number(${lastMonth}) - months + 1) as first_month`

/** How far the papers have come for the row named `cell`. */
export function papersOf(today: Day): SQL {
  return sql`case ${papersState(sql`cell.client_id`, sql`cell.first_month`, sql`cell.period`, today)}
    when 'not_asked' then 'not_asked' ${sql.raw(completeStages.map((stage) => `when '${stage}' then 'in'`).join(' '))} else 'waiting' end`
}

function whoFiled({ filter, after, isTheirDay }: Selection): SQL {
  const filed = sql`${filedClients} and ${isTheirDay}`
  return sql`
    select * from ${clients}
    where exists (${filed}) and (sort_key, id) > ${after}
      and ${isAmong(sql`id`, filed)} and ${clientMatches(filter)}
    order by sort_key, id`
}

function whoIsPending({
  show,
  filter,
  after,
  isTheirDay,
  mayBeShown = sql`true`,
  today,
}: Selection): SQL {
  const matching = sql`from ${clients} where ${clientMatches(filter)}`
  const conditions = [isTheirDay]
  // A filter may match few clients, so those are found before any is looked up.
  // A name without candidates is common, and soon fills a page.
  const { q: _, candidates, ...others } = filter
  if (candidates) conditions.push(isAmongIds(sql`client_id`, candidates))
  else if (Object.values(others).some(Boolean))
    conditions.push(isAmong(sql`client_id`, sql`select id ${matching}`))
  const papers = papersInView[show]
  if (papers) conditions.push(sql`${papersOf(today)} = ${papers}`)
  return sql`
    select c.* from (
      select client_id, sort_key, k.period, ${firstMonthOf(sql`k.period`)}
      from (${pendingClients}) pending where ${someSpanHasBegun(sql`k.type`, sql`k.period`)} and (sort_key, client_id) > ${after}
        and ${mayBeShown}
      order by sort_key, client_id offset 0) cell,
    lateral (select * ${matching} and id = cell.client_id offset 0) c
    where ${sql.join(conditions, sql` and `)}
    order by cell.sort_key, cell.client_id`
}

export function clientsShown(selection: Selection): SQL {
  return (selection.show === 'filed' ? whoFiled : whoIsPending)(selection)
}
