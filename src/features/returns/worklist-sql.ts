import { sql } from 'drizzle-orm'
import { completeStages } from '@portal/domain/collection'
import { FEW_ROWS, arrayOf, isAmong } from '#/db/queries'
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
  const { q, candidates, ...others } = filter
  const matching = sql`from ${clients} where ${clientMatches({ q, ...others })}`
  const conditions = [isTheirDay]
  // A filter may match few clients, so those are found before any is looked up.
  // A name without candidates is common, and soon fills a page.
  if (!candidates && Object.values(others).some(Boolean))
    conditions.push(isAmong(sql`client_id`, sql`select id ${matching}`))
  const papers = papersInView[show]
  if (papers) conditions.push(sql`${papersOf(today)} = ${papers}`)
  // Candidates come in name order too, so they are looked up only until the page is full.
  const [pending, order] = candidates
    ? [
        sql`${FEW_ROWS} unnest(${arrayOf(candidates, 'uuid')}) with ordinality named (id, turn),
          lateral (${pendingClients} and client_id = named.id offset 0) pending`,
        sql`turn`,
      ]
    : [sql`(${pendingClients}) pending`, sql`name_key, client_id`]
  return sql`
    select c.* from (
      select *, sort_key as name_key, k.period, ${firstMonthOf(sql`k.period`)}
      from ${pending} where ${someSpanHasBegun(sql`k.type`, sql`k.period`)} and (sort_key, client_id) > ${after}
        and ${mayBeShown}
      order by ${order} offset 0) cell,
    lateral (select * ${matching} and id = cell.client_id offset 0) c
    where ${sql.join(conditions, sql` and `)}
    order by ${order}`
}

export function clientsShown(selection: Selection): SQL {
  return (selection.show === 'filed' ? whoFiled : whoIsPending)(selection)
}
