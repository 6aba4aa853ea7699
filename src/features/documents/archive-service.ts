import { Readable } from 'node:stream'
import {
  MAX_ARCHIVE_FILES,
  archiveTooLarge,
} from '@portal/contract/document-archive'
import { everyItem } from '#/db/paging'
import { audit } from '#/features/audit/audit-log'
import { unlessFileMissing } from '#/integrations/files/file-store'
import { streamZip } from '#/integrations/http/zip-stream'
import { writeWorkbook } from '#/integrations/sheets/workbook'
import { archiveName, createArchiveLayout } from './archive-layout'
import { measure, recordExported } from './archive-store'
import { checkFilter, markSeen } from './document-service'
import { pageDocuments } from './document-store'
import type {
  ArchiveFilter,
  ArchiveSize,
} from '@portal/contract/document-archive'
import type { DocumentFilter } from '@portal/contract/documents'
import type { Language } from '@portal/contract/phrase'
import type { InScope, UserScope } from '#/db/scope'
import type { FileStore } from '#/integrations/files/file-store'
import type { AddEntry } from '#/integrations/http/zip-stream'
import type { FullDocument } from './document-store'

const PAGE_SIZE = 200
const RECORD_BATCH = 1000

interface ArchiveOrder {
  inScope: InScope<UserScope>
  files: FileStore
  filter: ArchiveFilter
  language: Language
}

export async function sizeArchive(
  scope: UserScope,
  filter: DocumentFilter,
): Promise<ArchiveSize> {
  await checkFilter(scope, filter)
  return {
    all: await measure(scope, filter),
    new: await measure(scope, { ...filter, only_new: true }),
  }
}

/** A short transaction for each page, so that access lost midway ends the download. */
function exportedRows({
  inScope,
  filter,
}: ArchiveOrder): AsyncIterable<FullDocument> {
  const audited = new Set<string>()
  return everyItem((cursor) =>
    inScope(async (scope) => {
      const next = await pageDocuments(scope, filter, {
        cursor,
        limit: PAGE_SIZE,
      })
      const clients = [...new Set(next.items.map((row) => row.client_id))]
        .filter((client_id) => !audited.has(client_id))
        .map((client_id) => ({ client_id }))
      await audit(scope, 'export', 'document', clients, { ...filter })
      await markSeen(scope, next.items)
      for (const { client_id } of clients) audited.add(client_id)
      return next
    }),
  )
}

async function fill(add: AddEntry, order: ArchiveOrder): Promise<void> {
  const layout = createArchiveLayout(order.language)
  const sent: Array<string> = []
  for await (const row of exportedRows(order)) {
    const file = await unlessFileMissing(order.files.read(row.file_key))
    if (!file) {
      layout.noteLost(row)
      continue
    }
    // Photos and PDFs are compressed already.
    const entry = { compress: false, mtime: new Date(row.uploaded_at) }
    await add(layout.place(row), file, entry)
    sent.push(row.id)
  }
  const index = layout.index()
  const sheet = Buffer.from(await writeWorkbook(index))
  await add(`${index.name}.xlsx`, Readable.from(sheet), { compress: false })

  // Only a ZIP that got this far counts for "only what is new".
  while (sent.length > 0) {
    const ids = sent.splice(0, RECORD_BATCH)
    await order.inScope((scope) => recordExported(scope, ids))
  }
}

export async function streamArchive(
  order: ArchiveOrder,
): Promise<{ body: Readable; name: string }> {
  const { filter, language } = order
  const name = await order.inScope(async (scope) => {
    await checkFilter(scope, filter)
    const { files } = await measure(scope, filter)
    if (files > MAX_ARCHIVE_FILES) throw archiveTooLarge()
    return archiveName(language, filter.period ?? scope.today)
  })

  return { body: streamZip((add) => fill(add, order)), name }
}
