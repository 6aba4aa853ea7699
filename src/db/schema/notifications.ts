import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { notificationKinds } from '@portal/contract/enums'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_JOB, ME, allow, reaches } from '../policies'
import { clients } from './clients'
import { profiles } from './people'

const mineOrAJobs = `(user_id = ${ME} or ${IS_JOB}) and (client_id is null or ${reaches()})`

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
    created_at: instant().notNull(),
  },
  (t) => [
    index().on(t.user_id, t.created_at, t.id),
    refersTo(t, t.user_id, profiles),
    refersTo(t, t.client_id, clients),
    oneOf(t.kind, notificationKinds),
    allow('select', mineOrAJobs),
    allow('update', mineOrAJobs),
    allow('delete', mineOrAJobs),
  ],
)
