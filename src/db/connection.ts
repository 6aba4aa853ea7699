import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres'
import { PgDialect } from 'drizzle-orm/pg-core'
import { gatherWrites } from './gather-writes'
import { flatRowReader } from './row-reader'
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core'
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

class Session extends NodePgSession<Record<string, never>, never> {
  override prepareQuery<T extends PreparedQueryConfig>(
    ...[query, fields, name, asArrays, readRows, ...rest]: Parameters<
      NodePgSession<Record<string, never>, never>['prepareQuery']
    >
  ): PgPreparedQuery<T> {
    const reader = readRows ?? (fields && flatRowReader(fields))
    return super.prepareQuery(query, fields, name, asArrays, reader, ...rest)
  }
}

const dialect = new PgDialect()
const connections = new WeakMap<Db, () => pg.PoolClient>()

/** Drizzle on a connection that is asked for anew at each query, and may be refused. */
export function dbOver(connection: () => pg.PoolClient): Db {
  const client = {
    query(config: pg.QueryConfig, values: Array<unknown> = []) {
      const name = nameFor(config.text, values.length)
      gatherWrites(connection())
      return connection().query({ ...config, name }, values)
    },
  }
  const session = new Session(client as pg.PoolClient, dialect, undefined)
  const db: Db = new NodePgDatabase(dialect, session, undefined)
  connections.set(db, connection)
  return db
}

export function connectionOf(db: Db): pg.PoolClient {
  const connection = connections.get(db)
  if (!connection) throw new Error('This handle belongs to no transaction.')
  return connection()
}
