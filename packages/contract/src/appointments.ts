import { z } from 'zod'
import { flag, id, idParams, instant, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { CLIENT, OFFICE, SIGNED_IN, route } from './route'

export const slotStates = ['open', 'held', 'booked'] as const
export type SlotState = (typeof slotStates)[number]

export const appointmentStatuses = ['pending', 'approved', 'cancelled'] as const
export type AppointmentStatus = (typeof appointmentStatuses)[number]

export const slot = z.object({
  id: z.string(),
  office_id: z.string(),
  starts_at: z.string(),
  minutes: z.number(),
  state: z.enum(slotStates),
})
export type Slot = z.infer<typeof slot>

const appointment = z.object({
  id: z.string(),
  slot_id: z.string().nullable(),
  client_id: z.string(),
  client_name: z.string(),
  starts_at: z.string(),
  minutes: z.number(),
  note: z.string(),
  status: z.enum(appointmentStatuses),
  /** Cancelled by its time passing while it was still pending. */
  lapsed: z.boolean(),
  decided_by: z.string().nullable(),
})
export type Appointment = z.infer<typeof appointment>

const timeSpan = { from: instant.optional(), to: instant.optional() }

export const slotFields = z.object({
  starts_at: instant,
  minutes: z.int().min(15).max(120),
})
export type SlotFields = z.output<typeof slotFields>

export const listSlots = route({
  method: 'GET',
  path: '/slots',
  summary: 'List slots by time; a client gets the open future ones',
  access: SIGNED_IN,
  query: pageQuery.extend({
    ...timeSpan,
    state: z.enum(slotStates).optional(),
  }),
  reply: pageOf(slot),
})
export type SlotFilter = z.output<typeof listSlots.query>

export const createSlot = route({
  method: 'POST',
  path: '/slots',
  summary: 'Open a slot',
  access: OFFICE,
  body: slotFields,
  reply: slot,
  status: 201,
})

export const deleteSlot = route({
  method: 'DELETE',
  path: '/slots/{id}',
  summary: 'Remove an open slot',
  access: OFFICE,
  params: idParams,
})

export const listAppointments = route({
  method: 'GET',
  path: '/appointments',
  summary: 'List appointments by time',
  access: SIGNED_IN,
  query: pageQuery.extend({
    ...timeSpan,
    status: z.enum(appointmentStatuses).optional(),
    client_id: id.optional(),
    latest_first: flag.optional(),
  }),
  reply: pageOf(appointment),
})
export type AppointmentFilter = z.output<typeof listAppointments.query>

export const requestAppointment = route({
  method: 'POST',
  path: '/appointments',
  summary: 'Ask for an open slot',
  access: CLIENT,
  body: z.object({ slot_id: id, note: text(1000).default('') }),
  reply: appointment,
  status: 201,
})
export type AppointmentFields = z.output<typeof requestAppointment.body>

export const decideAppointment = route({
  method: 'PATCH',
  path: '/appointments/{id}',
  summary: 'Approve or cancel; a client may cancel their own',
  access: SIGNED_IN,
  params: idParams,
  body: z.object({ status: z.enum(['approved', 'cancelled']) }),
  reply: appointment,
})

export const slotTaken = refusal(409, 'slot_taken', {
  en: 'slot taken',
  tr: 'Bu saat başkası tarafından alındı.',
})

export const slotOverlaps = refusal(409, 'slot_overlaps', {
  en: 'This time overlaps another slot.',
  tr: 'Bu saat başka bir randevu saatiyle çakışıyor.',
})

export const slotInUse = refusal(409, 'slot_in_use', {
  en: 'This slot has an appointment. Cancel that first.',
  tr: 'Bu saatte bir randevu var. Önce randevuyu iptal edin.',
})

export const slotInPast = refusal(422, 'slot_in_past', {
  en: 'This time has already passed.',
  tr: 'Bu saat geçmişte kaldı.',
})

export const appointmentCancelled = refusal(409, 'appointment_cancelled', {
  en: 'This request was cancelled, or its time has passed.',
  tr: 'Bu talep iptal edilmiş ya da saati geçmiş.',
})
