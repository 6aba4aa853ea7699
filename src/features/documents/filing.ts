import { randomUUID } from 'node:crypto'
import { storageFull } from '@portal/contract/document-refusals'
import { splitExtension } from '@portal/domain/file-names'
import { audit } from '#/features/audit/audit-log'
import {
  changeDocuments,
  insertDocuments,
  storesMoreThan,
} from './document-store'
import { previewDocuments } from './previews'
import { addWords } from './word-store'
import type { Scope } from '#/db/scope'
import type { Services } from '#/integrations/services'
import type { DocumentRow, NewDocument } from './document-store'

/** Keeps a job's running time in bounds. */
const BATCH = 100

/** Records files that the store has kept, makes their names searchable and queues their previews. */
export async function fileDocuments(
  scope: Scope,
  { jobs, settings }: Services,
  files: Array<NewDocument>,
): Promise<void> {
  for (let start = 0; start < files.length; start += BATCH) {
    const rows = files.slice(start, start + BATCH)
    // They travel together, and the database runs them in this order.
    const [, , full] = await Promise.all([
      jobs.add(scope, previewDocuments, { ids: rows.map(({ id }) => id) }),
      insertDocuments(scope, rows),
      storesMoreThan(scope, settings.officeStorageBytes),
      addWords(
        scope,
        rows.map((row) => ({ ...row, text: splitExtension(row.file_name)[0] })),
      ),
      audit(scope, 'create', 'document', rows),
    ])
    if (full) throw storageFull()
  }
}

type ReturnPaper = Pick<
  DocumentRow,
  'client_id' | 'period' | 'file_key' | 'file_name' | 'size_bytes' | 'sha256'
>

/** Files kept PDFs as their clients' returns and slips. Gives the documents' ids, in order. */
export async function fileReturnPapers(
  scope: Scope,
  services: Services,
  papers: ReadonlyArray<ReturnPaper>,
): Promise<Array<string>> {
  const files = papers.map((paper): NewDocument => ({
    id: randomUUID(),
    client_id: paper.client_id,
    request_id: null,
    period: paper.period,
    file_key: paper.file_key,
    file_name: paper.file_name,
    size_bytes: paper.size_bytes,
    sha256: paper.sha256,
    mime: 'application/pdf',
    category: 'certificate',
    origin: 'return',
    review: 'accepted',
    seen_by_office: true,
    late: false,
  }))
  if (files.length > 0) await fileDocuments(scope, services, files)
  return files.map(({ id }) => id)
}

/** Hidden papers are out of the client's reach, and are erased with the trash. */
export function setReturnPapersHidden(
  scope: Scope,
  ids: ReadonlyArray<string>,
  hidden: boolean,
): Promise<void> {
  return changeDocuments(
    scope,
    ids.map((id) => ({ id })),
    { deleted_at: hidden ? scope.now.toISOString() : null },
  )
}
