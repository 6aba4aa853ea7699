import { badCursor } from '@portal/contract/common-refusals'
import type { Page } from '@portal/contract/paging'
import type { z } from 'zod'

/** The sort key that a cursor carries, checked against the list's own key. */
export function readCursor<T extends z.ZodType>(
  cursor: string | undefined,
  key: T,
): z.output<T> | undefined {
  if (!cursor) return undefined
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw badCursor()
  }
}

/** Takes `limit + 1` rows; the extra one only shows that a next page exists. */
export function toPage<T>(
  rows: Array<T>,
  limit: number,
  keyOf: (row: T) => Array<string | number | boolean | null>,
): Page<T> {
  const items = rows.slice(0, limit)
  const last = rows.length > limit ? items.at(-1) : undefined
  return {
    items,
    next_cursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  }
}

/** Every item of a list. A page is read only when the one before is used up. */
export async function* everyItem<T>(
  read: (cursor: string | undefined) => Promise<Page<T>>,
): AsyncIterable<T> {
  let cursor: string | undefined
  do {
    const page = await read(cursor)
    yield* page.items
    cursor = page.next_cursor ?? undefined
  } while (cursor)
}
