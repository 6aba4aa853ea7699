import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { id } from '@portal/contract/fields'
import { readCursor } from '#/db/paging'
import { FEW_ROWS } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { allConditions, conditionValues } from './client-filter-sql'
import { searchTerms } from './client-lookup'
import type { SQL, SQLWrapper } from 'drizzle-orm'
import type { ClientFilter } from '@portal/contract/clients'
import type { PageQuery } from '@portal/contract/paging'
import type { ConditionValues } from './client-filter-sql'

// Which rows of `clients` can be on a page of a list in name order.

export const sortKey = z.string().regex(/^[ -~]*$/)
/** A sort key and an id. */
export const BEFORE_ALL = ['', '00000000-0000-0000-0000-000000000000'] as const
const cursorKey = z.tuple([sortKey, id])

/** The index reads every match in the office, so with more than this a walk is quicker. */
export const MOST_MATCHES = sql.raw('400')

export type PageValues = ConditionValues & {
  /** Set where the search is the only filter, so that the index can give the page. */
  parts?: Array<string>
  afterKey: string
  afterId: string
  rows: number
}

type Bind = (name: keyof PageValues) => SQLWrapper

/** `hasOwnFilter` says that the list drops rows for a reason besides the register's filters. */
export function pageValues(
  query: ClientFilter & PageQuery,
  hasOwnFilter = false,
): PageValues {
  const [afterKey, afterId] = readCursor(query.cursor, cursorKey) ?? BEFORE_ALL
  const { archived, patterns, ...otherFilters } = conditionValues(query)
  const isPlainSearch =
    patterns && !hasOwnFilter && Object.keys(otherFilters).length === 0
  return {
    archived,
    ...(patterns ? { patterns } : {}),
    ...(isPlainSearch ? { parts: searchTerms(query.q)?.parts } : otherFilters),
    afterKey,
    afterId,
    rows: query.limit + 1,
  }
}

const cursorOf = (bind: Bind): SQL =>
  sql`${bind('afterKey')}, ${bind('afterId')}`

export const isPastCursor = (bind: Bind): SQL =>
  sql`(${clients.sort_key}, ${clients.id}) > (${cursorOf(bind)})`

export const paramsOf =
  (values: PageValues): Bind =>
  (name) =>
    sql.param(values[name])

export function isOnPage(values: PageValues, bind = paramsOf(values)): SQL {
  if (!values.parts)
    return sql`${allConditions(values, bind)} and ${isPastCursor(bind)}`
  return sql`${FEW_ROWS} ${clients.id} = any((select clients_with_trigrams(
    ${bind('parts')}, ${bind('patterns')}, ${MOST_MATCHES}, ${bind('archived')}, ${cursorOf(bind)}, ${bind('rows')}::int))::uuid[])`
}
