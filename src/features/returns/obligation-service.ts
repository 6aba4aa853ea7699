import { createHash } from 'node:crypto'
import { changedMeanwhile } from '@portal/contract/common-refusals'
import { taxTypes } from '@portal/domain/return-periods'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { lockClients } from '../clients/client-store'
import { readObligations, replaceObligations } from './obligation-store'
import type { Obligation } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'

interface Obligations {
  items: Array<Obligation>
  revision: string
}

export async function listObligations(
  scope: Scope,
  clientId: string,
): Promise<Obligations> {
  const [, items] = await Promise.all([
    requireClients(scope, [clientId]),
    readObligations(scope, clientId),
  ])
  items.sort((a, b) => taxTypes.indexOf(a.type) - taxTypes.indexOf(b.type))
  return {
    items,
    revision: createHash('sha256')
      .update(JSON.stringify(items))
      .digest('base64url'),
  }
}

export async function setObligations(
  scope: Scope,
  clientId: string,
  { items, revision }: { items: Array<Obligation>; revision?: string },
): Promise<Obligations> {
  // A change of book type holds the same row, so the two never interleave.
  await lockClients(scope, [clientId])
  const current = await listObligations(scope, clientId)
  if (revision && revision !== current.revision)
    throw changedMeanwhile().with({ current })
  await replaceObligations(scope, clientId, items)
  await audit(scope, 'update', 'obligation', { client_id: clientId }, { items })
  return listObligations(scope, clientId)
}
