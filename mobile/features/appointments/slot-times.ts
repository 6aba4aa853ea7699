import {
  dayAt,
  dayInPeriod,
  instantOf,
  shiftDay,
  timeAt,
  weekdayOf,
} from '@portal/domain/days'
import type { Day, Period } from '@portal/domain/days'

interface Timed {
  starts_at: string
  minutes: number
}

function endOf({ starts_at, minutes }: Timed): Date {
  return new Date(Date.parse(starts_at) + minutes * 60_000)
}

/** 10:00–10:30 */
export function timeSpan(slot: Timed): string {
  return `${timeAt(slot.starts_at)}–${timeAt(endOf(slot))}`
}

const OFFICE_OPENS = '09:00'
const HALF_HOUR_MS = 30 * 60_000

/** Where a new slot is first put: after the day's last one, and never in the past. */
export function nextFreeStart(
  day: Day,
  last: Timed | undefined,
  now: Date,
): Date {
  return new Date(
    Math.max(
      last ? endOf(last).getTime() : instantOf(day, OFFICE_OPENS).getTime(),
      (Math.floor(now.getTime() / HALF_HOUR_MS) + 1) * HALF_HOUR_MS,
    ),
  )
}

export function byDay<T extends Timed>(slots: Array<T>): Map<Day, Array<T>> {
  const days = new Map<Day, Array<T>>()
  for (const slot of slots) {
    const day = dayAt(slot.starts_at)
    days.set(day, [...(days.get(day) ?? []), slot])
  }
  return days
}

/** The weeks that cover a month, each from Monday to Sunday. */
export function weeksOf(month: Period): Array<Array<Day>> {
  const first = dayInPeriod(month, 1)
  const weeks: Array<Array<Day>> = []
  for (
    let monday = shiftDay(first, -((weekdayOf(first) + 6) % 7));
    monday <= dayInPeriod(month, 31);
    monday = shiftDay(monday, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (_, days) => shiftDay(monday, days)))
  }
  return weeks
}
