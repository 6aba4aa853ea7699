import { DrizzleQueryError, sql } from 'drizzle-orm'
import pg from 'pg'
import { forbidden } from '@portal/contract/common-refusals'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { Db } from './connection'

/** A list as one parameter, so that its length changes neither the SQL nor the plan. */
export function arrayOf(values: ReadonlyArray<unknown>, type: string): SQL {
  return sql`${sql.param(values)}::${sql.raw(type)}[]`
}

/** One list for each named field of the rows, in the order named: the arguments of `unnest`. */
export function columnsOf<T>(
  rows: ReadonlyArray<T>,
  types: { [TKey in keyof T]?: string },
): SQL {
  const lists = (Object.entries(types) as Array<[keyof T, string]>).map(
    ([key, type]) =>
      arrayOf(
        rows.map((row) => row[key] ?? null),
        type,
      ),
  )
  return sql.join(lists, sql`, `)
}

export function isAnyId(column: SQLWrapper, ids: ReadonlyArray<string>): SQL {
  return sql`${column} = any(${arrayOf(ids, 'uuid')})`
}

/**
 * `in`, as a set that is read once. Row security hides the sizes from the planner,
 * which would otherwise make a join of it and look up every row.
 */
export const isAmong = (id: SQLWrapper, ids: SQL): SQL =>
  sql`(${id} in (${ids})) is true`

/** `isAnyId`, for sifting a list in its order. A kept plan would compare each row with every id. */
export const isAmongIds = (id: SQLWrapper, ids: Array<string>): SQL =>
  isAmong(id, sql`select unnest(${arrayOf(ids, 'uuid')})`)

/**
 * Goes beside a test for these values, and changes no result. The planner takes a
 * range for rare, so it uses that column's index and does not sift the whole list.
 */
export function mayBeRare(
  column: SQLWrapper,
  least: string,
  greatest = least,
): SQL {
  return sql`${column} between ${least} and ${greatest}`
}

/** `isAnyId`, for ids so few that their rows should be fetched, and not sifted from a list. */
export function isOneOfFew(column: SQLWrapper, ids: Array<string>): SQL {
  const inOrder = ids.toSorted()
  if (!inOrder[0]) return sql`false`
  return sql`(${mayBeRare(column, inOrder[0], inOrder.at(-1))} and ${isAnyId(column, ids)})`
}

/**
 * Marks a statement that reads about a page of rows, and changes no result. Its policies look up
 * each row's client. Otherwise each of them first reads all of a staff member's clients.
 */
export const FEW_ROWS = sql`/* few rows */`

/** The first row. Under row security, no row means foreign or unknown: both are 403. */
export function found<T>(rows: ReadonlyArray<T>): T {
  if (rows[0] === undefined) throw forbidden()
  return rows[0]
}

export function databaseErrorOf(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  return cause instanceof pg.DatabaseError ? cause : undefined
}

/** For `.catch`: turns a named constraint's violation into a refusal. */
export function onViolation(
  refusals: Record<string, () => Error>,
): (error: unknown) => never {
  return (error) => {
    throw refusals[databaseErrorOf(error)?.constraint ?? '']?.() ?? error
  }
}

/** Transactions that name the same key take turns, from here to their end. */
export async function waitForTurn(db: Db, key: string): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  )
}
