import { z } from 'zod'
import { id, idParams, ids, instant, text } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { OFFICE, route } from './route'
import { clientDocument } from './documents'

const reviewedIds = z.object({ ids: z.array(z.string()) })

const acceptance = z
  .object({
    ids: ids.optional(),
    client_id: id.optional().describe("All of this client's waiting files"),
    until: instant.optional().describe('Leaves out files that came later'),
    close: z
      .boolean()
      .optional()
      .describe('Completes their requests without waiting for "that is all"'),
  })
  .refine(
    (body) => !body.ids !== !body.client_id,
    says({
      en: 'give either ids or client_id',
      tr: 'ids ya da client_id alanlarından birini verin',
    }),
  )
export type Acceptance = z.output<typeof acceptance>

export const acceptDocuments = route({
  method: 'POST',
  path: '/documents/accept',
  summary: 'Accept some documents, or all that a client has waiting',
  access: OFFICE,
  body: acceptance,
  reply: reviewedIds,
})

export const unacceptDocuments = route({
  method: 'POST',
  path: '/documents/unaccept',
  summary: 'Put accepted documents back in the inbox',
  access: OFFICE,
  body: z.object({ ids }),
  reply: reviewedIds,
})

export const rejection = z.object({ reason: text(300).min(1) })

export const rejectDocument = route({
  method: 'POST',
  path: '/documents/{id}/reject',
  summary: 'Reject a document: its request reopens and the client is told why',
  access: OFFICE,
  params: idParams,
  body: rejection,
  reply: clientDocument,
})

const inboxEntry = z.object({
  client_id: z.string(),
  client_name: z.string(),
  waiting: z.number(),
  unseen: z.number(),
  last_uploaded_at: z.string(),
  latest: z.array(clientDocument.pick({ id: true, mime: true, preview: true })),
})
export type InboxEntry = z.infer<typeof inboxEntry>

export const listInbox = route({
  method: 'GET',
  path: '/documents/inbox',
  summary: 'The clients whose files wait for review, by name',
  access: OFFICE,
  query: pageQuery,
  reply: pageOf(inboxEntry),
})
