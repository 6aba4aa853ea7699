import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import type { Database } from './database'

/** Servers that start together take turns. */
export async function applyMigrations(
  database: Database,
  migrationsFolder: string,
): Promise<void> {
  const client = await database.pool.connect()
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))")
    await migrate(drizzle({ client }), { migrationsFolder })
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => {
      client.release()
    })
  }
}
