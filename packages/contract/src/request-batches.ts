import { z } from 'zod'
import { requestStates } from '@portal/domain/collection'
import { categories } from './enums'
import { day, idParams } from './fields'
import { pageOf, pageQuery } from './paging'
import { OFFICE, route } from './route'

const requestBatch = z.object({
  id: z.string(),
  categories: z.array(z.enum(categories)),
  period: z.string().nullable(),
  note: z.string(),
  due_date: z.string().nullable(),
  standing_id: z.string().nullable(),
  created_at: z.string(),
  client_count: z.number(),
  client_name: z.string().nullable().describe('Where there is only one'),
  progress: z
    .record(z.enum(requestStates), z.number())
    .describe("The caller's requests in each state"),
})
export type RequestBatch = z.infer<typeof requestBatch>

export const listBatches = route({
  method: 'GET',
  path: '/request-batches',
  summary: 'List what was asked together, newest first, with its progress',
  access: OFFICE,
  query: pageQuery,
  reply: pageOf(requestBatch),
})

export const getBatch = route({
  method: 'GET',
  path: '/request-batches/{id}',
  summary: 'Read one batch',
  access: OFFICE,
  params: idParams,
  reply: requestBatch,
})

export const extendBatch = route({
  method: 'PUT',
  path: '/request-batches/{id}/due-date',
  summary: "Move the due date of a batch's unfinished requests",
  access: OFFICE,
  params: idParams,
  body: z.object({ due_date: day }),
  reply: requestBatch,
})

export const cancelBatch = route({
  method: 'POST',
  path: '/request-batches/{id}/cancel',
  summary: 'Cancel the requests of a batch that have had no answer',
  access: OFFICE,
  params: idParams,
  reply: requestBatch,
})
