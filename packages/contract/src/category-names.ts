import type { Category } from './enums'
import type { Phrase } from './phrase'

/** For what the server words itself: mail, messages, folders and sheets. */
export const categoryNames: Record<Category, Phrase> = {
  receipt: { en: 'Receipts', tr: 'Fişler' },
  invoice: { en: 'Invoices', tr: 'Faturalar' },
  bank_slip: { en: 'Bank slips', tr: 'Dekontlar' },
  certificate: { en: 'Certificates', tr: 'Resmî belgeler' },
  other: { en: 'Other papers', tr: 'Diğer evrak' },
}
