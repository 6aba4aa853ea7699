import { sql } from 'drizzle-orm'
import { OFFICE_ZONE } from '@portal/domain/days'
import { MONTHS_IN } from '@portal/domain/return-periods'
import { arrayOf } from '#/db/queries'
import { cellIdOf } from './cell-id'
import type { SQL } from 'drizzle-orm'
import type { Cell, NamedCell } from '@portal/contract/returns'
import type { Term } from './office-calendar'

/** Terms as a relation named `k`. `extra` adds columns, with a value for each term. */
export function termsTable(
  terms: Array<Term>,
  extra: Record<string, SQL> = {},
): SQL {
  const column = (type: string, read: (term: Term) => unknown): SQL =>
    arrayOf(terms.map(read), type)
  const columns = {
    type: column('text', (term) => term.type),
    period: column('text', (term) => term.period),
    due_date: column('date', (term) => term.due_date),
    longest: column('int', (term) => term.longest),
    // `unnest` cannot give a list for each row, so each travels as text.
    extensions: column('text', ({ extensions }) =>
      extensions.length > 0
        ? `{${extensions.map((each) => each.id).join()}}`
        : null,
    ),
    ...extra,
  }
  return sql`unnest(${sql.join(Object.values(columns), sql`, `)}) as k (${sql.raw(Object.keys(columns).join())})`
}

/** The months in a period of the obligation `o`. */
export const obligedMonths = sql.raw(
  `case o.frequency ${Object.entries(MONTHS_IN)
    .map(([frequency, months]) => `when '${frequency}' then ${months}`)
    .join(' ')} end`,
)

const extendedDueDate = sql`(
  select max(e.due_date) from return_extension_clients chosen
  join return_extensions e on e.id = chosen.extension_id
  where chosen.extension_id = any(k.extensions::uuid[]) and chosen.client_id = c.id)`

/**
 * The one definition of a cell, as a lateral relation named `cell` for the client `c` and
 * the term `k`: what was stored, or else what the obligations say. Every part is an index
 * lookup, so a cell costs the same in any office.
 */
const cellRelation = (needsDuty: SQL): SQL => sql`lateral (
  select c.id as client_id, c.name as client_name, k.type, k.period,
    coalesce(r.status, case when duty.months is null then 'n_a' else 'pending' end) as status,
    r.filed_at, r.amount, r.pay_by, coalesce(r.version, 0) as version,
    case when k.extensions is null then k.due_date else greatest(k.due_date, ${extendedDueDate}) end as due_date,
    coalesce(duty.months, case when k.type in ('vat', 'withholding') then 1 else greatest(k.longest, 1) end) as months,
    r.status as stored_status, k.longest = 0 as off_cycle,
    duty.months is not null as obliged,
    k.period >= c.track_from collate "C" or r.status is not distinct from 'filed' as tracked
  from (select) as always
  left join lateral (
    select * from returns r where r.client_id = c.id and r.type = k.type and r.period = k.period limit 1
  ) r on true
  left join lateral (
    select ${obligedMonths} as months from return_obligations o
    where ${needsDuty} and o.client_id = c.id and o.type = k.type and ${obligedMonths} <= k.longest
      and k.period between coalesce(o.starts, k.period) and coalesce(o.ends, k.period)
      and (not c.archived or k.period < to_char(c.archived_at at time zone ${sql.raw(`'${OFFICE_ZONE}'`)}, 'YYYY-MM'))
    limit 1
  ) duty on true
) cell`

export const cellOfClientAndTerm = cellRelation(sql`true`)

/** For the table, counts and filters. A stored status spares the second lookup, so `months` and `obliged` are not to be read. */
export const statusOfClientAndTerm = cellRelation(sql`r.status is null`)

/** A cell with what only the server needs. Replies leave those members out. */
export type StoredCell = NamedCell & {
  stored_status: NamedCell['status'] | null
  obliged: boolean
  off_cycle: boolean
  /** False before the client's tracking starts, where there is no cell to show. */
  tracked: boolean
}

export type CellRow = Omit<StoredCell, 'id'>

export function toCell<T extends Omit<Cell, 'id'>>(row: T): T & { id: string } {
  return {
    ...row,
    id: cellIdOf(row),
    due_date: row.status === 'n_a' ? null : row.due_date,
  }
}
