import {
  TURKISH_MONTHS,
  captures,
  daysIn,
  periodAt,
  spanEndIn,
  theOnly,
} from './tokens'
import type { Day, Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Filing } from './read-paper'

const TITLES: Array<[RegExp, TaxType]> = [
  [/^katma deger vergisi beyannamesi\b/, 'vat'],
  [/^muhtasar (ve prim hizmet )?beyanname(si)?\b/, 'withholding'],
  [/^((gelir|kurum|kurumlar) )?gecici vergi beyannamesi\b/, 'provisional'],
  [/^(yillik )?gelir vergisi beyannamesi\b/, 'income'],
  [/^(yillik )?kurumlar vergisi beyannamesi\b/, 'corporate'],
]

export function returnTitleOf(lines: Array<string>): TaxType | null {
  return theOnly(
    TITLES.map(([title, type]) =>
      lines.some((line) => title.test(line)) ? type : null,
    ),
  )
}

const MONTH = `(?:${TURKISH_MONTHS.join('|')})`
/** `Kasım`, or a quarter's `Temmuz - Eylül`, of which the last month counts. */
const MONTHS = `(?:${MONTH} ?[-–,] ?)*(${MONTH})`

function lastMonth(lines: Array<string>, type: TaxType | null): number | null {
  if (type === 'income' || type === 'corporate') return 12
  const name =
    theOnly(captures(lines, new RegExp(`\\b(?:ay|donem)[ :]+${MONTHS}\\b`))) ??
    theOnly(captures(lines, new RegExp(`^(?:20\\d{2} )?${MONTHS}$`)))
  if (name) return TURKISH_MONTHS.indexOf(name) + 1
  const quarter = theOnly([
    ...captures(lines, /\b([1-4])\. ?donem\b/),
    ...captures(lines, /\bdonem[ :]+([1-4])$/),
  ])
  if (quarter) return Number(quarter) * 3
  const number = theOnly(captures(lines, /\bay[ :]+(\d{1,2})$/))
  return number ? Number(number) : null
}

function period(lines: Array<string>, type: TaxType | null): Period | null {
  const year =
    theOnly(captures(lines, /\byili?[ :]+(20\d{2})\b/)) ??
    theOnly(captures(lines, new RegExp(`^(20\\d{2})(?: ${MONTHS})?$`)))
  return spanEndIn(lines) ?? periodAt(year, lastMonth(lines, type))
}

function approvalDay(lines: Array<string>): Day | null {
  const labelled = captures(lines, /onay zamani[ :]*(\S+)/)
  const withTime = captures(lines, /(\S+) (?:- )?\d{2}:\d{2}:\d{2}/)
  return theOnly(daysIn(labelled)) ?? theOnly(daysIn(withTime))
}

/** Null for the reverse-charge VAT return, which shares the title and is not tracked. */
export function readReturn(lines: Array<string>): Filing | null {
  const type = returnTitleOf(lines)
  if (
    type === 'vat' &&
    lines.some((line) => line.includes('vergi sorumlulari icin'))
  )
    return null
  return {
    type,
    period: period(lines, type),
    filed_at: approvalDay(lines),
    amount: null,
    pay_by: null,
  }
}
