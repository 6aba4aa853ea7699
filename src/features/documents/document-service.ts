import { forbidden } from '@portal/contract/common-refusals'
import { clientNeeded } from '@portal/contract/document-refusals'
import { shelves } from '@portal/contract/documents'
import { audit } from '#/features/audit/audit-log'
import { requireClients } from '#/features/clients/client-access'
import { requestForFile } from '#/features/requests/request-progress'
import {
  changeDocuments,
  latestByShelf,
  newestCertificate,
  pageDocuments,
  readDocument,
} from './document-store'
import type {
  ClientDocument,
  ClientShelves,
  DocumentFilter,
} from '@portal/contract/documents'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope, UserScope } from '#/db/scope'
import type { DocumentRow } from './document-store'

const SHOWN_ON_SHELF = 3

/** The caller's own company, or the one that an office user names. */
export async function clientMeant(
  scope: UserScope,
  named: string | undefined,
): Promise<string> {
  const own = scope.caller.client_id
  if (own && named && named !== own) throw forbidden()
  if (own) return own
  if (!named) throw clientNeeded().at('client_id')
  await requireClients(scope, [named])
  return named
}

export async function checkFilter(
  scope: UserScope,
  filter: DocumentFilter,
): Promise<void> {
  if (filter.client_id) await clientMeant(scope, filter.client_id)
  if (filter.request_id) await requestForFile(scope, filter.request_id)
  if (filter.deleted && scope.caller.role === 'client') throw forbidden()
}

export async function listDocuments(
  scope: UserScope,
  query: DocumentFilter & PageQuery,
): Promise<Page<ClientDocument>> {
  await checkFilter(scope, query)
  return pageDocuments(scope, query, query)
}

export async function readShelves(
  scope: UserScope,
  named: string | undefined,
): Promise<ClientShelves> {
  const clientId = await clientMeant(scope, named)
  const [rows, tax_certificate] = await Promise.all([
    latestByShelf(scope, clientId, SHOWN_ON_SHELF),
    newestCertificate(scope, clientId),
  ])
  const filled = shelves.flatMap((shelf) => {
    const latest = rows.filter((row) => row.shelf === shelf)
    return latest[0] ? { shelf, files: latest[0].files, latest } : []
  })
  return { shelves: filled, tax_certificate }
}

/** From here on the client can no longer withdraw them. */
export async function markSeen(
  scope: Scope,
  rows: ReadonlyArray<DocumentRow>,
): Promise<void> {
  const unseen = rows.filter((row) => !row.seen_by_office)
  if (unseen.length > 0 && scope.caller.role !== 'client') {
    await changeDocuments(scope, unseen, { seen_by_office: true })
  }
}

export async function openDocument(
  scope: UserScope,
  documentId: string,
): Promise<DocumentRow> {
  const row = await readDocument(scope, documentId)
  await Promise.all([
    markSeen(scope, [row]),
    audit(scope, 'download', 'document', row),
  ])
  return row
}
