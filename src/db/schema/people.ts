import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { roles } from '@portal/contract/enums'
import { languages } from '@portal/contract/phrase'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import {
  IS_OFFICE,
  IS_OWNER,
  ME,
  allow,
  allowReadAndWrite,
  reaches,
} from '../policies'
import { users } from './auth'
import { clients } from './clients'
import { belongsToOffice } from './offices'

export const profiles = pgTable(
  'profiles',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    office_id: officeId(),
    role: text({ enum: roles }).notNull(),
    display_name: text().notNull(),
    email: text().notNull(),
    language: text({ enum: languages }).notNull().default('tr'),
    active: boolean().notNull().default(true),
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
    oneOf(t.role, roles),
    oneOf(t.language, languages),
    allow(
      'select',
      `${IS_OWNER} or id = ${ME} or (${IS_OFFICE} and (role <> 'client' or id in (select user_id from client_logins)))`,
    ),
    allow('update', `${IS_OWNER} or id = ${ME}`),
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
  },
  (t) => [
    primaryKey({ columns: [t.user_id, t.client_id] }),
    index().on(t.client_id),
    refersTo(t, t.user_id, profiles),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.invited_by, profiles, 'unlink'),
    allow('select', `user_id = ${ME} or (${IS_OFFICE} and ${reaches()})`),
    allow('delete', `${IS_OFFICE} and ${reaches()}`),
  ],
)
