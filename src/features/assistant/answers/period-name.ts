import { yearOf } from '@portal/domain/days'
import type { Language } from '@portal/contract/phrase'
import type { PeriodSpan } from '@portal/domain/spoken-period'

const monthIn = (language: Language): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' })
const months = { en: monthIn('en'), tr: monthIn('tr') }

/** "March 2026", "January–March 2026" or "2026". */
export function periodName(
  { from, to }: PeriodSpan,
  language: Language,
): string {
  if (from.endsWith('-01') && to.endsWith('-12')) return String(yearOf(to))
  const names = [...new Set([from, to])].map((period) =>
    months[language].format(new Date(period)),
  )
  return `${names.join('–')} ${yearOf(to)}`
}
