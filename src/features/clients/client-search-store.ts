import { sql } from 'drizzle-orm'
import { prepared } from '#/db/prepared'
import { found } from '#/db/queries'
import { searchTerms } from './client-lookup'
import type { Scope } from '#/db/scope'

/** With more matches than this, walking the register soon fills a page. */
const FEW = 100

const selectCandidates = prepared((db) =>
  db
    .select({ ids: sql<Array<string> | null>`ids` })
    .from(
      sql`clients_with_trigrams(${sql.placeholder('parts')}::text[], ${sql.placeholder('most')}) ids`,
    ),
)

/**
 * Where at most `most` of the office's clients can match `q`, names those in reach,
 * so that a list does not read the whole register. Not all of them need match.
 */
export async function withCandidates<T extends { q?: string | undefined }>(
  scope: Scope,
  filter: T,
  most = FEW,
): Promise<T & { candidates?: Array<string> }> {
  const { digits, words } = searchTerms(filter.q ?? '')
  const parts = digits ? [digits] : words
  if (!parts) return filter
  const { ids } = found(await selectCandidates(scope, { parts, most }))
  return ids ? { ...filter, candidates: ids } : filter
}
