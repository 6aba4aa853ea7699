import { lt } from 'drizzle-orm'
import { isAnyId } from '#/db/queries'
import { documents } from '#/db/schema/documents'
import type { Scope } from '#/db/scope'
import type { DocumentRow } from './document-store'

/** Row security lets a client delete only an upload that the office has not seen. */
export function deleteDocuments(
  { db }: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<DocumentRow>> {
  return db.delete(documents).where(isAnyId(documents.id, ids)).returning()
}

export async function lockTrashedBefore(
  { db }: Scope,
  instant: Date,
  limit: number,
): Promise<Array<string>> {
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(lt(documents.deleted_at, instant.toISOString()))
    .limit(limit)
    .for('update', { skipLocked: true })
  return rows.map(({ id }) => id)
}
