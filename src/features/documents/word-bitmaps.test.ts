import { randomUUID } from 'node:crypto'
import { PGlite } from '@electric-sql/pglite'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { overPglite } from '#/db/embedded/pglite-database'
import { applyMigrations, migrate, readMigrations } from '#/db/migrate'
import { databaseErrorOf } from '#/db/queries'
import { inSystemTransaction } from '#/db/transaction'
import { createOffice } from '#/testing/builders'
import { postgresUrl } from '#/testing/test-database'
import { useServer } from '#/testing/use-server'
import { placesIn } from './place-runs'
import { deleteDocuments } from './trash-store'
import { addWords, mergeWordBitmaps } from './word-store'

const server = await useServer()
const WORDS = ['kira', 'kiraz', 'kargo', 'su', 'şube']
const MIGRATIONS_BEFORE = 17
let nextPlace = 1

async function addPaper(scope, client, text, gap = 0) {
  const id = randomUUID()
  nextPlace += gap + 1
  await scope.db.execute(sql`
    insert into documents (id, client_id, search_place, category, file_key, file_name, mime, size_bytes, sha256, uploaded_at)
    overriding system value
    values (${id}, ${client.id}, ${nextPlace}, 'other', ${id}, ${text}, 'image/jpeg', 1, '', now())`)
  await addWords(scope, [{ id, client_id: client.id, text }])
  return id
}

async function idsFound(user, q) {
  const query = new URLSearchParams({ q, limit: '500' })
  const { body } = await user.get(`/documents?${query}`)
  return body.items.map(({ id }) => id).sort()
}

async function wordsKept(office) {
  const { rows } = await server.database.pool.query(
    'select distinct word from word_bitmaps where office_id = $1 order by 1',
    [office.id],
  )
  return rows.map(({ word }) => word)
}

test('after any additions and deletions, a search finds what a lookup in each document does', async () => {
  const office = await createOffice(server)
  const { owner } = office
  const client = await office.addClient()
  const someWords = fc.subarray(WORDS).map((words) => words.join(' '))
  const act = fc.record({
    kind: fc.constantFrom('add', 'add', 'add', 'read', 'delete'),
    text: someWords,
    // Within a byte, within a block and across blocks.
    gap: fc.oneof(fc.nat(9), fc.nat(9000)),
    which: fc.nat(),
  })
  const ids = []
  await fc.assert(
    fc.asyncProperty(fc.array(act, { minLength: 5 }), async (acts) => {
      for (const { kind, text, gap, which } of acts) {
        const at = which % ids.length
        await owner.inScope(async (scope) => {
          if (kind === 'add' || ids.length === 0)
            ids.push(await addPaper(scope, client, text, gap))
          else if (kind === 'read')
            await addWords(scope, [{ id: ids[at], client_id: client.id, text }])
          else await deleteDocuments(scope, ids.splice(at, 2))
        })
      }
      for (const q of ['kira', 'kiraz', 'k', 'kira kargo', 'su sube k']) {
        const query = new URLSearchParams({
          q,
          client_id: client.id,
          limit: '500',
        })
        const { body } = await owner.get(`/documents?${query}`)
        expect(await idsFound(owner, q), q).toEqual(
          body.items.map(({ id }) => id).sort(),
        )
      }
    }),
    { seed: 7, numRuns: 15 },
  )
  expect(await idsFound(owner, 'kira kargo')).not.toEqual([])
})

test('a word goes with the last document that has it', async () => {
  const office = await createOffice(server)
  const [leaving, staying] = [
    await office.addClient(),
    await office.addClient(),
  ]
  await office.owner.inScope(async (scope) => {
    await addPaper(scope, leaving, 'zeynep kira')
    await addPaper(scope, leaving, 'zeynep kargo')
    await addPaper(scope, staying, 'kira')
  })
  const { pool } = server.database
  await pool.query('delete from clients where id = $1', [leaving.id])
  expect(await wordsKept(office)).toEqual(['kira'])
  await pool.query('delete from offices where id = $1', [office.id])
  expect(await wordsKept(office)).toEqual([])
})

test('only those who work in the office learn its places, and nobody reads its words', async () => {
  const [office, other] = [
    await createOffice(server),
    await createOffice(server),
  ]
  const client = await office.addClient()
  await office.owner.inScope((scope) => addPaper(scope, client, 'kira'))
  const placesFor = (user) =>
    user.inScope(async ({ db }) => {
      const { rows } = await db.execute(
        sql`select * from places_with_words('{kira}', 10) where bytes is not null`,
      )
      return placesIn(rows)
    })
  expect(await placesFor(office.owner)).toEqual([nextPlace])
  expect(await placesFor(other.owner)).toEqual([])
  expect(await placesFor(await office.addLogin(client))).toEqual([])

  for (const source of ['word_bitmaps', "bitmaps_beginning('k')"]) {
    const error = await office.owner
      .inScope(({ db }) => db.execute(sql.raw(`select from ${source}`)))
      .catch(databaseErrorOf)
    expect(error.code, source).toBe('42501')
  }
})

// The embedded database runs one transaction at a time.
test.runIf(postgresUrl)(
  'writers of one word neither wait for each other nor lose a change',
  async () => {
    const office = await createOffice(server)
    const { owner } = office
    const client = await office.addClient()
    const add = (scope) => addPaper(scope, client, 'kira')
    const [kept, deleted] = [await owner.inScope(add), await owner.inScope(add)]
    const added = await owner.inScope(async (scope) => {
      const first = await add(scope)
      await owner.inScope((other) => deleteDocuments(other, [deleted]))
      return [first, await owner.inScope(add)]
    })
    expect(await idsFound(owner, 'kira')).toEqual([kept, ...added].sort())

    await owner.inScope(async (scope) => {
      await deleteDocuments(scope, added)
      await owner.inScope((other) => deleteDocuments(other, [kept]))
    })
    expect(await wordsKept(office)).toEqual(['kira'])
    await owner.inScope(mergeWordBitmaps)
    expect(await wordsKept(office)).toEqual([])
  },
)

test('words stored by an earlier release are found after the upgrade', async () => {
  const database = overPglite(await PGlite.create())
  onTestFinished(database.close)
  await inSystemTransaction(database, (db) =>
    migrate(db, readMigrations().slice(0, MIGRATIONS_BEFORE)),
  )
  await database.pool.query(`
    set session_replication_role = replica;
    insert into offices (id, name, created_at) values (md5('office')::uuid, 'Ofis', now());
    with added as (
      insert into documents (office_id, client_id, category, file_key, file_name, mime, size_bytes, sha256, uploaded_at)
      select md5('office')::uuid, md5('client')::uuid, 'other', '', name, 'image/jpeg', 1, '', now()
      from unnest('{kira ocak, kira subat, kargo ocak}'::text[]) name returning *)
    insert into document_words (office_id, client_id, document_id, word)
    select office_id, client_id, id, unnest(string_to_array(file_name, ' ')) from added;
    reset session_replication_role`)

  await applyMigrations(database)
  await database.pool.query(
    "select set_config('app.office_id', md5('office'), false), set_config('app.role', 'owner', false)",
  )
  const { rows: runs } = await database.pool.query(
    "select * from places_with_words('{kira, ocak}', 10)",
  )
  const { rows } = await database.pool.query(
    'select file_name from documents where search_place = any($1)',
    [placesIn(runs)],
  )
  expect(rows).toEqual([{ file_name: 'kira ocak' }])
})
