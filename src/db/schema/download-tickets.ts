import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_JOB, ME, allow } from '../policies'
import { profiles } from './people'

export const downloadTickets = pgTable(
  'download_tickets',
  {
    ticket_hash: text().primaryKey(),
    office_id: officeId(),
    user_id: uuid().notNull(),
    /** The address and the headers of the call that the ticket stands for. */
    sealed_call: text().notNull(),
    expires_at: instant().notNull(),
  },
  (t) => [
    index().on(t.user_id),
    refersTo(t, t.user_id, profiles),
    allow('all', `user_id = ${ME} or ${IS_JOB}`),
  ],
)
