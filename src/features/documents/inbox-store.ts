import { and, eq, lte, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, text } from '@portal/contract/fields'
import { readCursor, toPage } from '#/db/paging'
import { clients } from '#/db/schema/clients'
import { documents } from '#/db/schema/documents'
import { countTallied } from '#/db/tallies'
import { WAITING } from './document-filter-sql'
import { lockDocuments } from './document-store'
import type { InboxEntry } from '@portal/contract/document-review'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'
import type { DocumentRow } from './document-store'

const cursorKey = z.tuple([z.boolean(), text(1000), id])

/** Walks the register in its own order and counts afterwards, so that only a page's clients are counted. */
export async function pageInbox(
  { db }: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxEntry>> {
  const after = readCursor(cursor, cursorKey)
  const theirs = sql`documents d where d.client_id = senders.id and ${WAITING}`
  const senders = db
    .select({
      id: clients.id,
      name: clients.name,
      archived: clients.archived,
      sort_key: clients.sort_key,
    })
    .from(clients)
    .where(
      and(
        sql`exists (select from documents d where d.client_id = clients.id and ${WAITING} offset 0)`,
        after &&
          sql`(archived, sort_key, id) > (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(clients.archived, clients.sort_key, clients.id)
    .limit(limit + 1)
    .as('senders')
  const rows = await db
    .select({
      client_id: senders.id,
      client_name: senders.name,
      archived: senders.archived,
      sort_key: senders.sort_key,
      waiting: sql<number>`totals.waiting`,
      unseen: sql<number>`totals.unseen`,
      last_uploaded_at: sql`totals.newest`.mapWith(documents.uploaded_at),
      latest: sql<InboxEntry['latest']>`(
        select json_agg(shown) from (
          select d.id, d.mime, d.preview from ${theirs}
          order by d.uploaded_at desc, d.id desc limit 4) shown)`,
    })
    .from(senders)
    .crossJoinLateral(
      sql`(select count(*)::int as waiting, (count(*) filter (where not seen_by_office))::int as unseen,
        max(uploaded_at) as newest from ${theirs}) totals`,
    )
    .orderBy(senders.archived, senders.sort_key, senders.id)
  return toPage(rows, limit, (row) => [
    row.archived,
    row.sort_key,
    row.client_id,
  ])
}

/** Files that nobody at the office has opened, exported or reviewed. */
export function countNewUploads(scope: Scope): Promise<number> {
  return countTallied(scope, 'new uploads')
}

export function lockWaiting(
  scope: Scope,
  clientId: string,
  until: string | undefined,
): Promise<Array<DocumentRow>> {
  return lockDocuments(
    scope,
    and(
      eq(documents.client_id, clientId),
      WAITING,
      until
        ? lte(documents.uploaded_at, new Date(until).toISOString())
        : undefined,
    ),
  )
}
