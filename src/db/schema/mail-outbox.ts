import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../columns'
import { officeId } from '../office-keys'
import { IS_JOB, allow } from '../policies'
import { belongsToOffice } from './offices'

/** Mail that waits for the mail server. A row goes when it is sent or has expired. */
export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    /** Encrypted, because a mail can hold a code. */
    sealed_mail: text().notNull(),
    attempts: integer().notNull().default(0),
    due_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    index().on(t.office_id, t.expires_at),
    allow('insert', 'true'),
    allow('all', IS_JOB),
  ],
)
