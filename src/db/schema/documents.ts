import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { categories } from '@portal/contract/enums'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { allow, reaches } from '../policies'
import { clients } from './clients'
import { profiles } from './people'
import { documentRequests } from './requests'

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
    mime: text().notNull(),
    size_bytes: integer().notNull(),
    sha256: text().notNull(),
    uploaded_by: uuid(),
    uploaded_at: instant().notNull(),
    seen_by_office: boolean().notNull().default(false),
  },
  (t) => [
    unique().on(t.office_id, t.id),
    index().on(t.client_id, t.uploaded_at, t.id),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.request_id, documentRequests, 'unlink'),
    refersTo(t, t.uploaded_by, profiles, 'unlink'),
    oneOf(t.category, categories),
    allow('all', reaches()),
  ],
)
