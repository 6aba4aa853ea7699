import { dayInPeriod, monthOf, periodOf, shiftDay, shiftPeriod } from './days'
import type { Day } from './days'

export const recurrenceRules = ['monthly', 'quarterly', 'yearly'] as const
type RecurrenceRule = (typeof recurrenceRules)[number]

interface Recurrence {
  rule: RecurrenceRule
  day: number
  /** The month that quarters and years count from; January without one. */
  month?: number | null
}

const MONTHS_APART: Record<RecurrenceRule, number> = {
  monthly: 1,
  quarterly: 3,
  yearly: 12,
}

/** Worked out from the rule alone, so that a short month does not pull later dates forward. */
export function firstDueFrom({ rule, day, month }: Recurrence, from: Day): Day {
  const step = MONTHS_APART[rule]
  const ahead = ((month ?? 1) - monthOf(periodOf(from)) + 12) % step
  const period = shiftPeriod(periodOf(from), ahead)
  const due = dayInPeriod(period, day)
  return due >= from ? due : dayInPeriod(shiftPeriod(period, step), day)
}

export function nextDueAfter(recurrence: Recurrence, due: Day): Day {
  return firstDueFrom(recurrence, shiftDay(due, 1))
}
