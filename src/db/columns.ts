import { sql } from 'drizzle-orm'
import { check, customType } from 'drizzle-orm/pg-core'
import type { AnyPgColumn, CheckBuilder } from 'drizzle-orm/pg-core'

/** An ISO 8601 string in code. Kept to milliseconds, so that a cursor can carry it exactly. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
})

/** Text in byte order, which is the same on every database. */
export const byteOrderedText = customType<{ data: string }>({
  dataType: () => 'text collate "C"',
})

export const bitString = customType<{ data: string }>({
  dataType: () => 'varbit',
})

/** Enums are text with a check: enum equality cannot use an index under row security. */
export function oneOf(
  column: AnyPgColumn,
  values: ReadonlyArray<string>,
): CheckBuilder {
  const list = values.map((value) => `'${value}'`).join(', ')
  return check(`known_${column.name}`, sql`${column} in (${sql.raw(list)})`)
}
