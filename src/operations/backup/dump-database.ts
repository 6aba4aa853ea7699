import { createWriteStream } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { sql } from 'drizzle-orm'
import { listNamedFiles, listTables } from '#/db/catalogue'
import { schemaVersion } from '#/db/migrate'
import { inSystemTransaction } from '#/db/transaction'
import { listWaitingJobs } from '#/integrations/jobs/waiting-jobs'
import { tableEntry } from './manifest'
import type { Table } from '#/db/catalogue'
import type { Db } from '#/db/connection'
import type { Database } from '#/db/database'
import type { Manifest } from './manifest'

export type Dump = Pick<
  Manifest,
  'schema_version' | 'tables' | 'jobs' | 'files'
>

async function dumpTable(
  db: Db,
  table: Table,
  folder: string,
): Promise<Manifest['tables'][number]> {
  const columns = table.columns.map(({ name }) => name)
  // PostgreSQL's own text form of a value reads back exactly, whatever its type.
  const texts = columns.map((name) => sql`${sql.identifier(name)}::text`)
  let count = 0

  async function* lines(): AsyncIterable<string> {
    for (;;) {
      const { rows } = await db.execute<{ line: string }>(
        sql`fetch 2000 from dump`,
      )
      if (rows.length === 0) return
      count += rows.length
      yield rows.map(({ line }) => `${line}\n`).join('')
    }
  }

  await db.execute(sql`declare dump no scroll cursor for
    select to_json(array[${sql.join(texts, sql`, `)}])::text as line
    from ${sql.identifier(table.name)}`)
  await pipeline(
    lines(),
    createGzip({ level: 1 }),
    createWriteStream(join(folder, tableEntry(table.name)), { mode: 0o600 }),
  )
  await db.execute(sql`close dump`)
  return { name: table.name, columns, rows: count }
}

/** Writes every table into `folder`, all as of one instant. */
export async function dumpDatabase(
  database: Database,
  folder: string,
): Promise<Dump> {
  await mkdir(join(folder, 'tables'), { recursive: true, mode: 0o700 })
  return inSystemTransaction(database, async (db) => {
    await db.execute(sql`set transaction isolation level repeatable read`)
    // Fails, where row security would silently leave rows out.
    await db.execute(sql`set local row_security = off`)
    await db.execute(sql`set local datestyle = iso`)
    const tables: Dump['tables'] = []
    for (const table of await listTables(db)) {
      tables.push(await dumpTable(db, table, folder))
    }
    return {
      schema_version: await schemaVersion(db),
      tables,
      jobs: await listWaitingJobs(db),
      files: [...(await listNamedFiles(db))],
    }
  })
}
