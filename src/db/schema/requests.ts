import { date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { categories, requestStatuses } from '@portal/contract/enums'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, allow, reaches } from '../policies'
import { clients } from './clients'
import { profiles } from './people'

export const documentRequests = pgTable(
  'document_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    client_id: uuid().notNull(),
    category: text({ enum: categories }).notNull(),
    note: text().notNull().default(''),
    period: text(),
    due_date: date(),
    status: text({ enum: requestStatuses }).notNull().default('open'),
    batch_id: uuid(),
    created_by: uuid(),
    created_at: instant().notNull(),
  },
  (t) => [
    unique().on(t.office_id, t.id),
    index().on(t.client_id, t.period),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.created_by, profiles, 'unlink'),
    oneOf(t.category, categories),
    oneOf(t.status, requestStatuses),
    allow('select', reaches()),
    allow('insert', `${IS_OFFICE} and ${reaches()}`),
    allow('update', reaches()),
  ],
)
