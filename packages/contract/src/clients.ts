import { z } from 'zod'
import { clientChanges, newClient, officerRoles } from './client-fields'
import { bookTypes, clientKinds } from './enums'
import { flag, id, idParams, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, SIGNED_IN, route } from './route'
import { sheetFormat, sheetMediaTypes } from './sheets'

const clientSummary = z.object({
  id: z.string(),
  office_id: z.string(),
  name: z.string(),
  kind: z.enum(clientKinds),
  tax_office: z.string().nullable(),
  tax_no: z.string().nullable(),
  national_id: z.string().nullable(),
  nace_code: z.string().nullable(),
  book_type: z.enum(bookTypes),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  archived: z.boolean(),
  joined: z.boolean().meta({ description: 'Whether the client has a login' }),
})
export type ClientSummary = z.infer<typeof clientSummary>

const officer = z.object({
  id: z.string(),
  full_name: z.string(),
  role: z.enum(officerRoles),
  share_pct: z.number().nullable(),
})
export type Officer = z.infer<typeof officer>

export const clientDetail = clientSummary.extend({
  officers: z.array(officer),
  notes: z
    .string()
    .nullable()
    .meta({ description: 'Always null for a client' }),
  track_from: z.string(),
  version: z.number(),
})
export type Client = z.infer<typeof clientDetail>

export const clientFilter = z.object({
  q: text(200).optional().meta({
    description: "Part of a name, a number, or a partner's or manager's name",
  }),
  book_type: z.enum(bookTypes).optional(),
  kind: z.enum(clientKinds).optional(),
  staff_id: z
    .union([id, z.literal('none')])
    .optional()
    .meta({ description: '`none`: clients that no active staff member has' }),
  joined: flag.optional(),
  archived: flag.optional().meta({ description: 'false when absent' }),
})
export type ClientFilter = z.output<typeof clientFilter>

export const listClients = route({
  method: 'GET',
  path: '/clients',
  summary: 'List clients in Turkish alphabetical order',
  access: SIGNED_IN,
  query: clientFilter.extend(pageQuery.shape),
  reply: pageOf(clientSummary),
})

export const listClientIds = route({
  method: 'GET',
  path: '/clients/ids',
  summary: 'The ids of every client that a filter matches, for "select all"',
  access: OFFICE,
  query: clientFilter,
  reply: z.object({ ids: z.array(z.string()) }),
})

export const countClients = route({
  method: 'GET',
  path: '/clients/count',
  summary: 'Count the clients that a filter matches',
  access: OFFICE,
  query: clientFilter,
  reply: z.object({ count: z.number() }),
})

export const listTaxOffices = route({
  method: 'GET',
  path: '/clients/tax-offices',
  summary: 'The tax offices already used, the most common first',
  access: OFFICE,
  reply: z.object({ names: z.array(z.string()) }),
})

export const exportClients = route({
  method: 'GET',
  path: '/clients/export',
  summary: 'Export the clients that a filter matches',
  access: OFFICE,
  query: clientFilter.extend({ format: sheetFormat }),
  file: Object.values(sheetMediaTypes),
})

export const createClient = route({
  method: 'POST',
  path: '/clients',
  summary: 'Add a client. A name and one number are enough',
  access: OFFICE,
  body: newClient,
  reply: clientDetail,
  status: 201,
})

export const getClient = route({
  method: 'GET',
  path: '/clients/{id}',
  summary: 'Read a client',
  access: SIGNED_IN,
  params: idParams,
  reply: clientDetail,
})

export const updateClient = route({
  method: 'PATCH',
  path: '/clients/{id}',
  summary: 'Change, archive or restore a client',
  access: OFFICE,
  params: idParams,
  body: clientChanges,
  reply: clientDetail,
})

/** `holder` is given only where the caller may see that client. */
export const numberTaken = refusal(
  409,
  'number_taken',
  (holder?: { name: string; archived: boolean }) => ({
    en: holder
      ? `this number is already registered to ${holder.name}${holder.archived ? ' (archived)' : ''}`
      : 'this number is already registered in the office',
    tr: holder
      ? `bu numara zaten kayıtlı: ${holder.name}${holder.archived ? ' (arşivde)' : ''}`
      : 'bu numara ofiste zaten kayıtlı',
  }),
)
