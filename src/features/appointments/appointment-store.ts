import { and, asc, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import { slotTaken } from '@portal/contract/appointments'
import { clientNameOf } from '#/db/client-name-sql'
import { toPage } from '#/db/paging'
import { found, onViolation } from '#/db/queries'
import { appointments } from '#/db/schema/appointments'
import { inWindow, timeKey } from './time-paging'
import type { SQL } from 'drizzle-orm'
import type {
  Appointment,
  AppointmentFilter,
  AppointmentStatus,
} from '@portal/contract/appointments'
import type { Page } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

function isLapsed(now: Date): SQL<boolean> {
  return sql`(${appointments.status} = 'pending' and ${appointments.starts_at} <= ${now})`
}

function statusAt(now: Date): SQL<AppointmentStatus> {
  return sql`case when ${isLapsed(now)} then 'cancelled' else ${appointments.status} end`
}

/** In a form that lets the index skip the past, which holds no pending one. */
function isPending(now: Date): SQL {
  return sql`(${appointments.status} = 'pending' and ${appointments.starts_at} > ${now})`
}

function hasStatus(status: AppointmentStatus, now: Date): SQL {
  return status === 'pending' ? isPending(now) : eq(statusAt(now), status)
}

function selectAppointments({ db, now }: Scope) {
  return db
    .select({
      ...getTableColumns(appointments),
      client_name: clientNameOf('appointments'),
      status: statusAt(now),
      lapsed: isLapsed(now),
    })
    .from(appointments)
}

export async function listAppointments(
  scope: Scope,
  filter: AppointmentFilter,
): Promise<Page<Appointment>> {
  const { status, client_id, latest_first, limit } = filter
  const direction = latest_first ? desc : asc
  const rows = await selectAppointments(scope)
    .where(
      and(
        inWindow(appointments, filter),
        status && hasStatus(status, scope.now),
        client_id ? eq(appointments.client_id, client_id) : undefined,
      ),
    )
    .orderBy(direction(appointments.starts_at), direction(appointments.id))
    .limit(limit + 1)
  return toPage(rows, limit, timeKey)
}

export function countPendingAppointments({ db, now }: Scope): Promise<number> {
  return db.$count(appointments, isPending(now))
}

export async function lockAppointment(
  scope: Scope,
  id: string,
): Promise<Appointment> {
  return found(
    await selectAppointments(scope)
      .where(eq(appointments.id, id))
      .for('update'),
  )
}

/** The unique index decides a race for one slot. */
export async function insertAppointment(
  { db }: Scope,
  values: typeof appointments.$inferInsert,
): Promise<string> {
  const rows = await db
    .insert(appointments)
    .values(values)
    .returning({ id: appointments.id })
    .catch(
      onViolation({
        one_appointment_a_slot: slotTaken,
        appointments_slot_id_fk: slotTaken,
      }),
    )
  return found(rows).id
}

export async function saveDecision(
  { db }: Scope,
  { id, status, decided_by }: Appointment,
): Promise<void> {
  await db
    .update(appointments)
    .set({ status, decided_by })
    .where(eq(appointments.id, id))
}
