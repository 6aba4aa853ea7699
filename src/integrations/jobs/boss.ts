import PgBoss from 'pg-boss'
import type { Database } from '#/db/database'

export const RETRIES = { retryLimit: 8, retryDelay: 5, retryBackoff: true }

export function createBoss(database: Database): PgBoss {
  return new PgBoss({
    db: { executeSql: (text, values) => database.pool.query(text, values) },
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  })
}
