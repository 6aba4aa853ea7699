import { and, eq, sql } from 'drizzle-orm'
import { searchWords } from '@portal/domain/search-words'
import { arrayOf, isAnyId } from '#/db/queries'
import { documentWords, documents } from '#/db/schema/documents'
import type { SQL } from 'drizzle-orm'
import type { Scope } from '#/db/scope'

const MAX_STORED_WORDS = 5000
const MAX_ASKED_WORDS = 8
/** A word with fewer places than this is rare. */
const RARE = 2000
const LAST_CHARACTER = '\u{10FFFF}'

export async function addWords(
  { db }: Scope,
  texts: ReadonlyArray<{ id: string; client_id: string; text: string }>,
): Promise<void> {
  const rows = texts.flatMap(({ id, client_id, text }) =>
    searchWords(text, MAX_STORED_WORDS).map((word) => ({
      id,
      client_id,
      word,
    })),
  )
  const column = (key: 'id' | 'client_id' | 'word', type: string): SQL =>
    arrayOf(
      rows.map((row) => row[key]),
      type,
    )
  await db.execute(sql`
    insert into document_words (document_id, client_id, word)
    select * from unnest(${column('id', 'uuid')}, ${column('client_id', 'uuid')}, ${column('word', 'text')})
    on conflict do nothing`)
}

export async function moveWords(
  { db }: Scope,
  documentId: string,
  client_id: string,
): Promise<void> {
  await db
    .update(documentWords)
    .set({ client_id })
    .where(eq(documentWords.document_id, documentId))
}

const beginsWith = (start: string): SQL =>
  sql`word >= ${start} and word < ${start + LAST_CHARACTER}`

/** The documents that hold the rarest of these words, if any of them is rare. */
async function fewCandidates(
  { db }: Scope,
  starts: Array<string>,
): Promise<Array<string> | undefined> {
  const places = await Promise.all(
    starts.map((start) =>
      db.execute<{ ids: Array<string> }>(sql`select array(
        select document_id from document_words where ${beginsWith(start)}
        order by word limit ${sql.raw(String(RARE))}) as ids`),
    ),
  )
  return places
    .flatMap(({ rows }) => rows.map(({ ids }) => ids))
    .filter((ids) => ids.length < RARE)
    .sort((a, b) => a.length - b.length)[0]
}

/**
 * Documents with a word that begins with each word of the question. The planner
 * cannot tell a rare word from a common one, so that is settled here: a rare
 * word gives the candidates, and common words are looked up in document after
 * document until a page is full.
 */
export async function containsWords(
  scope: Scope,
  question: string,
  ofOneClient: boolean,
): Promise<SQL | undefined> {
  const starts = searchWords(question, MAX_ASKED_WORDS)
  if (starts.length === 0) return sql`false`
  const candidates = ofOneClient
    ? undefined
    : await fewCandidates(scope, starts)
  return and(
    candidates && isAnyId(documents.id, candidates),
    ...starts.map(
      (start) => sql`exists (
        select from document_words w
        where w.document_id = documents.id and ${beginsWith(start)} offset 0)`,
    ),
  )
}
