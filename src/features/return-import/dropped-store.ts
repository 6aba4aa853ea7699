import { eq, lt, sql } from 'drizzle-orm'
import { arrayOf, found, isAnyId } from '#/db/queries'
import { droppedFiles } from '#/db/schema/returns'
import type { fixReviewMatch } from '@portal/contract/return-import'
import type { RouteValues } from '@portal/contract/route'
import type { Scope, UserScope } from '#/db/scope'
import type { Reading } from './reading/read-paper'

/** A person's word on which return a file belongs to. It replaces what was read. */
export type Choice = RouteValues<typeof fixReviewMatch>['body']

export type NewDroppedFile = Pick<
  typeof droppedFiles.$inferSelect,
  'file_name' | 'file_key' | 'sha256' | 'size_bytes'
> & { reading: Reading }
export type DroppedFile = NewDroppedFile & { id: string; choice: Choice | null }

export type KnownClient = {
  id: string
  name: string
  tax_no: string | null
  national_id: string | null
}

/** The caller's whole review, by file name. */
export async function readDropped({
  db,
  caller,
}: UserScope): Promise<Array<DroppedFile>> {
  const rows = await db
    .select()
    .from(droppedFiles)
    .where(eq(droppedFiles.user_id, caller.user_id))
    .orderBy(droppedFiles.file_name, droppedFiles.id)
  return rows as Array<DroppedFile>
}

export async function readDroppedFile(
  { db }: UserScope,
  id: string,
): Promise<DroppedFile> {
  return found(
    await db.select().from(droppedFiles).where(eq(droppedFiles.id, id)),
  ) as DroppedFile
}

export function countDropped({ db, caller }: UserScope): Promise<number> {
  return db.$count(droppedFiles, eq(droppedFiles.user_id, caller.user_id))
}

export async function readDroppedHashes({
  db,
  caller,
}: UserScope): Promise<Set<string>> {
  const rows = await db
    .select({ sha256: droppedFiles.sha256 })
    .from(droppedFiles)
    .where(eq(droppedFiles.user_id, caller.user_id))
  return new Set(rows.map((row) => row.sha256))
}

export async function insertDropped(
  { db, caller, now }: UserScope,
  files: Array<NewDroppedFile>,
): Promise<void> {
  await db.execute(sql`
    insert into dropped_files (file_name, file_key, sha256, size_bytes, reading, user_id, dropped_at)
    select file_name, file_key, sha256, size_bytes, reading, ${caller.user_id}::uuid, ${now}::timestamptz
    from json_populate_recordset(null::dropped_files, ${JSON.stringify(files)})
    on conflict (user_id, sha256) do nothing`)
}

export async function saveChoice(
  { db }: UserScope,
  id: string,
  choice: Choice,
): Promise<void> {
  await db.update(droppedFiles).set({ choice }).where(eq(droppedFiles.id, id))
}

/** Where files with these hashes were put before, whatever their text says. */
export async function findEarlierChoices(
  { db }: Scope,
  hashes: Array<string>,
): Promise<Map<string, Choice>> {
  const { rows } = await db.execute<Choice & { sha256: string }>(sql`
    select d.sha256, r.client_id, r.type, r.period, f.kind, f.filed_at
    from documents d
    join return_files f on f.document_id = d.id
    join returns r on r.id = f.return_id
    where d.sha256 = any(${arrayOf(hashes, 'text')}) and d.origin = 'return' and d.deleted_at is null
    order by d.uploaded_at`)
  return new Map(rows.map(({ sha256, ...choice }) => [sha256, choice]))
}

type Removed = Promise<Array<{ file_key: string | null }>>

export function deleteDropped({ db }: Scope, ids: Array<string>): Removed {
  return db
    .delete(droppedFiles)
    .where(isAnyId(droppedFiles.id, ids))
    .returning({ file_key: droppedFiles.file_key })
}

export function deleteDroppedBefore({ db }: Scope, instant: Date): Removed {
  return db
    .delete(droppedFiles)
    .where(lt(droppedFiles.dropped_at, instant.toISOString()))
    .returning({ file_key: droppedFiles.file_key })
}

/** The caller's clients that have one of these numbers or ids. */
export async function findClients(
  { db }: Scope,
  numbers: Array<string>,
  ids: Array<string>,
): Promise<Array<KnownClient>> {
  // A union uses each column's index, where `or` reads the whole register.
  const known = sql`select id, name, tax_no, national_id from clients`
  const { rows } = await db.execute<KnownClient>(sql`
    ${known} where tax_no = any(${arrayOf(numbers, 'text')})
    union ${known} where national_id = any(${arrayOf(numbers, 'text')})
    union ${known} where ${isAnyId(sql`id`, ids)}`)
  return rows
}
