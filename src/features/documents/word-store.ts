import { and, eq, sql } from 'drizzle-orm'
import { searchWords } from '@portal/domain/search-words'
import { columnsOf, found, isAnyId } from '#/db/queries'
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
  await db.execute(sql`
    insert into document_words (document_id, client_id, word)
    select * from unnest(${columnsOf(rows, { id: 'uuid', client_id: 'uuid', word: 'text' })})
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

/** The rarest of these words with the documents that hold it, if any of them is rare. */
async function rarestOf(
  { db }: Scope,
  starts: Array<string>,
): Promise<{ start: string; ids: Array<string> } | undefined> {
  const places = await Promise.all(
    starts.map(async (start) => {
      const { rows } = await db.execute<{
        ids: Array<string>
      }>(sql`select to_json(array(
        select document_id from document_words where ${beginsWith(start)}
        order by word limit ${sql.raw(String(RARE))})) as ids`)
      return { start, ids: found(rows).ids }
    }),
  )
  return places
    .filter(({ ids }) => ids.length < RARE)
    .sort((a, b) => a.ids.length - b.ids.length)[0]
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
  const rarest = ofOneClient ? undefined : await rarestOf(scope, starts)
  const others = starts.filter((start) => start !== rarest?.start)
  return and(
    rarest && isAnyId(documents.id, rarest.ids),
    ...others.map(
      (start) => sql`exists (
        select from document_words w
        where w.document_id = documents.id and ${beginsWith(start)} offset 0)`,
    ),
  )
}
