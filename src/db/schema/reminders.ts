import {
  boolean,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, IS_OWNER, allowReadAndWrite, reaches } from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'

/** An office without a row has the default schedule. */
export const reminderSchedules = pgTable(
  'reminder_schedules',
  {
    office_id: officeId().primaryKey(),
    automatic: boolean().notNull(),
    days_before: integer().array().notNull(),
    repeat_days: integer(),
  },
  (t) => [belongsToOffice(t), ...allowReadAndWrite(IS_OFFICE, IS_OWNER)],
)

/** One row a client, so that its lock settles who sends the day's one reminder. */
export const lastReminders = pgTable(
  'last_reminders',
  {
    office_id: officeId(),
    client_id: uuid().notNull(),
    reminded_at: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.office_id, t.client_id] }),
    refersTo(t, t.client_id, clients),
    ...allowReadAndWrite(reaches(), `${IS_OFFICE} and ${reaches()}`),
  ],
)
