import { periodOf, shiftPeriod } from '@portal/domain/days'
import {
  LONGEST_WAIT_MONTHS,
  loadFilingCalendar,
} from '@portal/domain/filing-calendar'
import { periodsBetween, taxTypes } from '@portal/domain/return-periods'
import { readAllExtensions } from './extension-store'
import type { Day, Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'

/** One type's period: a column of the table. */
export interface Term {
  type: TaxType
  period: Period
  /** With the extensions that are for everyone. */
  due_date: Day
  /** Later dates that only some clients have. */
  extensions: Array<{ id: string; due_date: Day }>
}

/** A day on which a term falls due for some clients, or for all. */
export interface DueDay {
  day: Day
  term: Term
}

export interface OfficeCalendar {
  termOf: (type: TaxType, period: Period) => Term
  /** The due days from one month to another, both included. */
  dueIn: (first: Period, last?: Period) => Array<DueDay>
  /** A type's latest term that has fallen due before this day. */
  lastDueBefore: (type: TaxType, day: Day) => Term
}

const latest = (first: Day, others: Array<{ due_date: Day }>): Day =>
  others.reduce((day, { due_date }) => (due_date > day ? due_date : day), first)

export const isExtendedForSome = (term: Term): boolean =>
  term.extensions.length > 0

/** For a client who is named in these extensions. */
export function dueDateOf(term: Term, extensionIds: Array<string>): Day {
  const own = term.extensions.filter(({ id }) => extensionIds.includes(id))
  return latest(term.due_date, own)
}

/** Sorts by day, then type, then period. */
export const rankOf = ({ day, term }: DueDay): string =>
  `${day} ${term.type} ${term.period}`

export function dueDaysOf(terms: Array<Term>): Array<DueDay> {
  return terms
    .flatMap((term) => {
      const days = [term, ...term.extensions].map((each) => each.due_date)
      return [...new Set(days)].map((day) => ({ day, term }))
    })
    .sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1))
}

/** The filing calendar with this office's extensions laid over it. */
export async function loadOfficeCalendar(
  scope: Scope,
): Promise<OfficeCalendar> {
  const [{ dueDate }, extensions] = await Promise.all([
    loadFilingCalendar(),
    readAllExtensions(scope),
  ])
  const terms = new Map<string, Term>()

  function makeTerm(type: TaxType, period: Period): Term {
    const own = extensions.filter(
      (each) => each.type === type && each.period === period,
    )
    const forAll = own.filter((each) => each.for_all)
    const due_date = latest(dueDate(type, period), forAll)
    const later = own.filter((each) => each.due_date > due_date)
    return { type, period, due_date, extensions: later }
  }

  function termOf(type: TaxType, period: Period): Term {
    const term = terms.get(type + period) ?? makeTerm(type, period)
    terms.set(type + period, term)
    return term
  }

  function dueIn(first: Period, last = first): Array<DueDay> {
    const periods = periodsBetween(
      shiftPeriod(first, -LONGEST_WAIT_MONTHS),
      last,
    )
    const candidates = new Set([
      ...periods.flatMap((period) =>
        taxTypes.map((type) => termOf(type, period)),
      ),
      ...extensions.map(({ type, period }) => termOf(type, period)),
    ])
    return dueDaysOf([...candidates]).filter(
      ({ day }) => first <= periodOf(day) && periodOf(day) <= last,
    )
  }

  function lastDueBefore(type: TaxType, day: Day): Term {
    let term = termOf(type, periodOf(day))
    while (term.due_date >= day)
      term = termOf(type, shiftPeriod(term.period, -1))
    return term
  }

  return { termOf, dueIn, lastDueBefore }
}
