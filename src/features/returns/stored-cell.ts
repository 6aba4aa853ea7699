import { ruleOnCell } from '@portal/domain/return-cells'
import { cellIdOf } from './cell-id'
import { dueDateOf } from './office-calendar'
import type { NamedCell } from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'
import type { CellRuling, TrackedClient } from '@portal/domain/return-cells'
import type { ReturnStatus } from '@portal/domain/return-periods'
import type { Term } from './office-calendar'

/** A row of `returns`, after its type and period. A null is empty. */
type Mark = [
  status?: ReturnStatus | '',
  filed_at?: Day,
  amount?: string,
  pay_by?: Day,
  version?: string,
]

/** All that a client's cells are worked out from. */
export type ClientRecord = TrackedClient & {
  id: string
  name: string
  tax_id: string
  sort_key: string
  extension_ids: Array<string>
  /** Row after row, with spaces between values. A page has hundreds, and JSON takes longer to write and read. */
  marks: string | null
}

/** A cell with what only the server needs. Replies leave those members out. */
export type StoredCell = NamedCell &
  CellRuling & { stored_status: ReturnStatus | null }

const VALUES_A_ROW = 7

/** Give it to `cellOf` where many cells are of one client. */
export const valuesOf = ({ marks }: ClientRecord): Array<string> =>
  marks?.split(' ') ?? []

function markOf(values: Array<string>, { type, period }: Term): Mark {
  for (let at = 0; at < values.length; at += VALUES_A_ROW) {
    if (values[at + 1] === period && values[at] === type)
      return values.slice(at + 2, at + VALUES_A_ROW) as Mark
  }
  return []
}

export function cellOf(
  client: ClientRecord,
  term: Term,
  values = valuesOf(client),
): StoredCell {
  const { type, period } = term
  const [status, filed_at, amount, pay_by, version = 0] = markOf(values, term)
  const stored_status = status || null
  const ruling = ruleOnCell(client, term, stored_status)
  return {
    id: cellIdOf({ client_id: client.id, type, period }),
    client_id: client.id,
    client_name: client.name,
    type,
    period,
    stored_status,
    filed_at: filed_at || null,
    amount: amount || null,
    pay_by: pay_by || null,
    version: Number(version),
    due_date:
      ruling.status === 'n_a' ? null : dueDateOf(term, client.extension_ids),
    // Spreading these would nearly double this function's time.
    status: ruling.status,
    obliged: ruling.obliged,
    months: ruling.months,
    tracked: ruling.tracked,
  }
}

export function trackedCellsOf(
  client: ClientRecord,
  terms: Array<Term>,
): Array<StoredCell> {
  const values = valuesOf(client)
  return terms
    .map((term) => cellOf(client, term, values))
    .filter((cell) => cell.tracked)
}
