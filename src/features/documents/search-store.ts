import { and, sql } from 'drizzle-orm'
import { searchWords } from '@portal/domain/search-words'
import { arrayOf, found, isAnyId } from '#/db/queries'
import { documents } from '#/db/schema/documents'
import { joinRuns, placesIn } from './place-runs'
import type { SQL } from 'drizzle-orm'
import type { Scope } from '#/db/scope'
import type { PlaceRun } from './place-runs'

const MAX_ASKED_WORDS = 8
const LAST_CHARACTER = '\u{10FFFF}'
/** A beginning with more bitmap rows than this, such as one digit, is cheaper to look up document by document. */
const BROAD = 1000
/** Fewer documents than this are fetched at once. */
const FEW = 200
/** Walking pays while it takes no more documents than this to find one. */
const STEPS_A_FIND = 200

export interface PageWanted {
  by: Array<SQL>
  size: number
}

/** The documents that have a word for each beginning, save the `broad` ones. */
interface Places {
  /** Absent where all are broad. */
  runs?: Array<PlaceRun>
  broad: Array<string>
}

async function readPlaces(
  { db }: Scope,
  starts: Array<string>,
  broadFrom: number,
): Promise<Places> {
  const { rows } = await db.execute<{
    broad: Array<string>
    first_place: number
    bytes: Buffer | null
  }>(
    sql`select * from places_with_words(${arrayOf(starts, 'text')}, ${broadFrom})`,
  )
  const { broad } = found(rows)
  if (broad.length === starts.length) return { broad }
  const runs = rows.flatMap(({ first_place, bytes }) =>
    bytes ? { first_place, bytes } : [],
  )
  return { runs, broad }
}

function areFewerThan({ runs }: Places, count: number): boolean {
  return runs !== undefined && placesIn(runs, count).length < count
}

function lookedUp(starts: Array<string>): SQL | undefined {
  return and(
    ...starts.map(
      (start) => sql`exists (
        select from document_words w
        where w.document_id = documents.id and word >= ${start} and word < ${start + LAST_CHARACTER} offset 0)`,
    ),
  )
}

function fetched({ runs, broad }: Places): SQL | undefined {
  return and(
    runs &&
      sql`${documents.search_place} = any(${arrayOf(placesIn(runs), 'int')})`,
    lookedUp(broad),
  )
}

function isMarked(runs: Array<PlaceRun>): SQL {
  const { first_place, bytes } = joinRuns(runs)
  const bit = sql`(search_place - ${first_place})`
  // `get_bit` counts a byte's bits from the lowest.
  return sql`case when ${bit} between 0 and ${8 * bytes.length - 1}
    then get_bit(${bytes}::bytea, ${bit} # 7) = 1 else false end`
}

function tested({ runs, broad }: Places): SQL | undefined {
  return and(runs && isMarked(runs), lookedUp(broad))
}

/** Tries document after document until the page is full, and gives up when finds grow scarce. */
async function byWalking(
  { db }: Scope,
  holds: SQL | undefined,
  among: SQL | undefined,
  { by, size }: PageWanted,
): Promise<SQL | undefined> {
  // Once finds are scarce, the misses come out too, and they end the walk by filling the page.
  const { rows } = await db.execute<{
    ids: Array<string>
    filled: boolean
  }>(sql`
    select coalesce(json_agg(id), '[]') as ids, bool_and(holds) is not false as filled from (
      select id, holds from (
        select id, holds, count(*) over so_far as steps, count(*) filter (where holds) over so_far as finds
        from (select id, ${holds} as holds from documents where ${among} order by ${sql.join(by, sql`, `)} offset 0) each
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
): Promise<SQL | undefined> {
  const starts = searchWords(question, MAX_ASKED_WORDS)
  if (starts.length === 0) return sql`false`
  let breadth = BROAD
  let places = await readPlaces(scope, starts, breadth)
  if (page && !areFewerThan(places, FEW)) {
    // In a call that writes, a row could leave a page that was picked first, and end the list early.
    if (!scope.readOnly) return tested(places)
    const walked = await byWalking(scope, tested(places), among, page)
    if (walked) return walked
  }
  // Reading a broad beginning's rows pays once they are fewer than the documents to look it up in.
  while (places.broad.length > 0 && !areFewerThan(places, breadth)) {
    breadth *= 10
    places = await readPlaces(scope, starts, breadth)
  }
  return fetched(places)
}
