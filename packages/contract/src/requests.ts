import { z } from 'zod'
import {
  requestOutcomes,
  requestStages,
  requestStates,
} from '@portal/domain/collection'
import { categories, requestStatuses } from './enums'
import { day, flag, id, idParams, ids, period, text } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { CLIENT, OFFICE, SIGNED_IN, route } from './route'

export const MAX_CLIENTS_ASKED = 5000

const documentRequest = z.object({
  id: z.string(),
  office_id: z.string(),
  client_id: z.string(),
  client_name: z.string(),
  batch_id: z.string().nullable(),
  category: z.enum(categories),
  period: z.string().nullable(),
  note: z.string(),
  due_date: z.string().nullable(),
  status: z.enum(requestStatuses),
  stage: z.enum(requestStages),
  overdue: z.boolean(),
  outcome: z.enum(requestOutcomes).nullable(),
  reason: z.string().nullable().describe('Why it was last reopened'),
  file_count: z.number(),
  last_reminded_at: z.string().nullable().describe('Since this was asked'),
  created_by: z.string().nullable(),
  created_at: z.string(),
})
export type DocumentRequest = z.infer<typeof documentRequest>

const askedClients = ids.min(1).max(MAX_CLIENTS_ASKED)
export const askedCategories = z
  .array(z.enum(categories))
  .min(1)
  .overwrite((chosen) => categories.filter((each) => chosen.includes(each)))
export const requestNote = text(1000).default('')

export const newRequests = z
  .object({
    client_ids: askedClients,
    category: z.enum(categories).optional(),
    categories: askedCategories
      .optional()
      .describe('Several in place of `category`: one request for each'),
    note: requestNote,
    due_date: day.nullish(),
    period: period.nullish(),
  })
  .refine(
    (body) => body.category ?? body.categories,
    says({ en: 'choose a category', tr: 'evrak türü seçin' }, ['category']),
  )
export type NewRequests = z.output<typeof newRequests>

export const createRequests = route({
  method: 'POST',
  path: '/requests',
  summary: 'Ask clients for papers: one request per client, all or none',
  access: OFFICE,
  body: newRequests,
  reply: z.object({ batch_id: z.string(), items: z.array(documentRequest) }),
  status: 201,
})

const requestFilter = pageQuery.extend({
  status: z.enum(requestStatuses).optional(),
  state: z.enum(requestStates).optional(),
  collecting: flag.optional().describe('Open, or still taking files'),
  client_id: id.optional(),
  batch_id: id.optional(),
  category: z.enum(categories).optional(),
  period: period.optional(),
  q: text(200).optional().describe("Part of the client's name or number"),
})
export type RequestFilter = z.output<typeof requestFilter>

export const listRequests = route({
  method: 'GET',
  path: '/requests',
  summary: 'List requests, newest first',
  access: SIGNED_IN,
  query: requestFilter,
  reply: pageOf(documentRequest),
})

export const getRequest = route({
  method: 'GET',
  path: '/requests/{id}',
  summary: 'Read one request',
  access: SIGNED_IN,
  params: idParams,
  reply: documentRequest,
})

export const requestChange = z.object({
  status: z
    .enum(requestStatuses)
    .optional()
    .describe('`open` reopens; `fulfilled` closes it as complete'),
  reason: text(500).nullish().describe('Shown to the client on reopening'),
  on_paper: z.boolean().optional().describe('Goes with `fulfilled`'),
  due_date: day.nullish(),
})
export type RequestChange = z.output<typeof requestChange>

export const updateRequest = route({
  method: 'PATCH',
  path: '/requests/{id}',
  summary: 'Reopen, close or cancel a request, or move its due date',
  access: OFFICE,
  params: idParams,
  body: requestChange,
  reply: documentRequest,
})

const requestAnswers = ['all_sent', 'nothing', 'more'] as const
export type RequestAnswer = (typeof requestAnswers)[number]

export const answerRequest = route({
  method: 'PUT',
  path: '/requests/{id}/answer',
  summary: 'Say "that is all" or "nothing this month"; `more` takes it back',
  access: CLIENT,
  params: idParams,
  body: z.object({ answer: z.enum(requestAnswers) }),
  reply: documentRequest,
})

export const archivedClientAsked = refusal(
  422,
  'client_archived',
  (name: string) => ({
    en: `${name} is archived and cannot be asked for papers.`,
    tr: `${name} arşivde olduğu için kendisinden evrak istenemez.`,
  }),
)

export const requestClosed = refusal(409, 'request_closed', {
  en: 'The office has closed this request.',
  tr: 'Bu talep ofis tarafından kapatıldı.',
})

export const nothingSentYet = refusal(409, 'nothing_sent_yet', {
  en: 'No file has arrived for this request yet.',
  tr: 'Bu talep için henüz dosya ulaşmadı.',
})

export const filesAlreadySent = refusal(409, 'files_already_sent', {
  en: 'Files have already been sent for this request.',
  tr: 'Bu talep için daha önce dosya gönderilmiş.',
})
