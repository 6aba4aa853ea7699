import { defineWorker } from '#/integrations/workers/workers'
import { readPastedLines } from './pasted-lines'
import type { Invoice } from '@portal/contract/invoices'
import type { Language } from '@portal/contract/phrase'
import type * as worker from './invoice-text.worker'
import type { PastedLines } from './pasted-lines'

/** A question or a few dozen lines are read sooner than a worker starts. */
const SHORT_TEXT = 4000

const inWorker = defineWorker<typeof worker>({
  name: 'invoice-text',
  beside: import.meta.url,
})

export async function readPaste(text: string): Promise<PastedLines | null> {
  return text.length <= SHORT_TEXT
    ? readPastedLines(text)
    : inWorker('readPastedLines', text)
}

export function invoiceSheet(
  invoices: Array<Invoice>,
  language: Language,
): Promise<Uint8Array> {
  return inWorker('writeInvoiceSheet', { invoices, language })
}
