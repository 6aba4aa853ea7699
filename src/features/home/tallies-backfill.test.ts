import { PGlite } from '@electric-sql/pglite'
import { expect, onTestFinished, test } from 'vitest'
import { overPglite } from '#/db/embedded/pglite-database'
import { applyMigrations, migrate, readMigrations } from '#/db/migrate'
import { inSystemTransaction } from '#/db/transaction'

const FIRST_RELEASE_MIGRATIONS = 10

// The staff member has client x. Client z is archived.
const STORED = `
  set session_replication_role = replica;
  create function pg_temp.id(text) returns uuid language sql as 'select md5($1)::uuid';
  select set_config('app.office_id', pg_temp.id('office')::text, false);
  insert into offices (id, name, created_at) values (pg_temp.id('office'), 'Ofis', now());
  insert into clients (id, name, kind, tax_no, book_type, track_from, sort_key, search_text, archived, archived_at, created_at)
  select pg_temp.id(name), name, 'company', name, 'none', '2026-11', name, name, name = 'z',
    case name when 'z' then timestamptz '2027-01-05' end, now() from unnest('{x,y,z}'::text[]) name;
  insert into return_obligations (client_id, type, frequency) select id, 'vat', 'monthly' from clients;
  insert into staff_access (staff_id, client_id) values (pg_temp.id('staff'), pg_temp.id('x'));
  insert into document_requests (batch_id, client_id, category, stage, due_date, created_at)
  select pg_temp.id(batch), pg_temp.id(client), category, stage, '2027-01-10', now() from (values
    ('a', 'x', 'receipt', 'waiting'), ('a', 'x', 'invoice', 'accepted'), ('a', 'y', 'receipt', 'waiting'),
    (null, 'y', 'other', 'waiting')) asked (batch, client, category, stage);
  insert into documents (client_id, category, file_key, file_name, mime, size_bytes, sha256, uploaded_at, seen_by_office)
  select id, 'other', name, name, 'application/pdf', 1, name, now(), seen from clients, unnest('{t,f}'::boolean[]) seen;
  insert into recurring_tasks (client_id, title, rule, day, next_due) select id, name, 'monthly', 5, '2027-01-05' from clients;
  reset session_replication_role`

test('what the first release stored is tallied on upgrade', async () => {
  const database = overPglite(await PGlite.create())
  onTestFinished(database.close)
  await inSystemTransaction(database, (db) =>
    migrate(db, readMigrations().slice(0, FIRST_RELEASE_MIGRATIONS)),
  )
  await database.pool.query(STORED)
  await applyMigrations(database)

  async function talliesOf(reader) {
    const { rows } = await database.pool.query(
      `select concat_ws(' ', replace(topic, pg_temp.id('a')::text, 'batch'), detail ->> 'stage',
         detail ->> 'due_date', detail ->> 'next_due', detail ->> 'first_period') as name, amount
       from tallies where reader_id = pg_temp.id($1)`,
      [reader],
    )
    return Object.fromEntries(rows.map(({ name, amount }) => [name, amount]))
  }
  const office = {
    'new uploads': 3,
    'requests waiting': 3,
    'requests accepted': 1,
    batch: 2,
    'batch waiting 2027-01-10': 2,
    'batch accepted 2027-01-10': 1,
    'tasks 2027-01-05': 3,
    'pending vat 2026-11': 2,
  }
  expect(await talliesOf('office')).toEqual(office)
  expect(await talliesOf('staff')).toEqual(
    Object.fromEntries(Object.keys(office).map((name) => [name, 1])),
  )
})
