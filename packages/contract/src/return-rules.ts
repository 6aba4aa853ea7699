import { z } from 'zod'
import { writeDay } from '@portal/domain/day-text'
import {
  FREQUENCIES_OF,
  frequencies,
  overlap,
} from '@portal/domain/return-periods'
import { day, idParams, ids, period, text } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { taxType } from './returns'
import { OFFICE, OWNER, route } from './route'

// What decides which cells are pending, and until when: obligations and extensions.

const MAX_OBLIGATIONS = 100

const obligation = z
  .object({
    type: taxType,
    frequency: z.enum(frequencies),
    starts: period
      .nullable()
      .default(null)
      .meta({ description: 'The first period. Null: since tracking began.' }),
    ends: period
      .nullable()
      .default(null)
      .meta({ description: 'The last period. Null: it goes on.' }),
  })
  .refine(
    ({ type, frequency }) => FREQUENCIES_OF[type].includes(frequency),
    says(
      {
        en: 'this return is not filed that often',
        tr: 'bu beyanname bu sıklıkta verilmez',
      },
      ['frequency'],
    ),
  )
  .refine(
    ({ starts, ends }) => !starts || !ends || starts <= ends,
    says(
      {
        en: 'the last period is before the first',
        tr: 'son dönem ilk dönemden önce olamaz',
      },
      ['ends'],
    ),
  )

const obligations = z.object({
  items: z.array(
    z.object({
      type: taxType,
      frequency: z.enum(frequencies),
      starts: z.string().nullable(),
      ends: z.string().nullable(),
    }),
  ),
  revision: z.string(),
})

export const getObligations = route({
  method: 'GET',
  path: '/clients/{id}/obligations',
  summary: 'Which returns a client files, how often, from when and until when',
  access: OFFICE,
  params: idParams,
  reply: obligations,
})

export const setObligations = route({
  method: 'PUT',
  path: '/clients/{id}/obligations',
  summary: 'Replace a client’s obligations. Filed cells stay as they are',
  access: OFFICE,
  params: idParams,
  body: z.object({
    items: z
      .array(obligation)
      .max(MAX_OBLIGATIONS, { abort: true })
      .refine(
        (items) =>
          !items.some((one, index) =>
            items.slice(0, index).some((other) => overlap(one, other)),
          ),
        says({
          en: 'two obligations of one type overlap; end the earlier one first',
          tr: 'aynı beyannamenin iki yükümlülüğü çakışıyor; önce eskisine son dönem girin',
        }),
      ),
    revision: z
      .string()
      .max(100)
      .optional()
      .meta({ description: 'As last read; a stale one is refused.' }),
  }),
  reply: obligations,
})

export const notAnExtension = refusal(
  422,
  'not_an_extension',
  (standing: string) => ({
    en: `The new date must be after the standing due date (${standing}).`,
    tr: `Yeni tarih, olağan son günden (${writeDay(standing)}) sonra olmalı.`,
  }),
)

const extension = z.object({
  id: z.string(),
  type: taxType,
  period: z.string(),
  due_date: z.string(),
  standing_due_date: z.string(),
  note: z.string(),
  client_count: z
    .number()
    .nullable()
    .meta({ description: 'Null when it is for all clients.' }),
})
export type Extension = z.infer<typeof extension>

export const listExtensions = route({
  method: 'GET',
  path: '/return-extensions',
  summary: 'Extended due dates, latest first',
  access: OFFICE,
  query: pageQuery,
  reply: pageOf(extension),
})

export const createExtension = route({
  method: 'POST',
  path: '/return-extensions',
  summary:
    'Extend a due date, for all clients or for some. The latest date that applies wins',
  access: OWNER,
  body: z.object({
    type: taxType,
    period,
    due_date: day,
    note: text(200).default(''),
    client_ids: ids.min(1).optional(),
  }),
  reply: extension,
  status: 201,
})

export const deleteExtension = route({
  method: 'DELETE',
  path: '/return-extensions/{id}',
  summary: 'Remove an extension',
  access: OWNER,
  params: idParams,
})
