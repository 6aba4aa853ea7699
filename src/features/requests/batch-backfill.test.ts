import { PGlite } from '@electric-sql/pglite'
import { expect, onTestFinished, test } from 'vitest'
import { overPglite } from '#/db/embedded/pglite-database'
import { applyMigrations, migrate, readMigrations } from '#/db/migrate'
import { inSystemTransaction } from '#/db/transaction'

const FIRST_RELEASE_MIGRATIONS = 10

test('requests stored by the first release are tallied on upgrade', async () => {
  const database = overPglite(await PGlite.create())
  onTestFinished(database.close)
  await inSystemTransaction(database, (db) =>
    migrate(db, readMigrations().slice(0, FIRST_RELEASE_MIGRATIONS)),
  )
  await database.pool.query(`
    set session_replication_role = replica;
    insert into offices (id, name, created_at) values (md5('office')::uuid, 'Ofis', now());
    insert into document_requests (office_id, batch_id, client_id, category, stage, due_date, created_at)
    select md5('office')::uuid, md5(batch)::uuid, md5(client)::uuid, category, stage, '2027-01-10', now() from (values
      ('a', 'x', 'receipt', 'waiting'), ('a', 'x', 'invoice', 'accepted'), ('a', 'y', 'receipt', 'waiting'),
      ('b', 'x', 'other', 'cancelled'), (null, 'x', 'other', 'waiting')) asked (batch, client, category, stage);
    reset session_replication_role`)

  await applyMigrations(database)
  const { rows } = await database.pool.query(`
    select json_object_agg(stage, requests) as stages, sum(clients)::int as clients, max(due_date)::text as due_date
    from batch_tallies group by batch_id order by clients`)
  expect(rows).toEqual([
    { stages: { cancelled: 1 }, clients: 1, due_date: '2027-01-10' },
    { stages: { waiting: 2, accepted: 1 }, clients: 2, due_date: '2027-01-10' },
  ])
})
