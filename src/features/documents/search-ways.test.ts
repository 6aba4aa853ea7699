import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { documents } from '#/db/schema/documents'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { streamArchive } from './archive-service'

const server = await useServer()
const office = await createOffice(server)
const [mine, other] = [await office.addClient(), await office.addClient()]
const staff = await office.addStaff([mine])

// Which documents, counted from the newest, hold each word. Between them they take every way of searching.
const words = {
  her: () => true,
  tek: (n) => n % 2 === 1,
  cift: (n) => n % 2 === 0,
  nadir: (n) => n % 700 === 0,
  eski: (n) => n >= 9000,
  evrak: (n) => n % 5 === 0,
  yeni: (n) => n < 20 || n >= 9400,
  bas: (n) => n < 5010,
  son: (n) => n >= 4990,
}
const papers = Array.from({ length: 10_000 }, (_, n) => ({
  n,
  client_id: n % 3 === 0 ? other.id : mine.id,
  name: [...Object.keys(words).filter((word) => words[word](n)), n].join(' '),
}))
await server.database.pool.query(
  `with added as (
    insert into documents (office_id, client_id, category, file_key, file_name, mime, size_bytes, sha256, uploaded_at)
    select $1, client_id, 'receipt', n, name, 'image/jpeg', 1, n, now() - n * interval '1 minute'
    from json_to_recordset($2) as paper (n int, client_id uuid, name text) returning *)
  insert into document_words (office_id, client_id, document_id, word)
  select office_id, client_id, id, unnest(string_to_array(file_name, ' ')) from added`,
  [office.id, JSON.stringify(papers)],
)
await server.database.pool.query('analyze')

test.each([
  ['a common word', 'cift'],
  ['a rare word', 'nadir'],
  ['a rare word among common ones', 'her nadir cift'],
  ['a word of old documents alone', 'eski'],
  ['a word that stops short of a page and comes back', 'yeni tek'],
  ['two uncommon words', 'eski yeni'],
  ['common words that never meet', 'tek cift'],
  ['common words that seldom meet', 'bas son'],
  ['the beginning of very many words', '1'],
  ['such a beginning, of old documents alone', '9'],
  ['such a beginning with a common word', '2 tek'],
  ['such a beginning with a rare word', '7 nadir'],
  ['such a beginning with a common word that it seldom meets', '6 bas'],
  ['two such beginnings that never meet', '3 4'],
  ['the beginning of two common words', 'e'],
  ['a word that nothing has', 'her yok'],
])('%s gives exactly its documents, page after page', async (_, q) => {
  for (const user of [office.owner, staff]) {
    const expected = papers
      .filter(({ client_id }) => user !== staff || client_id === mine.id)
      .filter(({ name }) =>
        q.split(' ').every((start) => ` ${name}`.includes(` ${start}`)),
      )
      .map(({ name }) => name)
    const shown = []
    let cursor = ''
    for (let page = 0; page < 3 && cursor !== null; page += 1) {
      const { body } = await user.get(
        `/documents?${new URLSearchParams({ q, cursor, limit: '12' })}`,
      )
      shown.push(...body.items.map(({ file_name }) => file_name))
      cursor = body.next_cursor
    }
    expect(shown).toEqual(expected.slice(0, 36))
    const size = await user.get(
      `/documents/archive/size?${new URLSearchParams({ q })}`,
    )
    expect(size.body.all.files).toBe(expected.length)
  }
})

test('an export goes on to its end while files are trashed between its statements', async () => {
  const left = sql`file_name like '%eski%' and not seen_by_office and deleted_at is null`
  const trashing = (db) =>
    Object.assign(Object.create(db), {
      async execute(query) {
        const result = await db.execute(query)
        await db.execute(sql`update documents set deleted_at = now() where id = (
          select id from documents where ${left} order by uploaded_at desc limit 1)`)
        return result
      },
    })
  const { body } = await streamArchive({
    inScope: (work) =>
      office.owner.inScope((scope) =>
        work({ ...scope, db: trashing(scope.db) }),
      ),
    files: { read: async () => Readable.from(['paper']) },
    filter: { q: 'eski' },
    language: 'en',
  })
  await buffer(body)
  expect(await server.db.$count(documents, left)).toBe(0)
})
