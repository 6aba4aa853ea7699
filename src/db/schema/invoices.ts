import { sql } from 'drizzle-orm'
import {
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { invoiceSources } from '@portal/contract/invoices'
import { VAT_RATES } from '@portal/domain/vat'
import { oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, allow, reaches } from '../policies'
import { clients } from './clients'

const lira = { precision: 14, scale: 2 }

/** One row for each VAT rate of an invoice, so a number is not unique. */
export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    number: text().notNull(),
    date: date().notNull(),
    counterparty: text().notNull(),
    net: numeric(lira).notNull(),
    vat_rate: integer().notNull(),
    vat: numeric(lira).notNull(),
    total: numeric(lira).notNull(),
    source: text({ enum: invoiceSources }).notNull(),
  },
  (t) => [
    index().on(t.office_id, t.date, t.id),
    index().on(t.client_id, t.date, t.id),
    refersTo(t, t.client_id, clients),
    oneOf(t.source, invoiceSources),
    check('known_vat_rate', sql.raw(`vat_rate in (${VAT_RATES.join(', ')})`)),
    allow('all', `${IS_OFFICE} and ${reaches()}`),
  ],
)
