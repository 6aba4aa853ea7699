import { z } from 'zod'
import { MAX_DAYS_BEFORE } from '@portal/domain/reminder-schedule'
import { id, idParams, ids, period } from './fields'
import { languages } from './phrase'
import { OFFICE, OWNER, route } from './route'

/** Each member narrows the waiting requests whose clients are reminded. */
const reminderTarget = z.object({
  client_ids: ids.min(1).optional(),
  batch_id: id.optional(),
  period: period.optional(),
  overdue: z.boolean().optional().describe('Only those who are late'),
})
export type ReminderTarget = z.output<typeof reminderTarget>

/** Numbers of clients. */
const reminderResult = z.object({
  reminded: z.number(),
  already_reminded: z.number().describe('Had their one message today'),
  unreachable: z
    .number()
    .describe('Switched reminders off, or has no login and cannot be mailed'),
  not_waiting: z.number().describe('Named, but with nothing outstanding'),
})
export type ReminderResult = z.infer<typeof reminderResult>

export const sendReminders = route({
  method: 'POST',
  path: '/reminders',
  summary: 'Remind clients of unfinished requests, at most once a day each',
  access: OFFICE,
  body: reminderTarget,
  reply: reminderResult,
})

export const getReminderMessage = route({
  method: 'GET',
  path: '/clients/{id}/reminder-message',
  summary: 'A ready-made message that lists what a client still owes',
  access: OFFICE,
  params: idParams,
  reply: z.object({
    text: z.record(z.enum(languages), z.string()).nullable(),
    phone: z.string().nullable(),
  }),
})

export const markMessageShared = route({
  method: 'POST',
  path: '/clients/{id}/reminder-message/shared',
  summary: 'Record that the message was sent from outside the app',
  access: OFFICE,
  params: idParams,
})

export const reminderSchedule = z.object({
  automatic: z.boolean(),
  days_before: z.array(z.number().int().min(0).max(MAX_DAYS_BEFORE)).max(10),
  repeat_days: z.number().int().min(1).max(30).nullable(),
})

export const getReminderSchedule = route({
  method: 'GET',
  path: '/reminder-schedule',
  summary: 'When reminders go out by themselves',
  access: OFFICE,
  reply: reminderSchedule,
})

export const setReminderSchedule = route({
  method: 'PUT',
  path: '/reminder-schedule',
  summary: 'Set when reminders go out by themselves',
  access: OWNER,
  body: reminderSchedule,
  reply: reminderSchedule,
})
