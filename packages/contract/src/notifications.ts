import { z } from 'zod'
import { notificationKinds } from './enums'
import { flag, ids } from './fields'
import { pageOf, pageQuery } from './paging'
import { SIGNED_IN, route } from './route'
import type { NotificationKind } from './enums'

const notification = z.object({
  id: z.string(),
  user_id: z.string(),
  kind: z.enum(notificationKinds),
  ref_id: z.string(),
  client_id: z.string().nullable(),
  client_name: z.string().nullable(),
  detail: z.record(z.string(), z.string()).nullable(),
  read: z.boolean(),
  created_at: z.string(),
  count: z.number().describe('How many rows this one stands for'),
})
export type Notification = z.infer<typeof notification>

/** The bell shows no more than this, so no more are counted. */
export const MAX_UNREAD_COUNTED = 100

const notificationFilter = pageQuery.extend({
  grouped: flag
    .default(false)
    .describe('Only the newest of each kind, client and day, with a `count`'),
  unread: flag.optional(),
})
export type NotificationFilter = z.output<typeof notificationFilter>

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: "List the caller's notifications, newest first",
  access: SIGNED_IN,
  query: notificationFilter,
  reply: pageOf(notification),
})

export const markNotificationsRead = route({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark these as read with the earlier ones of their groups, or all',
  access: SIGNED_IN,
  body: z.object({ ids: ids.max(500).optional() }),
})

/** What a person can switch off. Kinds outside these always arrive. */
export const notificationTopics = {
  uploads: ['upload', 'request_answer'],
  requests: ['document_request', 'request_reopened', 'rejection'],
  reminders: ['reminder'],
  returns: ['return_filed'],
  appointments: [
    'appointment_request',
    'appointment_decision',
    'appointment_withdrawal',
  ],
  joins: ['client_joined'],
} satisfies Record<string, Array<NotificationKind>>
export type NotificationTopic = keyof typeof notificationTopics

export const notificationSettings = z.object({
  muted: z.array(z.enum(notificationKinds)).max(notificationKinds.length),
  mail: z.boolean().describe('Mail what is still unread after a few minutes'),
})
export type NotificationSettings = z.infer<typeof notificationSettings>

const settingsReply = notificationSettings.extend({
  mail_available: z.boolean().describe('Whether this server can send mail'),
})

export const getNotificationSettings = route({
  method: 'GET',
  path: '/notification-settings',
  summary: "The caller's notification toggles",
  access: SIGNED_IN,
  reply: settingsReply,
})

export const setNotificationSettings = route({
  method: 'PUT',
  path: '/notification-settings',
  summary: "Set the caller's notification toggles",
  access: SIGNED_IN,
  body: notificationSettings,
  reply: settingsReply,
})
