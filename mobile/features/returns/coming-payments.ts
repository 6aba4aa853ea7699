import type { Cell } from '@portal/contract/returns'
import type { Day } from '@portal/domain/days'

type Payable = Pick<Cell, 'status' | 'amount' | 'pay_by' | 'due_date'>

interface ComingPayments {
  count: number
  total: string
  firstDay: Day | undefined
}

/** The app is not told of payments, so a return counts as unpaid only until its day. */
export function isStillToPay(cell: Payable, today: Day): boolean {
  return (cell.pay_by ?? cell.due_date ?? today) >= today
}

export function comingPayments(
  cells: ReadonlyArray<Payable>,
  today: Day,
): ComingPayments {
  const coming = cells.filter(
    (cell) =>
      cell.status === 'filed' &&
      Number(cell.amount) > 0 &&
      isStillToPay(cell, today),
  )
  const kurus = coming.reduce(
    (sum, { amount }) => sum + Math.round(Number(amount) * 100),
    0,
  )
  return {
    count: coming.length,
    total: (kurus / 100).toFixed(2),
    firstDay: coming
      .flatMap((cell) => cell.pay_by ?? cell.due_date ?? [])
      .sort()[0],
  }
}
