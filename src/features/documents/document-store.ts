import { subYears } from 'date-fns/subYears'
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { clientNameOf } from '#/db/client-name-sql'
import { keyset } from '#/db/keyset'
import { prepared } from '#/db/prepared'
import { columnsOf, found, isAnyId } from '#/db/queries'
import { documents } from '#/db/schema/documents'
import { documentRequests } from '#/db/schema/requests'
import { matching } from './document-filter-sql'
import { holdsWords } from './search-store'
import type { SQL } from 'drizzle-orm'
import type { ArchiveFilter } from '@portal/contract/document-archive'
import type { Shelf } from '@portal/contract/documents'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

export type DocumentRow = typeof documents.$inferSelect
export type FullDocument = DocumentRow & {
  client_name: string
  duplicate: boolean
}

// Sub-selects, so that they run for the rows of a page and not for all that match.
const fullColumns = {
  ...getTableColumns(documents),
  client_name: clientNameOf('documents'),
  duplicate: sql<boolean>`exists (
    select from documents earlier
    where earlier.client_id = documents.client_id and earlier.sha256 = documents.sha256
      and earlier.deleted_at is null
      and (earlier.uploaded_at, earlier.id) < (documents.uploaded_at, documents.id))`,
}

const lastUploaded = keyset(documents, ['uploaded_at', 'id'], 'desc')
const lastTrashed = keyset(documents, ['deleted_at', 'id'], 'desc')

export async function pageDocuments(
  scope: Scope,
  filter: ArchiveFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<FullDocument>> {
  const order = filter.deleted ? lastTrashed : lastUploaded
  const page = { by: order.by, after: order.after(cursor), size: limit + 1 }
  const rows = await scope.db
    .select(fullColumns)
    .from(documents)
    .where(await matching(scope, filter, page))
    .orderBy(...page.by)
    .limit(page.size)
  return order.page(rows, limit)
}

const selectById = prepared((db) =>
  db
    .select(fullColumns)
    .from(documents)
    .where(eq(documents.id, sql.placeholder('documentId'))),
)

export async function readDocument(
  scope: Scope,
  documentId: string,
): Promise<FullDocument> {
  return found(await selectById(scope, { documentId }))
}

export function findDocuments(
  { db }: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<DocumentRow>> {
  return db.select().from(documents).where(isAnyId(documents.id, ids))
}

/** In one order, so that two bulk calls cannot deadlock. */
export function lockDocuments(
  { db }: Scope,
  where: SQL | undefined,
): Promise<Array<DocumentRow>> {
  return db
    .select()
    .from(documents)
    .where(where)
    .orderBy(documents.id)
    .for('no key update')
}

export function lockByIds(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<DocumentRow>> {
  return lockDocuments(scope, isAnyId(documents.id, ids))
}

const newColumns = {
  id: 'uuid',
  client_id: 'uuid',
  request_id: 'uuid',
  category: 'text',
  period: 'text',
  file_key: 'text',
  file_name: 'text',
  mime: 'text',
  size_bytes: 'int',
  sha256: 'text',
  origin: 'text',
  review: 'text',
  seen_by_office: 'boolean',
  late: 'boolean',
}

export type NewDocument = Pick<DocumentRow, keyof typeof newColumns>

export async function insertDocuments(
  { db, caller, now }: Scope,
  rows: Array<NewDocument>,
): Promise<void> {
  await db.execute(sql`
    insert into documents (uploaded_by, uploaded_at, ${sql.raw(Object.keys(newColumns).join())})
    select ${caller.user_id}::uuid, ${now}::timestamptz, * from unnest(${columnsOf(rows, newColumns)})`)
}

export async function changeDocuments(
  { db }: Scope,
  rows: ReadonlyArray<{ id: string }>,
  changes: Partial<DocumentRow>,
): Promise<void> {
  const ids = rows.map((row) => row.id)
  await db.update(documents).set(changes).where(isAnyId(documents.id, ids))
}

/** The newest few of each shelf, each with the number of files on that shelf. */
export function latestByShelf(
  { db }: Scope,
  clientId: string,
  few: number,
): Promise<Array<FullDocument & { shelf: Shelf; files: number }>> {
  const shelf = sql<Shelf>`case when origin = 'return' then 'return' else category end`
  const shelved = db
    .select({
      shelf: shelf.as('shelf'),
      files: sql<number>`count(*)::int`.as('files'),
      ids: sql`(array_agg(id order by uploaded_at desc, id desc))[1:${few}]`.as(
        'ids',
      ),
    })
    .from(documents)
    .where(and(eq(documents.client_id, clientId), sql`deleted_at is null`))
    .groupBy(shelf)
    .as('shelved')
  return db
    .select({ ...fullColumns, shelf: shelved.shelf, files: shelved.files })
    .from(shelved)
    .innerJoin(documents, sql`${documents.id} = any(${shelved.ids})`)
    .orderBy(desc(documents.uploaded_at), desc(documents.id))
}

/** It is issued yearly, so one of the past year that calls itself a "levha" comes before newer papers. */
export async function newestCertificate(
  scope: Scope,
  clientId: string,
): Promise<FullDocument | null> {
  const named = holdsWords('levha')
  const [newest] = await scope.db
    .select(fullColumns)
    .from(documents)
    .where(
      and(
        eq(documents.client_id, clientId),
        sql`category = 'certificate' and origin <> 'return' and review <> 'rejected' and deleted_at is null`,
      ),
    )
    .orderBy(
      sql`(uploaded_at > ${subYears(scope.now, 1)} and ${named}) desc`,
      desc(documents.uploaded_at),
      desc(documents.id),
    )
    .limit(1)
  return newest ?? null
}

export async function storesMoreThan(
  { db }: Scope,
  bytes: number,
): Promise<boolean> {
  const { rows } = await db.execute<{ exceeded: boolean }>(
    sql`select office_stores_more_than(${bytes}) as exceeded`,
  )
  return found(rows).exceeded
}

/** The request for exactly this place, else the current one if it asks for no particular month. */
export async function requestAnswered(
  { db }: Scope,
  place: Pick<DocumentRow, 'client_id' | 'category' | 'period'>,
  currentId: string | null,
): Promise<string | null> {
  const [request] = await db
    .select({ id: documentRequests.id })
    .from(documentRequests)
    .where(
      sql`client_id = ${place.client_id} and category = ${place.category} and (
        (period = ${place.period} and status <> 'cancelled') or (period is null and id = ${currentId}))`,
    )
    .orderBy(sql`period is null`, desc(documentRequests.created_at))
    .limit(1)
  return request?.id ?? null
}
