import { isExists } from 'date-fns/isExists'
import { dayInPeriod, periodFor } from './days'
import { foldForSearch } from './turkish-text'
import type { Day } from './days'

/** Turkish and English, as `foldForSearch` spells them. */
export const MONTH_NAMES = [
  ['ocak', 'january'],
  ['subat', 'february'],
  ['mart', 'march'],
  ['nisan', 'april'],
  ['mayis', 'may'],
  ['haziran', 'june'],
  ['temmuz', 'july'],
  ['agustos', 'august'],
  ['eylul', 'september'],
  ['ekim', 'october'],
  ['kasim', 'november'],
  ['aralik', 'december'],
] as const

const TIME = /[ t]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( [ap]m)?$/
const SPELLINGS = [
  /^(?<year>\d{4})[./-](?<month>\d{1,2})[./-](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[ .,/-](?<month>\d{1,2}|[a-z]+)[ .,/-](?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]+) (?<day>\d{1,2}),? (?<year>\d{4})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/,
]

function readMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text)
  const index = MONTH_NAMES.findIndex((names) =>
    names.some((name) => text.length >= 3 && name.startsWith(text)),
  )
  return index + 1
}

/**
 * A date as people type it (`27.08.2024`, `27/8/24`, `27082024`, `27 Ağustos
 * 2024`, `2024-08-27`), or null. The day comes before the month, as in Turkey.
 */
export function readDay(text: string): Day | null {
  const date = foldForSearch(text).replace(TIME, '')
  const parts = SPELLINGS.map((form) => form.exec(date)?.groups).find(Boolean)
  if (!parts) return null
  const { year: yearText = '', month: monthText = '' } = parts
  const year = Number(yearText.padStart(4, '20'))
  const month = readMonth(monthText)
  const day = Number(parts.day)
  if (year < 1900 || year > 2199 || !isExists(year, month - 1, day)) return null
  return dayInPeriod(periodFor(year, month), day)
}

/** `27.08.2024`, which `readDay` reads back. */
export function writeDay(day: Day): string {
  return day.split('-').reverse().join('.')
}
