import {
  dayInPeriod,
  periodOf,
  shiftDay,
  shiftPeriod,
} from '@portal/domain/days'
import { loadOfficeCalendar } from './office-calendar'
import {
  firstTrackedPeriod,
  pageWorklist,
  readDeadlines,
} from './worklist-store'
import type { Page, PageQuery } from '@portal/contract/paging'
import type {
  Deadline,
  WorklistFilters,
  WorklistRow,
} from '@portal/contract/returns'
import type { Day, Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { DueSpan } from './worklist-store'

async function spanOf(scope: Scope, from: Day, to: Day): Promise<DueSpan> {
  const { termsDue } = await loadOfficeCalendar(scope)
  return { from, to, terms: termsDue(from, to) }
}

function monthsSpan(
  scope: Scope,
  first: Period,
  last = first,
): Promise<DueSpan> {
  return spanOf(scope, dayInPeriod(first, 1), dayInPeriod(last, 31))
}

/** Everything that fell due before a day, since tracking began. */
async function spanBefore(scope: Scope, day: Day): Promise<DueSpan> {
  const first = (await firstTrackedPeriod(scope)) ?? periodOf(day)
  return spanOf(scope, dayInPeriod(first, 1), shiftDay(day, -1))
}

export async function listWorklist(
  scope: Scope,
  query: WorklistFilters & PageQuery,
): Promise<Page<WorklistRow>> {
  const { today } = scope
  const span = await (query.show === 'overdue'
    ? spanBefore(scope, today)
    : monthsSpan(scope, query.month ?? periodOf(today)))
  const terms = span.terms.filter(
    (term) => term.type === (query.type ?? term.type),
  )
  return pageWorklist(scope, { ...span, terms }, query)
}

export async function readOutlook(
  scope: Scope,
): Promise<{ items: Array<Deadline> }> {
  const month = periodOf(scope.today)
  const earlier = await readDeadlines(
    scope,
    await spanBefore(scope, dayInPeriod(month, 1)),
  )
  const coming = await readDeadlines(
    scope,
    await monthsSpan(scope, month, shiftPeriod(month, 1)),
  )
  return {
    items: [...earlier.filter((deadline) => deadline.pending > 0), ...coming],
  }
}

/** Pending cells whose due date falls in this month. */
export async function countReturnsDue(scope: Scope): Promise<number> {
  const deadlines = await readDeadlines(
    scope,
    await monthsSpan(scope, periodOf(scope.today)),
  )
  return deadlines.reduce((count, deadline) => count + deadline.pending, 0)
}
