import { alreadySeen } from '@portal/contract/document-refusals'
import { audit } from '#/features/audit/audit-log'
import { withdraw } from '#/features/notifications/notify'
import { settleRequests } from '#/features/requests/request-progress'
import { changeDocuments, readDocument } from './document-store'
import { eraseDocuments } from './erasure'
import { lockAll, requestsOf } from './review-service'
import type { ClientDocument } from '@portal/contract/documents'
import type { UserScope } from '#/db/scope'
import type { DocumentRow } from './document-store'

/** A file sent by mistake is erased, not kept in the office's trash. */
async function takeBack(
  scope: UserScope,
  documentId: string,
): Promise<Array<DocumentRow>> {
  await readDocument(scope, documentId)
  const erased = await eraseDocuments(scope, [documentId])
  if (erased.length === 0) throw alreadySeen()
  await withdraw(scope, 'upload', erased)
  await settleRequests(scope, requestsOf(erased))
  return erased
}

async function moveToTrash(
  scope: UserScope,
  documentId: string,
): Promise<void> {
  const rows = await lockAll(scope, [documentId])
  if (rows.some((row) => row.deleted_at)) return
  await changeDocuments(scope, rows, {
    deleted_at: scope.now.toISOString(),
    seen_by_office: true,
  })
  await withdraw(scope, 'rejection', rows)
  await settleRequests(scope, requestsOf(rows))
  await audit(scope, 'delete', 'document', rows)
}

/** Gives the rows whose files are to be removed after the commit. */
export async function deleteDocument(
  scope: UserScope,
  documentId: string,
): Promise<Array<DocumentRow>> {
  if (scope.caller.role === 'client') return takeBack(scope, documentId)
  await moveToTrash(scope, documentId)
  return []
}

export async function restoreDocument(
  scope: UserScope,
  documentId: string,
): Promise<ClientDocument> {
  const row = (await lockAll(scope, [documentId]))[0]!
  if (row.deleted_at) {
    await changeDocuments(scope, [row], { deleted_at: null })
    await settleRequests(scope, [row.request_id])
    await audit(scope, 'update', 'document', row, { restored: true })
  }
  return readDocument(scope, documentId)
}
