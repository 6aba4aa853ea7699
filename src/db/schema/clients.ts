import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { officerRoles } from '@portal/contract/client-fields'
import { bookTypes, clientKinds } from '@portal/contract/enums'
import { byteOrderedText, instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, allow, allowReadAndWrite, reaches } from '../policies'
import { belongsToOffice } from './offices'

export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    name: text().notNull(),
    kind: text({ enum: clientKinds }).notNull(),
    tax_office: text(),
    tax_no: text(),
    national_id: text(),
    nace_code: text(),
    book_type: text({ enum: bookTypes }).notNull(),
    phone: text(),
    email: text(),
    archived: boolean().notNull().default(false),
    archived_at: instant(),
    track_from: text().notNull(),
    sort_key: byteOrderedText().notNull(),
    search_text: text().notNull(),
    version: integer().notNull().default(1),
    created_at: instant().notNull(),
    updated_at: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    unique('clients_tax_no_unique').on(t.office_id, t.tax_no),
    unique('clients_national_id_unique').on(t.office_id, t.national_id),
    index().on(t.office_id, t.archived, t.sort_key, t.id),
    index('clients_by_trigram')
      .using('gin', sql`trigrams_of(office_id, search_text)`)
      .with({ gin_pending_list_limit: 64 }),
    oneOf(t.kind, clientKinds),
    oneOf(t.book_type, bookTypes),
    check('has_a_number', sql`tax_no is not null or national_id is not null`),
    allow('select', reaches('id')),
    allow('insert', IS_OFFICE),
    allow('update', `${IS_OFFICE} and ${reaches('id')}`),
  ],
)

const OFFICE_REACHES = `${IS_OFFICE} and ${reaches()}`

export const clientOfficers = pgTable(
  'client_officers',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    position: integer().notNull().default(0),
    full_name: text().notNull(),
    role: text({ enum: officerRoles }).notNull(),
    share_pct: numeric({ precision: 7, scale: 4, mode: 'number' }),
  },
  (t) => [
    refersTo(t, t.client_id, clients),
    index().on(t.client_id),
    oneOf(t.role, officerRoles),
    check('share_in_range', sql`share_pct between 0 and 100`),
    ...allowReadAndWrite(reaches(), OFFICE_REACHES),
  ],
)

/** Apart from `clients`, because row security can hide a row from a client but not a column. */
export const clientNotes = pgTable(
  'client_notes',
  {
    office_id: officeId(),
    client_id: uuid().primaryKey(),
    notes: text().notNull(),
  },
  (t) => [refersTo(t, t.client_id, clients), allow('all', OFFICE_REACHES)],
)
