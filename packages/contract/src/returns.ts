import { z } from 'zod'
import { returnStatuses, taxTypes } from '@portal/domain/return-periods'
import { idParams } from './fields'
import { SIGNED_IN, route } from './route'
import type { TaxType } from '@portal/domain/return-periods'
import type { Phrase } from './phrase'

export const taxType = z.enum(taxTypes)
export const status = z.enum(returnStatuses)
export const year = z.coerce.number<number>().int().min(1900).max(2199)

export const taxTypeNames: Record<TaxType, Phrase> = {
  vat: { en: 'VAT', tr: 'KDV' },
  withholding: { en: 'Withholding', tr: 'Muhtasar' },
  provisional: { en: 'Provisional tax', tr: 'Geçici vergi' },
  income: { en: 'Income tax', tr: 'Gelir vergisi' },
  corporate: { en: 'Corporate tax', tr: 'Kurumlar vergisi' },
}

export const paperKinds = ['return', 'slip'] as const
export type PaperKind = (typeof paperKinds)[number]

const filingState = {
  status,
  filed_at: z.string().nullable(),
  amount: z
    .string()
    .nullable()
    .meta({ description: 'Null is "not entered", which is not zero.' }),
  pay_by: z.string().nullable(),
}

export const cell = z.object({
  id: z.string(),
  client_id: z.string(),
  type: taxType,
  period: z.string(),
  ...filingState,
  due_date: z.string().nullable(),
  version: z.number(),
})
export type Cell = z.infer<typeof cell>

export const namedCell = cell.extend({
  client_name: z.string(),
  months: z
    .number()
    .meta({ description: 'How many months the period spans: 1, 3 or 12.' }),
})
export type NamedCell = z.infer<typeof namedCell>

const returnFile = z.object({
  document_id: z.string(),
  file_name: z.string(),
  kind: z.enum(paperKinds),
  corrected: z.boolean(),
  filed_at: z.string().nullable(),
})
export type ReturnFile = z.infer<typeof returnFile>

const cellWithFiles = namedCell.extend({ files: z.array(returnFile) })
export type CellWithFiles = z.infer<typeof cellWithFiles>

export const changeCauses = ['mark', 'import', 'file', 'undo'] as const
export type ChangeCause = (typeof changeCauses)[number]

const historyEntry = z.object({
  version: z.number(),
  ...filingState,
  status: status.nullable().meta({
    description: 'Null where the cell follows the client’s obligations.',
  }),
  cause: z.enum(changeCauses),
  changed_at: z.string(),
  changed_by_name: z.string().nullable(),
})
export type HistoryEntry = z.infer<typeof historyEntry>

export const listClientReturns = route({
  method: 'GET',
  path: '/clients/{id}/returns',
  summary:
    'A client’s returns of every type for a year, or else the latest of each type and all that are still to pay',
  access: SIGNED_IN,
  params: idParams,
  query: z.object({ year: year.optional() }),
  reply: z.object({ items: z.array(cellWithFiles) }),
})

export const getReturn = route({
  method: 'GET',
  path: '/returns/{id}',
  summary: 'One cell with its files and, for the office, its history',
  access: SIGNED_IN,
  params: idParams,
  reply: cellWithFiles.extend({ history: z.array(historyEntry) }),
})
