import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { day, id, period } from '@portal/contract/fields'
import { taxType } from '@portal/contract/returns'
import { readCursor, toPage } from '#/db/paging'
import { columnsOf } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientMatches } from '../clients/client-filter-sql'
import { papersState } from '../requests/papers-sql'
import { recordColumns } from './cell-store'
import {
  dueDayTable,
  filedClients,
  isAmong,
  isTheirDay,
  pendingClients,
} from './due-day-sql'
import { rankOf } from './office-calendar'
import { cellOf } from './stored-cell'
import type { SQL } from 'drizzle-orm'
import type { ClientFilter } from '@portal/contract/clients'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { WorklistRow, WorklistView } from '@portal/contract/return-table'
import type { Day, Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'
import type { DueDay, Term } from './office-calendar'
import type { ClientRecord, StoredCell } from './stored-cell'

type Span = { type: TaxType; first_period: Period; last_period: Period }

const cursorKey = z.tuple([
  day,
  taxType,
  period,
  z.string().regex(/^[ -~]*$/),
  id,
])
const BEFORE_EVERY_CLIENT = ['', '00000000-0000-0000-0000-000000000000']

const firstMonthOf = (lastMonth: SQL): SQL =>
  sql`period_numbered(month_number(${lastMonth}) - months + 1)`

/** How far the papers have come for the row named `cell`. */
function papersOf(today: Day): SQL {
  return sql`case ${papersState(sql`cell.client_id`, sql`cell.first_month`, sql`cell.period`, today)}
    when 'not_asked' then 'not_asked' when 'all_sent' then 'in' when 'accepted' then 'in' else 'waiting' end`
}

/** The matching clients who have filed the term of `k`, from `after` on. */
function filedAfter(after: SQL, filter: ClientFilter): SQL {
  return sql`
    select id as client_id, sort_key from ${clients}
    where exists (${filedClients}) and (sort_key, id) > ${after}
      and ${isAmong(sql`id`, filedClients)} and ${clientMatches(filter)}`
}

/** Those who have not, read in name order so that only a page of them is looked at. */
function pendingAfter(after: SQL, filter: ClientFilter, papers: SQL): SQL {
  const matching = sql`from ${clients} where ${clientMatches(filter)}`
  // A filter may match few clients, so those are found first. Without one, nearly all match.
  const isMatching = Object.values(filter).some(Boolean)
    ? isAmong(sql`client_id`, sql`select id ${matching}`)
    : sql`(select true ${matching} and id = client_id)`
  return sql`
    select client_id, sort_key from (
      select client_id, sort_key, k.period, ${firstMonthOf(sql`k.period`)} as first_month
      from (${pendingClients}) pending where (sort_key, client_id) > ${after}
      order by sort_key, client_id offset 0) cell
    where ${isMatching} and ${papers}`
}

function shownAfter(
  after: SQL,
  filter: ClientFilter,
  show: WorklistView,
  today: Day,
): SQL {
  if (show === 'filed') return filedAfter(after, filter)
  const papers =
    show === 'ready' || show === 'waiting'
      ? sql`${papersOf(today)} = ${show === 'ready' ? 'in' : show}`
      : sql`true`
  return pendingAfter(after, filter, papers)
}

/** Goes through the days in turn, and each day's clients by name, until the page is full. */
export async function pageWorklist(
  { db, today }: Scope,
  allDays: Array<DueDay>,
  show: WorklistView,
  { cursor, limit, ...filter }: ClientFilter & PageQuery,
): Promise<Page<StoredCell>> {
  const key = readCursor(cursor, cursorKey)
  const resumeAt = key?.slice(0, 3).join(' ') ?? ''
  const days = allDays.filter((each) => rankOf(each) >= resumeAt)
  const resumes = key && days[0] && rankOf(days[0]) === resumeAt
  const [afterKey, afterId] = resumes ? key.slice(3) : BEFORE_EVERY_CLIENT
  const [firstKey, firstId] = BEFORE_EVERY_CLIENT
  const after = sql`(
    case k.place when 1 then ${afterKey} else ${firstKey} end,
    case k.place when 1 then ${afterId} else ${firstId}::uuid end)`
  // Ordered by `place` alone, which needs no sort, so that later days are never read.
  const { rows } = await db.execute<ClientRecord & { place: number }>(sql`
    select page.place::int, c.* from (
      select k.place, k.type, k.period, shown.client_id from ${dueDayTable(days)}, lateral (
        select * from (${shownAfter(after, filter, show, today)}) shown
        where ${isTheirDay(days)} order by sort_key, client_id limit ${limit + 1}) shown
      order by k.place limit ${limit + 1}) page,
    lateral (
      select ${recordColumns(sql`array[page.type]`, sql`page.period`)} from clients c where id = page.client_id offset 0) c
    order by page.place, c.sort_key, c.id`)
  const listed = rows.map((client) => ({ client, ...days[client.place - 1]! }))
  const page = toPage(listed, limit, ({ day: due, term, client }) => [
    due,
    term.type,
    term.period,
    client.sort_key,
    client.id,
  ])
  return {
    ...page,
    items: page.items.map(({ client, term }) => cellOf(client, term)),
  }
}

export async function withPapers(
  { db, today }: Scope,
  cells: Array<StoredCell>,
): Promise<Array<WorklistRow>> {
  const columns = { client_id: 'uuid', period: 'text', months: 'int' }
  const { rows } = await db.execute<Pick<WorklistRow, 'papers'>>(sql`
    select ${papersOf(today)} as papers from (
      select *, ${firstMonthOf(sql`period`)} as first_month
      from unnest(${columnsOf(cells, columns)}) with ordinality as given (client_id, period, months, place)
      offset 0) cell
    order by place`)
  return cells.map((cell, index) => ({ ...cell, ...rows[index]! }))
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
