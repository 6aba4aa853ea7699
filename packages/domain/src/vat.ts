import Decimal from 'decimal.js'

export const VAT_RATES: ReadonlyArray<number> = [0, 1, 10, 20]

const Lira = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP })
const inKurus = (value: Decimal): string => value.toDecimalPlaces(2).toFixed(2)

export function sumOf(amounts: Array<string>): string {
  return inKurus(amounts.reduce((sum, next) => sum.plus(next), new Lira(0)))
}

export function differenceOf(amount: string, less: string): string {
  return inKurus(new Lira(amount).minus(less))
}

/** Whether two amounts differ by one kuruş at most. */
export function agree(one: string, other: string): boolean {
  return new Lira(one).minus(other).abs().lte('0.01')
}

export function vatOn(net: string, rate: number): string {
  return inKurus(new Lira(net).times(rate).div(100))
}

/** The VAT inside a gross price, as a till works it out. */
export function vatWithin(gross: string, rate: number): string {
  return inKurus(new Lira(gross).times(rate).div(100 + rate))
}

/** The rate that gives this VAT, where exactly one does. */
export function rateBehind(net: string, vat: string): number | null {
  const [rate, ...others] = VAT_RATES.filter((candidate) =>
    agree(vatOn(net, candidate), vat),
  )
  return others.length === 0 ? (rate ?? null) : null
}

export interface Amounts {
  net: string
  vat_rate: number
  vat: string
  total: string
}

export type AmountProblem =
  | { field: 'vat_rate'; code: 'rate' }
  | { field: 'vat' | 'total'; code: 'mismatch'; expected: string }

/** What keeps these amounts from being saved. */
export function amountProblems(amounts: Amounts): Array<AmountProblem> {
  const { net, vat_rate, vat, total } = amounts
  if (!VAT_RATES.includes(vat_rate)) {
    return [{ field: 'vat_rate', code: 'rate' }]
  }
  const problems: Array<AmountProblem> = []
  const dueVat = vatOn(net, vat_rate)
  const dueTotal = sumOf([net, dueVat])
  const vatHolds = agree(vat, dueVat)
  if (!vatHolds) {
    problems.push({ field: 'vat', code: 'mismatch', expected: dueVat })
  }
  const added = vatHolds ? sumOf([net, vat]) : dueTotal
  if (!agree(total, added) || !agree(total, dueTotal)) {
    problems.push({ field: 'total', code: 'mismatch', expected: added })
  }
  return problems
}
