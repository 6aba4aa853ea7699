import { invoiceFieldNames } from '@portal/contract/invoices'
import { invoiceFields } from '@portal/domain/invoice-cells'
import { writeSheet } from '#/integrations/sheets/write-sheet'
import type { Invoice } from '@portal/contract/invoices'
import type { Language } from '@portal/contract/phrase'

export { readPastedLines } from './pasted-lines'

export function writeInvoiceSheet(input: {
  invoices: Array<Invoice>
  language: Language
}): Promise<Uint8Array> {
  const { invoices, language } = input
  return writeSheet('xlsx', {
    name: { en: 'Invoices', tr: 'Faturalar' }[language],
    header: invoiceFields.map((field) => invoiceFieldNames[field][language]),
    rows: invoices.map((invoice) => [
      invoice.number,
      { day: invoice.date },
      invoice.counterparty,
      { money: invoice.net },
      invoice.vat_rate,
      { money: invoice.vat },
      { money: invoice.total },
    ]),
  })
}
