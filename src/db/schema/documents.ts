import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import {
  origins,
  previews,
  reviews,
  storedTypes,
} from '@portal/contract/documents'
import { categories } from '@portal/contract/enums'
import { bitString, byteOrderedText, instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, IS_OWNER, ME, allow, reaches } from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'
import { profiles } from './people'
import { documentRequests } from './requests'

/** All that a client may add or take back. */
const UNSEEN_UPLOAD = `origin = 'client' and review = 'pending' and not seen_by_office`

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    request_id: uuid(),
    category: text({ enum: categories }).notNull(),
    period: text(),
    file_key: text().notNull(),
    file_name: text().notNull(),
    mime: text({ enum: storedTypes }).notNull(),
    size_bytes: integer().notNull(),
    sha256: text().notNull(),
    origin: text({ enum: origins }).notNull().default('client'),
    uploaded_by: uuid(),
    uploaded_at: instant().notNull(),
    seen_by_office: boolean().notNull().default(false),
    review: text({ enum: reviews }).notNull().default('pending'),
    reject_reason: text(),
    preview: text({ enum: previews }).notNull().default('pending'),
    page_count: integer(),
    late: boolean().notNull().default(false),
    deleted_at: instant(),
    /** Its bit in `word_bitmaps`. */
    search_place: integer().generatedAlwaysAsIdentity(),
  },
  (t) => [
    unique().on(t.office_id, t.id),
    unique().on(t.office_id, t.search_place),
    index().on(t.office_id, t.uploaded_at, t.id),
    index().on(t.office_id, t.period, t.uploaded_at, t.id),
    index().on(t.office_id, t.category, t.uploaded_at, t.id),
    index().on(t.office_id, t.category, t.period, t.uploaded_at, t.id),
    index().on(t.client_id, t.uploaded_at, t.id),
    index().on(t.client_id, t.period, t.category),
    index().on(t.client_id, t.sha256),
    index()
      .on(t.request_id)
      .where(sql`request_id is not null`),
    index('documents_waiting')
      .on(t.client_id, t.uploaded_at, t.id)
      .where(sql`review = 'pending' and deleted_at is null`),
    index('documents_not_accepted')
      .on(t.office_id, t.review, t.uploaded_at, t.id)
      .where(sql`review <> 'accepted'`),
    index('documents_of_returns')
      .on(t.office_id, t.uploaded_at, t.id)
      .where(sql`origin = 'return'`),
    index('documents_of_returns_by_hash')
      .on(t.office_id, t.sha256)
      .where(sql`origin = 'return'`),
    index('documents_unseen')
      .on(t.office_id, t.client_id)
      .where(sql`not seen_by_office and deleted_at is null`),
    index('documents_in_trash')
      .on(t.office_id, t.deleted_at, t.id)
      .where(sql`deleted_at is not null`),
    index().on(t.uploaded_by),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.request_id, documentRequests, 'unlink'),
    refersTo(t, t.uploaded_by, profiles, 'unlink'),
    oneOf(t.category, categories),
    oneOf(t.mime, storedTypes),
    oneOf(t.origin, origins),
    oneOf(t.review, reviews),
    oneOf(t.preview, previews),
    allow('select', `${reaches()} and (${IS_OFFICE} or deleted_at is null)`),
    allow('insert', `${reaches()} and (${IS_OFFICE} or ${UNSEEN_UPLOAD})`),
    allow('update', `${reaches()} and ${IS_OFFICE}`),
    allow('delete', `${reaches()} and (${IS_OWNER} or ${UNSEEN_UPLOAD})`),
  ],
)

/** The words of names and PDFs. Unlike `@@`, a range of words can use its index under row security. */
export const documentWords = pgTable(
  'document_words',
  {
    office_id: officeId(),
    client_id: uuid().notNull(),
    document_id: uuid().notNull(),
    word: byteOrderedText().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.document_id, t.word] }),
    refersTo(t, t.document_id, documents),
    allow('select', reaches()),
    allow('insert', reaches()),
    allow('update', `${reaches()} and ${IS_OFFICE}`),
  ],
)

/**
 * Which documents of a block of 8,192 places hold a word. Triggers keep it, and a
 * word's rows for one block combine by exclusive or. It mixes an office's
 * clients, so the application's role cannot read it.
 */
export const wordBitmaps = pgTable(
  'word_bitmaps',
  {
    office_id: officeId(),
    word: byteOrderedText().notNull(),
    block: integer().notNull(),
    /** How many of the block's places come before `bits`; a multiple of eight. */
    skipped: smallint().notNull(),
    bits: bitString().notNull(),
  },
  (t) => [belongsToOffice(t), index().on(t.office_id, t.word, t.block)],
).enableRLS()

/** Who has had which document in a finished ZIP, under which client and in which folder. */
export const documentExports = pgTable(
  'document_exports',
  {
    office_id: officeId(),
    client_id: uuid().notNull(),
    document_id: uuid().notNull(),
    user_id: uuid().notNull(),
    folder: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.document_id, t.user_id, t.client_id] }),
    index().on(t.user_id),
    refersTo(t, t.document_id, documents),
    refersTo(t, t.user_id, profiles),
    allow('all', `user_id = ${ME} and ${reaches()}`),
  ],
)

/** An office's bytes, kept by a trigger. They are spread over slots, so that uploads do not queue for one row. */
export const storageUse = pgTable(
  'storage_use',
  {
    office_id: officeId(),
    slot: smallint().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.office_id, t.slot] }),
    belongsToOffice(t),
    allow('select', IS_OWNER),
  ],
)
