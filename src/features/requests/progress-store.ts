import { eq, sql } from 'drizzle-orm'
import { columnsOf, isAnyId } from '#/db/queries'
import { documentRequests as requests } from '#/db/schema/requests'
import { COUNTS_AS_SENT } from './papers-sql'
import type { FileTally, Progress } from '@portal/domain/request-progress'
import type { Scope } from '#/db/scope'

export type RequestRow = typeof requests.$inferSelect

export function findRequest(
  { db }: Scope,
  id: string,
): Promise<Array<RequestRow>> {
  return db.select().from(requests).where(eq(requests.id, id))
}

/** In one order, so that two calls cannot wait for each other. */
export function lockRequests(
  { db }: Scope,
  ids: Array<string>,
): Promise<Array<RequestRow>> {
  return db
    .select()
    .from(requests)
    .where(isAnyId(requests.id, ids))
    .orderBy(requests.id)
    .for('no key update')
}

/** Read after the lock, so that an upload which held it is counted. */
export async function tallyFiles(
  { db }: Scope,
  ids: Array<string>,
): Promise<(id: string) => FileTally> {
  const { rows } = await db.execute<{
    id: string
    files: number
    unreviewed: number
  }>(sql`
    select d.request_id as id, count(*)::int as files,
      count(*) filter (where d.review = 'pending')::int as unreviewed
    from documents d
    where ${isAnyId(sql`d.request_id`, ids)} and ${COUNTS_AS_SENT}
    group by d.request_id`)
  const byId = new Map(rows.map((row) => [row.id, row]))
  return (id) => byId.get(id) ?? { files: 0, unreviewed: 0 }
}

export async function saveProgress(
  { db }: Scope,
  rows: Array<Progress & { id: string }>,
): Promise<void> {
  if (rows.length === 0) return
  await db.execute(sql`
    update document_requests r
    set stage = next.stage, outcome = next.outcome, reopened = next.reopened,
      reason = case when next.reopened then r.reason end
    from unnest(${columnsOf(rows, { id: 'uuid', stage: 'text', outcome: 'text', reopened: 'boolean' })})
      as next (id, stage, outcome, reopened)
    where r.id = next.id`)
}

export async function changeRequest(
  { db }: Scope,
  id: string,
  change: Partial<Progress & Pick<RequestRow, 'reason' | 'due_date'>>,
): Promise<void> {
  await db.update(requests).set(change).where(eq(requests.id, id))
}
