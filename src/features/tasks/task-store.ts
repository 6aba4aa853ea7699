import { and, eq, getTableColumns, lte, max, sql } from 'drizzle-orm'
import { clientNameOf } from '#/db/client-name-sql'
import { keyset } from '#/db/keyset'
import { found } from '#/db/queries'
import { profiles, staffAccess } from '#/db/schema/people'
import { taskOccurrences, recurringTasks as tasks } from '#/db/schema/tasks'
import { countTallied } from '#/db/tallies'
import type { SQL } from 'drizzle-orm'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Task } from '@portal/contract/tasks'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

type TaskRow = typeof tasks.$inferSelect
type NewTask = typeof tasks.$inferInsert

interface TaskCondition {
  active: boolean
  client_id?: string
  dueBy?: Day
}

const order = keyset(tasks, ['next_due', 'id'])

function matching({
  active,
  client_id,
  dueBy,
}: TaskCondition): SQL | undefined {
  return and(
    eq(tasks.active, active),
    client_id ? eq(tasks.client_id, client_id) : undefined,
    dueBy ? lte(tasks.next_due, dueBy) : undefined,
  )
}

function selectTasks(
  { db, today }: Scope,
  where: SQL | undefined,
  limit: number,
): Promise<Array<Task>> {
  return db
    .select({
      ...getTableColumns(tasks),
      client_name: clientNameOf<string | null>('recurring_tasks'),
      assignee_name: sql<
        string | null
      >`(select p.display_name from profiles p where p.id = recurring_tasks.assignee)`,
      overdue: sql<boolean>`${tasks.active} and ${tasks.next_due} < ${today}`,
    })
    .from(tasks)
    .where(where)
    .orderBy(...order.by)
    .limit(limit)
}

export async function pageTasks(
  scope: Scope,
  condition: TaskCondition,
  { cursor, limit }: PageQuery,
): Promise<Page<Task>> {
  const where = and(matching(condition), order.after(cursor))
  const rows = await selectTasks(scope, where, limit + 1)
  return order.page(rows, limit)
}

/** The active ones. Only clients' tasks are tallied, since the others do not grow with the register. */
export async function countDueBy(scope: Scope, day: Day): Promise<number> {
  const [ofClients, ofNoClient] = await Promise.all([
    countTallied(scope, 'tasks', sql`detail ->> 'next_due' <= ${day}`),
    scope.db.$count(
      tasks,
      sql`active and client_id is null and next_due <= ${day}`,
    ),
  ])
  return ofClients + ofNoClient
}

export async function readTask(scope: Scope, taskId: string): Promise<Task> {
  return found(await selectTasks(scope, eq(tasks.id, taskId), 1))
}

export async function lockTask(
  { db }: Scope,
  taskId: string,
): Promise<TaskRow> {
  return found(
    await db.select().from(tasks).where(eq(tasks.id, taskId)).for('update'),
  )
}

export async function insertTask(
  { db }: Scope,
  values: NewTask,
): Promise<TaskRow> {
  return found(await db.insert(tasks).values(values).returning())
}

export async function saveTask({ db }: Scope, row: TaskRow): Promise<void> {
  await db.update(tasks).set(row).where(eq(tasks.id, row.id))
}

export async function recordDone(
  { db, now }: Scope,
  row: TaskRow,
): Promise<void> {
  await db
    .insert(taskOccurrences)
    .values({ task_id: row.id, due: row.next_due, done_at: now.toISOString() })
}

export async function lastDoneDue(
  { db }: Scope,
  taskId: string,
): Promise<Day | null> {
  const rows = await db
    .select({ due: max(taskOccurrences.due) })
    .from(taskOccurrences)
    .where(eq(taskOccurrences.task_id, taskId))
  return found(rows).due
}

export async function readAssignee(
  { db }: Scope,
  userId: string,
  clientId: string | null,
): Promise<{ reachesClient: boolean }> {
  const rows = await db
    .select({
      reachesClient: sql<boolean>`${clientId}::uuid is null or ${profiles.role} = 'owner' or ${staffAccess.client_id} is not null`,
    })
    .from(profiles)
    .leftJoin(
      staffAccess,
      sql`${staffAccess.staff_id} = ${profiles.id} and ${staffAccess.client_id} = ${clientId}`,
    )
    .where(
      sql`${profiles.id} = ${userId} and ${profiles.active} and ${profiles.role} <> 'client'`,
    )
  return found(rows)
}
