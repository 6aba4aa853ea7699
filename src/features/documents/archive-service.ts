import { addAbortSignal } from 'node:stream'
import { finished } from 'node:stream/promises'
import { ZipFile } from 'yazl'
import { MAX_ARCHIVE_FILES, archiveTooLarge } from '@portal/contract/documents'
import { audit } from '#/features/audit/audit-log'
import { FileMissingError } from '#/integrations/files/file-store'
import { defineWorker } from '#/integrations/workers/workers'
import { archiveName, createArchiveLayout } from './archive-layout'
import { measure, recordExported } from './archive-store'
import { checkFilter, markSeen } from './document-service'
import { pageDocuments } from './document-store'
import type { Readable } from 'node:stream'
import type {
  ArchiveFilter,
  ArchiveSize,
  DocumentFilter,
} from '@portal/contract/documents'
import type { Language } from '@portal/contract/phrase'
import type { InScope, UserScope } from '#/db/scope'
import type { FileStore } from '#/integrations/files/file-store'
import type * as indexWorker from './archive-index.worker'
import type { FullDocument } from './document-store'

const PAGE_SIZE = 200
const RECORD_BATCH = 1000

const inIndexWorker = defineWorker<typeof indexWorker>({
  name: 'archive-index',
  beside: import.meta.url,
})

export interface ArchiveOrder {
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
async function* exportedRows({
  inScope,
  filter,
}: ArchiveOrder): AsyncIterable<FullDocument> {
  const audited = new Set<string>()
  let cursor: string | undefined
  do {
    const page = await inScope(async (scope) => {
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
    })
    yield* page.items
    cursor = page.next_cursor ?? undefined
  } while (cursor)
}

/** Opens one file at a time, at the pace of the download. */
async function fill(
  zip: ZipFile,
  order: ArchiveOrder,
  signal: AbortSignal,
): Promise<void> {
  const layout = createArchiveLayout(order.language)
  const sent: Array<string> = []
  for await (const row of exportedRows(order)) {
    try {
      const file = addAbortSignal(signal, await order.files.read(row.file_key))
      // Photos and PDFs are compressed already.
      const entry = { compress: false, mtime: new Date(row.uploaded_at) }
      const read = finished(file)
      if (!signal.aborted) zip.addReadStream(file, layout.place(row), entry)
      await read
      sent.push(row.id)
    } catch (error) {
      if (!(error instanceof FileMissingError)) throw error
      layout.noteLost(row)
    }
  }
  const index = layout.index()
  const sheet = Buffer.from(await inIndexWorker('writeIndex', index))
  zip.addBuffer(sheet, `${index.name}.xlsx`, { compress: false })

  // Only a ZIP that got this far counts for "only what is new".
  signal.throwIfAborted()
  while (sent.length > 0) {
    const ids = sent.splice(0, RECORD_BATCH)
    await order.inScope((scope) => recordExported(scope, ids))
  }
  zip.end()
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

  const zip = new ZipFile()
  const body = zip.outputStream as Readable
  const closed = new AbortController()
  const fail = (error: Error): unknown => body.destroy(error)
  body.once('close', () => closed.abort())
  zip.on('error', fail)
  fill(zip, order, closed.signal).catch(fail)
  return { body, name }
}
