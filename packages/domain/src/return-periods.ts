import {
  MONTHS,
  daysBetween,
  monthOf,
  periodFor,
  periodOf,
  shiftPeriod,
} from './days'
import type { Day, Period } from './days'

export const taxTypes = [
  'vat',
  'withholding',
  'provisional',
  'income',
  'corporate',
] as const
export type TaxType = (typeof taxTypes)[number]

export const frequencies = ['monthly', 'quarterly', 'yearly'] as const
export type Frequency = (typeof frequencies)[number]

export const returnStatuses = ['pending', 'filed', 'n_a'] as const
export type ReturnStatus = (typeof returnStatuses)[number]

export const MONTHS_IN: Record<Frequency, number> = {
  monthly: 1,
  quarterly: 3,
  yearly: 12,
}

/** How often each return may be filed. The first is the usual one. */
export const FREQUENCIES_OF: Record<
  TaxType,
  readonly [Frequency, ...Array<Frequency>]
> = {
  vat: ['monthly', 'quarterly'],
  withholding: ['monthly', 'quarterly'],
  provisional: ['quarterly'],
  income: ['yearly'],
  corporate: ['yearly'],
}

const YEARS_WITHOUT_FOURTH_PROVISIONAL = ['2022-12', '2023-12', '2024-12']

/** Whether a return of this frequency ends in this month, which then names its period. */
export function endsPeriod(
  type: TaxType,
  frequency: Frequency,
  period: Period,
): boolean {
  if (
    type === 'provisional' &&
    YEARS_WITHOUT_FOURTH_PROVISIONAL.includes(period)
  )
    return false
  return (
    FREQUENCIES_OF[type].includes(frequency) &&
    monthOf(period) % MONTHS_IN[frequency] === 0
  )
}

export function periodsOfYear(year: number): Array<Period> {
  return MONTHS.map((month) => periodFor(year, month))
}

/** Every month from the first to the last, both included. */
export function periodsBetween(first: Period, last: Period): Array<Period> {
  const periods = []
  for (let period = first; period <= last; period = shiftPeriod(period, 1))
    periods.push(period)
  return periods
}

/** The latest period that has ended, which is the one an office is working on. */
export function periodNowDue(type: TaxType, today: Day): Period {
  const lastMonth = shiftPeriod(periodOf(today), -1)
  const months = MONTHS_IN[FREQUENCIES_OF[type][0]]
  return shiftPeriod(lastMonth, -(monthOf(lastMonth) % months))
}

export interface Obligation {
  type: TaxType
  frequency: Frequency
  /** The first period, or null for "since tracking began". */
  starts: Period | null
  /** The last period, or null while it lasts. */
  ends: Period | null
}

const inOrder = (first: Period | null, second: Period | null): boolean =>
  first === null || second === null || first <= second

/** Two obligations of one type may not claim the same month. */
export function overlap(one: Obligation, other: Obligation): boolean {
  return (
    one.type === other.type &&
    inOrder(one.starts, other.ends) &&
    inOrder(other.starts, one.ends)
  )
}

const DUE_SOON_DAYS = 7

export type Standing = ReturnStatus | 'due_soon' | 'overdue'

/** A cell's status, with "pending" told apart by how near its due date is. */
export function standingOf(
  cell: { status: ReturnStatus; due_date: Day | null },
  today: Day,
): Standing {
  if (cell.status !== 'pending' || cell.due_date === null) return cell.status
  if (cell.due_date < today) return 'overdue'
  return daysBetween(today, cell.due_date) <= DUE_SOON_DAYS
    ? 'due_soon'
    : 'pending'
}
