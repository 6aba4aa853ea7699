import { categories } from '@portal/contract/enums'
import { withQuery } from '@/lib/address'
import type { BoardCell, BoardRow, BoardTotals } from '@portal/contract/board'
import type { Category } from '@portal/contract/enums'

const MONTHLY: Array<Category> = ['receipt', 'invoice', 'bank_slip']

/** The monthly three, and any other that was asked for in the period. */
export function columnsOf(totals: BoardTotals | undefined): Array<Category> {
  return categories.filter(
    (category) =>
      MONTHLY.includes(category) ||
      totals?.categories.some((each) => each.category === category),
  )
}

/** A cell opens its files; without any, its request; without one, a new request. */
export function cellAddress(
  { client_id }: BoardRow,
  { category, file_count, request_id }: BoardCell,
  period: string,
): string {
  const query = { client_id, period, category }
  if (file_count > 0) return withQuery('/office/documents/search', query)
  return request_id
    ? `/office/requests/${request_id}`
    : withQuery('/office/requests/new', query)
}
