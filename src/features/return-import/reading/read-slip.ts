import { Decimal } from 'decimal.js'
import { amountsIn, captures, daysIn, spanEndIn, theOnly } from './tokens'
import type { Day } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Filing } from './read-paper'

const TAX_CODES: Partial<Record<string, TaxType>> = {
  '0001': 'income',
  '0003': 'withholding',
  '0010': 'corporate',
  '0015': 'vat',
  '0032': 'provisional',
  '0033': 'provisional',
}

const TAX_NAMES: Array<[RegExp, TaxType]> = [
  [/gecici vergi/, 'provisional'],
  [/gercek usulde katma deger/, 'vat'],
  [/muhtasar|stopaj/, 'withholding'],
  [/yillik gelir vergisi/, 'income'],
  [/kurumlar vergisi/, 'corporate'],
]

/** A row of the slip's table: a tax's code, its figures and its payment date. */
const isTaxRow = (line: string): boolean =>
  /\d,\d{2} \d{2}[./]\d{2}[./]\d{4}$/.test(line)

function typeWithoutMainCode(lines: Array<string>): TaxType | null {
  // `İşlem Türü 0010` looks like corporate tax, so a lone 0010 proves nothing.
  const codes = [
    ...captures(lines, /^(\d{4}) [a-z]/),
    ...captures(lines, /^(?!0010)\d{4}$/),
  ]
  const byName = TAX_NAMES.find(([name]) =>
    lines.some((line) => name.test(line)),
  )
  return theOnly(codes.map((code) => TAX_CODES[code])) ?? byName?.[1] ?? null
}

function acceptanceDay(lines: Array<string>): Day | null {
  const beforePeriod = captures(
    lines,
    /(\d{2}[./]\d{2}[./]\d{4}) \d{2}\/\d{4} ?[-–]/,
  )
  const labelled = captures(lines, /kabul tarihi[ :]*(\S+)/)
  return (
    theOnly(daysIn([...beforePeriod, ...labelled])) ??
    theOnly(daysIn(lines.filter((line) => !isTaxRow(line))))
  )
}

function total(lines: Array<string>): string | null {
  const beside = amountsIn([
    ...captures(lines, /^toplam[ :]+(\S+)/),
    ...captures(lines, /^(\S+) toplam$/),
  ])
  if (beside.length > 0) return theOnly(beside)
  if (!lines.some((line) => /^toplam\b/.test(line))) return null
  // The figure stands apart from its label: it is the one that the rows add up to.
  const payable = lines
    .filter(isTaxRow)
    .map((row) => amountsIn([row]).at(-1) ?? 0)
  const sum = payable
    .reduce<Decimal>((all, each) => all.plus(each), new Decimal(0))
    .toFixed(2)
  const alone = amountsIn(captures(lines, /^[\d.,]+$/))
  return payable.length > 0 && alone.includes(sum) ? sum : null
}

/** Null for the slip of a tax that is not tracked, such as stamp duty. */
export function readSlip(lines: Array<string>): Filing | null {
  const mainCode = theOnly(captures(lines, /ana vergi kodu[ :]*(\d{4})\b/))
  const type = mainCode ? TAX_CODES[mainCode] : typeWithoutMainCode(lines)
  if (type === undefined) return null
  return {
    type,
    period: spanEndIn(lines),
    filed_at: acceptanceDay(lines),
    amount: total(lines),
    pay_by: daysIn(lines.filter(isTaxRow)).sort()[0] ?? null,
  }
}
