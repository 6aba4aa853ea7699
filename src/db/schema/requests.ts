import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { categories, requestStatuses } from '@portal/contract/enums'
import { requestOutcomes, requestStages } from '@portal/domain/collection'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, IS_OWNER, ME, allow, reaches } from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'
import { profiles } from './people'

const ownersOrMine = `${IS_OWNER} or (${IS_OFFICE} and created_by = ${ME})`

export const standingRequests = pgTable(
  'standing_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    categories: text({ enum: categories }).array().notNull(),
    note: text().notNull().default(''),
    send_day: integer().notNull(),
    due_day: integer().notNull(),
    all_clients: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    next_send_on: date().notNull(),
    created_by: uuid(),
    created_at: instant().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    index().on(t.created_by),
    refersTo(t, t.created_by, profiles, 'unlink'),
    check(
      'real_days',
      sql`send_day between 1 and 31 and due_day between 1 and 31`,
    ),
    allow('all', ownersOrMine),
  ],
)

export const standingClients = pgTable(
  'standing_clients',
  {
    office_id: officeId(),
    standing_id: uuid().notNull(),
    client_id: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.standing_id, t.client_id] }),
    index().on(t.client_id),
    refersTo(t, t.standing_id, standingRequests),
    refersTo(t, t.client_id, clients),
    allow(
      'all',
      `${reaches()} and standing_id in (select id from standing_requests)`,
    ),
  ],
)

/** What was asked in one go. */
export const requestBatches = pgTable(
  'request_batches',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    categories: text({ enum: categories }).array().notNull(),
    period: text(),
    note: text().notNull().default(''),
    standing_id: uuid(),
    created_by: uuid(),
    created_at: instant().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    unique('sent_once_a_period').on(t.standing_id, t.period),
    index().on(t.office_id, t.created_at, t.id),
    index().on(t.created_by),
    refersTo(t, t.standing_id, standingRequests, 'unlink'),
    refersTo(t, t.created_by, profiles, 'unlink'),
    allow(
      'select',
      `${ownersOrMine} or (${IS_OFFICE} and exists (select from document_requests r where r.batch_id = request_batches.id))`,
    ),
    allow('insert', ownersOrMine),
  ],
)

export const documentRequests = pgTable(
  'document_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    batch_id: uuid(),
    category: text({ enum: categories }).notNull(),
    period: text(),
    note: text().notNull().default(''),
    due_date: date(),
    stage: text({ enum: requestStages }).notNull().default('waiting'),
    status: text({ enum: requestStatuses })
      .notNull()
      .generatedAlwaysAs(
        sql`case stage when 'waiting' then 'open' when 'cancelled' then 'cancelled' else 'fulfilled' end`,
      ),
    outcome: text({ enum: requestOutcomes }),
    reopened: boolean().notNull().default(false),
    reason: text(),
    created_by: uuid(),
    created_at: instant().notNull(),
  },
  (t) => [
    unique().on(t.office_id, t.id),
    // It holds all that a client's progress is read from, and the order of a list.
    index('document_requests_of_clients').on(
      t.client_id,
      t.period,
      t.batch_id,
      t.category,
      t.stage,
      t.due_date,
      t.office_id,
      t.created_at,
      t.id,
    ),
    index('waiting_requests_of_clients')
      .on(t.client_id, t.office_id)
      .where(sql`stage = 'waiting'`),
    index().on(t.batch_id, t.created_at, t.id),
    index().on(t.office_id, t.period, t.created_at, t.id),
    index().on(t.office_id, t.created_at, t.id),
    index().on(t.office_id, t.category, t.created_at, t.id),
    index().on(t.office_id, t.period, t.stage, t.client_id),
    index().on(t.batch_id, t.stage, t.created_at, t.id),
    index('document_requests_by_stage').on(
      t.office_id,
      t.stage,
      t.created_at,
      t.id,
    ),
    index().on(t.created_by),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.batch_id, requestBatches),
    refersTo(t, t.created_by, profiles, 'unlink'),
    oneOf(t.category, categories),
    oneOf(t.stage, requestStages),
    oneOf(t.outcome, requestOutcomes),
    allow('select', reaches()),
    allow('insert', `${IS_OFFICE} and ${reaches()}`),
    allow('update', reaches()),
  ],
)

/**
 * Each run of months in which a live client was asked for the same categories, or for none.
 * Triggers write them. After two writers at once they can overlap, so they show who may not have been asked, and never who was.
 */
export const askedSpans = pgTable(
  'asked_spans',
  {
    office_id: officeId(),
    client_id: uuid().notNull(),
    /** The sum of each category's `category_bit`. */
    asked: integer().notNull(),
    first_month: integer().notNull(),
    last_month: integer().notNull(),
  },
  (t) => [
    index().on(t.client_id, t.office_id),
    index().on(t.office_id, t.asked, t.first_month, t.last_month),
    refersTo(t, t.client_id, clients),
    allow('select', reaches()),
  ],
)
