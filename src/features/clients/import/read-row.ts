import { z } from 'zod'
import { clientFields } from '@portal/contract/client-fields'
import { check } from '@portal/contract/issues'
import { readDay } from '@portal/domain/day-text'
import { periodOf } from '@portal/domain/days'
import {
  isTaxNo,
  restoreLeadingZeros,
  withoutSpaces,
} from '@portal/domain/tax-numbers'
import { readOfficers } from './officer-cells'
import {
  answerWords,
  bookWords,
  columnWords,
  kindWords,
  meaningIn,
} from './sheet-words'
import type { ClientValues } from '@portal/contract/client-fields'
import type { ImportColumn, ImportField } from '@portal/contract/client-import'
import type { Phrase } from '@portal/contract/phrase'
import type { SheetRow } from '#/integrations/sheets/sheet-rows'

type Cells = Partial<Record<ImportField, string>>

export interface ListedClient {
  row: number
  /** Name and number as the sheet has them, to show beside a fault. */
  name: string
  number: string
  /** Only what the row says: a blank cell is absent. */
  values: Partial<ClientValues>
  fault?: Phrase
}

const SHOWN_LENGTH = 300
const NOTHING = /^([-–—.?]+|0+|yok|n\/a|null|#n\/a|#yok)$/i
const FREE_TEXT: ReadonlyArray<ImportField> = [
  'name',
  'notes',
  'book_type',
  'archived',
]

const givenFields = z.compile(clientFields.partial())
const kindNamed = meaningIn(kindWords)
const bookNamed = meaningIn(bookWords)
const answerNamed = meaningIn(answerWords)

/** Where several columns hold one field, the leftmost filled one counts. */
function cellsByField(
  { cells }: SheetRow,
  columns: Array<ImportColumn>,
): Cells {
  const found: Cells = {}
  cells.forEach((cell, index) => {
    const field = columns[index]?.field
    if (!field || cell === '') return
    if (cell !== '-' && (FREE_TEXT.includes(field) || !NOTHING.test(cell)))
      found[field] ??= cell
  })
  return found
}

/** Undoes what a number format adds: `1.002.003.001,00`. */
function plainNumber(cell = ''): string {
  const number = withoutSpaces(cell)
    .replace(/^('|TR)/, '')
    .replace(/[.,]00?$/, '')
  const grouped = /^\d{1,3}([.,]\d{3})+$/.test(number)
  return restoreLeadingZeros(grouped ? number.replace(/[.,]/g, '') : number)
}

/** One column often holds both kinds of number, which their lengths tell apart. */
function readNumbers(cells: Cells): { tax_no?: string; national_id?: string } {
  const [first, second] = [
    plainNumber(cells.tax_no),
    plainNumber(cells.national_id),
  ]
  if (/^\d{11}$/.test(first) && [first, ''].includes(second))
    return { national_id: first }
  if (isTaxNo(second) && [second, ''].includes(first)) return { tax_no: second }
  return { tax_no: first || undefined, national_id: second || undefined }
}

function readPeriod(cell: string): string {
  const day =
    readDay(cell) ??
    readDay(`01.${cell.replace(/[/-]/, '.')}`) ??
    readDay(`1 ${cell}`)
  return day && !/^\d{4}-\d\d$/.test(cell) ? periodOf(day) : cell
}

function readValues(cells: Cells): Record<string, unknown> {
  const officers = [
    ...readOfficers(cells.partners ?? '', 'partner'),
    ...readOfficers(cells.managers ?? '', 'manager'),
  ]
  const kind = cells.kind && kindNamed(cells.kind)
  const { tax_no, national_id } = readNumbers(cells)
  const values = {
    name:
      cells.name ??
      ([cells.first_name, cells.last_name].join(' ').trim() || undefined),
    kind,
    tax_office: cells.tax_office,
    tax_no,
    // Beside a company's number stands its manager's, who may run several and be a client too.
    national_id: kind === 'company' && tax_no ? undefined : national_id,
    // The code of a farm starts with a zero, which a number cell drops. Its title may follow it.
    nace_code: cells.nace_code
      ?.replace(/^\d{5}$/, '0$&')
      .replace(/^([\d.]{6,8})[ -]+\p{Letter}.*/su, '$1'),
    book_type: cells.book_type && bookNamed(cells.book_type),
    phone: cells.phone,
    email: cells.email,
    officers: officers.length > 0 ? officers : undefined,
    notes: cells.notes,
    track_from: cells.track_from && readPeriod(cells.track_from),
    archived: cells.archived && answerNamed(cells.archived) === 'yes',
  }
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  )
}

const choices = [
  { field: 'kind', words: kindWords, meaning: kindNamed },
  { field: 'book_type', words: bookWords, meaning: bookNamed },
  { field: 'archived', words: answerWords, meaning: answerNamed },
] as const

function unknownWord(cells: Cells): Phrase | undefined {
  for (const { field, words, meaning } of choices) {
    const cell = cells[field]
    if (!cell || meaning(cell)) continue
    const said = (language: keyof Phrase): string =>
      `${columnWords[field][language]}: “${cell.slice(0, 40)}”`
    const known = (language: keyof Phrase): string =>
      Object.values<Phrase>(words)
        .map((word) => word[language])
        .join(', ')
    return {
      en: `${said('en')} is not one of ${known('en')}`,
      tr: `${said('tr')} anlaşılamadı; şunlardan biri olmalı: ${known('tr')}`,
    }
  }
  return undefined
}

/** Damage that Excel does to a cell, and that cannot be undone with certainty. */
function spoiledCell({
  tax_no = '',
  national_id = '',
  nace_code = '',
}: Cells): Phrase | undefined {
  if ([tax_no, national_id].some((cell) => /^\d[.,]?\d*E\+?\d+$/i.test(cell))) {
    return {
      en: 'Excel has shortened the number: format its column as text and save again',
      tr: 'Excel numarayı kısaltmış: sütunu metin olarak biçimlendirip yeniden kaydedin',
    }
  }
  if (!/^(\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4})$/.test(nace_code))
    return undefined
  return {
    en: 'Excel has made a date of the NACE code: write it as six digits without dots',
    tr: 'Excel NACE kodunu tarihe çevirmiş: kodu noktasız, altı rakam olarak yazın',
  }
}

/** The field's own message, with the column's name where the message does not give it. */
function nameField([path, phrase]: [string, Phrase]): Phrase {
  const field = path.startsWith('officers') ? 'partners' : (path as ImportField)
  if (
    !['name', 'tax_office', 'partners', 'notes', 'track_from'].includes(field)
  )
    return phrase
  const { en, tr } = columnWords[field]
  return { en: `${en}: ${phrase.en}`, tr: `${tr}: ${phrase.tr}` }
}

export function readRow(
  row: SheetRow,
  columns: Array<ImportColumn>,
): ListedClient {
  const cells = cellsByField(row, columns)
  const given = readValues(cells)
  const checked = check(givenFields, given)
  const [invalid] = checked.ok
    ? []
    : Object.entries(checked.fields).map(nameField)
  const shown = (value: unknown): string =>
    String(value ?? '').slice(0, SHOWN_LENGTH)
  return {
    row: row.number,
    name: shown(given.name),
    number: shown(given.tax_no ?? given.national_id),
    values: checked.ok ? checked.value : {},
    fault: spoiledCell(cells) ?? invalid ?? unknownWord(cells),
  }
}
