import { and, desc, eq, inArray, sql } from 'drizzle-orm'
import { collectingStages } from '@portal/domain/collection'
import { instantOf } from '@portal/domain/days'
import { arrayOf, found, isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { offices } from '#/db/schema/offices'
import { lastReminders, reminderSchedules } from '#/db/schema/reminders'
import { documentRequests as requests } from '#/db/schema/requests'
import { hasJoined } from '../clients/client-filter-sql'
import type { ReminderTarget } from '@portal/contract/reminders'
import type { ReminderSchedule } from '@portal/domain/reminder-schedule'
import type { Scope } from '#/db/scope'

export interface Outstanding extends Pick<
  typeof requests.$inferSelect,
  'client_id' | 'category' | 'period' | 'due_date' | 'stage' | 'created_at'
> {
  reminded_at: string | null
}

export interface Recipient {
  id: string
  name: string
  phone: string | null
  email: string | null
  has_login: boolean
  office_name: string
}

/** The unfinished requests of live clients. */
export function outstandingRequests(
  { db, today }: Scope,
  { client_ids, batch_id, period, overdue }: ReminderTarget,
): Promise<Array<Outstanding>> {
  return db
    .select({
      client_id: requests.client_id,
      category: requests.category,
      period: requests.period,
      due_date: requests.due_date,
      stage: requests.stage,
      created_at: requests.created_at,
      reminded_at: lastReminders.reminded_at,
    })
    .from(requests)
    .innerJoin(clients, eq(clients.id, requests.client_id))
    .leftJoin(lastReminders, eq(lastReminders.client_id, requests.client_id))
    .where(
      and(
        eq(clients.archived, false),
        overdue
          ? sql`${requests.stage} = 'waiting' and ${requests.due_date} < ${today}`
          : inArray(requests.stage, collectingStages),
        client_ids && isAnyId(requests.client_id, client_ids),
        batch_id ? eq(requests.batch_id, batch_id) : undefined,
        period ? eq(requests.period, period) : undefined,
      ),
    )
    .orderBy(requests.due_date, requests.period, desc(requests.id))
}

export function readRecipients(
  { db }: Scope,
  ids: Array<string>,
): Promise<Array<Recipient>> {
  return db
    .select({
      id: clients.id,
      name: clients.name,
      phone: clients.phone,
      email: clients.email,
      has_login: hasJoined,
      office_name: offices.name,
    })
    .from(clients)
    .innerJoin(offices, eq(offices.id, clients.office_id))
    .where(isAnyId(clients.id, ids))
}

/** Stamps those who have had no reminder today, and gives them. Of two servers, one gets each. */
export async function claimToday(
  { db, now, today }: Scope,
  ids: Array<string>,
): Promise<Set<string>> {
  const { rows } = await db.execute<{ client_id: string }>(sql`
    insert into last_reminders (client_id, reminded_at)
    select id, ${now}::timestamptz from unnest(${arrayOf(ids, 'uuid')}) as id order by id
    on conflict (office_id, client_id) do update set reminded_at = excluded.reminded_at
      where last_reminders.reminded_at < ${instantOf(today)}
    returning client_id`)
  return new Set(rows.map((row) => row.client_id))
}

export async function stampReminded(
  { db, now }: Scope,
  client_id: string,
): Promise<void> {
  const reminded_at = now.toISOString()
  await db
    .insert(lastReminders)
    .values({ client_id, reminded_at })
    .onConflictDoUpdate({
      target: [lastReminders.office_id, lastReminders.client_id],
      set: { reminded_at },
    })
}

export async function findSchedule({
  db,
}: Scope): Promise<ReminderSchedule | undefined> {
  return (await db.select().from(reminderSchedules)).at(0)
}

export async function saveSchedule(
  { db }: Scope,
  schedule: ReminderSchedule,
): Promise<ReminderSchedule> {
  return found(
    await db
      .insert(reminderSchedules)
      .values(schedule)
      .onConflictDoUpdate({
        target: reminderSchedules.office_id,
        set: schedule,
      })
      .returning(),
  )
}
