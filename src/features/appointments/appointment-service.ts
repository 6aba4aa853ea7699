import { appointmentCancelled, slotInPast } from '@portal/contract/appointments'
import { forbidden } from '@portal/contract/common-refusals'
import { audit } from '../audit/audit-log'
import { notify } from '../notifications/notify'
import * as store from './appointment-store'
import { hasStarted } from './slot-service'
import { readSlot } from './slot-store'
import type {
  Appointment,
  AppointmentFields,
} from '@portal/contract/appointments'
import type { Scope } from '#/db/scope'

export async function requestAppointment(
  scope: Scope,
  fields: AppointmentFields,
): Promise<Appointment> {
  const { client_id } = scope.caller
  if (!client_id) throw forbidden()
  const { starts_at, minutes } = await readSlot(scope, fields.slot_id)
  if (hasStarted(scope, starts_at)) throw slotInPast()
  const values = { ...fields, client_id, starts_at, minutes }
  const subject = {
    id: await store.insertAppointment(scope, values),
    client_id,
  }
  await notify(scope, 'office', 'appointment_request', subject, { starts_at })
  await audit(scope, 'create', 'appointment', subject)
  return store.lockAppointment(scope, subject.id)
}

export async function decideAppointment(
  scope: Scope,
  id: string,
  status: 'approved' | 'cancelled',
): Promise<Appointment> {
  const byClient = scope.caller.role === 'client'
  if (byClient && status === 'approved') throw forbidden()
  const before = await store.lockAppointment(scope, id)
  if (before.status === status) return before
  if (before.status === 'cancelled') throw appointmentCancelled()
  if (hasStarted(scope, before.starts_at)) throw slotInPast()

  const after = { ...before, status, decided_by: scope.caller.user_id }
  const detail = { status, starts_at: after.starts_at }
  await store.saveDecision(scope, after)
  await (byClient
    ? notify(scope, 'office', 'appointment_withdrawal', after, detail)
    : notify(scope, 'client', 'appointment_decision', after, detail))
  await audit(scope, 'update', 'appointment', after, { status })
  return after
}
