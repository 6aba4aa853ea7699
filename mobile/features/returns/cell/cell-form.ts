import { readAmount, writeAmount } from '@portal/domain/money'
import type { Cell } from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'
import type { ReturnStatus } from '@portal/domain/return-periods'

export interface MarkingValues {
  status: ReturnStatus
  filed_at: Day
}

interface CellValues extends MarkingValues {
  amount: string
  pay_by: Day
}

/** Filed and today are preselected, so that one more tap confirms. */
export function initialValues(cell: Cell, today: Day): CellValues {
  return {
    status: 'filed',
    filed_at: cell.filed_at ?? today,
    amount: cell.amount === null ? '' : writeAmount(cell.amount),
    pay_by: cell.pay_by ?? (cell.amount === null ? cell.due_date : null) ?? '',
  }
}

export function toMarking({ status, filed_at }: MarkingValues): {
  status: ReturnStatus
  filed_at: Day | null
} {
  return { status, filed_at: (status === 'filed' && filed_at) || null }
}

/** An untouched amount is left out, so that it never erases one that a colleague has entered meanwhile. */
export function toCellInput(values: CellValues, initial: CellValues): object {
  const typed = values.amount.trim()
  const untouched = typed === initial.amount && values.pay_by === initial.pay_by
  if (values.status !== 'filed' || untouched) return toMarking(values)
  if (!typed) return { ...toMarking(values), amount: null, pay_by: null }
  return {
    ...toMarking(values),
    amount: readAmount(typed) ?? typed,
    pay_by: values.pay_by || null,
  }
}
