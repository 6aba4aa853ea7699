import { z } from 'zod'
import { categories } from './enums'
import { flag, id, idParams, period, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { OFFICE, SIGNED_IN, route } from './route'

export const MAX_FILE_BYTES = 20 * 1024 * 1024
export const TRASH_DAYS = 30

export const storedTypes = [
  'image/jpeg',
  'image/png',
  'application/pdf',
] as const
export type StoredType = (typeof storedTypes)[number]

export const reviews = ['pending', 'accepted', 'rejected'] as const
export type Review = (typeof reviews)[number]

/** `return` is a filed return or its slip, which the return table attached. */
export const origins = ['client', 'office', 'return'] as const

export const previews = ['pending', 'ready', 'locked', 'damaged'] as const
export type PreviewState = (typeof previews)[number]

export const clientDocument = z.object({
  id: z.string(),
  office_id: z.string(),
  client_id: z.string(),
  client_name: z.string(),
  request_id: z.string().nullable(),
  category: z.enum(categories),
  period: z.string().nullable(),
  file_name: z.string(),
  mime: z.enum(storedTypes),
  size_bytes: z.number(),
  sha256: z.string(),
  origin: z.enum(origins),
  uploaded_by: z.string().nullable(),
  uploaded_at: z.string(),
  seen_by_office: z.boolean(),
  review: z.enum(reviews),
  reject_reason: z.string().nullable(),
  preview: z.enum(previews),
  page_count: z.number().nullable(),
  duplicate: z.boolean().describe('This client sent the same bytes earlier'),
  late: z.boolean().describe('Its request was closed when it arrived'),
  deleted_at: z.string().nullable(),
})
export type ClientDocument = z.infer<typeof clientDocument>

export const uploadForm = z.object({
  category: z.enum(categories),
  request_id: id.optional(),
  period: period.optional().describe("The request's period comes first"),
  client_id: id.optional().describe('For office users: whose document it is'),
  file_name: text(1000)
    .optional()
    .describe("In place of the file part's own name, which phones garble"),
})
export type UploadForm = z.output<typeof uploadForm>

export const uploadDocument = route({
  method: 'POST',
  path: '/documents',
  summary: 'Upload a JPEG, PNG, HEIC or PDF of up to 20 MB',
  access: SIGNED_IN,
  form: uploadForm,
  reply: clientDocument,
  status: 201,
})

export const documentFilter = z.object({
  client_id: id.optional(),
  category: z.enum(categories).optional(),
  period: period.optional(),
  request_id: id.optional(),
  q: text(200).optional().describe('Beginnings of words in the name or a PDF'),
  review: z.enum(reviews).optional(),
  of_returns: flag.optional().describe('Only, or none of, the filed returns'),
  deleted: flag.optional().describe('The trash, for office users'),
})
export type DocumentFilter = z.output<typeof documentFilter>

export const listDocuments = route({
  method: 'GET',
  path: '/documents',
  summary: 'List documents, newest first',
  access: SIGNED_IN,
  query: documentFilter.extend(pageQuery.shape),
  reply: pageOf(clientDocument),
})

export const getDocument = route({
  method: 'GET',
  path: '/documents/{id}',
  summary: 'Read one document',
  access: SIGNED_IN,
  params: idParams,
  reply: clientDocument,
})

export const getDocumentFile = route({
  method: 'GET',
  path: '/documents/{id}/file',
  summary: 'Download a document. For an office user this marks it as seen',
  access: SIGNED_IN,
  params: idParams,
  file: storedTypes,
})

export const getDocumentThumbnail = route({
  method: 'GET',
  path: '/documents/{id}/thumbnail',
  summary: 'A small picture of a document, or of its first page',
  access: SIGNED_IN,
  params: idParams,
  file: ['image/jpeg'],
})

export const documentChange = z.object({
  category: z.enum(categories).optional(),
  period: period.nullish(),
  client_id: id.optional(),
})
export type DocumentChange = z.output<typeof documentChange>

export const updateDocument = route({
  method: 'PATCH',
  path: '/documents/{id}',
  summary: "Change a document's category or period, or move it to a client",
  access: OFFICE,
  params: idParams,
  body: documentChange,
  reply: clientDocument,
})

export const deleteDocument = route({
  method: 'DELETE',
  path: '/documents/{id}',
  summary: 'Office: move to the trash. Client: withdraw a file not yet seen',
  access: SIGNED_IN,
  params: idParams,
})

export const restoreDocument = route({
  method: 'POST',
  path: '/documents/{id}/restore',
  summary: 'Take a document out of the trash',
  access: OFFICE,
  params: idParams,
  reply: clientDocument,
})

/** How a client's documents are grouped. Returns stand apart from other certificates. */
export const shelves = [...categories, 'return'] as const
export type Shelf = (typeof shelves)[number]

const clientShelves = z.object({
  shelves: z
    .array(
      z.object({
        shelf: z.enum(shelves),
        files: z.number(),
        latest: z.array(clientDocument),
      }),
    )
    .describe('Those that hold something'),
  tax_certificate: clientDocument.nullable(),
})
export type ClientShelves = z.infer<typeof clientShelves>

export const getShelves = route({
  method: 'GET',
  path: '/documents/shelves',
  summary: "A client's latest documents by category, and the tax certificate",
  access: SIGNED_IN,
  query: z.object({ client_id: id.optional().describe('For office users') }),
  reply: clientShelves,
})
