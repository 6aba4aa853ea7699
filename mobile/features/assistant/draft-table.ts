import { cellsOf, invoiceFields, readCells } from '@portal/domain/invoice-cells'
import type { InvoiceDraft } from '@portal/contract/invoices'
import type { CellReading, InvoiceCells } from '@portal/domain/invoice-cells'

export interface DraftLine extends CellReading {
  /** Its place among the drafts as they were read. */
  position: number
  draft: InvoiceDraft
  cells: InvoiceCells
  /** Nothing at all was read, so the row shows where it came from. */
  unread: boolean
}

/** By position: the corrected cells, or null for a line that was removed. */
export type Corrections = Partial<Record<number, InvoiceCells | null>>

/** What was read is spelled alike; the rest stays as it came, and blanks stay blank. */
function tidyCells(
  draft: InvoiceDraft,
  clientNumbers: Array<string>,
): InvoiceCells {
  const tidy = cellsOf(draft)
  const cells = { ...draft.cells }
  for (const field of invoiceFields) {
    if (cells[field] && tidy[field]) cells[field] = tidy[field]
  }
  // A QR code's seller is the counterparty, unless the client is the seller.
  const isOwnSale =
    draft.buyer !== undefined && clientNumbers.includes(cells.counterparty)
  return isOwnSale ? { ...cells, counterparty: draft.buyer ?? '' } : cells
}

export function draftLines(
  drafts: Array<InvoiceDraft>,
  corrections: Corrections,
  clientNumbers: Array<string>,
): Array<DraftLine> {
  return drafts.flatMap((draft, position) => {
    if (corrections[position] === null) return []
    const cells = corrections[position] ?? tidyCells(draft, clientNumbers)
    const unread = Object.values(cells).every((cell) => cell === '')
    return { position, draft, cells, unread, ...readCells(cells) }
  })
}
