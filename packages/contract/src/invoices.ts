import { z } from 'zod'
import {
  MAX_COUNTERPARTY_LENGTH,
  MAX_NUMBER_LENGTH,
  cellFaults,
  invoiceFields,
} from '@portal/domain/invoice-cells'
import { writeAmount } from '@portal/domain/money'
import { amountProblems, sumOf, vatOn } from '@portal/domain/vat'
import { day, id, idParams, money, period, text } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, route } from './route'
import { sheetMediaTypes } from './sheets'
import type { InvoiceField, InvoiceProblem } from '@portal/domain/invoice-cells'
import type { Phrase } from './phrase'

export const MAX_INVOICE_LINES = 2000
export const MAX_EXPORTED_INVOICES = 100_000

export const MAX_SCANNED_FILES = 10
export const MAX_SCANNED_PAGES = 10

export const invoiceSources = ['assistant', 'manual'] as const
export type InvoiceSource = (typeof invoiceSources)[number]

/** The export's headings and the forms' labels. */
export const invoiceFieldNames: Record<InvoiceField, Phrase> = {
  number: { en: 'Number', tr: 'Fatura no' },
  date: { en: 'Date', tr: 'Tarih' },
  counterparty: { en: 'Counterparty', tr: 'Karşı taraf' },
  net: { en: 'Net', tr: 'Matrah' },
  vat_rate: { en: 'VAT rate', tr: 'KDV oranı' },
  vat: { en: 'VAT', tr: 'KDV' },
  total: { en: 'Total', tr: 'Toplam' },
}

const faultPhrases: Record<(typeof cellFaults)[number], Phrase> = {
  missing: { en: 'this field is required', tr: 'bu alan zorunludur' },
  unreadable: { en: 'could not be read', tr: 'okunamadı' },
  too_long: { en: 'too long', tr: 'çok uzun' },
  foreign_currency: {
    en: 'foreign currency: enter the amount in lira',
    tr: 'döviz tutarı: TL karşılığını girin',
  },
}

export function explainProblem(problem: InvoiceProblem): Phrase {
  if (problem.code === 'mismatch') {
    return {
      en: `mismatch: should be ${problem.expected}`,
      tr: `tutarsız: ${writeAmount(problem.expected)} olmalı`,
    }
  }
  if (problem.code === 'rate') {
    return {
      en: 'the rate must be 0, 1, 10 or 20',
      tr: 'oran 0, 1, 10 ya da 20 olmalı',
    }
  }
  if (
    problem.code === 'unreadable' &&
    ['net', 'vat', 'total'].includes(problem.field)
  ) {
    return {
      en: 'could not be read: write it like 1.234,56',
      tr: 'okunamadı: 1.234,56 biçiminde yazın',
    }
  }
  return faultPhrases[problem.code]
}

const amounts = z.object({
  net: money,
  vat_rate: z.int(),
  vat: money.optional().describe('Worked out when absent'),
  total: money.optional().describe('Worked out when absent'),
})

function withSums<T extends z.infer<typeof amounts>>(
  line: T,
): T & { vat: string; total: string } {
  const vat = line.vat ?? vatOn(line.net, line.vat_rate)
  return { ...line, vat, total: line.total ?? sumOf([line.net, vat]) }
}

const invoiceLine = amounts
  .extend({
    number: text(MAX_NUMBER_LENGTH).min(1),
    date: day,
    counterparty: text(MAX_COUNTERPARTY_LENGTH).default(''),
    source: z.enum(invoiceSources).optional(),
  })
  .superRefine(
    (given, context) => {
      const line = withSums(given)
      for (const problem of amountProblems(line)) {
        const issue = says(explainProblem(problem), [problem.field])
        context.addIssue({ code: 'custom', ...issue })
      }
      if (!money.safeParse(line.total).success) {
        const issue = says(faultPhrases.too_long, ['total'])
        context.addIssue({ code: 'custom', ...issue })
      }
    },
    // A mismatch is named even where another field is faulty.
    { when: ({ value }) => amounts.safeParse(value).success },
  )
  .transform(withSums)
export type CheckedLine = z.output<typeof invoiceLine>

