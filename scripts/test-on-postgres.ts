import { spawnSync } from 'node:child_process'
import { startPostgres } from '#/testing/postgres'

// The server's tests again, on a PostgreSQL started for them.
const postgres = await startPostgres({ fsync: 'off', max_connections: '300' })
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['src/']
const { status } = spawnSync('npx', ['vitest', 'run', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
})
await postgres.stop()
process.exit(status ?? 1)
