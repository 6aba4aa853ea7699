import { readCells } from '@portal/domain/invoice-cells'
import type { InvoiceDraft } from '@portal/contract/invoices'
import type { InvoiceCells } from '@portal/domain/invoice-cells'

export function draftFrom(
  cells: InvoiceCells,
  source: Pick<InvoiceDraft, 'origin' | 'read_from' | 'buyer'>,
): InvoiceDraft {
  const { values, problems } = readCells(cells)
  return { ...values, problems, cells, ...source }
}
