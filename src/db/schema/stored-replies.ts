import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_JOB, ME, allow } from '../policies'
import { profiles } from './people'

/** The first result of each POST that carried an Idempotency-Key. */
export const storedReplies = pgTable(
  'stored_replies',
  {
    office_id: officeId(),
    user_id: uuid().notNull(),
    /** A hash of the company, the route and the key. */
    fingerprint: text().notNull(),
    /** Encrypted, because a reply can hold an invite code. */
    sealed_reply: text().notNull(),
    /** The clients that the call named, whose access is checked again on a repeat. */
    client_ids: uuid().array().notNull(),
    /** While the reply holds a code: when that is to be taken out. */
    code_expires_at: instant(),
    created_at: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.user_id, t.fingerprint] }),
    index().on(t.office_id, t.created_at),
    refersTo(t, t.user_id, profiles),
    allow('all', `user_id = ${ME} or ${IS_JOB}`),
  ],
)
