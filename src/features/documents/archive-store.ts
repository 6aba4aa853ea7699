import { sql } from 'drizzle-orm'
import { MAX_ARCHIVE_FILES } from '@portal/contract/document-archive'
import { arrayOf, found } from '#/db/queries'
import { documents } from '#/db/schema/documents'
import { EXPORT_FOLDER, matching } from './document-filter-sql'
import type {
  ArchiveFilter,
  ArchiveSize,
} from '@portal/contract/document-archive'
import type { UserScope } from '#/db/scope'

/** Counts no further than one past the limit of a ZIP. */
export async function measure(
  scope: UserScope,
  filter: ArchiveFilter,
): Promise<ArchiveSize['all']> {
  const chosen = scope.db
    .select({ size: documents.size_bytes })
    .from(documents)
    .where(await matching(scope, filter))
    .limit(MAX_ARCHIVE_FILES + 1)
    .as('chosen')
  return found(
    await scope.db
      .select({
        files: sql`count(*)`.mapWith(Number),
        bytes: sql`coalesce(sum(${chosen.size}), 0)`.mapWith(Number),
      })
      .from(chosen),
  )
}

export async function recordExported(
  { db, caller }: UserScope,
  ids: ReadonlyArray<string>,
): Promise<void> {
  await db.execute(sql`
    insert into document_exports (user_id, document_id, client_id, folder)
    select ${caller.user_id}, id, client_id, ${EXPORT_FOLDER}
    from documents where id = any(${arrayOf(ids, 'uuid')})
    on conflict (document_id, user_id, client_id) do update set folder = excluded.folder`)
}
