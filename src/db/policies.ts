import { sql } from 'drizzle-orm'
import { pgPolicy, pgRole } from 'drizzle-orm/pg-core'
import type { PgPolicy, PgPolicyConfig } from 'drizzle-orm/pg-core'

const appRole = pgRole('portal_app').existing()

export const scopeSetting = (name: string): string =>
  `nullif(current_setting('app.${name}', true), '')`

// Each setting stands in a sub-select, so that it is read once a query and not once a row.
export const ME = `(select ${scopeSetting('user_id')}::uuid)`
export const MY_OFFICE = `(select ${scopeSetting('office_id')}::uuid)`
export const MY_CLIENT = `(select ${scopeSetting('client_id')}::uuid)`

const hasRole = (roles: string): string =>
  `(select ${scopeSetting('role')} in (${roles}))`

export const IS_JOB = hasRole("'system'")
/** Jobs have the owner's reach. */
export const IS_OWNER = hasRole("'owner', 'system'")
export const IS_OFFICE = hasRole("'owner', 'system', 'staff'")

/** Whose tallies the caller reads: the whole office's, or their own. */
export const MY_READER = `(case when ${IS_OWNER} then ${MY_OFFICE} else ${ME} end)`

/**
 * Whether the caller may reach the client named in this column. `subjects_in_reach` and
 * `clients_with_trigrams` work past row security, so a change here must be made in them too.
 */
export function reaches(column = 'client_id'): string {
  const mine = `select mine.client_id from staff_access mine where mine.staff_id = ${ME}`
  // Both give the same answer, and the planner keeps one: see `FEW_ROWS`.
  const isAssigned = `case when reads_few_rows() then exists (select from (${mine}) m (reached) where reached = ${column} offset 0) else ${column} in (${mine}) end`
  return `(${IS_OWNER} or ${column} = ${MY_CLIENT} or ${isAssigned})`
}

/** Allows a command on the caller's office's rows where the condition holds. */
export function allow(
  command: NonNullable<PgPolicyConfig['for']>,
  condition: string,
  officeColumn = 'office_id',
): PgPolicy {
  const rule = sql.raw(`${officeColumn} = ${MY_OFFICE} and (${condition})`)
  return pgPolicy(`allow_${command}`, {
    for: command,
    to: appRole,
    ...(command === 'insert' ? { withCheck: rule } : { using: rule }),
  })
}

/** Reading under one condition, and every change under a narrower one. */
export function allowReadAndWrite(
  read: string,
  write: string,
): Array<PgPolicy> {
  return [
    allow('select', read),
    allow('insert', write),
    allow('update', write),
    allow('delete', write),
  ]
}
