import { dayAt, periodFor, timeAt } from '@portal/domain/days'
import type { Language } from '@portal/contract/phrase'
import type { Day, Period } from '@portal/domain/days'

export interface Formats {
  /** 28 Jan 2027 */
  day: (day: Day) => string
  /** 28 Jan */
  shortDay: (day: Day) => string
  /** Thursday 28 January */
  longDay: (day: Day) => string
  /** Thu */
  weekday: (day: Day) => string
  /** January 2027 */
  period: (period: Period) => string
  /** January, for 1 */
  month: (month: number) => string
  /** Jan, for 1 */
  shortMonth: (month: number) => string
  /** 14:30, in Istanbul */
  time: (instant: string) => string
  /** 28 Jan 2027 14:30, in Istanbul */
  instant: (instant: string) => string
  /** ₺1,234.50 */
  money: (amount: string) => string
  number: (value: number) => string
  /** 1.4 MB */
  size: (bytes: number) => string
}

const locales: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' }
const KB = 1024
const MB = KB * KB
const GB = MB * KB

export function createFormats(language: Language): Formats {
  const locale = locales[language]
  const calendar = (
    options: Intl.DateTimeFormatOptions,
  ): ((day: Day) => string) => {
    let format: Intl.DateTimeFormat | undefined
    return (day) => {
      format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone: 'UTC',
      })
      return format.format(new Date(`${day}T00:00:00Z`))
    }
  }
  const ofMonth = (month: 'long' | 'short'): ((month: number) => string) => {
    const format = calendar({ month })
    return (number) => format(`${periodFor(2000, number)}-01`)
  }
  const day = calendar({ day: 'numeric', month: 'short', year: 'numeric' })
  const monthAndYear = calendar({ month: 'long', year: 'numeric' })
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 })
  const tenths = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })
  const cents = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  })

  return {
    day,
    shortDay: calendar({ day: 'numeric', month: 'short' }),
    longDay: calendar({ weekday: 'long', day: 'numeric', month: 'long' }),
    weekday: calendar({ weekday: 'short' }),
    period: (period) => monthAndYear(`${period}-01`),
    month: ofMonth('long'),
    shortMonth: ofMonth('short'),
    time: timeAt,
    instant: (instant) => `${day(dayAt(instant))} ${timeAt(instant)}`,
    money: (amount) =>
      `${Number(amount) < 0 ? '-' : ''}₺${cents.format(Math.abs(Number(amount)))}`,
    number: (value) => plain.format(value),
    size(bytes) {
      if (bytes >= GB) return `${tenths.format(bytes / GB)} GB`
      if (bytes >= MB) return `${tenths.format(bytes / MB)} MB`
      return `${plain.format(Math.ceil(bytes / KB))} KB`
    },
  }
}
