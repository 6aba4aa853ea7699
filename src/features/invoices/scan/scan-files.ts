import { wrongFileKind } from '@portal/contract/document-refusals'
import {
  MAX_SCANNED_PAGES,
  pdfLocked,
  scanDamaged,
  tooManyPages,
} from '@portal/contract/invoices'
import { fileEmpty } from '@portal/contract/upload-refusals'
import { detectKind } from '#/integrations/media/file-kind'
import { heicToJpeg, refuseHugeImage } from '#/integrations/media/media'
import { defineWorker } from '#/integrations/workers/workers'
import { draftFrom } from '../draft'
import type { InvoiceDraft } from '@portal/contract/invoices'
import type { FileKind } from '#/integrations/media/file-kind'
import type * as worker from './invoice-scan.worker'

interface SentFile {
  name: string
  path: string
  head: Buffer
}

const inWorker = defineWorker<typeof worker>({
  name: 'invoice-scan',
  beside: import.meta.url,
  timeoutMs: 120_000,
})

const refusals = {
  locked: pdfLocked,
  damaged: scanDamaged,
  too_long: tooManyPages,
}

async function kindOf(file: SentFile): Promise<FileKind> {
  if (file.head.length === 0) throw fileEmpty(file.name)
  const kind = await detectKind(file.head)
  if (!kind) throw wrongFileKind(file.name)
  if (kind === 'jpeg' || kind === 'png') await refuseHugeImage(file.path, file)
  return kind
}

async function scan(file: SentFile, kind: FileKind): Promise<worker.FileScan> {
  const { path, name } = file
  return kind === 'pdf'
    ? inWorker('scanPdf', { source: path, maxPages: MAX_SCANNED_PAGES })
    : inWorker(
        'scanImage',
        kind === 'heic' ? await heicToJpeg(path, name) : path,
      )
}

function draftsOn(page: worker.PageScan, origin: string): Array<InvoiceDraft> {
  if (page.by === 'ocr') {
    return page.lines.map((cells) =>
      draftFrom(cells, { origin, read_from: 'ocr' }),
    )
  }
  return page.invoices.flatMap(({ lines, buyer }) =>
    lines.map((cells) => draftFrom(cells, { origin, read_from: 'qr', buyer })),
  )
}

/** At least one draft for each photo or page. A code repeated on several pages counts once. */
export async function scanFiles(
  files: Array<SentFile>,
): Promise<Array<InvoiceDraft>> {
  const checked = await Promise.all(
    files.map(async (file) => ({ file, kind: await kindOf(file) })),
  )
  const drafts: Array<InvoiceDraft> = []
  for (const { file, kind } of checked) {
    const read = await scan(file, kind)
    if (read.state !== 'read') throw refusals[read.state](file.name)
    read.pages.forEach((page, at) => {
      const origin =
        read.pages.length > 1 ? `${file.name} (${at + 1})` : file.name
      drafts.push(...draftsOn(page, origin))
    })
  }
  const codes = new Set<string>()
  return drafts.filter(({ read_from, cells }) => {
    const code = JSON.stringify(cells)
    return read_from !== 'qr' || (!codes.has(code) && codes.add(code))
  })
}
