import { afterAll } from 'vitest'
import { freePort } from '#/testing/free-port'
import { startPostgres } from '#/testing/postgres'
import { newDataDir } from './scratch'
import type { Postgres } from '#/testing/postgres'

export const DATABASES = ['embedded', 'PostgreSQL'] as const

interface Databases {
  postgres: Postgres
  /** For a new server that keeps its port from one start to the next. */
  settingsFor: (kind: (typeof DATABASES)[number]) => Promise<NodeJS.ProcessEnv>
}

/** One PostgreSQL for a test file, at its top level. */
export async function useDatabases(): Promise<Databases> {
  const postgres = await startPostgres()
  afterAll(() => postgres.stop())
  return {
    postgres,
    settingsFor: async (kind) => ({
      PORT: String(await freePort()),
      DATA_DIR: newDataDir(),
      DATABASE_URL: kind === 'embedded' ? '' : await postgres.createDatabase(),
    }),
  }
}
