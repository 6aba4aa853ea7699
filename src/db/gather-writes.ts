import type pg from 'pg'

const WAIT_FOR_NEXT_CALLER_MS = 2

function hold(client: pg.PoolClient): () => void {
  const { stream } = (client as unknown as pg.Client).connection
  stream.cork()
  return () => {
    while (stream.writableCorked > 0) stream.uncork()
  }
}

/** Statements sent in the same tick cost one system call. */
export function gatherWrites(client: pg.PoolClient): void {
  process.nextTick(hold(client))
}

/** What nobody waits for may travel with the next caller's first statement. */
export function deferWrites(client: pg.PoolClient): void {
  setTimeout(hold(client), WAIT_FOR_NEXT_CALLER_MS)
}
