import { sql } from 'drizzle-orm'
import { longestMonths, usualMonths } from '@portal/domain/return-cells'
import { isExtendedForSome } from './office-calendar'
import type { SQL } from 'drizzle-orm'
import type { DueDay } from './office-calendar'

// Who has filed, and who has not, on each of a list of due days.

/** The days as a relation named `k`, numbered from 1 by `place`. */
export function dueDayTable(days: Array<DueDay>): SQL {
  const rows = days.map(({ day, term }) => {
    const { type, period, due_date, extensions } = term
    const idsOf = (chosen: typeof extensions): Array<string> | null =>
      chosen.length > 0 ? chosen.map(({ id }) => id) : null
    return {
      day,
      type,
      period,
      longest: longestMonths(type, period),
      usual: usualMonths(type, period),
      granted:
        day === due_date
          ? null
          : idsOf(extensions.filter((each) => each.due_date === day)),
      later: idsOf(extensions.filter((each) => each.due_date > day)),
    }
  })
  return sql`rows from (json_to_recordset(${JSON.stringify(rows)})
    as (day text, type text, period text, longest int, usual int, granted uuid[], later uuid[]))
    with ordinality as k (day, type, period, longest, usual, granted, later, place)`
}

/** One lookup. `in` would read the extension's clients again for each row. */
const isNamedIn = (extensions: string): string =>
  `exists (select from (select client_id as named from return_extension_clients where extension_id = any(${extensions})) e
    where named = client_id offset 0)`

/** A day is a client's unless it needs an extension that they lack, or they have a later one. */
export function isTheirDay(days: Array<DueDay>): SQL {
  if (!days.some(({ term }) => isExtendedForSome(term))) return sql`true`
  return sql.raw(`(k.granted is null or ${isNamedIn('k.granted')})
    and (k.later is null or not ${isNamedIn('k.later')})`)
}

/** Whether a span holds the term of `k`. */
export const spanHoldsTerm = sql`k.period between first_period and last_period and (by_hand or months <= k.longest)`

/** The clients whose return for the term of `k` is pending, with the months in its period. */
export const pendingClients = sql`
  select client_id, sort_key, case when months <= k.longest then months else k.usual end as months
  from pending_spans
  where type = k.type and ${spanHoldsTerm}`

/** One lookup, which spares reading through every client where all have filed. */
export const someSpanHasBegun = (
  type: SQL | string,
  by: SQL | string | null,
): SQL =>
  sql`exists (select from pending_spans where type = ${type} and first_period <= ${by})`

export const filedClients = sql`
  select client_id from returns where status = 'filed' and type = k.type and period = k.period`
