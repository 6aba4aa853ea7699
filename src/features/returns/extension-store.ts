import { eq, getTableColumns, sql } from 'drizzle-orm'
import { keyset } from '#/db/keyset'
import { prepared } from '#/db/prepared'
import { arrayOf, found } from '#/db/queries'
import { returnExtensions as extensions } from '#/db/schema/returns'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

export type ExtensionRow = typeof extensions.$inferSelect

const order = keyset(extensions, ['due_date', 'id'], 'desc')

/** An office enters a handful a year. */
export const readAllExtensions = prepared<Array<ExtensionRow>>((db) =>
  db.select().from(extensions),
)

export async function pageExtensions(
  { db }: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<ExtensionRow & { client_count: number }>> {
  const rows = await db
    .select({
      ...getTableColumns(extensions),
      client_count: sql<number>`(select count(*)::int from return_extension_clients where extension_id = return_extensions.id)`,
    })
    .from(extensions)
    .where(order.after(cursor))
    .orderBy(...order.by)
    .limit(limit + 1)
  return order.page(rows, limit)
}

export async function insertExtension(
  { db }: Scope,
  values: typeof extensions.$inferInsert,
  clientIds: Array<string>,
): Promise<ExtensionRow> {
  const row = found(await db.insert(extensions).values(values).returning())
  await db.execute(sql`
    insert into return_extension_clients (extension_id, client_id)
    select ${row.id}::uuid, unnest(${arrayOf(clientIds, 'uuid')})`)
  return row
}

export async function deleteExtension(
  { db }: Scope,
  extensionId: string,
): Promise<ExtensionRow> {
  return found(
    await db
      .delete(extensions)
      .where(eq(extensions.id, extensionId))
      .returning(),
  )
}
