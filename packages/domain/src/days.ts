import { TZDate } from '@date-fns/tz'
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

const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd')
const inOfficeZone = (instant: Date | string): Date =>
  new TZDate(new Date(instant), OFFICE_ZONE)

/** The day in Istanbul at an instant, whatever the host's zone. */
export function dayAt(instant: Date | string): Day {
  return toDay(inOfficeZone(instant))
}

/** The time of day in Istanbul, as `HH:mm`. */
export function timeAt(instant: Date | string): string {
  return lightFormat(inOfficeZone(instant), 'HH:mm')
}

/** The instant at which Istanbul's clocks show this day and `HH:mm`. */
export function instantOf(day: Day, time = '00:00'): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number)
  const period = periodOf(day)
  return new Date(
    +new TZDate(
      yearOf(period),
      monthOf(period) - 1,
      Number(day.slice(8)),
      hours,
      minutes,
      OFFICE_ZONE,
    ),
  )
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
