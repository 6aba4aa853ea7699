import { Decimal } from 'decimal.js'
import { forbidden } from '@portal/contract/common-refusals'
import {
  futureFilingDate,
  notFiled,
  notTracked,
} from '@portal/contract/return-marking'
import { found } from '#/db/queries'
import { applyEdits, stateOf } from './apply-edits'
import { readAttachments } from './attachment-store'
import { readOwnChange } from './change-store'
import { holdCells } from './hold-cells'
import type { Change } from '@portal/contract/return-marking'
import type { Cell } from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'
import type { ReturnStatus } from '@portal/domain/return-periods'
import type { Scope, UserScope } from '#/db/scope'
import type { StoredCell } from './stored-cell'
import type { FilingState } from './change-store'
import type { CellCopy } from './hold-cells'

interface Marking {
  status: ReturnStatus
  filed_at?: Day | null
  amount?: string | null
  pay_by?: Day | null
}

export function checkFilingDate({ today }: Scope, filedAt: Day): void {
  if (filedAt > today) throw futureFilingDate(today).at('filed_at')
}

function markedState(
  cell: StoredCell,
  {
    status,
    filed_at = null,
    amount = cell.amount,
    pay_by = cell.pay_by,
  }: Marking,
): FilingState {
  if (status === 'filed')
    return {
      status,
      filed_at,
      amount: amount && new Decimal(amount).toFixed(2),
      pay_by,
    }
  // Only an exception is stored, so that the cell goes on following the obligations.
  const usual = cell.obliged ? 'pending' : 'n_a'
  return {
    status: status === usual ? null : status,
    filed_at: null,
    amount: null,
    pay_by: null,
  }
}

export async function markCells(
  scope: Scope,
  copies: Array<CellCopy>,
  marking: Marking,
): Promise<Change> {
  const cells = await holdCells(scope, copies)
  if (cells.some((cell) => !cell.tracked)) throw notTracked()
  if (marking.status === 'filed') checkFilingDate(scope, marking.filed_at ?? '')
  else if (marking.amount ?? marking.pay_by) throw notFiled().at('amount')
  return applyEdits(
    scope,
    'mark',
    cells.map((cell) => ({ cell, next: markedState(cell, marking) })),
  )
}

export async function markCell(
  scope: Scope,
  id: string,
  marking: Marking & { version?: number },
): Promise<Cell & Pick<Change, 'change_id'>> {
  const { change_id, items } = await markCells(
    scope,
    [{ id, version: marking.version }],
    marking,
  )
  return { ...found(items), change_id }
}

/** Refused as a whole if any of the cells has changed since. */
export async function undoChange(
  scope: UserScope,
  changeId: string,
): Promise<Change> {
  const steps = await readOwnChange(scope, changeId)
  if (steps.length < found(steps).change_size) throw forbidden()
  const cells = await holdCells(
    scope,
    steps.map(({ return_id, version }) => ({ id: return_id, version })),
  )
  return applyEdits(
    scope,
    'undo',
    steps.map((step, index) => ({
      cell: cells[index]!,
      next: step.before,
      restored: step.detached,
      removed: step.attached,
    })),
  )
}

export async function detachFile(
  scope: Scope,
  cellId: string,
  documentId: string,
): Promise<Change> {
  const cell = found(await holdCells(scope, [{ id: cellId }]))
  const files = (await readAttachments(scope, [cellId])).get(cellId) ?? []
  if (!files.some((file) => file.document_id === documentId)) throw forbidden()
  return applyEdits(scope, 'file', [
    { cell, next: stateOf(cell), removed: [documentId] },
  ])
}
