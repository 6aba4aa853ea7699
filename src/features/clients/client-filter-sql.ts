import { and, sql } from 'drizzle-orm'
import { clients } from '#/db/schema/clients'
import { searchTerms } from './client-lookup'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { ClientFilter } from '@portal/contract/clients'

// Drizzle drops table names inside a select list, so these sub-selects spell them out.

/** A scalar sub-select probes the index for each row shown; `exists` may hash every login of the office. */
export const hasJoined = sql<boolean>`coalesce((select true from client_logins login where login.client_id = clients.id limit 1), false)`

const hasActiveStaff = sql`exists (
  select from staff_access access join profiles staff on staff.id = access.staff_id
  where access.client_id = clients.id and staff.active)`

export const conditions = {
  archived: (value) => sql`${clients.archived} = ${value}`,
  book_type: (value) => sql`${clients.book_type} = ${value}`,
  kind: (value) => sql`${clients.kind} = ${value}`,
  joined: (value) => sql`${hasJoined} = ${value}`,
  assigned: (value) => sql`${hasActiveStaff} = ${value}`,
  // `is true` keeps it a filter on the register's order. As a join, all their clients would be fetched and sorted.
  staff_id: (value) =>
    sql`(${clients.id} in (select access.client_id from staff_access access where access.staff_id = ${value})) is true`,
  candidates: (value) => sql`${clients.id} = any(${value}::uuid[])`,
  patterns: (value) => sql`${clients.search_text} like all (${value}::text[])`,
} satisfies Record<string, (value: SQLWrapper) => SQL>

/** `candidates` are the clients who match `q`, in name order, which a cursor relies on. */
export type NarrowedFilter = ClientFilter & { candidates?: Array<string> }
type ConditionName = keyof typeof conditions
export type ConditionValues = Partial<Record<ConditionName, unknown>>

/** The conditions that a filter sets, each with its value. */
export function conditionValues(filter: NarrowedFilter): ConditionValues {
  const unassigned = filter.staff_id === 'none'
  const values: ConditionValues = {
    archived: filter.archived ?? false,
    book_type: filter.book_type,
    kind: filter.kind,
    joined: filter.joined,
    assigned: unassigned ? false : undefined,
    staff_id: unassigned ? undefined : filter.staff_id,
    candidates: filter.candidates,
    patterns: searchTerms(filter.q)?.patterns,
  }
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  )
}

export function allConditions(
  values: ConditionValues,
  bind: (name: ConditionName) => SQLWrapper,
): SQL {
  const names = Object.keys(conditions) as Array<ConditionName>
  const given = names.filter((name) => values[name] !== undefined)
  return sql`${and(...given.map((name) => conditions[name](bind(name))))}`
}

/** The register's filters, for any query that reads `clients` under that name. */
export function clientMatches(filter: NarrowedFilter): SQL {
  const values = conditionValues(filter)
  return allConditions(values, (name) => sql.param(values[name]))
}

/** The search alone, which archived clients match too. */
export function clientIsNamed(q: string | undefined): SQL {
  return conditions.patterns(sql.param(searchTerms(q)?.patterns ?? []))
}
