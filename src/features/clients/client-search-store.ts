import { sql } from 'drizzle-orm'
import { arrayOf, found } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { clientIsNamed } from './client-filter-sql'
import { searchTerms } from './client-lookup'
import { MOST_MATCHES } from './name-page-sql'
import type { Scope } from '#/db/scope'

/** With more clients than this, walking a list soon fills a page. */
const FEW = 100

/** The clients in reach who match `q`, archived or not, where they are few. */
export async function fewNamed(
  { db }: Scope,
  q: string | undefined,
): Promise<Array<string> | undefined> {
  const terms = searchTerms(q)
  if (!terms) return undefined
  const { parts, patterns } = terms
  const ids = parts.some((part) => part.length >= 3)
    ? sql`clients_with_trigrams(${arrayOf(parts, 'text')}, ${arrayOf(patterns, 'text')}, ${MOST_MATCHES}, how_many => ${FEW + 1})`
    : sql`array(select id from ${clients} where ${clientIsNamed(q)} limit ${FEW + 1})`
  const { rows } = await db.execute<{ ids: Array<string> | null }>(
    sql`select ${ids} as ids`,
  )
  const named = found(rows).ids
  return named && named.length <= FEW ? named : undefined
}
