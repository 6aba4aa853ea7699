import { z } from 'zod'
import { writeDay } from '@portal/domain/day-text'
import { returnStatuses, taxTypes } from '@portal/domain/return-periods'
import { clientFilter } from './clients'
import { day, flag, id, idParams, money, period } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, SIGNED_IN, route } from './route'
import { sheetMediaTypes } from './sheets'
import type { TaxType } from '@portal/domain/return-periods'
import type { Phrase } from './phrase'

export const MAX_MARKED_CELLS = 10_000

export const taxType = z.enum(taxTypes)
const status = z.enum(returnStatuses)
const year = z.coerce.number<number>().int().min(1900).max(2199)
const version = z.int().min(0).max(1_000_000_000)

export const taxTypeNames: Record<TaxType, Phrase> = {
  vat: { en: 'VAT', tr: 'KDV' },
  withholding: { en: 'Withholding', tr: 'Muhtasar' },
  provisional: { en: 'Provisional tax', tr: 'Geçici vergi' },
  income: { en: 'Income tax', tr: 'Gelir vergisi' },
  corporate: { en: 'Corporate tax', tr: 'Kurumlar vergisi' },
}

export const paperKinds = ['return', 'slip'] as const
export type PaperKind = (typeof paperKinds)[number]

export const futureFilingDate = refusal(
  422,
  'future_filing_date',
  (today: string) => ({
    en: `The filing date cannot be later than today (${today}).`,
    tr: `Verilme tarihi bugünden (${writeDay(today)}) sonra olamaz.`,
  }),
)

export const notTracked = refusal(422, 'not_tracked', {
  en: 'This period is before tracking starts for the client. Set an earlier start in the client’s form.',
  tr: 'Bu dönem, mükellefin takip başlangıcından önce. Mükellef formundan başlangıcı öne alın.',
})

export const notFiled = refusal(422, 'not_filed', {
  en: 'Only a filed return can have an amount, a payment date or files.',
  tr: 'Tutar, ödeme tarihi ve dosya yalnızca verilmiş beyannameye eklenebilir.',
})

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

const namedCell = cell.extend({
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

const changeId = z
  .string()
  .nullable()
  .meta({ description: 'For undoing. Null when nothing changed.' })
const change = z.object({ change_id: changeId, items: z.array(cell) })
export type Change = z.infer<typeof change>

const tableFilters = clientFilter.extend({
  type: taxType,
  year,
  client_id: id.optional(),
  missing: flag.optional().meta({
    description:
      'Only clients with a pending return for a period that has ended.',
  }),
})
export type TableFilters = z.output<typeof tableFilters>

const tableRow = z.object({
  client_id: z.string(),
  client_name: z.string(),
  cells: z.array(cell),
})
export type TableRow = z.infer<typeof tableRow>

export const listReturns = route({
  method: 'GET',
  path: '/returns',
  summary: 'The return table: clients by months, for one type and year',
  access: SIGNED_IN,
  query: tableFilters.extend(pageQuery.shape),
  reply: pageOf(tableRow),
})

const tally = { period: z.string(), filed: z.number(), pending: z.number() }
const monthTotal = z.object({ ...tally, overdue: z.number() })
export type MonthTotal = z.infer<typeof monthTotal>

export const getReturnTotals = route({
  method: 'GET',
  path: '/returns/totals',
  summary: 'The table’s totals for each month that has returns',
  access: OFFICE,
  query: tableFilters,
  reply: z.object({ items: z.array(monthTotal) }),
})

export const exportReturns = route({
  method: 'GET',
  path: '/returns/export',
  summary: 'The return table as a spreadsheet',
  access: OFFICE,
  query: tableFilters,
  file: [sheetMediaTypes.xlsx],
})

export const worklistViews = [
  'pending',
  'ready',
  'waiting',
  'overdue',
  'filed',
] as const
export type WorklistView = (typeof worklistViews)[number]

const worklistFilters = clientFilter.extend({
  month: period.optional().meta({
    description: 'The month of the due dates; this month by default.',
  }),
  show: z
    .enum(worklistViews)
    .default('pending')
    .meta({ description: '`overdue` covers every month.' }),
  type: taxType.optional(),
})
export type WorklistFilters = z.output<typeof worklistFilters>

const worklistRow = namedCell.extend({
  papers: z.enum(['not_asked', 'waiting', 'in']),
})
export type WorklistRow = z.infer<typeof worklistRow>

export const listWorklist = route({
  method: 'GET',
  path: '/returns/worklist',
  summary: 'Returns of every type that fall due in a month, by date',
  access: OFFICE,
  query: worklistFilters.extend(pageQuery.shape),
  reply: pageOf(worklistRow),
})

const deadline = z.object({
  type: taxType,
  due_date: z.string(),
  ...tally,
  filed: z
    .number()
    .nullable()
    .meta({ description: 'Not counted for earlier months.' }),
})
export type Deadline = z.infer<typeof deadline>

export const getReturnOutlook = route({
  method: 'GET',
  path: '/returns/outlook',
  summary:
    'Progress on each deadline of this month and the next, and on earlier ones with overdue returns',
  access: OFFICE,
  reply: z.object({ items: z.array(deadline) }),
})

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

const marking = z.object({ status, filed_at: day.nullish() })
const hasFilingDate = (value: z.output<typeof marking>): boolean =>
  value.status !== 'filed' || Boolean(value.filed_at)
const needsFilingDate = says(
  { en: 'a filed return needs its filing date', tr: 'verilme tarihini girin' },
  ['filed_at'],
)

export const setReturn = route({
  method: 'PUT',
  path: '/returns/{id}',
  summary:
    'Set a cell. With a `version` that is no longer current, a 409 gives the `current` cells',
  access: OFFICE,
  params: idParams,
  body: marking
    .extend({
      amount: money
        .refine(
          (value) => !value.startsWith('-'),
          says({
            en: 'the amount cannot be negative',
            tr: 'tutar eksi olamaz',
          }),
        )
        .nullish()
        .meta({ description: 'Left out, it stays as it is. Null clears it.' }),
      pay_by: day.nullish(),
      version: version.optional(),
    })
    .refine(hasFilingDate, needsFilingDate),
  reply: cell.extend({ change_id: changeId }),
})

export const markReturns = route({
  method: 'POST',
  path: '/returns/mark',
  summary: 'Set many cells with one date, all or none',
  access: OFFICE,
  body: marking
    .extend({
      cells: z
        .array(z.object({ id, version: version.optional() }))
        .min(1)
        .max(MAX_MARKED_CELLS),
    })
    .refine(hasFilingDate, needsFilingDate),
  reply: change,
})

export const undoReturnChange = route({
  method: 'POST',
  path: '/returns/changes/{id}/undo',
  summary:
    'Put the cells of a change back, with their amounts, files and notifications',
  access: OFFICE,
  params: idParams,
  reply: change,
})

export const detachReturnFile = route({
  method: 'DELETE',
  path: '/returns/{id}/files/{document_id}',
  summary: 'Take a file off a return, and so out of the client’s reach',
  access: OFFICE,
  params: z.object({ id, document_id: id }),
  reply: change,
})
