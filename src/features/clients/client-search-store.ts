import { sql } from 'drizzle-orm'
import { arrayOf, found } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientIsNamed } from './client-filter-sql'
import { searchTerms } from './client-lookup'
import { MOST_MATCHES } from './name-page-sql'
import type { Scope } from '#/db/scope'

/** A search that the index cannot serve stops at this many clients. With more, walking a list soon fills a page. */
const FEW = 100

/** The clients in reach who match `q`, archived or not, in name order. A common name has no such list. */
export async function fewNamed(
  { db }: Scope,
  q: string | undefined,
): Promise<Array<string> | undefined> {
  const terms = searchTerms(q)
  if (!terms) return undefined
  const { parts, patterns } = terms
  const indexed = sql`clients_with_trigrams(${arrayOf(parts, 'text')}, ${arrayOf(patterns, 'text')}, ${MOST_MATCHES})`
  // A shorter part has no trigram, and may be what makes the name rare.
  const ids = parts.every((part) => part.length >= 3)
    ? indexed
    : sql`coalesce(${indexed}, (
        select coalesce(array_agg(id order by sort_key, id), '{}')
        from (select id, sort_key from ${clients} where ${clientIsNamed(q)} limit ${FEW + 1}) named
        having count(*) <= ${FEW}))`
  const { rows } = await db.execute<{ ids: Array<string> | null }>(
    sql`select to_json(${ids}) as ids`,
  )
  return found(rows).ids ?? undefined
}
