import { sql } from 'drizzle-orm'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { OperatorError } from '#/operator-error'
import { MIGRATIONS_FOLDER } from '#/paths'
import { inSystemTransaction } from './transaction'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import type { Db } from './connection'
import type { Database } from './database'

// Drizzle's own ledger. Its migrator is not used, because a restore must stop
// at the backup's version and go on from there within one transaction.
const LEDGER = `
  create schema if not exists drizzle;
  create table if not exists drizzle.__drizzle_migrations
    (id serial primary key, hash text not null, created_at bigint)`

export type Migrations = Array<MigrationMeta>

export function readMigrations(): Migrations {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })
}

/** How many migrations the database has had. */
export async function schemaVersion(db: Db): Promise<number> {
  const ledger = await db.execute(
    sql`select from pg_tables where (schemaname, tablename) = ('drizzle', '__drizzle_migrations')`,
  )
  if (ledger.rowCount === 0) return 0
  return db.$count(sql`drizzle.__drizzle_migrations`)
}

export function refuseNewer(
  what: string,
  version: number,
  migrations: Migrations,
): void {
  if (version > migrations.length) {
    throw new OperatorError(
      `${what} was made by a newer release of accounting-office, so install that release.`,
    )
  }
}

/** Applies what is missing, in the caller's transaction. */
export async function migrate(db: Db, migrations: Migrations): Promise<void> {
  // Servers that start together take turns.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`)
  const version = await schemaVersion(db)
  refuseNewer('The database', version, migrations)
  if (version === 0) await db.execute(sql.raw(LEDGER))
  for (const migration of migrations.slice(version)) {
    for (const statement of migration.sql) await db.execute(sql.raw(statement))
    await db.execute(sql`
      insert into drizzle.__drizzle_migrations (hash, created_at)
      values (${migration.hash}, ${migration.folderMillis})`)
  }
}

export function applyMigrations(database: Database): Promise<void> {
  return inSystemTransaction(database, (db) => migrate(db, readMigrations()))
}
