import { and, sql } from 'drizzle-orm'
import { searchWords } from '@portal/domain/search-words'
import { found, isAnyId } from '#/db/queries'
import { documents } from '#/db/schema/documents'
import type { SQL } from 'drizzle-orm'
import type { Scope } from '#/db/scope'

const MAX_ASKED_WORDS = 8
const LAST_CHARACTER = '\u{10FFFF}'
/** A word with fewer places than this is gathered at once. */
const RARE = 200
/** With fewer than this, looking the other words up costs less than gathering them too. */
const UNCOMMON = 1000
/** Walking pays while it takes no more documents than this to find one. */
const STEPS_A_FIND = 200

export interface PageWanted {
  order: SQL
  size: number
}

const beginsWith = (start: string): SQL =>
  sql`word >= ${start} and word < ${start + LAST_CHARACTER}`

function lookedUp(starts: Array<string>): SQL | undefined {
  return and(
    ...starts.map(
      (start) => sql`exists (
        select from document_words w
        where w.document_id = documents.id and ${beginsWith(start)} offset 0)`,
    ),
  )
}

function gathered(starts: Array<string>): SQL {
  const places = starts.map(
    (start) =>
      sql`select document_id from document_words where ${beginsWith(start)}`,
  )
  return sql`${documents.id} = any(array(${sql.join(places, sql` intersect `)}))`
}

/** The words with fewer places than `under` give the candidates, if there is such a word. */
async function byRarer(
  { db }: Scope,
  starts: Array<string>,
  under: number,
): Promise<SQL | undefined> {
  const counts = await Promise.all(
    starts.map(async (start) => {
      const { rows } = await db.execute<{ places: number }>(sql`
        select count(*)::int as places from (
          select from document_words where ${beginsWith(start)}
          order by word limit ${sql.raw(String(under))}) first`)
      return { start, places: found(rows).places }
    }),
  )
  const rarer = counts
    .filter(({ places }) => places < under)
    .map(({ start }) => start)
  if (rarer.length === 0) return undefined
  return and(
    gathered(rarer),
    lookedUp(starts.filter((start) => !rarer.includes(start))),
  )
}

/** Looks the words up in document after document until the page is full, and gives up when finds grow scarce. */
async function byWalking(
  { db }: Scope,
  starts: Array<string>,
  among: SQL | undefined,
  { order, size }: PageWanted,
): Promise<SQL | undefined> {
  // Once finds are scarce, the misses come out too, and they end the walk by filling the page.
  const { rows } = await db.execute<{
    ids: Array<string>
    filled: boolean
  }>(sql`
    select coalesce(json_agg(id), '[]') as ids, bool_and(holds) is not false as filled from (
      select id, holds from (
        select id, holds, count(*) over so_far as steps, count(*) filter (where holds) over so_far as finds
        from (select id, ${lookedUp(starts)} as holds from documents where ${among} order by ${order} offset 0) each
        window so_far as (rows unbounded preceding)) walk
      where holds or steps > ${sql.raw(String(STEPS_A_FIND))} * (finds + 1)
      limit ${size}) page`)
  const { ids, filled } = found(rows)
  return filled ? isAnyId(documents.id, ids) : undefined
}

/** Documents with a word that begins with each word of the question. For few documents, such as one client's. */
export function holdsWords(question: string): SQL {
  return lookedUp(searchWords(question, MAX_ASKED_WORDS)) ?? sql`false`
}

/**
 * The same across the office, as a condition to add to `among`. Given a page, it
 * may hold for that page's documents alone. The planner cannot tell a rare word
 * from a common one, so the way is chosen here.
 */
export async function findWords(
  scope: Scope,
  question: string,
  among: SQL | undefined,
  page?: PageWanted,
): Promise<SQL> {
  const starts = searchWords(question, MAX_ASKED_WORDS)
  if (starts.length === 0) return sql`false`
  return (
    (await byRarer(scope, starts, RARE)) ??
    (page && (await byWalking(scope, starts, among, page))) ??
    (await byRarer(scope, starts, UNCOMMON)) ??
    gathered(starts)
  )
}
