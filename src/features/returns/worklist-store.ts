import { or, sql } from 'drizzle-orm'
import { z } from 'zod'
import * as fields from '@portal/contract/fields'
import { taxType } from '@portal/contract/returns'
import { collectingStages, completeStages } from '@portal/domain/collection'
import { shiftPeriod } from '@portal/domain/days'
import { longestMonths, usualMonths } from '@portal/domain/return-cells'
import { periodsBetween } from '@portal/domain/return-periods'
import { readCursor, toPage } from '#/db/paging'
import { FEW_ROWS, columnsOf, isOneOfFew } from '#/db/queries'
import { BEFORE_ALL, sortKey } from '../clients/name-page-sql'
import { fewClientsAt } from '../requests/stage-store'
import { recordColumns } from './cell-store'
import { dueDayTable, isTheirDay } from './due-day-sql'
import { rankOf } from './office-calendar'
import { cellOf } from './stored-cell'
import {
  clientsShown,
  firstMonthOf,
  papersInView,
  papersOf,
} from './worklist-sql'
import type { SQL } from 'drizzle-orm'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { WorklistRow, WorklistView } from '@portal/contract/return-table'
import type { Scope } from '#/db/scope'
import type { NarrowedFilter } from '../clients/client-filter-sql'
import type { DueDay } from './office-calendar'
import type { ClientRecord, StoredCell } from './stored-cell'

const cursorKey = z.tuple([
  fields.day,
  taxType,
  fields.period,
  sortKey,
  fields.id,
])

/** Changes no result. Where few clients can be ready or waiting, it spares looking up the others' papers. */
async function mayBeShown(
  scope: Scope,
  days: Array<DueDay>,
  show: WorklistView,
): Promise<SQL | undefined> {
  if (!papersInView[show]) return undefined
  const covered = days.map(({ term: { type, period } }) => {
    // A return set to pending by hand has the usual length, in any month.
    const months = Math.max(
      longestMonths(type, period),
      usualMonths(type, period),
    )
    return periodsBetween(shiftPeriod(period, 1 - months), period)
  })
  // A quarter's earlier months are in for nearly everyone, so only monthly returns can be ruled out as not ready.
  const onlyMonthly =
    show === 'ready' && covered.some((months) => months.length > 1)
  const months = onlyMonthly
    ? days.map(({ term }) => term.period)
    : covered.flat()
  const ids = await fewClientsAt(
    scope,
    show === 'ready' ? completeStages : collectingStages,
    [...new Set(months)],
  )
  if (!ids) return undefined
  const named = isOneOfFew(sql`client_id`, ids)
  return onlyMonthly ? or(sql`months > 1`, named) : named
}

/** Goes through the days in turn, and each day's clients by name, until the page is full. */
export async function pageWorklist(
  scope: Scope,
  allDays: Array<DueDay>,
  show: WorklistView,
  { cursor, limit, ...filter }: NarrowedFilter & PageQuery,
): Promise<Page<StoredCell>> {
  const { db, today } = scope
  const key = readCursor(cursor, cursorKey)
  const resumeAt = key?.slice(0, 3).join(' ') ?? ''
  const days = allDays.filter((each) => rankOf(each) >= resumeAt)
  const isResumed = sql`k.place = ${days.map(rankOf).indexOf(resumeAt) + 1}`
  const after = sql`(
    case when ${isResumed} then ${key?.[3] ?? null} else ${BEFORE_ALL[0]} end,
    case when ${isResumed} then ${key?.[4] ?? null} else ${BEFORE_ALL[1]}::uuid end)`
  const shown = clientsShown({
    show,
    filter,
    after,
    isTheirDay: isTheirDay(days),
    mayBeShown: await mayBeShown(scope, days, show),
    today,
  })
  const record = recordColumns(
    days.map(({ term }) => term),
    { isOfType: sql`type = c.type`, first: sql`c.period`, last: sql`c.period` },
  )
  // The inner order is by `place` alone, which needs no sort, so that later days are never read.
  const { rows } = await db.execute<ClientRecord & { place: number }>(sql`
    select c.place::int, ${record} from (
      select k.place, k.type, k.period, shown.* from ${dueDayTable(days)}, lateral (${shown} limit ${limit + 1}) shown
      order by k.place limit ${limit + 1}) c
    order by c.place, c.sort_key, c.id`)
  const listed = rows.map((client) => ({ client, ...days[client.place - 1]! }))
  const { items, next_cursor } = toPage(
    listed,
    limit,
    ({ day, term, client }) => [
      day,
      term.type,
      term.period,
      client.sort_key,
      client.id,
    ],
  )
  return {
    items: items.map(({ client, term }) => cellOf(client, term)),
    next_cursor,
  }
}

export async function withPapers(
  { db, today }: Scope,
  cells: Array<StoredCell>,
  show: WorklistView,
): Promise<Array<WorklistRow>> {
  const papers = papersInView[show]
  if (papers) return cells.map((cell) => ({ ...cell, papers }))
  const columns = { client_id: 'uuid', period: 'text', months: 'int' }
  const { rows } = await db.execute<Pick<WorklistRow, 'papers'>>(sql`
    select ${FEW_ROWS} ${papersOf(today)} as papers from (
      select *, ${firstMonthOf(sql`period`)}
      from unnest(${columnsOf(cells, columns)}) with ordinality as given (client_id, period, months, place)
      offset 0) cell
    order by place`)
  return cells.map((cell, index) => ({ ...cell, ...rows[index]! }))
}
