import { and, gte, lt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, instant } from '@portal/contract/fields'
import { readCursor } from '#/db/paging'
import type { SQL } from 'drizzle-orm'
import type { AnyPgColumn } from 'drizzle-orm/pg-core'

interface TimeWindow {
  from?: string
  to?: string
  cursor?: string
  latest_first?: boolean
}

const cursorKey = z.tuple([instant, id])

export function timeKey(row: { starts_at: string; id: string }): Array<string> {
  return [row.starts_at, row.id]
}

/** The rows of a time span that come after a cursor. */
export function inWindow(
  table: { starts_at: AnyPgColumn; id: AnyPgColumn },
  { from, to, cursor, latest_first }: TimeWindow,
): SQL | undefined {
  const after = readCursor(cursor, cursorKey)
  const beyond = sql.raw(latest_first ? '<' : '>')
  return and(
    from ? gte(table.starts_at, from) : undefined,
    to ? lt(table.starts_at, to) : undefined,
    after &&
      sql`(${table.starts_at}, ${table.id}) ${beyond} (${after[0]}, ${after[1]})`,
  )
}
