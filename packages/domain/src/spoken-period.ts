import { MONTH_NAMES } from './day-text'
import { monthOf, periodFor, shiftPeriod, yearOf } from './days'
import { foldForSearch } from './turkish-text'
import type { Period } from './days'

/** A month, a quarter or a year: its first and last month. */
export interface PeriodSpan {
  from: Period
  to: Period
}

/** Turkish case endings, which follow a name with or without an apostrophe. */
export const ENDING = '(?:n?[iu]n|[ny]?[aeiu]|n?[dt][ae](?:n|ki)?)?'

const LAST = '(?:gecen|gectigimiz|onceki|last|previous)'
const MONTH_WORD = `(?:ay(?:i|ki)?${ENDING}|month)`
const YEAR_WORD = `(?:(?:yil|sene)(?:s?i|ki)?${ENDING}|year)`
const QUARTER_WORD = `(?:ceyre[kg]\\w*|donem\\w*|gecici|quarter)`
const ORDINALS = [
  '1|1st|ilk|birinci|first',
  '2|2nd|ikinci|second',
  '3|3rd|ucuncu|third',
  '4|4th|dorduncu|fourth',
]

const phrase = (pattern: string): RegExp => new RegExp(`\\b(?:${pattern})\\b`)

/** "May" is a month unless it opens a request. */
const monthPhrases = MONTH_NAMES.map(([turkish, english]) =>
  phrase(
    `${turkish.replace(/k$/, '[kg]')}${ENDING}|(?:${english}|${english.slice(0, 3)})(?! (?:i|we)\\b)`,
  ),
)
const quarterPhrases = ORDINALS.map((ordinal, index) =>
  phrase(`q${index + 1}|(?:${ordinal})\\.? ?${QUARTER_WORD}`),
)

const spanOf = (to: Period, months: number): PeriodSpan => ({
  from: shiftPeriod(to, 1 - months),
  to,
})

function spokenYear(text: string, thisYear: number): number | null {
  if (phrase(`${LAST} ${YEAR_WORD}`).test(text)) return thisYear - 1
  if (phrase(`(?:bu|this) ${YEAR_WORD}`).test(text)) return thisYear
  const year = /(?<!\d)20\d\d(?!\d)/.exec(text)
  return year && Number(year[0])
}

function relativeSpan(text: string, current: Period): PeriodSpan | null {
  if (phrase(`${LAST} ${MONTH_WORD}`).test(text)) {
    return spanOf(shiftPeriod(current, -1), 1)
  }
  if (phrase(`(?:bu|this) ${MONTH_WORD}`).test(text)) return spanOf(current, 1)
  if (phrase(`(?:gelecek|onumuzdeki|next) ${MONTH_WORD}`).test(text)) {
    return spanOf(shiftPeriod(current, 1), 1)
  }
  const quarterEnd = shiftPeriod(current, 2 - ((monthOf(current) - 1) % 3))
  const quarter = '(?:ceyre[kg]\\w*|quarter)'
  if (phrase(`${LAST} ${quarter}`).test(text)) {
    return spanOf(shiftPeriod(quarterEnd, -3), 3)
  }
  return phrase(`(?:bu|this) ${quarter}`).test(text)
    ? spanOf(quarterEnd, 3)
    : null
}

/** The last month of the named month or quarter, and its length. */
function partOfYear(text: string): [number, number] | null {
  const quarter = quarterPhrases.findIndex((form) => form.test(text)) + 1
  // "2026/3 dönemi" is March, except for provisional tax, whose periods are counted in quarters.
  const numberedMonth =
    /20\d\d ?[/.-] ?\d donem/.test(text) && !/gecici/.test(text)
  if (quarter > 0 && !numberedMonth) return [quarter * 3, 3]
  const digits =
    /\b20\d\d ?[/.-] ?(\d\d?)(?!\d)/.exec(text) ??
    /\b(\d\d?) ?[/.-] ?20\d\d(?!\d)/.exec(text) ??
    phrase(`(\\d\\d?)\\. ?${MONTH_WORD}`).exec(text)
  const month = digits
    ? Number(digits[1])
    : monthPhrases.findIndex((form) => form.test(text)) + 1
  return month >= 1 && month <= 12 ? [month, 1] : null
}

/**
 * The periods that a sentence may mean, likeliest first: "mart" said in January
 * is last March, or else the coming one. Empty where it names none.
 */
export function readSpokenPeriod(
  sentence: string,
  current: Period,
): Array<PeriodSpan> {
  const text = foldForSearch(sentence)
  const thisYear = yearOf(current)
  const year = spokenYear(text, thisYear)
  const part = partOfYear(text)
  if (!part) {
    const span =
      relativeSpan(text, current) ?? (year && spanOf(periodFor(year, 12), 12))
    return span ? [span] : []
  }
  const spanIn = (inYear: number): PeriodSpan =>
    spanOf(periodFor(inYear, part[0]), part[1])
  if (year) return [spanIn(year)]
  return spanIn(thisYear).from > current
    ? [spanIn(thisYear - 1), spanIn(thisYear)]
    : [spanIn(thisYear)]
}

/** Whether a folded word belongs to the naming of a period. */
export function isPeriodWord(word: string): boolean {
  return [...monthPhrases, periodWords].some((form) => form.test(word))
}

const periodWords = phrase(
  [
    LAST,
    MONTH_WORD,
    YEAR_WORD,
    QUARTER_WORD,
    ...ORDINALS,
    'q[1-4]|\\d{1,4}',
  ].join('|'),
)
