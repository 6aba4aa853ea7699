import { today } from '@/lib/i18n'
import type { Deadline } from '@portal/contract/return-table'
import type { Day } from '@portal/domain/days'

/** The unfiled returns of any month whose due date has passed, and the oldest such date. */
export function overdueOf(deadlines: Array<Deadline>): {
  count: number
  since: Day | undefined
} {
  const late = deadlines.filter(
    ({ pending, due_date }) => pending > 0 && due_date < today(),
  )
  return {
    count: late.reduce((total, { pending }) => total + pending, 0),
    since: late[0]?.due_date,
  }
}
