import { z } from 'zod'
import { categories } from './enums'
import { idParams, ids } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { MAX_CLIENTS_ASKED, askedCategories, requestNote } from './requests'
import { OFFICE, route } from './route'

const standingRequest = z.object({
  id: z.string(),
  categories: z.array(z.enum(categories)),
  note: z.string(),
  send_day: z.number(),
  due_day: z.number(),
  all_clients: z.boolean(),
  client_ids: z.array(z.string()),
  active: z.boolean(),
  next_send_on: z.string(),
  created_at: z.string(),
})
export type StandingRequest = z.infer<typeof standingRequest>

const dayOfMonth = z.number().int().min(1).max(31)

export const standingFields = z
  .object({
    all_clients: z
      .boolean()
      .default(false)
      .describe('Owner only: every live client, later ones included'),
    client_ids: ids.max(MAX_CLIENTS_ASKED).default([]),
    categories: askedCategories,
    note: requestNote,
    send_day: dayOfMonth,
    due_day: dayOfMonth.describe('In the next month if before `send_day`'),
    active: z.boolean().default(true),
    send_now: z
      .boolean()
      .default(false)
      .describe("On creating: ask for last month's papers at once"),
  })
  .refine(
    (body) => body.all_clients || body.client_ids.length > 0,
    says({ en: 'choose at least 1', tr: 'en az 1 seçim yapın' }, [
      'client_ids',
    ]),
  )
export type StandingFields = z.output<typeof standingFields>

export const listStandingRequests = route({
  method: 'GET',
  path: '/standing-requests',
  summary: 'List standing requests: all for the owner, their own for staff',
  access: OFFICE,
  query: pageQuery,
  reply: pageOf(standingRequest),
})

export const getStandingRequest = route({
  method: 'GET',
  path: '/standing-requests/{id}',
  summary: 'Read one standing request',
  access: OFFICE,
  params: idParams,
  reply: standingRequest,
})

export const createStandingRequest = route({
  method: 'POST',
  path: '/standing-requests',
  summary: "Ask clients each month for the month before's papers",
  access: OFFICE,
  body: standingFields,
  reply: standingRequest,
  status: 201,
})

export const replaceStandingRequest = route({
  method: 'PUT',
  path: '/standing-requests/{id}',
  summary: 'Change, pause or resume a standing request',
  access: OFFICE,
  params: idParams,
  body: standingFields,
  reply: standingRequest,
})

export const deleteStandingRequest = route({
  method: 'DELETE',
  path: '/standing-requests/{id}',
  summary: 'End a standing request. What it has sent stays',
  access: OFFICE,
  params: idParams,
})

export const allClientsNeedsOwner = refusal(403, 'owner_only', {
  en: 'Only the owner can include every client of the office.',
  tr: 'Ofisin tüm mükelleflerini yalnızca ofis sahibi seçebilir.',
})
