import { and, asc, eq, isNull, sql } from 'drizzle-orm'
import { isAnyId } from '#/db/queries'
import { documents } from '#/db/schema/documents'
import { returnFiles } from '#/db/schema/returns'
import { groupBy } from './group-by'
import type { ReturnFile } from '@portal/contract/returns'
import type { Scope } from '#/db/scope'

export type Attachment = ReturnFile & { return_id: string; sha256: string }
export type NewAttachment = Required<
  Omit<typeof returnFiles.$inferInsert, 'office_id'>
>

/** Each cell's files, oldest first. One that was deleted or moved to another client is no longer among them. */
export async function readAttachments(
  { db }: Scope,
  cellIds: ReadonlyArray<string>,
): Promise<Map<string, Array<Attachment>>> {
  const rows = await db
    .select({
      return_id: returnFiles.return_id,
      document_id: returnFiles.document_id,
      kind: returnFiles.kind,
      corrected: returnFiles.corrected,
      filed_at: returnFiles.filed_at,
      file_name: documents.file_name,
      sha256: documents.sha256,
    })
    .from(returnFiles)
    .innerJoin(
      documents,
      and(
        eq(documents.id, returnFiles.document_id),
        eq(documents.client_id, returnFiles.client_id),
      ),
    )
    .where(
      and(
        isAnyId(returnFiles.return_id, cellIds),
        isNull(documents.deleted_at),
      ),
    )
    .orderBy(
      asc(returnFiles.filed_at),
      returnFiles.corrected,
      documents.uploaded_at,
      returnFiles.kind,
    )
  return groupBy(rows, (row) => row.return_id)
}

export async function insertAttachments(
  { db }: Scope,
  rows: Array<NewAttachment>,
): Promise<void> {
  await db.execute(sql`
    insert into return_files (document_id, client_id, return_id, kind, corrected, filed_at)
    select document_id, client_id, return_id, kind, corrected, filed_at
    from json_populate_recordset(null::return_files, ${JSON.stringify(rows)})`)
}
