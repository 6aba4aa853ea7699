import { dbOver, gatherWrites } from './connection'
import type { Db } from './connection'
import type { Database } from './database'

export interface TransactionOptions {
  readOnly?: boolean
}

const ignore = (): void => {}

/**
 * One transaction as the tables' owner, whom row security does not bind.
 * Features never get this; they get a `Scope`.
 */
export async function inSystemTransaction<T>(
  database: Database,
  work: (db: Db) => Promise<T>,
  { readOnly = false }: TransactionOptions = {},
): Promise<T> {
  const client = await database.pool.connect()
  let open = true
  const db = dbOver(() => {
    if (!open) throw new Error('This transaction has ended.')
    return client
  })
  gatherWrites(client, process.nextTick)
  // Not awaited, so that it travels with the first query. It fails only with the connection.
  client.query(readOnly ? 'begin read only' : 'begin').catch(ignore)
  try {
    const result = await work(db).finally(() => (open = false))
    if (readOnly) {
      // Nobody waits for this commit, so it may travel with the next caller's first query.
      gatherWrites(client, setImmediate)
      client.query('commit').catch(ignore)
    } else if ((await client.query('commit')).command !== 'COMMIT') {
      throw new Error('A failed statement rolled the transaction back.')
    }
    return result
  } catch (error) {
    open = false
    await client.query('rollback').catch(ignore)
    throw error
  } finally {
    client.release()
  }
}
