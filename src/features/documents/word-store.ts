import { eq, sql } from 'drizzle-orm'
import { searchWords } from '@portal/domain/search-words'
import { columnsOf } from '#/db/queries'
import { documentWords } from '#/db/schema/documents'
import type { Scope } from '#/db/scope'

const MAX_STORED_WORDS = 5000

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

/** Drops what concurrent deletions have left of their words. */
export async function mergeWordBitmaps({ db }: Scope): Promise<void> {
  await db.execute(sql`select merge_word_bitmaps()`)
}
