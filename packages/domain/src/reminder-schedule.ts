import { daysBetween, shiftDay } from './days'
import type { Day } from './days'

export interface ReminderSchedule {
  automatic: boolean
  /** Days before the due date; 0 is the day itself. */
  days_before: Array<number>
  /** The day after the due date, then every so many days. Null: not after it. */
  repeat_days: number | null
}

export const defaultReminderSchedule: ReminderSchedule = {
  automatic: true,
  days_before: [3, 0],
  repeat_days: 3,
}

export const MAX_DAYS_BEFORE = 30

function latestPlannedDay(
  schedule: ReminderSchedule,
  due: Day,
  today: Day,
): Day | null {
  const daysLate = daysBetween(due, today)
  if (daysLate > 0 && schedule.repeat_days !== null) {
    return shiftDay(today, -((daysLate - 1) % schedule.repeat_days))
  }
  const reached = schedule.days_before.filter((days) => days >= -daysLate)
  return reached.length > 0 ? shiftDay(due, -Math.min(...reached)) : null
}

/**
 * Whether a planned day has come since the client last heard of the request.
 * Days missed while the server was down make one reminder, not several.
 */
export function isReminderOwed(
  schedule: ReminderSchedule,
  request: { due_date: Day; last_told: Day },
  today: Day,
): boolean {
  if (!schedule.automatic) return false
  const planned = latestPlannedDay(schedule, request.due_date, today)
  return planned !== null && planned > request.last_told
}
