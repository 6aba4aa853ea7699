import { z } from 'zod'
import { auditActions, auditSubjects } from './enums'
import { id } from './fields'
import { pageOf, pageQuery } from './paging'
import { OWNER, route } from './route'

const auditEvent = z.object({
  id: z.string(),
  at: z.string(),
  action: z.enum(auditActions),
  subject: z.enum(auditSubjects),
  subject_id: z.string().nullable(),
  subject_name: z.string().nullable().meta({
    description: 'Of a file, person, task or invoice that still exists',
  }),
  actor_id: z
    .string()
    .nullable()
    .meta({ description: 'Null for the server, or for a person since erased' }),
  actor_name: z.string().nullable(),
  client_id: z.string().nullable(),
  client_name: z.string().nullable(),
  detail: z.record(z.string(), z.unknown()).nullable(),
})
export type AuditEvent = z.output<typeof auditEvent>

const auditFilter = pageQuery.extend({
  client_id: id.optional(),
  actor_id: id.optional(),
  action: z.enum(auditActions).optional(),
})
export type AuditFilter = z.output<typeof auditFilter>

export const listAuditEvents = route({
  method: 'GET',
  path: '/audit',
  summary: 'Who viewed, downloaded, exported or changed what, newest first',
  access: OWNER,
  query: auditFilter,
  reply: pageOf(auditEvent),
})
