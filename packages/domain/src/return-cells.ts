import {
  FREQUENCIES_OF,
  MONTHS_IN,
  endsPeriod,
  frequencies,
} from './return-periods'
import type { Period } from './days'
import type { Obligation, ReturnStatus, TaxType } from './return-periods'

export type TrackedClient = {
  track_from: Period
  /** Nothing is owed from this month on. */
  archived_in: Period | null
  obligations: Array<Obligation>
}

export interface CellRuling {
  status: ReturnStatus
  obliged: boolean
  /** How many months its period spans. */
  months: number
  /** False before the client's tracking starts, where there is no cell to show. */
  tracked: boolean
}

/** The months in the longest period that ends here, or 0. Shorter ones end here too. */
export function longestMonths(type: TaxType, period: Period): number {
  const ending = frequencies.filter((each) => endsPeriod(type, each, period))
  return Math.max(0, ...ending.map((each) => MONTHS_IN[each]))
}

/** The months in a period that no obligation speaks of. */
export function usualMonths(type: TaxType, period: Period): number {
  const [usual] = FREQUENCIES_OF[type]
  return endsPeriod(type, usual, period) ? MONTHS_IN[usual] : 1
}

/** A cell is what someone marked it as, or else what the obligations say. */
export function ruleOnCell(
  { track_from, archived_in, obligations }: TrackedClient,
  { type, period }: { type: TaxType; period: Period },
  marked: ReturnStatus | null,
): CellRuling {
  const duty = obligations.find(
    (each) =>
      each.type === type &&
      (each.starts ?? period) <= period &&
      period <= (each.ends ?? period) &&
      (archived_in === null || period < archived_in) &&
      endsPeriod(type, each.frequency, period),
  )
  return {
    status: marked ?? (duty ? 'pending' : 'n_a'),
    obliged: duty !== undefined,
    months: duty ? MONTHS_IN[duty.frequency] : usualMonths(type, period),
    tracked: period >= track_from || marked === 'filed',
  }
}
