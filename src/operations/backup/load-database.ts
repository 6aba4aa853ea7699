import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream/promises'
import { Readable } from 'node:stream'
import { createGunzip } from 'node:zlib'
import { sql } from 'drizzle-orm'
import { listTables } from '#/db/catalogue'
import { migrate } from '#/db/migrate'
import { readEntries, tableEntry } from './manifest'
import type { Column, Table } from '#/db/catalogue'
import type { Db } from '#/db/connection'
import type { Migrations } from '#/db/migrate'
import type { Entry, Manifest } from './manifest'

const BATCH_ROWS = 2000

// Rows arrive in any order, and triggers have done their work once already.
// Turning both off by hand needs no superuser.
const GUARDS = sql`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
  union all
  select format('alter table %s disable trigger user', oid::regclass),
    format('alter table %s enable trigger user', oid::regclass)
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace`

function columnsOf(table: Table, names: Array<string>): Array<Column> {
  return names.map((name) => {
    const column = table.columns.find((known) => known.name === name)
    if (!column) throw new Error(`${table.name} has no column ${name}`)
    return column
  })
}

async function loadTable(
  db: Db,
  name: string,
  columns: Array<Column>,
  body: Entry['body'],
): Promise<void> {
  const table = sql.identifier(name)
  const targets = columns.map((column) => sql.identifier(column.name))
  const values = columns.map(({ type }, i) => `(r->>${i})::${type}`).join(', ')
  const insert = (lines: Array<string>): Promise<unknown> =>
    db.execute(sql`
      insert into ${table} (${sql.join(targets, sql`, `)}) overriding system value
      select ${sql.raw(values)} from jsonb_array_elements(${`[${lines.join(',')}]`}::jsonb) r`)

  await db.execute(sql`truncate ${table}`)
  await pipeline(body, createGunzip(), async (text) => {
    const batch: Array<string> = []
    for await (const line of createInterface({ input: Readable.from(text) })) {
      if (batch.push(line) === BATCH_ROWS) await insert(batch.splice(0))
    }
    await insert(batch)
  })
  for (const column of columns.filter(({ serial }) => serial)) {
    await db.execute(sql`
      select setval(pg_get_serial_sequence(${name}, ${column.name}), max(${sql.identifier(column.name)}))
      from ${table}`)
  }
}

/** Replaces the database's contents with a backup's, in the caller's transaction. */
export async function loadDatabase(
  db: Db,
  archive: string,
  manifest: Manifest,
  migrations: Migrations,
): Promise<void> {
  await db.execute(sql`drop schema if exists public, drizzle, pgboss cascade`)
  await db.execute(sql`create schema public`)
  await migrate(db, migrations.slice(0, manifest.schema_version))

  const tables = await listTables(db)
  const guards = await db.execute<{ lift: string; restore: string }>(GUARDS)
  for (const { lift } of guards.rows) await db.execute(sql.raw(lift))

  const saved = new Map(manifest.tables.map((t) => [tableEntry(t.name), t]))
  await readEntries(
    archive,
    (name) => saved.has(name),
    async ({ name, body }) => {
      const { name: tableName = '', columns = [] } = saved.get(name) ?? {}
      const table = tables.find((known) => known.name === tableName)
      if (!table) throw new Error(`there is no table ${tableName}`)
      await loadTable(db, tableName, columnsOf(table, columns), body)
    },
  )
  for (const { name, rows } of manifest.tables) {
    const loaded = await db.$count(sql`${sql.identifier(name)}`)
    if (loaded !== rows) throw new Error(`rows of ${name} are missing`)
  }

  for (const { restore } of guards.rows) await db.execute(sql.raw(restore))
  await migrate(db, migrations)
  await db.execute(sql`analyze`)
}
