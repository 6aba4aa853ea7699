import { and, eq, sql } from 'drizzle-orm'
import { documents } from '#/db/schema/documents'
import { findWords, holdsWords } from './search-store'
import type { SQL } from 'drizzle-orm'
import type { ArchiveFilter } from '@portal/contract/document-archive'
import type { Review } from '@portal/contract/documents'
import type { Scope } from '#/db/scope'
import type { PageWanted } from './search-store'

// Values stand in the text where a partial index must recognise them.
export const WAITING = sql`review = 'pending' and deleted_at is null`

const inReview: Record<Review, SQL> = {
  pending: sql`review = 'pending'`,
  accepted: sql`review = 'accepted'`,
  rejected: sql`review = 'rejected'`,
}

/** A return's papers leave and come back with their filing, never through the trash. */
const IN_TRASH = sql`deleted_at is not null and origin <> 'return'`

/** A file that is refiled after its export belongs in another folder, and so is new again. */
export const EXPORT_FOLDER = sql`concat_ws('/', period, category, nullif(review = 'rejected', false))`

function notExportedBy({ caller }: Scope): SQL {
  return sql`not exists (
    select from document_exports e
    where e.document_id = documents.id and e.client_id = documents.client_id
      and e.user_id = ${caller.user_id} and e.folder = ${EXPORT_FOLDER})`
}

export async function matching(
  scope: Scope,
  filter: ArchiveFilter,
  page?: PageWanted & { after: SQL | undefined },
): Promise<SQL | undefined> {
  const { category, period, request_id, review, of_returns, q } = filter
  // Row security already holds a client to their own; saying so finds the index.
  const clientId = filter.client_id ?? scope.caller.client_id
  const among = and(
    filter.deleted ? IN_TRASH : sql`deleted_at is null`,
    clientId ? eq(documents.client_id, clientId) : undefined,
    category && eq(documents.category, category),
    period ? eq(documents.period, period) : undefined,
    request_id ? eq(documents.request_id, request_id) : undefined,
    review && inReview[review],
    of_returns === true ? sql`origin = 'return'` : undefined,
    of_returns === false ? sql`origin <> 'return'` : undefined,
    filter.only_new ? notExportedBy(scope) : undefined,
    page?.after,
  )
  if (!q) return among
  return and(
    among,
    clientId ? holdsWords(q) : await findWords(scope, q, among, page),
  )
}
