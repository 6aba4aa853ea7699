import { eq, sql } from 'drizzle-orm'
import { returnObligations } from '#/db/schema/returns'
import type { Obligation } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'

export function readObligations(
  { db }: Scope,
  clientId: string,
): Promise<Array<Obligation>> {
  const { type, frequency, starts, ends, client_id } = returnObligations
  return db
    .select({ type, frequency, starts, ends })
    .from(returnObligations)
    .where(eq(client_id, clientId))
    .orderBy(type, sql`${starts} nulls first`)
}

export async function replaceObligations(
  { db }: Scope,
  client_id: string,
  items: Array<Obligation>,
): Promise<void> {
  await db
    .delete(returnObligations)
    .where(eq(returnObligations.client_id, client_id))
  if (items.length === 0) return
  await db
    .insert(returnObligations)
    .values(items.map((item) => ({ ...item, client_id })))
}
