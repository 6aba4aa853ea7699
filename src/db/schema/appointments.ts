import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { appointmentStatuses, slotStates } from '@portal/contract/appointments'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { IS_OFFICE, MY_CLIENT, allow, reaches } from '../policies'
import { clients } from './clients'
import { belongsToOffice } from './offices'
import { profiles } from './people'

export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    starts_at: instant().notNull(),
    minutes: integer().notNull(),
    /** A trigger keeps it in step with the slot's appointment. */
    state: text({ enum: slotStates }).notNull().default('open'),
  },
  (t) => [
    belongsToOffice(t),
    unique().on(t.office_id, t.id),
    index().on(t.office_id, t.starts_at),
    oneOf(t.state, slotStates),
    check('slot_length', sql`minutes between 15 and 120`),
    allow('select', 'true'),
    allow('insert', IS_OFFICE),
    allow('delete', IS_OFFICE),
  ],
)

export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey().defaultRandom(),
    office_id: officeId(),
    slot_id: uuid(),
    client_id: uuid().notNull(),
    // Copied, so that a cancelled appointment keeps its time when the slot is removed.
    starts_at: instant().notNull(),
    minutes: integer().notNull(),
    note: text().notNull(),
    status: text({ enum: appointmentStatuses }).notNull().default('pending'),
    decided_by: uuid(),
  },
  (t) => [
    uniqueIndex('one_appointment_a_slot')
      .on(t.slot_id)
      .where(sql`status <> 'cancelled'`),
    index().on(t.office_id, t.starts_at, t.id),
    index().on(t.client_id, t.starts_at, t.id),
    index().on(t.decided_by),
    index().on(t.slot_id),
    refersTo(t, t.slot_id, slots, 'unlink'),
    refersTo(t, t.client_id, clients),
    refersTo(t, t.decided_by, profiles, 'unlink'),
    oneOf(t.status, appointmentStatuses),
    allow('select', reaches()),
    allow('insert', `client_id = ${MY_CLIENT} and status = 'pending'`),
    allow('update', reaches()),
  ],
)
