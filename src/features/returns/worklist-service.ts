import { dayInPeriod, periodOf, shiftPeriod } from '@portal/domain/days'
import { periodsBetween, taxTypes } from '@portal/domain/return-periods'
import { clientMatches } from '../clients/client-filter-sql'
import { fewNamed } from '../clients/client-search-store'
import {
  countOnDays,
  countPendingInTerms,
  readPendingSpans,
} from './count-store'
import {
  dueDaysOf,
  isExtendedForSome,
  loadOfficeCalendar,
} from './office-calendar'
import { pageWorklist, withPapers } from './worklist-store'
import type { Page, PageQuery } from '@portal/contract/paging'
import type {
  Deadline,
  WorklistFilters,
  WorklistRow,
} from '@portal/contract/return-table'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { DueDay, OfficeCalendar } from './office-calendar'

/** The due days before this one on which something may still be pending. */
async function backlogBefore(
  scope: Scope,
  { termOf, lastDueBefore }: OfficeCalendar,
  before: Day,
): Promise<Array<DueDay>> {
  const spans = await readPendingSpans(
    scope,
    taxTypes.map((type) => lastDueBefore(type, before)),
  )
  const terms = spans.flatMap(({ type, first_period, last_period }) =>
    periodsBetween(first_period, last_period).map((period) =>
      termOf(type, period),
    ),
  )
  return dueDaysOf([...new Set(terms)]).filter(({ day }) => day < before)
}

export async function listWorklist(
  scope: Scope,
  { show, month, type, ...query }: WorklistFilters & PageQuery,
): Promise<Page<WorklistRow>> {
  const { today } = scope
  const calendar = await loadOfficeCalendar(scope)
  const days =
    show === 'overdue'
      ? await backlogBefore(scope, calendar, today)
      : calendar.dueIn(month ?? periodOf(today))
  const ofType = days.filter(({ term }) => term.type === (type ?? term.type))
  const candidates = await fewNamed(scope, query.q)
  const page = await pageWorklist(scope, ofType, show, { ...query, candidates })
  return { ...page, items: await withPapers(scope, page.items, show) }
}

export async function readOutlook(
  scope: Scope,
): Promise<{ items: Array<Deadline> }> {
  const month = periodOf(scope.today)
  const firstDay = dayInPeriod(month, 1)
  const calendar = await loadOfficeCalendar(scope)
  const days = [
    ...(await backlogBefore(scope, calendar, firstDay)),
    ...calendar.dueIn(month, shiftPeriod(month, 1)),
  ]
  const tallies = await countOnDays(scope, days, clientMatches({}), firstDay)
  const deadlines = tallies.map(({ day, term, filed, pending }) => ({
    type: term.type,
    period: term.period,
    due_date: day,
    filed: day < firstDay ? null : filed,
    pending,
  }))
  return { items: deadlines.filter(({ filed, pending }) => filed || pending) }
}

/** Pending cells whose due date falls in this month. */
export async function countReturnsDue(scope: Scope): Promise<number> {
  const { dueIn } = await loadOfficeCalendar(scope)
  const days = dueIn(periodOf(scope.today))
  // The tallies do not know who is named in an extension, so such a term's clients are read.
  const extended = days.filter(({ term }) => isExtendedForSome(term))
  const common = days.filter((day) => !extended.includes(day))
  const [tallied, counted] = await Promise.all([
    countPendingInTerms(scope, common),
    extended.length > 0 ? countOnDays(scope, extended, clientMatches({})) : [],
  ])
  return counted.reduce((count, { pending }) => count + pending, tallied)
}
