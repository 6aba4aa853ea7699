import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { deletionStatuses } from '@portal/contract/deletion'
import { roles } from '@portal/contract/enums'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_JOB, IS_OWNER, ME, allow } from '../policies'
import { belongsToOffice } from './offices'
import { profiles } from './people'

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    user_id: uuid(),
    role: text({ enum: roles }).notNull(),
    closes_office: boolean().notNull(),
    status: text({ enum: deletionStatuses }).notNull().default('received'),
    created_at: instant().notNull(),
    due_date: date().notNull(),
    done_at: instant(),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.user_id),
    index().on(t.office_id, t.created_at, t.id),
    refersTo(t, t.user_id, profiles, 'unlink'),
    oneOf(t.role, roles),
    oneOf(t.status, deletionStatuses),
    allow('select', `user_id = ${ME} or ${IS_OWNER}`),
    allow('insert', `user_id = ${ME} and closes_office = ${IS_OWNER}`),
    allow('update', IS_JOB),
    allow('delete', `user_id = ${ME}`),
  ],
)

/** Proof of each erasure. It names nobody, and outlives its office, so it has no foreign key. */
export const erasureLog = pgTable(
  'erasure_log',
  {
    /** The request's id, which the person was given. */
    id: uuid().primaryKey(),
    office_id: officeId(),
    role: text({ enum: roles }).notNull(),
    closed_office: boolean().notNull(),
    logins: integer().notNull(),
    documents: integer().notNull(),
    requested_at: instant().notNull(),
    erased_at: instant().notNull(),
  },
  () => [allow('select', IS_OWNER), allow('insert', IS_JOB)],
)
