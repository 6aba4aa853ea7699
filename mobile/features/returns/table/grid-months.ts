import { monthOf, yearOf } from '@portal/domain/days'
import { periodsOfYear } from '@portal/domain/return-periods'
import type { Period } from '@portal/domain/days'

/** A year, half of one or a quarter: as many months as fit beside the names, so that nothing scrolls sideways. */
export function monthsFitting(width: number): number {
  if (width >= 740) return 12
  return width >= 520 ? 6 : 3
}

/** The year, half or quarter, of `span` months, that a period lies in. */
export function monthsAround(period: Period, span: number): Array<Period> {
  const end = Math.ceil(monthOf(period) / span) * span
  return periodsOfYear(yearOf(period)).slice(end - span, end)
}
