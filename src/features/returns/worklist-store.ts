import { and, sql } from 'drizzle-orm'
import { z } from 'zod'
import { day, id, period } from '@portal/contract/fields'
import { taxType } from '@portal/contract/returns'
import { readCursor, toPage } from '#/db/paging'
import { arrayOf, isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientMatches } from '../clients/client-filter-sql'
import { papersState } from '../requests/papers-sql'
import {
  cellOfClientAndTerm,
  statusOfClientAndTerm,
  termsTable,
  toCell,
} from './cell-sql'
import { dueDatesOf } from './office-calendar'
import type { SQL } from 'drizzle-orm'
import type { ClientFilter } from '@portal/contract/clients'
import type { Page, PageQuery } from '@portal/contract/paging'
import type {
  Deadline,
  WorklistFilters,
  WorklistRow,
  WorklistView,
} from '@portal/contract/return-table'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { CellRow } from './cell-sql'
import type { Term } from './office-calendar'

/** The terms that fall due from one day to another, both included. */
export interface DueSpan {
  from: Day
  to: Day
  terms: Array<Term>
  /** Where known, the only clients worth looking at. */
  clientIds?: Array<string>
}

const cursorKey = z.tuple([
  day,
  taxType,
  period,
  z.string().regex(/^[ -~]*$/),
  id,
])
const BEFORE_EVERY_CLIENT = ['', '00000000-0000-0000-0000-000000000000']

function clientsAmong(
  ids: Array<string> | undefined,
  filter: ClientFilter,
): SQL {
  return sql`select * from ${clients} where ${and(clientMatches(filter), ids && isAnyId(clients.id, ids))}`
}

function papersOfCell(today: Day): SQL {
  const firstMonth = sql`to_char(to_date(cell.period, 'YYYY-MM') - (cell.months - 1) * interval '1 month', 'YYYY-MM')`
  return sql`(
    select case when state in ('all_sent', 'accepted') then 'in' when state = 'not_asked' then state else 'waiting' end
    from (select ${papersState(sql`cell.client_id`, firstMonth, sql`cell.period`, today)} as state offset 0) asked)`
}

function shownIn(view: WorklistView, today: Day): SQL {
  if (view === 'filed') return sql`cell.status = 'filed'`
  if (view === 'pending' || view === 'overdue')
    return sql`cell.status = 'pending'`
  return sql`case when cell.status = 'pending' then ${papersOfCell(today)} = ${view === 'ready' ? 'in' : 'waiting'} end`
}

/** Each date of each term gives at most a page of clients, in index order; the first page of those is the answer. */
export async function pageWorklist(
  { db, today }: Scope,
  { from, to, terms, clientIds }: DueSpan,
  { show, cursor, limit, ...filters }: WorklistFilters & PageQuery,
): Promise<Page<WorklistRow>> {
  const key = readCursor(cursor, cursorKey)
  const resumeAt = key?.slice(0, 3).join(' ') ?? ''
  const dated = terms
    .flatMap((term) =>
      [...new Set(dueDatesOf(term))].map((due) => ({
        term,
        due,
        rank: `${due} ${term.type} ${term.period}`,
      })),
    )
    .filter(({ due, rank }) => from <= due && due <= to && rank >= resumeAt)
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
  const after = dated.map(({ rank }) =>
    key && rank === resumeAt ? key.slice(3) : BEFORE_EVERY_CLIENT,
  )
  const table = termsTable(
    dated.map(({ term }) => term),
    {
      place: arrayOf([...dated.keys()], 'int'),
      due_on: arrayOf(
        dated.map(({ due }) => due),
        'date',
      ),
      after_key: arrayOf(
        after.map(([sortKey]) => sortKey),
        'text',
      ),
      after_id: arrayOf(
        after.map(([, clientId]) => clientId),
        'uuid',
      ),
    },
  )
  const { rows } = await db.execute<
    CellRow & Pick<WorklistRow, 'papers'> & { sort_key: string }
  >(sql`
    select cell.*, ${papersOfCell(today)} as papers from (
      select k.place, listed.* from ${table}, lateral (
        select cell.*, c.sort_key
        from (${clientsAmong(clientIds, filters)}) c, ${cellOfClientAndTerm}
        where (c.sort_key, c.id) > (k.after_key, k.after_id)
          and cell.tracked and cell.due_date = k.due_on and ${shownIn(show, today)}
        order by c.sort_key, c.id limit ${limit + 1}
      ) listed
      order by k.place, listed.sort_key, listed.client_id limit ${limit + 1}
    ) cell
    order by place, sort_key, client_id`)
  return toPage(rows.map(toCell), limit, (row) => [
    row.due_date,
    row.type,
    row.period,
    row.sort_key,
    row.client_id,
  ])
}

export async function readDeadlines(
  { db }: Scope,
  { from, to, terms, clientIds }: DueSpan,
): Promise<Array<Deadline>> {
  const { rows } = await db.execute<Deadline>(sql`
    select cell.due_date, cell.type, cell.period,
      count(*) filter (where cell.status = 'filed')::int as filed,
      count(*) filter (where cell.status = 'pending')::int as pending
    from (${clientsAmong(clientIds, {})}) c, ${termsTable(terms)}, ${statusOfClientAndTerm}
    where cell.tracked and cell.status <> 'n_a' and cell.due_date between ${from} and ${to}
    group by 1, 2, 3 order by 1, 2, 3`)
  return rows
}
