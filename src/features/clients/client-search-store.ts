import { sql } from 'drizzle-orm'
import { prepared } from '#/db/prepared'
import { found } from '#/db/queries'
import { searchTerms } from './client-lookup'
import { readNameCursor } from './name-cursor'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

/** With more matches than this in the office, walking the register soon fills a page. */
const MOST_MATCHES = 1000
/** Taken beyond a page's length, since other filters may drop some. */
const SPARE = 10

const selectCandidates = prepared((db) =>
  db.select({ ids: sql<Array<string> | null>`ids` }).from(
    sql`clients_with_trigrams(
      ${sql.placeholder('parts')}::text[], ${sql.placeholder('patterns')}::text[], ${sql.raw(String(MOST_MATCHES))},
      ${sql.placeholder('afterKey')}, ${sql.placeholder('afterId')}, ${sql.placeholder('wanted')}) ids`,
  ),
)

/**
 * The clients in reach who match `q`, by name from the cursor on, so that a list need not read
 * the whole register. Nothing, where `q` is too short or too common.
 */
export async function findCandidates(
  scope: Scope,
  { q, cursor }: { q?: string; cursor?: string },
  wanted = MOST_MATCHES,
): Promise<Array<string> | undefined> {
  const terms = searchTerms(q)
  if (!terms) return undefined
  const [afterKey, afterId] = readNameCursor(cursor)
  const values = { ...terms, afterKey, afterId, wanted }
  return found(await selectCandidates(scope, values)).ids ?? undefined
}

/** Reads a page in name order from the first candidates, and from all of them if those do not fill it. */
export async function pageAmongCandidates<T>(
  scope: Scope,
  query: PageQuery & { q?: string },
  read: (candidates: Array<string> | undefined) => Promise<Page<T>>,
): Promise<Page<T>> {
  const wanted = query.limit + SPARE
  const first = await findCandidates(scope, query, wanted)
  const page = await read(first)
  return page.next_cursor || first?.length !== wanted
    ? page
    : read(await findCandidates(scope, query))
}
