import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { officeId } from '../office-keys'
import { IS_OFFICE, MY_READER, allow, reaches } from '../policies'
import { belongsToOffice } from './offices'

/**
 * Counts of clients' rows, kept by triggers for the whole office and for each
 * staff member. The SQL functions named `tallied` say what is counted. Rows add
 * up: a writer merges those that nobody holds and adds its own, so it never waits.
 */
export const tallies = pgTable(
  'tallies',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    /** A staff member, or the office. No foreign keys, since their checks could wait. */
    reader_id: uuid(),
    /** In place of a reader, on a row written while access was changing. It counts for whoever reaches the client. */
    client_id: uuid(),
    topic: text().notNull(),
    detail: jsonb().notNull(),
    amount: integer().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    index().on(t.office_id, t.reader_id, t.topic, t.detail),
    check('reader_or_client', sql`num_nonnulls(reader_id, client_id) = 1`),
    allow(
      'select',
      `${IS_OFFICE} and (reader_id = ${MY_READER} or (reader_id is null and ${reaches()}))`,
    ),
  ],
)
