import {
  boolean,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { bookTypes, clientKinds } from '@portal/contract/enums'
import { byteOrderedText, instant, oneOf } from '../columns'
import { officeId } from '../office-keys'
import { IS_OFFICE, allow, reaches } from '../policies'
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
    track_from: text().notNull(),
    sort_key: byteOrderedText().notNull(),
    search_text: text().notNull(),
    created_at: instant().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    unique('clients_tax_no_unique').on(t.office_id, t.tax_no),
    unique('clients_national_id_unique').on(t.office_id, t.national_id),
    index().on(t.office_id, t.archived, t.sort_key, t.id),
    oneOf(t.kind, clientKinds),
    oneOf(t.book_type, bookTypes),
    allow('select', reaches('id')),
    allow('insert', IS_OFFICE),
    allow('update', `${IS_OFFICE} and ${reaches('id')}`),
  ],
)
