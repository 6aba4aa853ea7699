import { sql } from 'drizzle-orm'
import { askedStates } from '@portal/domain/collection'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { CollectionState, RequestState } from '@portal/domain/collection'
import type { Day } from '@portal/domain/days'

type Value = SQLWrapper | string

const ORDER = sql.raw(`array['${askedStates.join("', '")}']`)

/** For the row of `document_requests` that is named `r`. Null where it waits with no due date. */
export function isOverdue(today: Day): SQL<boolean | null> {
  return sql`(r.stage = 'waiting' and r.due_date < ${today})`
}

/** `stateOf` in SQL, for the row of `document_requests` that is named `r`. */
export function requestState(today: Day): SQL<RequestState> {
  return sql`(case when ${isOverdue(today)} then 'overdue' else r.stage end)`
}

/** Its place among `askedStates`; null when it is cancelled. */
export function stateRank(today: Day): SQL<number | null> {
  return sql`array_position(${ORDER}, ${requestState(today)})`
}

/** An aggregate over requests named `r`: the least advanced of those not cancelled. */
export function leastState(today: Day, among?: SQL): SQL<CollectionState> {
  const filter = among ? sql` filter (where ${among})` : sql``
  return sql`coalesce((${ORDER})[min(${stateRank(today)})${filter}], 'not_asked')`
}

/** How far a client's papers for some periods have come. `all_sent` and `accepted` are in. */
export function papersState(
  clientId: Value,
  fromPeriod: Value,
  toPeriod: Value,
  today: Day,
): SQL<CollectionState> {
  return sql`(select ${leastState(today)} from document_requests r
    where r.client_id = ${clientId} and r.period between ${fromPeriod} and ${toPeriod})`
}

/** The documents, named `d`, that count towards a request. */
export const COUNTS_AS_SENT = sql`d.deleted_at is null and d.review <> 'rejected'`
