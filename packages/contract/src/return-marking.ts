import { z } from 'zod'
import { writeDay } from '@portal/domain/day-text'
import { day, id, idParams, money } from './fields'
import { says } from './issues'
import { refusal } from './refusal'
import { OFFICE, route } from './route'
import { cell, status } from './returns'

const MAX_MARKED_CELLS = 10_000
const version = z.int().min(0).max(1_000_000_000)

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

const changeId = z
  .string()
  .nullable()
  .meta({ description: 'For undoing. Null when nothing changed.' })
const change = z.object({ change_id: changeId, items: z.array(cell) })
export type Change = z.infer<typeof change>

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
