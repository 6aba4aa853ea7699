import {
  dayInPeriod,
  periodOf,
  shiftDay,
  shiftPeriod,
} from '@portal/domain/days'
import {
  findClientsBehind,
  firstTrackedPeriod,
  readExceptions,
} from './narrowing-store'
import { loadOfficeCalendar } from './office-calendar'
import { pageWorklist, readDeadlines } from './worklist-store'
import type { Page, PageQuery } from '@portal/contract/paging'
import type {
  Deadline,
  WorklistFilters,
  WorklistRow,
} from '@portal/contract/returns'
import type { Day, Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { Exception } from './narrowing-store'
import type { DueSpan } from './worklist-store'

async function spanOf(
  scope: Scope,
  from: Day,
  to: Day,
): Promise<DueSpan & { exceptions: Array<Exception> }> {
  const [{ termsDue }, exceptions] = await Promise.all([
    loadOfficeCalendar(scope),
    readExceptions(scope),
  ])
  const excepted = new Set(exceptions.map(({ type, period }) => type + period))
  const terms = termsDue(from, to).filter(
    ({ type, period, longest }) => longest > 0 || excepted.has(type + period),
  )
  return { from, to, terms, exceptions }
}

function monthsSpan(
  scope: Scope,
  first: Period,
  last = first,
): Promise<DueSpan> {
  return spanOf(scope, dayInPeriod(first, 1), dayInPeriod(last, 31))
}

/** What fell due before a day, since tracking began, for the clients who may still have some of it pending. */
async function backlogBefore(scope: Scope, day: Day): Promise<DueSpan> {
  const first = (await firstTrackedPeriod(scope)) ?? periodOf(day)
  const { exceptions, ...span } = await spanOf(
    scope,
    dayInPeriod(first, 1),
    shiftDay(day, -1),
  )
  const behind = await findClientsBehind(scope, span.terms)
  return {
    ...span,
    clientIds: [
      ...new Set([...behind, ...exceptions.map((each) => each.client_id)]),
    ],
  }
}

export async function listWorklist(
  scope: Scope,
  query: WorklistFilters & PageQuery,
): Promise<Page<WorklistRow>> {
  const { today } = scope
  const span = await (query.show === 'overdue'
    ? backlogBefore(scope, today)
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
  const spans = [
    backlogBefore(scope, dayInPeriod(month, 1)),
    monthsSpan(scope, month, shiftPeriod(month, 1)),
  ] as const
  const [backlog, ahead] = await Promise.all(spans)
  const [earlier, coming] = await Promise.all([
    readDeadlines(scope, backlog),
    readDeadlines(scope, ahead),
  ])
  // The backlog leaves out clients who are up to date, so its count of filed returns would mislead.
  const overdue = earlier.flatMap((deadline) =>
    deadline.pending > 0 ? { ...deadline, filed: null } : [],
  )
  return { items: [...overdue, ...coming] }
}

/** Pending cells whose due date falls in this month. */
export async function countReturnsDue(scope: Scope): Promise<number> {
  const deadlines = await readDeadlines(
    scope,
    await monthsSpan(scope, periodOf(scope.today)),
  )
  return deadlines.reduce((count, deadline) => count + deadline.pending, 0)
}
