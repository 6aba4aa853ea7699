import { createHash, randomUUID } from 'node:crypto'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { connectPostgres } from '#/db/database'
import { overPglite } from '#/db/embedded/pglite-database'
import { applyMigrations } from '#/db/migrate'
import { MIGRATIONS_FOLDER, PACKAGE_ROOT } from '#/paths'
import type { Database } from '#/db/database'

/** A server on which the tests may create databases. Unset, they run on PGlite. */
export const postgresUrl = process.env.TEST_DATABASE_URL

/** Creating a cluster takes seconds, so a migrated one is kept for each state of the migrations. */
async function migratedCluster(): Promise<Blob> {
  const hash = createHash('sha256')
  for (const name of readdirSync(MIGRATIONS_FOLDER)) {
    if (name.endsWith('.sql'))
      hash.update(readFileSync(join(MIGRATIONS_FOLDER, name)))
  }
  const path = join(PACKAGE_ROOT, '.cache', `cluster-${hash.digest('hex')}.tar`)
  if (!existsSync(path)) {
    const pglite = await PGlite.create()
    const database = overPglite(pglite)
    await applyMigrations(database)
    const dump = await pglite.dumpDataDir('none')
    await database.close()
    const draft = `${path}.${randomUUID()}`
    await mkdir(dirname(path), { recursive: true })
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()))
    await rename(draft, path)
  }
  return new Blob([await readFile(path)])
}

async function createOnPostgres(serverUrl: string): Promise<Database> {
  const server = connectPostgres(serverUrl)
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await server.pool.query(`create database ${name}`)
  const url = new URL(serverUrl)
  url.pathname = name
  const database = connectPostgres(url.href)
  await applyMigrations(database)
  return {
    ...database,
    async close() {
      await database.close()
      await server.pool.query(`drop database ${name} with (force)`)
      await server.close()
    },
  }
}

/** An empty database with the real schema. */
export async function createTestDatabase(): Promise<Database> {
  if (postgresUrl) return createOnPostgres(postgresUrl)
  const loadDataDir = await migratedCluster()
  return overPglite(await PGlite.create({ loadDataDir }))
}
