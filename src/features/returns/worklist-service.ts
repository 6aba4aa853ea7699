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
} from '@portal/contract/return-table'
import type { Day, Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { DueSpan } from './worklist-store'

interface Spans {
  ofMonths: (first: Period, last?: Period) => DueSpan
  /** What fell due before a day, since tracking began, for the clients who may still have some of it pending. */
  backlogBefore: (day: Day) => Promise<DueSpan>
}

async function loadSpans(scope: Scope): Promise<Spans> {
  const [{ termsDue }, exceptions] = await Promise.all([
    loadOfficeCalendar(scope),
    readExceptions(scope),
  ])
  const excepted = new Set(exceptions.map(({ type, period }) => type + period))

  function between(from: Day, to: Day): DueSpan {
    const terms = termsDue(from, to).filter(
      ({ type, period, longest }) => longest > 0 || excepted.has(type + period),
    )
    return { from, to, terms }
  }

  return {
    ofMonths: (first, last = first) =>
      between(dayInPeriod(first, 1), dayInPeriod(last, 31)),
    async backlogBefore(day) {
      const first = (await firstTrackedPeriod(scope)) ?? periodOf(day)
      const span = between(dayInPeriod(first, 1), shiftDay(day, -1))
      const behind = await findClientsBehind(scope, span.terms)
      const withExceptions = exceptions.map((each) => each.client_id)
      return {
        ...span,
        clientIds: [...new Set([...behind, ...withExceptions])],
      }
    },
  }
}

export async function listWorklist(
  scope: Scope,
  query: WorklistFilters & PageQuery,
): Promise<Page<WorklistRow>> {
  const { today } = scope
  const { ofMonths, backlogBefore } = await loadSpans(scope)
  const span =
    query.show === 'overdue'
      ? await backlogBefore(today)
      : ofMonths(query.month ?? periodOf(today))
  const terms = span.terms.filter(
    (term) => term.type === (query.type ?? term.type),
  )
  return pageWorklist(scope, { ...span, terms }, query)
}

export async function readOutlook(
  scope: Scope,
): Promise<{ items: Array<Deadline> }> {
  const month = periodOf(scope.today)
  const { ofMonths, backlogBefore } = await loadSpans(scope)
  const backlog = await backlogBefore(dayInPeriod(month, 1))
  const [earlier, coming] = await Promise.all([
    readDeadlines(scope, backlog),
    readDeadlines(scope, ofMonths(month, shiftPeriod(month, 1))),
  ])
  // The backlog leaves out clients who are up to date, so its count of filed returns would mislead.
  const overdue = earlier.flatMap((deadline) =>
    deadline.pending > 0 ? { ...deadline, filed: null } : [],
  )
  return { items: [...overdue, ...coming] }
}

/** Pending cells whose due date falls in this month. */
export async function countReturnsDue(scope: Scope): Promise<number> {
  const { ofMonths } = await loadSpans(scope)
  const deadlines = await readDeadlines(scope, ofMonths(periodOf(scope.today)))
  return deadlines.reduce((count, deadline) => count + deadline.pending, 0)
}
