import {
  dayInPeriod,
  instantOf,
  shiftDay,
  shiftPeriod,
  weekdayOf,
  yearOf,
} from './days'
import type Holidays from 'date-holidays'
import type { Day, Period } from './days'
import type { TaxType } from './return-periods'

// For the server only: the app gets due dates with its cells.

/** The standing due day, counted in months from the period's last month. */
const STANDING_DAY: Record<TaxType, { monthsLater: number; day: number }> = {
  vat: { monthsLater: 1, day: 28 },
  withholding: { monthsLater: 1, day: 26 },
  provisional: { monthsLater: 2, day: 17 },
  income: { monthsLater: 3, day: 31 },
  corporate: { monthsLater: 4, day: 30 },
}

/** A return falls due at most this many months after its period, moved days included. */
export const LONGEST_WAIT_MONTHS = 5

interface FilingCalendar {
  isPublicHoliday: (day: Day) => boolean
  /** The due date before any extension, moved past weekends and public holidays. */
  dueDate: (type: TaxType, period: Period) => Day
}

function createFilingCalendar(holidays: Holidays): FilingCalendar {
  const dueDates = new Map<string, Day>()
  const years = new Map<number, Array<{ start: Date; end: Date }>>()

  function holidaysOf(year: number): Array<{ start: Date; end: Date }> {
    const found = years.get(year) ?? holidays.getHolidays(year)
    years.set(year, found)
    return found
  }

  // The library runs a feast from the eve's sunset to noon of the day after, so noon is asked.
  function isPublicHoliday(day: Day): boolean {
    const noon = instantOf(day, '12:00')
    const year = yearOf(day)
    return [year - 1, year]
      .flatMap(holidaysOf)
      .some(({ start, end }) => start <= noon && noon < end)
  }

  function workingDayFrom(day: Day): Day {
    const closed = weekdayOf(day) % 6 === 0 || isPublicHoliday(day)
    return closed ? workingDayFrom(shiftDay(day, 1)) : day
  }

  function dueDate(type: TaxType, period: Period): Day {
    const key = type + period
    const { monthsLater, day } = STANDING_DAY[type]
    const due =
      dueDates.get(key) ??
      workingDayFrom(dayInPeriod(shiftPeriod(period, monthsLater), day))
    dueDates.set(key, due)
    return due
  }

  return { isPublicHoliday, dueDate }
}

let loading: Promise<FilingCalendar> | undefined

/** Loaded at first use, because the holiday tables would slow every start. */
export function loadFilingCalendar(): Promise<FilingCalendar> {
  loading ??= import('date-holidays').then(({ default: Library }) =>
    createFilingCalendar(new Library('TR', { types: ['public'] })),
  )
  return loading
}
