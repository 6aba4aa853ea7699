import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** `YYYY-MM-DD`. Days and periods are strings, so they compare with `<`. */
export type Day = string
/** `YYYY-MM`. */
export type Period = string

export const OFFICE_ZONE = 'Europe/Istanbul'

export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1)

const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd')

// Not @date-fns/tz, which needs parts of Intl that Hermes lacks.
const officeClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: OFFICE_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
})

/** What Istanbul's clocks show, as `YYYY-MM-DDTHH:mm`. */
function wallClockAt(instant: Date | string): string {
  const { year, month, day, hour, minute } = Object.fromEntries(
    officeClock
      .formatToParts(new Date(instant))
      .map(({ type, value }) => [type, value]),
  )
  return `${year}-${month}-${day}T${hour}:${minute}`
}

/** The day in Istanbul at an instant, whatever the host's zone. */
export function dayAt(instant: Date | string): Day {
  return wallClockAt(instant).slice(0, 10)
}

/** The time of day in Istanbul, as `HH:mm`. */
export function timeAt(instant: Date | string): string {
  return wallClockAt(instant).slice(11)
}

/** The instant at which Istanbul's clocks show this day and `HH:mm`. */
export function instantOf(day: Day, time = '00:00'): Date {
  const asUtc = Date.parse(`${day}T${time}Z`)
  const offset = Date.parse(`${wallClockAt(new Date(asUtc))}Z`) - asUtc
  return new Date(asUtc - offset)
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(parseISO(day), days))
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from))
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(day: Day): number {
  return parseISO(day).getDay()
}

export function periodOf(day: Day): Period {
  return day.slice(0, 7)
}

export function periodFor(year: number, month: number): Period {
  return `${year}-${String(month).padStart(2, '0')}`
}

export function yearOf(period: Period): number {
  return Number(period.slice(0, 4))
}

/** 1 to 12. */
export function monthOf(period: Period): number {
  return Number(period.slice(5, 7))
}

export function shiftPeriod(period: Period, months: number): Period {
  return periodOf(toDay(addMonths(parseISO(period), months)))
}

/** Day N of a month, or its last day where the month is shorter. */
export function dayInPeriod(period: Period, dayOfMonth: number): Day {
  const last = getDaysInMonth(parseISO(period))
  return `${period}-${String(Math.min(dayOfMonth, last)).padStart(2, '0')}`
}
