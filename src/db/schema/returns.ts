import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { changeCauses, paperKinds } from '@portal/contract/returns'
import {
  frequencies,
  returnStatuses,
  taxTypes,
} from '@portal/domain/return-periods'
import { byteOrderedText, instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import {
  IS_JOB,
  IS_OFFICE,
  IS_OWNER,
  ME,
  allow,
  allowReadAndWrite,
  reaches,
} from '../policies'
import { clients } from './clients'
import { documents } from './documents'
import { belongsToOffice } from './offices'
import { profiles } from './people'

const officeWithAccess = `${IS_OFFICE} and ${reaches()}`

/** Defaults are written by triggers on `clients`. One type's periods never overlap. */
export const returnObligations = pgTable(
  'return_obligations',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    type: text({ enum: taxTypes }).notNull(),
    frequency: text({ enum: frequencies }).notNull(),
    starts: byteOrderedText(),
    ends: byteOrderedText(),
  },
  (t) => [
    index().on(t.client_id, t.type),
    refersTo(t, t.client_id, clients),
    oneOf(t.type, taxTypes),
    oneOf(t.frequency, frequencies),
    ...allowReadAndWrite(reaches(), officeWithAccess),
  ],
)

/** Only the cells that someone has changed. The rest follow from the obligations. */
export const returns = pgTable(
  'returns',
  {
    id: uuid().primaryKey(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    type: text({ enum: taxTypes }).notNull(),
    period: byteOrderedText().notNull(),
    /** Null leaves it to the obligations. */
    status: text({ enum: returnStatuses }),
    filed_at: date(),
    amount: numeric({ precision: 14, scale: 2 }),
    pay_by: date(),
    version: integer().notNull().default(1),
    updated_by: uuid(),
  },
  (t) => [
    unique().on(t.id, t.office_id),
    unique().on(t.client_id, t.type, t.period),
    // It holds all that a cell shows. In the table, each month of a client's is on another page.
    index('returns_of_clients').on(
      t.client_id,
      t.type,
      t.period,
      t.office_id,
      t.status,
      t.filed_at,
      t.amount,
      t.pay_by,
      t.version,
    ),
    index('returns_filed')
      .on(t.office_id, t.type, t.period, t.client_id)
      .where(sql`status = 'filed'`),
    index().on(t.updated_by),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.updated_by, profiles, 'unlink'),
    oneOf(t.type, taxTypes),
    oneOf(t.status, returnStatuses),
    check(
      'dated_only_when_filed',
      sql`case when status = 'filed' then filed_at is not null else num_nonnulls(filed_at, amount, pay_by) = 0 end`,
    ),
    ...allowReadAndWrite(reaches(), officeWithAccess),
  ],
)

/**
 * Each unbroken run of a client's pending cells, so that lists and counts need not read the history.
 * Only `rebuild_pending_spans` writes here, called by triggers on the three tables that it reads.
 */
export const pendingSpans = pgTable(
  'pending_spans',
  {
    office_id: officeId(),
    client_id: uuid().notNull(),
    /** The client's, so that the index gives a page in name order. */
    sort_key: byteOrderedText().notNull(),
    type: text({ enum: taxTypes }).notNull(),
    first_period: byteOrderedText().notNull(),
    last_period: byteOrderedText().notNull(),
    /** In each of its periods. Null where no obligation has the period. */
    months: integer(),
    /** One cell that someone set to pending, which it is in any month. */
    by_hand: boolean().notNull(),
    /** The client's too, so that a deleted span says whether it was tallied. */
    archived: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.client_id, t.type, t.first_period] }),
    index('pending_spans_by_name').on(
      t.office_id,
      t.type,
      t.sort_key,
      t.client_id,
      t.first_period,
      t.last_period,
      t.months,
      t.by_hand,
    ),
    index('pending_spans_by_start').on(
      t.office_id,
      t.type,
      t.first_period,
      t.last_period,
      t.client_id,
    ),
    refersTo(t, t.client_id, clients),
    allow('select', reaches()),
  ],
)

/** A file that is taken off is hidden as a document. Its row stays, so that this can be undone. */
export const returnFiles = pgTable(
  'return_files',
  {
    document_id: uuid().primaryKey(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    return_id: uuid().notNull(),
    kind: text({ enum: paperKinds }).notNull(),
    corrected: boolean().notNull().default(false),
    filed_at: date(),
  },
  (t) => [
    index().on(t.return_id),
    index().on(t.client_id),
    refersTo(t, t.document_id, documents),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.return_id, returns),
    oneOf(t.kind, paperKinds),
    ...allowReadAndWrite(reaches(), officeWithAccess),
  ],
)

/** Each cell's history, with what is needed to undo a step. Rows are only ever added. */
export const returnChanges = pgTable(
  'return_changes',
  {
    office_id: officeId(),
    client_id: uuid().notNull(),
    return_id: uuid().notNull(),
    version: integer().notNull(),
    change_id: uuid().notNull(),
    /** How many cells the change has, so that it is never undone in part. */
    change_size: integer().notNull(),
    cause: text({ enum: changeCauses }).notNull(),
    before: jsonb().notNull(),
    after: jsonb().notNull(),
    attached: uuid().array().notNull(),
    detached: uuid().array().notNull(),
    changed_by: uuid(),
    changed_at: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.return_id, t.version] }),
    index().on(t.change_id),
    index().on(t.changed_by),
    index().on(t.client_id),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.return_id, returns),
    refersTo(t, t.changed_by, profiles, 'unlink'),
    oneOf(t.cause, changeCauses),
    allow('select', officeWithAccess),
    allow('insert', officeWithAccess),
  ],
)

export const returnExtensions = pgTable(
  'return_extensions',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    type: text({ enum: taxTypes }).notNull(),
    period: byteOrderedText().notNull(),
    due_date: date().notNull(),
    note: text().notNull(),
    for_all: boolean().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    oneOf(t.type, taxTypes),
    ...allowReadAndWrite(
      `${IS_OWNER} or for_all or exists (select from return_extension_clients chosen where chosen.extension_id = return_extensions.id)`,
      IS_OWNER,
    ),
  ],
)

export const returnExtensionClients = pgTable(
  'return_extension_clients',
  {
    office_id: officeId(),
    extension_id: uuid().notNull(),
    client_id: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.extension_id, t.client_id] }),
    index().on(t.client_id),
    refersTo(t, t.extension_id, returnExtensions),
    refersTo(t, t.client_id, clients),
    ...allowReadAndWrite(reaches(), IS_OWNER),
  ],
)

/** Files of a dropped folder. Until confirmed they belong to no client, and only their sender sees them. */
export const droppedFiles = pgTable(
  'dropped_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    user_id: uuid().notNull(),
    file_name: text().notNull(),
    /** Null for a file that could never be attached, whose bytes are not kept. */
    file_key: text(),
    sha256: text().notNull(),
    size_bytes: integer().notNull(),
    reading: jsonb().notNull(),
    choice: jsonb(),
    dropped_at: instant().notNull(),
  },
  (t) => [
    unique().on(t.user_id, t.sha256),
    refersTo(t, t.user_id, profiles),
    allow('all', `${IS_JOB} or (${IS_OFFICE} and user_id = ${ME})`),
  ],
)
