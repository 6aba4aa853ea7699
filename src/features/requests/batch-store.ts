import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, instant } from '@portal/contract/fields'
import { collectingStages } from '@portal/domain/collection'
import { readCursor, toPage } from '#/db/paging'
import { columnsOf, found } from '#/db/queries'
import {
  requestBatches as batches,
  documentRequests as requests,
} from '#/db/schema/requests'
import { figuresOf } from './batch-figures-store'
import type { SQL } from 'drizzle-orm'
import type { Category } from '@portal/contract/enums'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { RequestBatch } from '@portal/contract/request-batches'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

export type BatchRow = typeof batches.$inferSelect

interface Subject {
  id: string
  client_id: string
}

/** False when its standing request has already sent this period. */
export async function insertBatch(
  { db }: Scope,
  batch: BatchRow,
): Promise<boolean> {
  const result = await db.insert(batches).values(batch).onConflictDoNothing()
  return result.rowCount === 1
}

export async function insertRequests(
  { db }: Scope,
  batch: BatchRow,
  dueDate: Day | null,
  rows: Array<Subject & { category: Category }>,
): Promise<void> {
  await db.execute(sql`
    insert into document_requests (batch_id, period, note, due_date, created_by, created_at, id, client_id, category)
    select ${batch.id}::uuid, ${batch.period}, ${batch.note}, ${dueDate}::date, ${batch.created_by}::uuid, ${batch.created_at}::timestamptz, *
    from unnest(${columnsOf(rows, { id: 'uuid', client_id: 'uuid', category: 'text' })})`)
}

/** The figures cover only the requests that the caller can see. */
async function selectBatches(
  scope: Scope,
  where: SQL | undefined,
  limit: number,
): Promise<Array<RequestBatch>> {
  const rows = await scope.db
    .select()
    .from(batches)
    .where(
      and(
        where,
        sql`exists (select from document_requests r where r.batch_id = ${batches.id} offset 0)`,
      ),
    )
    .orderBy(desc(batches.created_at), desc(batches.id))
    .limit(limit)
  const figures = await figuresOf(
    scope,
    rows.map((row) => row.id),
  )
  return rows.flatMap((row) =>
    figures
      .filter((each) => each.id === row.id)
      .map((each) => ({ ...row, ...each })),
  )
}

export async function pageBatches(
  scope: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestBatch>> {
  const key = readCursor(cursor, z.tuple([instant, id]))
  const where =
    key && sql`(${batches.created_at}, ${batches.id}) < (${key[0]}, ${key[1]})`
  const rows = await selectBatches(scope, where, limit + 1)
  return toPage(rows, limit, (row) => [row.created_at, row.id])
}

export async function readBatch(
  scope: Scope,
  batchId: string,
): Promise<RequestBatch> {
  return found(await selectBatches(scope, eq(batches.id, batchId), 1))
}

/** A batch is the caller's if one of its requests is. */
export async function requireBatch(
  { db }: Scope,
  batchId: string,
): Promise<void> {
  found(
    await db
      .select({ id: requests.id })
      .from(requests)
      .where(eq(requests.batch_id, batchId))
      // Without the index's order, the planner hopes for an early find in the whole table.
      .orderBy(requests.created_at, requests.id)
      .limit(1),
  )
}

const subject = { id: requests.id, client_id: requests.client_id }

export function moveDueDates(
  { db }: Scope,
  batchId: string,
  due_date: Day,
): Promise<Array<Subject>> {
  return db
    .update(requests)
    .set({ due_date })
    .where(
      and(
        eq(requests.batch_id, batchId),
        inArray(requests.stage, collectingStages),
      ),
    )
    .returning(subject)
}

export function cancelWaiting(
  { db }: Scope,
  batchId: string,
): Promise<Array<Subject>> {
  return db
    .update(requests)
    .set({ stage: 'cancelled', reopened: false, reason: null })
    .where(and(eq(requests.batch_id, batchId), eq(requests.stage, 'waiting')))
    .returning(subject)
}
