import { connectionOf, dbOver } from './connection'
import type pg from 'pg'
import type { Db } from './connection'
import type { Scope } from './scope'

type Values = Record<string, unknown>

interface Statement<T> {
  execute: (values: Values) => Promise<T>
}

/**
 * For busy queries: Drizzle builds the SQL once a connection, not once a call.
 * Write the values as `sql.placeholder('name')`.
 */
export function prepared<T>(
  build: (db: Db) => { prepare: (name: string) => Statement<T> },
): (scope: Scope, values?: Values) => Promise<T> {
  const statements = new WeakMap<pg.PoolClient, Statement<T>>()
  return (scope, values = {}) => {
    const connection = connectionOf(scope.db)
    let statement = statements.get(connection)
    if (!statement) {
      statement = build(dbOver(() => connection)).prepare('')
      statements.set(connection, statement)
    }
    return statement.execute(values)
  }
}
