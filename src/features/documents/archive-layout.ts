import { categoryNames } from '@portal/contract/category-names'
import { dayAt } from '@portal/domain/days'
import { createUniqueNamer, portableName } from '@portal/domain/file-names'
import type { Review, Shelf } from '@portal/contract/documents'
import type { Language, Phrase } from '@portal/contract/phrase'
import type { Cell, Table } from '#/integrations/sheets/write-sheet'
import type { FullDocument } from './document-store'

/** Leaves room for the file's name within Windows' limit on a path. */
const CLIENT_FOLDER_BYTES = 80

const shelfNames: Record<Shelf, Phrase> = {
  ...categoryNames,
  return: { en: 'Returns', tr: 'Beyannameler' },
  other: { en: 'Other', tr: 'Diğer' },
}

const reviewNames: Record<Review, Phrase> = {
  pending: { en: 'Waiting', tr: 'İnceleme bekliyor' },
  accepted: { en: 'Accepted', tr: 'Kabul edildi' },
  rejected: { en: 'Rejected', tr: 'Reddedildi' },
}

const words = {
  en: {
    archive: 'Documents',
    index: 'Index',
    noPeriod: 'No period',
    duplicate: 'Duplicate',
    lost: 'Missing from the server',
    header: [
      'Client',
      'Period',
      'Category',
      'File name',
      'Uploaded',
      'State',
      'Note',
      'Bytes',
      'Path',
      'SHA-256',
    ],
  },
  tr: {
    archive: 'Evraklar',
    index: 'Dizin',
    noPeriod: 'Dönemsiz',
    duplicate: 'Mükerrer',
    lost: 'Sunucuda bulunamadı',
    header: [
      'Mükellef',
      'Dönem',
      'Tür',
      'Dosya adı',
      'Yükleme tarihi',
      'Durum',
      'Not',
      'Bayt',
      'Konum',
      'SHA-256',
    ],
  },
}

interface ArchiveLayout {
  /** Gives a document its path in the ZIP, and its line in the index. */
  place: (row: FullDocument) => string
  noteLost: (row: FullDocument) => void
  index: () => Table
}

export function archiveName(language: Language, about: string): string {
  return `${words[language].archive} ${about}.zip`
}

export function createArchiveLayout(language: Language): ArchiveLayout {
  const say = words[language]
  const uniquePath = createUniqueNamer()
  const clientFolders = new Map<string, string>()
  const lines: Array<{ path: string; cells: Array<Cell> }> = []
  const shelfName = (row: FullDocument): string =>
    shelfNames[row.origin === 'return' ? 'return' : row.category][language]

  /** Two clients of one name still get a folder each. */
  function clientFolder({ client_id, client_name }: FullDocument): string {
    const folder =
      clientFolders.get(client_id) ??
      uniquePath(portableName(client_name, CLIENT_FOLDER_BYTES))
    clientFolders.set(client_id, folder)
    return folder
  }

  function list(row: FullDocument, path: string, note: string | null): void {
    lines.push({
      path,
      cells: [
        row.client_name,
        row.period,
        shelfName(row),
        row.file_name,
        { day: dayAt(row.uploaded_at) },
        reviewNames[row.review][language],
        note,
        row.size_bytes,
        path,
        row.sha256,
      ],
    })
  }

  return {
    place(row) {
      const parts = [
        clientFolder(row),
        row.period ?? say.noPeriod,
        shelfName(row),
        // Kept apart, so that nobody books them by mistake.
        ...(row.review === 'rejected' ? [reviewNames.rejected[language]] : []),
        portableName(row.file_name),
      ]
      const path = uniquePath(parts.join('/'))
      list(
        row,
        path,
        row.reject_reason ?? (row.duplicate ? say.duplicate : null),
      )
      return path
    },
    noteLost: (row) => list(row, '', say.lost),
    index: () => ({
      name: say.index,
      header: say.header,
      rows: lines
        .sort((a, b) => (a.path < b.path ? -1 : 1))
        .map(({ cells }) => cells),
    }),
  }
}
