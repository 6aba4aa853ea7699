import { forbidden } from '@portal/contract/common-refusals'
import { isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import type { Scope } from '#/db/scope'

interface ReachedClient {
  id: string
  name: string
  archived: boolean
}

/** One client out of the caller's reach refuses the whole call. */
export async function requireClients(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<ReachedClient>> {
  const rows = await scope.db
    .select({ id: clients.id, name: clients.name, archived: clients.archived })
    .from(clients)
    .where(isAnyId(clients.id, ids))
  if (rows.length < new Set(ids).size) throw forbidden()
  return rows
}
