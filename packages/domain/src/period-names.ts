import { yearOf } from './days'
import type { Period } from './days'

// For the server's own wording. The app has its formats.

type Language = 'tr' | 'en'

const monthIn = (language: Language): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' })
const months = { en: monthIn('en'), tr: monthIn('tr') }

export function monthName(period: Period, language: Language): string {
  return months[language].format(new Date(period))
}

/** "March 2026", "January–March 2026" or "2026". */
export function periodName(
  language: Language,
  from: Period,
  to = from,
): string {
  if (from.endsWith('-01') && to.endsWith('-12')) return String(yearOf(to))
  const names = [...new Set([from, to])].map((end) => monthName(end, language))
  return `${names.join('–')} ${yearOf(to)}`
}
