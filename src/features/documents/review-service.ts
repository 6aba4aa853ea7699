import { forbidden } from '@portal/contract/common-refusals'
import { belongsToReturn, inTrash } from '@portal/contract/document-refusals'
import { audit } from '#/features/audit/audit-log'
import { requireClients } from '#/features/clients/client-access'
import { notify, withdraw } from '#/features/notifications/notify'
import {
  fileArrived,
  fileRejected,
  settleRequests,
} from '#/features/requests/request-progress'
import { changeDocuments, lockByIds, readDocument } from './document-store'
import { lockWaiting } from './inbox-store'
import type { Acceptance } from '@portal/contract/document-review'
import type { ClientDocument } from '@portal/contract/documents'
import type { UserScope } from '#/db/scope'
import type { DocumentRow } from './document-store'

export function requestsOf(
  rows: ReadonlyArray<DocumentRow>,
): Array<string | null> {
  return rows.map((row) => row.request_id)
}

/** One id out of reach refuses them all. */
export async function lockAll(
  scope: UserScope,
  ids: ReadonlyArray<string>,
): Promise<Array<DocumentRow>> {
  const rows = await lockByIds(scope, ids)
  if (rows.length < ids.length) throw forbidden()
  if (rows.some((row) => row.origin === 'return')) throw belongsToReturn()
  return rows
}

export async function lockLive(
  scope: UserScope,
  ids: ReadonlyArray<string>,
): Promise<Array<DocumentRow>> {
  const rows = await lockAll(scope, ids)
  if (rows.some((row) => row.deleted_at)) throw inTrash()
  return rows
}

async function chosenForAcceptance(
  scope: UserScope,
  { ids = [], client_id, until }: Acceptance,
): Promise<Array<DocumentRow>> {
  if (!client_id) return lockLive(scope, ids)
  await requireClients(scope, [client_id])
  return lockWaiting(scope, client_id, until)
}

export async function acceptDocuments(
  scope: UserScope,
  acceptance: Acceptance,
): Promise<{ ids: Array<string> }> {
  const chosen = await chosenForAcceptance(scope, acceptance)
  const rows = chosen.filter((row) => row.review !== 'accepted')
  const rejected = rows.filter((row) => row.review === 'rejected')
  await changeDocuments(scope, rows, {
    review: 'accepted',
    reject_reason: null,
    seen_by_office: true,
  })
  await withdraw(scope, 'rejection', rejected)
  // A rejection that is taken back answers the request that it reopened.
  for (const id of new Set(requestsOf(rejected))) {
    if (id) await fileArrived(scope, id, { accepted: true })
  }
  await settleRequests(scope, requestsOf(rows), { close: acceptance.close })
  await audit(scope, 'update', 'document', rows, { review: 'accepted' })
  return { ids: rows.map(({ id }) => id) }
}

export async function unacceptDocuments(
  scope: UserScope,
  ids: ReadonlyArray<string>,
): Promise<{ ids: Array<string> }> {
  const chosen = await lockLive(scope, ids)
  const rows = chosen.filter((row) => row.review === 'accepted')
  await changeDocuments(scope, rows, { review: 'pending' })
  await settleRequests(scope, requestsOf(rows))
  await audit(scope, 'update', 'document', rows, { review: 'pending' })
  return { ids: rows.map(({ id }) => id) }
}

export async function rejectDocument(
  scope: UserScope,
  documentId: string,
  reason: string,
): Promise<ClientDocument> {
  const row = (await lockLive(scope, [documentId]))[0]!
  if (row.reject_reason !== reason) {
    await changeDocuments(scope, [row], {
      review: 'rejected',
      reject_reason: reason,
      seen_by_office: true,
    })
    if (row.request_id) await fileRejected(scope, row.request_id, reason)
    await notify(scope, 'client', 'rejection', row, {
      file_name: row.file_name,
      reason,
    })
    await audit(scope, 'update', 'document', row, {
      review: 'rejected',
      reason,
    })
  }
  return readDocument(scope, documentId)
}
