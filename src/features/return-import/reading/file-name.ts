import { foldForSearch } from '@portal/domain/turkish-text'
import { TURKISH_MONTHS, periodAt } from './tokens'
import type { Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'

const TYPE_WORDS: Array<[RegExp, TaxType]> = [
  [/\bkdv1?\b/, 'vat'],
  [/\b(muhsgk|muhtasar)\b/, 'withholding'],
  [/\b[gk]?gecici\b/, 'provisional'],
  [/\bkurumlar\b/, 'corporate'],
  [/\bgelir\b/, 'income'],
]

/** A date in a name is when it was saved, so only spellings that carry the period's own year count. */
function periodIn(words: string, type: TaxType | null): Period | null {
  const days = /\b\d{8}-\d{2}(\d{2})(\d{4})\b/.exec(words)
  if (days) return periodAt(days[2], Number(days[1]))
  const months = /\b20\d{4}(20\d{2})(\d{2})\b/.exec(words)
  if (months) return periodAt(months[1], Number(months[2]))
  const [, year, next = ''] = /^(20\d{2}) ([a-z]+)/.exec(words) ?? []
  const yearly = type === 'income' || type === 'corporate'
  return periodAt(year, yearly ? 12 : TURKISH_MONTHS.indexOf(next) + 1)
}

/** What the names given by filing programs say, which is often little. */
export function readFileName(fileName: string): {
  type: TaxType | null
  period: Period | null
  corrected: boolean
} {
  const words = foldForSearch(fileName).replaceAll('_', ' ')
  const type = TYPE_WORDS.find(([word]) => word.test(words))?.[1] ?? null
  return {
    type,
    period: periodIn(words, type),
    corrected: /\bduz(eltme)?\.pdf$/.test(words),
  }
}