export const invoice = z.object({
  id: z.string(),
  client_id: z.string(),
  number: z.string(),
  date: z.string(),
  counterparty: z.string(),
  net: z.string(),
  vat_rate: z.number(),
  vat: z.string(),
  total: z.string(),
  source: z.enum(invoiceSources),
})
export type Invoice = z.infer<typeof invoice>

export const invoiceDraft = z.object({
  number: z.string().nullable(),
  date: z.string().nullable(),
  counterparty: z.string().nullable(),
  net: z.string().nullable(),
  vat_rate: z.number().nullable(),
  vat: z.string().nullable(),
  total: z.string().nullable(),
  problems: z
    .array(
      z.object({
        field: z.enum(invoiceFields),
        code: z.enum([...cellFaults, 'rate', 'mismatch']),
        expected: z.string().optional(),
      }),
    )
    .describe('A draft with a problem cannot be saved'),
  cells: z
    .record(z.enum(invoiceFields), z.string())
    .describe('Each field as it was pasted or scanned'),
  origin: z.string().describe('The pasted line, or the name of the file'),
  read_from: z.enum(['text', 'qr', 'ocr']),
  buyer: z
    .string()
    .optional()
    .describe(
      'From a QR code: the counterparty where the client is the seller',
    ),
})
export type InvoiceDraft = z.infer<typeof invoiceDraft>

export const newInvoices = z.object({
  client_id: id,
  lines: z.array(invoiceLine).min(1).max(MAX_INVOICE_LINES),
})
export type NewInvoices = z.output<typeof newInvoices>

export const createInvoices = route({
  method: 'POST',
  path: '/invoices',
  summary: "Save a client's invoice lines, all or none",
  access: OFFICE,
  body: newInvoices,
  reply: z.object({ items: z.array(invoice) }),
  status: 201,
})

const invoiceFilter = z.object({
  client_id: id.optional(),
  period: period.optional(),
})
export type InvoiceFilter = z.output<typeof invoiceFilter>

export const listInvoices = route({
  method: 'GET',
  path: '/invoices',
  summary: 'List invoices, latest date first',
  access: OFFICE,
  query: pageQuery.extend(invoiceFilter.shape),
  reply: pageOf(invoice),
})

export const correctInvoice = route({
  method: 'PUT',
  path: '/invoices/{id}',
  summary: 'Correct an invoice',
  access: OFFICE,
  params: idParams,
  body: invoiceLine,
  reply: invoice,
})

export const deleteInvoice = route({
  method: 'DELETE',
  path: '/invoices/{id}',
  summary: 'Remove an invoice that was entered by mistake',
  access: OFFICE,
  params: idParams,
})

export const exportInvoices = route({
  method: 'GET',
  path: '/invoices/export',
  summary: "A client's invoices as an xlsx sheet",
  access: OFFICE,
  query: invoiceFilter.required({ client_id: true }),
  file: [sheetMediaTypes.xlsx],
})

export const tooManyLines = refusal(422, 'too_many_lines', {
  en: 'At most 2,000 lines can be read at once. Send them in parts.',
  tr: 'Bir seferde en çok 2.000 satır okunabilir. Parça parça gönderin.',
})

export const tooManyToExport = refusal(422, 'too_many_to_export', {
  en: 'At most 100,000 invoices fit in one sheet. Choose a month.',
  tr: 'Bir tabloya en çok 100.000 fatura sığar. Bir ay seçin.',
})

export const pdfLocked = refusal(422, 'pdf_locked', (name: string) => ({
  en: `“${name}” is locked with a password. Send it unlocked, or as a photo.`,
  tr: `“${name}” parolayla kilitli. Kilitsiz halini ya da fotoğrafını gönderin.`,
}))

export const scanDamaged = refusal(422, 'file_damaged', (name: string) => ({
  en: `“${name}” is damaged and cannot be opened.`,
  tr: `“${name}” bozuk olduğu için açılamadı.`,
}))

export const tooManyPages = refusal(422, 'too_many_pages', (name: string) => ({
  en: `“${name}” has more than ${MAX_SCANNED_PAGES} pages. Send it in parts.`,
  tr: `“${name}” ${MAX_SCANNED_PAGES} sayfadan uzun. Parça parça gönderin.`,
}))
