import { sql } from 'drizzle-orm'
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, IS_OWNER, ME, allow, reaches } from '../policies'
import { clients } from './clients'
import { profiles } from './people'

// Only the owner reaches a null client, and so the invites of staff.
const forMyClients = `${IS_OFFICE} and ${reaches()}`

/** Open invites. Accepting or revoking one deletes it. */
export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid(),
    staff_id: uuid(),
    email: text(),
    code_hash: text().notNull().unique(),
    invited_by: uuid().notNull(),
    expires_at: instant().notNull(),
  },
  (t) => [
    index().on(t.client_id),
    index().on(t.staff_id),
    index().on(t.office_id, t.invited_by),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.staff_id, profiles),
    refersTo(t, t.invited_by, profiles),
    check('one_guest', sql`num_nonnulls(client_id, staff_id) = 1`),
    allow('select', forMyClients),
    allow('insert', `${forMyClients} and invited_by = ${ME}`),
    allow('delete', forMyClients),
  ],
)

export const resetCodes = pgTable(
  'reset_codes',
  {
    office_id: officeId(),
    user_id: uuid().primaryKey(),
    code_hash: text().notNull().unique(),
    expires_at: instant().notNull(),
  },
  (t) => [refersTo(t, t.user_id, profiles), allow('all', IS_OWNER)],
)
