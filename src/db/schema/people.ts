import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { roles } from '@portal/contract/enums'
import { languages } from '@portal/contract/phrase'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import {
  IS_JOB,
  IS_OFFICE,
  IS_OWNER,
  ME,
  allow,
  allowReadAndWrite,
  reaches,
  scopeSetting,
} from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    role: text({ enum: roles }).notNull(),
    display_name: text().notNull(),
    /** Null for a client who joined by a code alone. */
    email: text(),
    language: text({ enum: languages }).notNull().default('tr'),
    active: boolean().notNull().default(true),
    /** False for invited staff, who have no login until they accept. */
    joined: boolean().notNull().default(true),
    push_tokens: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    created_at: instant().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    index().on(t.office_id, t.role),
    uniqueIndex('one_owner')
      .on(t.office_id)
      .where(sql`role = 'owner'`),
    uniqueIndex('one_colleague_per_address')
      .on(t.office_id, t.email)
      .where(sql`role <> 'client'`),
    oneOf(t.role, roles),
    oneOf(t.language, languages),
    allow(
      'select',
      `${IS_OWNER} or id = ${ME} or (${IS_OFFICE} and (role <> 'client' or id in (select user_id from client_logins)))`,
    ),
    allow('insert', `${IS_OWNER} and role = 'staff'`),
    allow(
      'update',
      `${IS_OWNER} or (id = ${ME} and role = (select ${scopeSetting('role')}))`,
    ),
    allow('delete', IS_JOB),
  ],
)

export const staffAccess = pgTable(
  'staff_access',
  {
    office_id: officeId(),
    staff_id: uuid().notNull(),
    client_id: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.staff_id, t.client_id] }),
    // Every policy reads a staff member's clients, and this spares it the table.
    index().on(t.office_id, t.staff_id, t.client_id),
    index().on(t.client_id),
    refersTo(t, t.staff_id, profiles),
    refersTo(t, t.client_id, clients),
    ...allowReadAndWrite(`${IS_OWNER} or staff_id = ${ME}`, IS_OWNER),
  ],
)

/** One login can hold several clients, and one client can have several logins. */
export const clientLogins = pgTable(
  'client_logins',
  {
    office_id: officeId(),
    user_id: uuid().notNull(),
    client_id: uuid().notNull(),
    invited_by: uuid(),
    joined_at: instant().notNull(),
    last_used_at: instant(),
    /** Whoever invited this login saw its code, and has since lost the client. */
    needs_review: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.user_id, t.client_id] }),
    index().on(t.client_id),
    index().on(t.office_id, t.invited_by),
    refersTo(t, t.user_id, profiles),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.invited_by, profiles, 'unlink'),
    allow('select', `user_id = ${ME} or (${IS_OFFICE} and ${reaches()})`),
    allow('update', IS_OWNER),
    allow('delete', `${IS_OFFICE} and ${reaches()}`),
  ],
)
