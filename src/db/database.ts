import pg from 'pg'

/** Both kinds of database are reached through one driver, so they answer alike. */
export interface Database {
  pool: pg.Pool
  embedded: boolean
  /** Where it lives in a folder of ours: copies that, between two transactions. */
  copyTo?: (folder: string) => Promise<void>
  close: () => Promise<void>
}

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...config, pipeline: true })
  // A lost connection fails the queries on it and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

export const SESSION_SETTINGS = [
  'timezone=UTC',
  // The policies' sub-selects inflate cost estimates until short queries get compiled.
  'jit=off',
  // The planner takes every office for an average one. This has it walk an index
  // for a page, where it would sort all of a large office's rows.
  'random_page_cost=1.1',
]

/** How our connections show in `pg_stat_activity`. */
export const APPLICATION_NAME = 'accounting-office'

export function connectPostgres(url: string): Database {
  const pool = createPool({
    connectionString: url,
    application_name: APPLICATION_NAME,
    keepAlive: true,
    max: 16,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  })
  return { pool, embedded: false, close: () => pool.end() }
}
