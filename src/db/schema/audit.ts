import { sql } from 'drizzle-orm'
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { auditActions, auditSubjects } from '@portal/contract/enums'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OWNER, ME, allow, reaches } from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'
import { profiles } from './people'

/** Append-only: the application role may neither update nor delete. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    actor_id: uuid(),
    client_id: uuid(),
    action: text({ enum: auditActions }).notNull(),
    subject: text({ enum: auditSubjects }).notNull(),
    subject_id: uuid(),
    detail: jsonb().$type<Record<string, unknown>>(),
    at: instant().notNull(),
  },
  (t) => [
    belongsToOffice(t),
    index().on(t.office_id, t.at, t.id),
    index().on(t.office_id, t.action, t.at, t.id),
    index().on(t.client_id, t.at, t.id),
    index().on(t.actor_id, t.at, t.id),
    index()
      .on(t.subject_id)
      .where(sql`subject in ('staff', 'login')`),
    refersTo(t, t.actor_id, profiles, 'unlink'),
    refersTo(t, t.client_id, clients),
    oneOf(t.action, auditActions),
    oneOf(t.subject, auditSubjects),
    allow('select', IS_OWNER),
    allow(
      'insert',
      `actor_id is not distinct from ${ME} and (client_id is null or ${reaches()})`,
    ),
  ],
)
