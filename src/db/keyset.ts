import { asc, desc, sql } from 'drizzle-orm'
import { z } from 'zod'
import { day, id, instant } from '@portal/contract/fields'
import { readCursor, toPage } from './paging'
import type { SQL } from 'drizzle-orm'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'
import type { Page } from '@portal/contract/paging'

const KEY_TYPES: Record<string, z.ZodType> = {
  uuid: id,
  date: day,
  bigint: z.int(),
  'timestamp(3) with time zone': instant,
}

interface Keyset<TKey extends string> {
  by: Array<SQL>
  after: (cursor: string | undefined) => SQL | undefined
  /** Takes `limit + 1` rows. */
  page: <T extends Record<TKey, string | number | null>>(
    rows: Array<T>,
    limit: number,
  ) => Page<T>
}

/** A list's order, named once for its `order by`, its cursor and the condition that resumes it. */
export function keyset<TKey extends string>(
  table: Record<NoInfer<TKey>, AnyPgColumn>,
  keys: Array<TKey>,
  direction: 'asc' | 'desc' = 'asc',
): Keyset<TKey> {
  const columns = keys.map((key) => table[key])
  const types = columns.map((column) => KEY_TYPES[column.getSQLType()])
  const cursorKey = z.tuple(types as [z.ZodType, ...Array<z.ZodType>])
  const beyond = sql.raw(direction === 'asc' ? '>' : '<')
  return {
    by: columns.map((column) => (direction === 'asc' ? asc : desc)(column)),
    after(cursor) {
      const last = readCursor(cursor, cursorKey)
      return last && sql`${columns} ${beyond} ${last}`
    },
    page: (rows, limit) =>
      toPage(rows, limit, (row) => keys.map((key) => row[key])),
  }
}
