import { dayAt, daysBetween, periodOf, shiftPeriod } from '@portal/domain/days'
import { useCommonText } from './common-text'
import { createFormats } from './formats'
import { useLanguage } from './language'
import type { Language } from '@portal/contract/phrase'
import type { Day, Period } from '@portal/domain/days'
import type { Formats } from './formats'

interface Format extends Formats {
  /** Today, Yesterday, Tomorrow, or the date. */
  relativeDay: (day: Day) => string
  /** Today 14:30 */
  relativeInstant: (instant: string) => string
}

/** The day in Istanbul. */
export function today(): Day {
  return dayAt(new Date())
}

export function thisMonth(): Period {
  return periodOf(today())
}

/** The month whose papers are being collected. */
export function lastMonth(): Period {
  return shiftPeriod(thisMonth(), -1)
}

const nearDays = ['yesterday', 'today', 'tomorrow'] as const

function createFormat(language: Language): Format {
  const formats = createFormats(language)
  const relativeDay = (day: Day): string => {
    const now = today()
    const near = nearDays[daysBetween(now, day) + 1]
    if (near) return useCommonText.now(near)
    return day.slice(0, 4) === now.slice(0, 4)
      ? formats.shortDay(day)
      : formats.day(day)
  }
  return {
    ...formats,
    relativeDay,
    relativeInstant: (instant) =>
      `${relativeDay(dayAt(instant))} ${formats.time(instant)}`,
  }
}

const byLanguage = { tr: createFormat('tr'), en: createFormat('en') }

export function useFormat(): Format {
  return byLanguage[useLanguage()]
}
