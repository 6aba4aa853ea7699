import {
  TASKS_DUE_WITHIN_DAYS,
  assigneeLacksAccess,
  monthNeeded,
  noSuchOccurrence,
} from '@portal/contract/tasks'
import { shiftDay } from '@portal/domain/days'
import { firstDueFrom, nextDueAfter } from '@portal/domain/recurrence'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import * as store from './task-store'
import type { Page } from '@portal/contract/paging'
import type {
  Task,
  TaskChange,
  TaskFields,
  TaskFilter,
} from '@portal/contract/tasks'
import type { Day } from '@portal/domain/days'
import type { Scope, UserScope } from '#/db/scope'

/** "Soon" includes what is overdue. */
function lastDayOf(due: 'soon' | 'overdue', today: Day): Day {
  return shiftDay(today, due === 'soon' ? TASKS_DUE_WITHIN_DAYS : -1)
}

export function listTasks(
  scope: Scope,
  filter: TaskFilter,
): Promise<Page<Task>> {
  const dueBy = filter.due && lastDayOf(filter.due, scope.today)
  return store.pageTasks(scope, { ...filter, dueBy }, filter)
}

export function countTasksDue(scope: Scope): Promise<number> {
  return store.countDueBy(scope, lastDayOf('soon', scope.today))
}

function checkRule({ rule, month }: TaskFields): void {
  if (rule === 'yearly' && !month) throw monthNeeded().at('month')
}

/** Staff cannot see a colleague's clients, so they give a client's task to themselves or the owner. */
async function checkPeople(
  scope: Scope,
  { client_id = null, assignee }: TaskFields,
): Promise<void> {
  if (client_id) await requireClients(scope, [client_id])
  if (!assignee) return
  const { reachesClient } = await store.readAssignee(scope, assignee, client_id)
  if (!reachesClient) throw assigneeLacksAccess().at('assignee')
}

export async function createTask(
  scope: UserScope,
  given: TaskFields,
): Promise<Task> {
  const fields = { ...given, assignee: given.assignee ?? scope.caller.user_id }
  checkRule(fields)
  await checkPeople(scope, fields)
  const next_due = firstDueFrom(fields, scope.today)
  const row = await store.insertTask(scope, { ...fields, next_due })
  await audit(scope, 'create', 'task', row)
  return store.readTask(scope, row.id)
}

export async function updateTask(
  scope: Scope,
  id: string,
  change: TaskChange,
): Promise<Task> {
  const before = await store.lockTask(scope, id)
  const row = { ...before, ...change }
  const changed = (...keys: Array<keyof TaskChange>): boolean =>
    keys.some((key) => row[key] !== before[key])

  checkRule(row)
  if (changed('client_id', 'assignee')) await checkPeople(scope, row)
  const stillOwed =
    row.next_due < scope.today &&
    firstDueFrom(row, row.next_due) === row.next_due
  const resumed = changed('active') && row.active
  if (resumed || (changed('rule', 'day', 'month') && !stillOwed)) {
    const done = await store.lastDoneDue(scope, id)
    row.next_due =
      done && done >= scope.today
        ? nextDueAfter(row, done)
        : firstDueFrom(row, scope.today)
  }
  await store.saveTask(scope, row)
  await audit(scope, 'update', 'task', row)
  return store.readTask(scope, id)
}

/** Naming an occurrence that is already done changes nothing. */
export async function completeTask(
  scope: Scope,
  id: string,
  due?: Day | null,
): Promise<Task> {
  const row = await store.lockTask(scope, id)
  const meant = due ?? row.next_due
  if (!row.active || meant > row.next_due) throw noSuchOccurrence()
  if (meant === row.next_due) {
    await store.recordDone(scope, row)
    await store.saveTask(scope, { ...row, next_due: nextDueAfter(row, meant) })
    await audit(scope, 'update', 'task', row, { done: meant })
  }
  return store.readTask(scope, id)
}
