import { sql } from 'drizzle-orm'
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { notificationKinds } from '@portal/contract/enums'
import { OFFICE_ZONE } from '@portal/domain/days'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_JOB, ME, allow, reaches } from '../policies'
import { clients } from './clients'
import { profiles } from './people'

const mineOrAJobs = `(user_id = ${ME} or ${IS_JOB})`
const stillInReach = `${mineOrAJobs} and (client_id is null or ${reaches()})`

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    user_id: uuid().notNull(),
    /** Whom it is about, so that it is hidden when access to them is lost. */
    client_id: uuid(),
    kind: text({ enum: notificationKinds }).notNull(),
    ref_id: uuid().notNull(),
    detail: jsonb().$type<Record<string, string>>(),
    read: boolean().notNull().default(false),
    mailed_at: instant(),
    created_at: instant().notNull(),
    /** A group never spans two days. */
    day: date()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(`(created_at at time zone '${OFFICE_ZONE}')::date`),
      ),
  },
  (t) => [
    index().on(t.user_id, t.day, t.created_at, t.id),
    index('notifications_unread')
      .on(t.office_id, t.user_id, t.day, t.created_at, t.id)
      .where(sql`not read`),
    index('notifications_by_group').on(
      t.client_id,
      t.day,
      t.kind,
      t.read,
      t.created_at,
      t.id,
    ),
    index().on(t.client_id, t.ref_id),
    index('notifications_of_deletion_requests')
      .on(t.ref_id)
      .where(sql`kind = 'deletion_request'`),
    refersTo(t, t.user_id, profiles),
    refersTo(t, t.client_id, clients),
    oneOf(t.kind, notificationKinds),
    allow('select', stillInReach),
    allow('update', stillInReach),
    allow('delete', stillInReach),
  ],
)

/** A person without a row gets everything. */
export const notificationSettings = pgTable(
  'notification_settings',
  {
    office_id: officeId(),
    user_id: uuid().notNull(),
    muted: text({ enum: notificationKinds }).array().notNull(),
    mail: boolean().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.office_id, t.user_id] }),
    refersTo(t, t.user_id, profiles),
    allow('all', mineOrAJobs),
  ],
)
