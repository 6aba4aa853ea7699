import { periodOf, shiftPeriod } from '@portal/domain/days'
import {
  LONGEST_WAIT_MONTHS,
  loadFilingCalendar,
} from '@portal/domain/filing-calendar'
import {
  MONTHS_IN,
  endsPeriod,
  frequencies,
  periodsBetween,
  taxTypes,
} from '@portal/domain/return-periods'
import { readAllExtensions } from './extension-store'
import type { Day, Period } from '@portal/domain/days'
import type { TaxType } from '@portal/domain/return-periods'
import type { Scope } from '#/db/scope'

/** One type's period: a column of the table, and a deadline of the worklist. */
export interface Term {
  type: TaxType
  period: Period
  /** With the extensions that are for everyone. */
  due_date: Day
  /** Later dates that only some clients have. */
  extensions: Array<{ id: string; due_date: Day }>
  /** The months in the longest period that ends here, or 0. Shorter ones end here too. */
  longest: number
}

export interface OfficeCalendar {
  termOf: (type: TaxType, period: Period) => Term
  /** Terms that fall due between two days for at least one client. */
  termsDue: (from: Day, to: Day) => Array<Term>
}

export const dueDatesOf = (term: Term): Array<Day> => [
  term.due_date,
  ...term.extensions.map((each) => each.due_date),
]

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
    const due_date = own
      .filter((each) => each.for_all)
      .reduce(
        (latest, each) => (each.due_date > latest ? each.due_date : latest),
        dueDate(type, period),
      )
    const lengths = frequencies
      .filter((each) => endsPeriod(type, each, period))
      .map((each) => MONTHS_IN[each])
    return {
      type,
      period,
      due_date,
      extensions: own.filter((each) => each.due_date > due_date),
      longest: Math.max(0, ...lengths),
    }
  }

  function termOf(type: TaxType, period: Period): Term {
    const term = terms.get(type + period) ?? makeTerm(type, period)
    terms.set(type + period, term)
    return term
  }

  function termsDue(from: Day, to: Day): Array<Term> {
    const periods = periodsBetween(
      shiftPeriod(periodOf(from), -LONGEST_WAIT_MONTHS),
      periodOf(to),
    )
    const candidates = new Set([
      ...periods.flatMap((period) =>
        taxTypes.map((type) => termOf(type, period)),
      ),
      ...extensions.map(({ type, period }) => termOf(type, period)),
    ])
    return [...candidates].filter((term) =>
      dueDatesOf(term).some((due) => from <= due && due <= to),
    )
  }

  return { termOf, termsDue }
}
