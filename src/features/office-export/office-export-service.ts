import { Readable } from 'node:stream'
import { everyItem } from '#/db/paging'
import { audit } from '#/features/audit/audit-log'
import { createArchiveLayout } from '#/features/documents/archive-layout'
import { pageDocuments } from '#/features/documents/document-store'
import { unlessFileMissing } from '#/integrations/files/file-store'
import { streamZip } from '#/integrations/http/zip-stream'
import { csvLines } from '#/integrations/sheets/write-sheet'
import { listRecordTables, pageRecords } from './office-export-store'
import { asCsv, asJson } from './record-files'
import type { Language } from '@portal/contract/phrase'
import type { InScope, UserScope } from '#/db/scope'
import type { FileStore } from '#/integrations/files/file-store'
import type { AddEntry } from '#/integrations/http/zip-stream'
import type { OfficeRecord, RecordTable } from './office-export-store'

// Each page is a short transaction, so a slow download holds up nobody.

const words = {
  en: {
    archive: 'Office data',
    documents: 'Documents',
    trash: 'Deleted',
    records: 'Records',
  },
  tr: {
    archive: 'Ofis verileri',
    documents: 'Evraklar',
    trash: 'Silinenler',
    records: 'Kayıtlar',
  },
}

interface ExportOrder {
  inScope: InScope<UserScope>
  files: FileStore
  language: Language
}

async function* recordPages(
  { inScope }: ExportOrder,
  table: RecordTable,
): AsyncIterable<Array<OfficeRecord>> {
  let page = await inScope((scope) => pageRecords(scope, table))
  while (page.length > 0) {
    yield page
    const last = page.at(-1)
    page = await inScope((scope) => pageRecords(scope, table, last))
  }
}

/** Gives each document's id and path. A file that the store has lost has no path. */
async function addDocuments(
  add: AddEntry,
  { inScope, files, language }: ExportOrder,
  deleted: boolean,
): Promise<Array<[string, string | null]>> {
  const folder = words[language][deleted ? 'trash' : 'documents']
  const layout = createArchiveLayout(language)
  const paths: Array<[string, string | null]> = []
  const rows = everyItem((cursor) =>
    inScope((scope) =>
      pageDocuments(scope, { deleted }, { cursor, limit: 200 }),
    ),
  )
  for await (const row of rows) {
    const file = await unlessFileMissing(files.read(row.file_key))
    const path = `${folder}/${layout.place(row)}`
    const mtime = new Date(row.uploaded_at)
    if (file) await add(path, file, { compress: false, mtime })
    paths.push([row.id, file ? path : null])
  }
  return paths
}

export async function streamOfficeExport(
  order: ExportOrder,
): Promise<{ body: Readable; name: string }> {
  const say = words[order.language]
  const { tables, today } = await order.inScope(async (scope) => {
    await audit(scope, 'export', 'office', { id: scope.caller.office_id })
    return { tables: await listRecordTables(scope), today: scope.today }
  })

  const body = streamZip(async (add) => {
    const addText = (
      name: string,
      text: AsyncIterable<string> | string,
    ): Promise<void> =>
      add(
        `${say.records}/${name}`,
        Readable.from(text, { objectMode: false }),
        {
          compress: true,
        },
      )

    for (const table of tables) {
      const { name, columns } = table
      await addText(`${name}.csv`, asCsv(recordPages(order, table), columns))
      await addText(`json/${name}.json`, asJson(recordPages(order, table)))
    }
    const paths = [
      ['document_id', 'path'],
      ...(await addDocuments(add, order, false)),
      ...(await addDocuments(add, order, true)),
    ]
    await addText('document_paths.csv', csvLines(paths, { first: true }))
  })
  return { body, name: `${say.archive} ${today}.zip` }
}
