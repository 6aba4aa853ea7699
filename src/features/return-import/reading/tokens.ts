import { MONTH_NAMES, readDay } from '@portal/domain/day-text'
import { periodFor } from '@portal/domain/days'
import { readAmount } from '@portal/domain/money'
import type { Day, Period } from '@portal/domain/days'

// Everything here reads text as `foldForSearch` spells it.

export const TURKISH_MONTHS: Array<string> = MONTH_NAMES.map(([name]) => name)

/** The value that all of these agree on, or null if there is none or more than one. */
export function theOnly<T>(values: Array<T | null | undefined>): T | null {
  const [first, second] = new Set(values.filter((value) => value != null))
  return first !== undefined && second === undefined ? first : null
}

/** The first group of every match, on whichever line. */
export function captures(lines: Array<string>, pattern: RegExp): Array<string> {
  const everywhere = new RegExp(pattern, 'g')
  return lines.flatMap((line) =>
    [...line.matchAll(everywhere)].map((match) => match[1] ?? match[0]),
  )
}

export function daysIn(lines: Array<string>): Array<Day> {
  return captures(lines, /\b\d{2}[./]\d{2}[./]\d{4}\b/).flatMap(
    (text) => readDay(text) ?? [],
  )
}

export function amountsIn(lines: Array<string>): Array<string> {
  return captures(lines, /(?<![\d.,])\d[\d.]*,\d{2}(?!\d)/).flatMap(
    (text) => readAmount(text) ?? [],
  )
}

export function periodAt(
  year: string | null | undefined,
  month: number | null,
): Period | null {
  const valid =
    year?.startsWith('20') && month !== null && month >= 1 && month <= 12
  return valid ? periodFor(Number(year), month) : null
}

/** The last month of a span such as `07/2026-09/2026`. */
export function spanEndIn(lines: Array<string>): Period | null {
  const ends = captures(lines, /(?<![\d/])\d{2}\/\d{4} ?[-–] ?(\d{2}\/\d{4})\b/)
  return theOnly(
    ends.map((end) => periodAt(end.slice(3), Number(end.slice(0, 2)))),
  )
}
