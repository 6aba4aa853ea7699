import { writeOfficers } from './officer-cells'
import { answerWords, bookWords, columnWords, kindWords } from './sheet-words'
import type { ClientValues } from '@portal/contract/client-fields'
import type { Language } from '@portal/contract/phrase'
import type { Table } from '#/integrations/sheets/write-sheet'

type CellWriter = (client: ClientValues, language: Language) => string | null

/** An export's columns, in order. An import compares clients by the same text. */
export const cellWriters = {
  name: (client) => client.name,
  kind: (client, language) => kindWords[client.kind][language],
  tax_office: (client) => client.tax_office,
  tax_no: (client) => client.tax_no,
  national_id: (client) => client.national_id,
  nace_code: (client) => client.nace_code,
  book_type: (client, language) => bookWords[client.book_type][language],
  phone: (client) => client.phone,
  email: (client) => client.email,
  partners: (client) => writeOfficers(client.officers, 'partner'),
  managers: (client) => writeOfficers(client.officers, 'manager'),
  notes: (client) => client.notes,
  track_from: (client) => client.track_from,
  archived: (client, language) =>
    answerWords[client.archived ? 'yes' : 'no'][language],
} satisfies Record<string, CellWriter>

export type WrittenField = keyof typeof cellWriters
export const writtenFields = Object.keys(cellWriters) as Array<WrittenField>

const TAB_NAME = { tr: 'Mükellefler', en: 'Clients' }

export function clientTable(
  clients: Array<ClientValues>,
  language: Language,
): Table {
  return {
    name: TAB_NAME[language],
    header: writtenFields.map((field) => columnWords[field][language]),
    rows: clients.map((client) =>
      writtenFields.map((field) => cellWriters[field](client, language)),
    ),
  }
}

const TEMPLATE_ROWS = 500

/** Its blank cells are formatted as text, so that Excel keeps zeros and makes no dates. */
export function templateTable(language: Language): Table {
  const fields = writtenFields.filter(
    (field) => field !== 'track_from' && field !== 'archived',
  )
  return {
    name: TAB_NAME[language],
    header: fields.map((field) => columnWords[field][language]),
    rows: Array.from({ length: TEMPLATE_ROWS }, () => fields.map(() => '')),
  }
}
