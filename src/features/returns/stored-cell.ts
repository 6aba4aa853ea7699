import { ruleOnCell } from '@portal/domain/return-cells'
import { cellIdOf } from './cell-id'
import { dueDateOf } from './office-calendar'
import type { NamedCell } from '@portal/contract/returns'
import type { Day, Period } from '@portal/domain/days'
import type { CellRuling, TrackedClient } from '@portal/domain/return-cells'
import type { ReturnStatus, TaxType } from '@portal/domain/return-periods'
import type { Term } from './office-calendar'

/** A row of `returns`. A page has hundreds, and the database writes lists twice as fast as objects. */
type Mark = [
  type: TaxType,
  period: Period,
  status: ReturnStatus | null,
  filed_at: Day | null,
  amount: string | null,
  pay_by: Day | null,
  version: string,
]

const UNMARKED = [null, null, null, null, null, null, '0'] as const

/** All that a client's cells are worked out from. */
export type ClientRecord = TrackedClient & {
  id: string
  name: string
  tax_id: string
  sort_key: string
  extension_ids: Array<string>
  marks: Array<Mark>
}

/** A cell with what only the server needs. Replies leave those members out. */
export type StoredCell = NamedCell &
  CellRuling & { stored_status: ReturnStatus | null }

export function cellOf(client: ClientRecord, term: Term): StoredCell {
  const { type, period } = term
  const [, , stored_status, filed_at, amount, pay_by, version] =
    client.marks.find((mark) => mark[0] === type && mark[1] === period) ??
    UNMARKED
  const ruling = ruleOnCell(client, term, stored_status)
  return {
    id: cellIdOf({ client_id: client.id, type, period }),
    client_id: client.id,
    client_name: client.name,
    type,
    period,
    stored_status,
    filed_at,
    amount,
    pay_by,
    version: Number(version),
    due_date:
      ruling.status === 'n_a' ? null : dueDateOf(term, client.extension_ids),
    ...ruling,
  }
}

export function trackedCellsOf(
  client: ClientRecord,
  terms: Array<Term>,
): Array<StoredCell> {
  return terms
    .map((term) => cellOf(client, term))
    .filter((cell) => cell.tracked)
}
