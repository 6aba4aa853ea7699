import { invoiceFieldNames } from '@portal/contract/invoices'
import { invoiceFields } from '@portal/domain/invoice-cells'
import type { Invoice } from '@portal/contract/invoices'
import type { Language } from '@portal/contract/phrase'
import type { Table } from '#/integrations/sheets/write-sheet'

export function invoiceSheet(
  invoices: Array<Invoice>,
  language: Language,
): Table {
  return {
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
  }
}
