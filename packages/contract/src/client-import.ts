import { z } from 'zod'
import { bookTypes, clientKinds } from './enums'
import { flag, period } from './fields'
import { refusal } from './refusal'
import { OFFICE, route } from './route'
import { sheetFormat, sheetMediaTypes } from './sheets'

/** What a column of a client list can hold. */
export const importFields = [
  'name',
  'first_name',
  'last_name',
  'kind',
  'tax_office',
  'tax_no',
  'national_id',
  'nace_code',
  'book_type',
  'phone',
  'email',
  'partners',
  'managers',
  'notes',
  'track_from',
  'archived',
] as const
export type ImportField = (typeof importFields)[number]

const importForm = z.object({
  columns: z
    .string()
    .transform((list) => list.split(',').map((field) => field.trim() || null))
    .pipe(z.array(z.enum(importFields).nullable()))
    .optional()
    .meta({
      description:
        'The field of each column from the left, with commas between; blank skips a column. By default the header decides.',
      examples: [',name,tax_office,tax_no'],
    }),
  company_book_type: z.enum(bookTypes).optional(),
  person_book_type: z.enum(bookTypes).optional(),
  track_from: period.optional(),
})
export type ImportOptions = z.output<typeof importForm>

const importColumn = z.object({
  title: z.string(),
  sample: z.string(),
  field: z.enum(importFields).nullable(),
})
export type ImportColumn = z.infer<typeof importColumn>

export const importStatuses = ['new', 'changed', 'unchanged', 'faulty'] as const
export type ImportStatus = (typeof importStatuses)[number]

const importRow = z.object({
  row: z.number(),
  status: z.enum(importStatuses),
  name: z.string(),
  number: z.string(),
  /** Of a client that was there before. */
  client_id: z.string().optional(),
  kind: z.enum(clientKinds).optional(),
  book_type: z.enum(bookTypes).optional(),
  /** Whether a default gave the book type. */
  defaulted: z.boolean().optional(),
  changes: z
    .array(
      z.object({
        field: z.enum(importFields),
        from: z.string(),
        to: z.string(),
      }),
    )
    .optional(),
  message: z.string().optional(),
})
export type ImportRow = z.infer<typeof importRow>

const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  columns: z.array(importColumn),
  unread_sheets: z
    .number()
    .meta({ description: "The workbook's other tabs that have rows" }),
  rows: z.array(importRow),
})
export type ImportResult = z.infer<typeof importResult>

export const importClients = route({
  method: 'POST',
  path: '/clients/import',
  summary: 'Import the good rows of an xlsx or CSV list, or preview them',
  access: OFFICE,
  query: z.object({
    // A bare `?dry_run` must not import.
    dry_run: z
      .union([flag, z.literal('').transform(() => true)])
      .default(false),
  }),
  form: importForm,
  reply: importResult,
})

export const getImportTemplate = route({
  method: 'GET',
  path: '/clients/import/template',
  summary: 'An empty list with the columns that an import reads',
  access: OFFICE,
  query: z.object({ format: sheetFormat }),
  file: Object.values(sheetMediaTypes),
})

/** Its body carries `columns`, so that they can be matched by hand. */
export const noNumberColumn = refusal(422, 'no_number_column', {
  en: 'No column holds the tax number or the national ID. Head one "Vergi No" or "Tax number", or match the columns by hand.',
  tr: 'Vergi numarası ya da T.C. kimlik numarası sütunu bulunamadı. Sütunun başlığını “Vergi No” yapın ya da sütunları elle eşleştirin.',
})

export const noClientRows = refusal(422, 'no_client_rows', {
  en: 'The file has a header, but no clients under it.',
  tr: 'Dosyada başlık satırı var, ancak altında hiç mükellef yok.',
})
