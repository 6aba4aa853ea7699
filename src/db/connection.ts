import { drizzle } from 'drizzle-orm/node-postgres'
import type { NodePgDatabase } from 'drizzle-orm/node-postgres'
import type pg from 'pg'

export type Db = NodePgDatabase

const MAX_NAMED_STATEMENTS = 1000
const MAX_NAMED_PARAMETERS = 40
const names = new Map<string, string>()

/** A named statement is planned once a connection. Long value lists are one-offs. */
function nameFor(text: string, parameters: number): string | undefined {
  let name = names.get(text)
  if (
    !name &&
    names.size < MAX_NAMED_STATEMENTS &&
    parameters <= MAX_NAMED_PARAMETERS &&
    /^\s*(select|with|insert|update|delete)\b/i.test(text)
  ) {
    name = `s${names.size}`
    names.set(text, name)
  }
  return name
}

/** Holds what is sent until `release` calls back, so that statements sent together cost one system call. */
export function gatherWrites(
  client: pg.PoolClient,
  release: (send: () => void) => unknown,
): void {
  const { stream } = (client as unknown as pg.Client).connection
  stream.cork()
  release(() => stream.uncork())
}

const connections = new WeakMap<Db, () => pg.PoolClient>()

/** Drizzle on a connection that is asked for anew at each query, and may be refused. */
export function dbOver(connection: () => pg.PoolClient): Db {
  const client = {
    query(config: pg.QueryConfig, values: Array<unknown> = []) {
      const name = nameFor(config.text, values.length)
      gatherWrites(connection(), process.nextTick)
      return connection().query({ ...config, name }, values)
    },
  }
  const db = drizzle({ client: client as pg.PoolClient })
  connections.set(db, connection)
  return db
}

export function connectionOf(db: Db): pg.PoolClient {
  const connection = connections.get(db)
  if (!connection) throw new Error('This handle belongs to no transaction.')
  return connection()
}
