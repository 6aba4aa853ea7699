import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { recurrenceRules } from '@portal/domain/recurrence'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, allow, reaches } from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'
import { profiles } from './people'

export const recurringTasks = pgTable(
  'recurring_tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid(),
    title: text().notNull(),
    rule: text({ enum: recurrenceRules }).notNull(),
    day: integer().notNull(),
    month: integer(),
    assignee: uuid(),
    next_due: date().notNull(),
    active: boolean().notNull().default(true),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    index().on(t.office_id, t.active, t.next_due, t.id),
    index('recurring_tasks_of_no_client')
      .on(t.office_id, t.next_due)
      .where(sql`active and client_id is null`),
    index().on(t.assignee),
    index().on(t.client_id),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.assignee, profiles, 'unlink'),
    oneOf(t.rule, recurrenceRules),
    check('real_date', sql`day between 1 and 31 and month between 1 and 12`),
    allow('all', `${IS_OFFICE} and (client_id is null or ${reaches()})`),
  ],
)

/** The occurrences that were done. The open one is its task's `next_due`. */
export const taskOccurrences = pgTable(
  'task_occurrences',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    task_id: uuid().notNull(),
    due: date().notNull(),
    done_at: instant().notNull(),
  },
  (t) => [
    unique().on(t.task_id, t.due),
    refersTo(t, t.task_id, recurringTasks),
    allow('all', 'exists (select from recurring_tasks t where t.id = task_id)'),
  ],
)
