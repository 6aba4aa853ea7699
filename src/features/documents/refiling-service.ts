import { audit } from '#/features/audit/audit-log'
import { requireClients } from '#/features/clients/client-access'
import { withdraw } from '#/features/notifications/notify'
import {
  fileArrived,
  settleRequests,
} from '#/features/requests/request-progress'
import {
  changeDocuments,
  readDocument,
  requestAnswered,
} from './document-store'
import { lockLive } from './review-service'
import { moveWords } from './word-store'
import type { ClientDocument, DocumentChange } from '@portal/contract/documents'
import type { UserScope } from '#/db/scope'
import type { DocumentRow } from './document-store'

/** Nothing that was said to one client about a file follows it to another. */
async function handOver(
  scope: UserScope,
  row: DocumentRow,
  clientId: string,
): Promise<Partial<DocumentRow>> {
  await requireClients(scope, [clientId])
  await moveWords(scope, row.id, clientId)
  await withdraw(scope, ['upload', 'rejection'], [row])
  await audit(scope, 'update', 'document', row, { moved: true })
  return {
    origin: 'office',
    uploaded_by: scope.caller.user_id,
    review: row.review === 'rejected' ? 'pending' : row.review,
    reject_reason: null,
  }
}

/** A refiled document answers the request that fits it now, and no longer the old one. */
export async function refileDocument(
  scope: UserScope,
  documentId: string,
  change: DocumentChange,
): Promise<ClientDocument> {
  const before = (await lockLive(scope, [documentId]))[0]!
  const place = {
    client_id: change.client_id ?? before.client_id,
    category: change.category ?? before.category,
    period: change.period === undefined ? before.period : change.period,
  }
  const moved = place.client_id !== before.client_id
  if (
    !moved &&
    place.category === before.category &&
    place.period === before.period
  ) {
    return readDocument(scope, documentId)
  }

  const handedOver = moved ? await handOver(scope, before, place.client_id) : {}
  const request_id = await requestAnswered(scope, place, before.request_id)
  const relinked = request_id !== before.request_id
  const changes = {
    ...place,
    ...handedOver,
    request_id,
    late: before.late && !relinked,
    seen_by_office: true,
  }
  await changeDocuments(scope, [before], changes)
  const after = { ...before, ...changes }
  if (relinked) {
    const counts = after.review !== 'rejected'
    const accepted = after.review === 'accepted'
    if (request_id && counts) await fileArrived(scope, request_id, { accepted })
    await settleRequests(scope, [before.request_id, request_id])
  }
  const { category, period } = place
  await audit(scope, 'update', 'document', after, { category, period })
  return readDocument(scope, documentId)
}
