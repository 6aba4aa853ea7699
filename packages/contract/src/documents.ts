import { z } from 'zod'
import { categories } from './enums'
import { flag, id, idParams, ids, instant, period, text } from './fields'
import { says } from './issues'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, SIGNED_IN, route } from './route'

export const MAX_FILE_BYTES = 20 * 1024 * 1024
export const TRASH_DAYS = 30
export const MAX_ARCHIVE_FILES = 50_000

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
export type Origin = (typeof origins)[number]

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

const reviewedIds = z.object({ ids: z.array(z.string()) })

export const acceptance = z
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

export const inboxEntry = z.object({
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

/** How a client's documents are grouped. Returns stand apart from other certificates. */
export const shelves = [...categories, 'return'] as const
export type Shelf = (typeof shelves)[number]

export const clientShelves = z.object({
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

export const archiveFilter = documentFilter.extend({
  only_new: flag.optional().describe('Only files that I have not exported'),
})
export type ArchiveFilter = z.output<typeof archiveFilter>

export const getArchive = route({
  method: 'GET',
  path: '/documents/archive',
  summary: 'A ZIP in folders by client, period and category, with an index',
  access: SIGNED_IN,
  query: archiveFilter,
  file: ['application/zip'],
})

const amount = z.object({ files: z.number(), bytes: z.number() })
export const archiveSize = z.object({ all: amount, new: amount })
export type ArchiveSize = z.infer<typeof archiveSize>

export const getArchiveSize = route({
  method: 'GET',
  path: '/documents/archive/size',
  summary: 'How much a ZIP of this filter would hold',
  access: SIGNED_IN,
  query: documentFilter,
  reply: archiveSize,
})

export const wrongFileKind = refusal(415, 'file_kind', (name: string) => ({
  en: `“${name}” is not a JPEG, PNG, HEIC or PDF file.`,
  tr: `“${name}” JPEG, PNG, HEIC ya da PDF dosyası değil.`,
}))

export const storageFull = refusal(413, 'storage_full', {
  en: "The office's storage is full. The office must make room before more files can be sent.",
  tr: 'Ofisin depolama alanı doldu. Yeni dosya gönderilebilmesi için ofisin yer açması gerekiyor.',
})

export const clientNeeded = refusal(422, 'client_needed', {
  en: 'Choose the client (client_id).',
  tr: 'Mükellefi seçin.',
})

export const requestOfAnotherClient = refusal(422, 'request_mismatch', {
  en: 'This request was sent to another client.',
  tr: 'Bu talep başka bir mükellefe gönderilmiş.',
})

export const alreadySeen = refusal(409, 'already_seen', {
  en: 'The office already has this file, so it cannot be withdrawn. Ask the office to delete it.',
  tr: 'Ofis bu dosyayı gördüğü için geri çekilemez. Silinmesini ofisten isteyebilirsiniz.',
})

export const inTrash = refusal(409, 'in_trash', {
  en: 'This file is in the trash. Restore it first.',
  tr: 'Bu dosya çöp kutusunda. Önce geri yükleyin.',
})

export const belongsToReturn = refusal(409, 'belongs_to_return', {
  en: 'This file is attached to a return. Change it from the return table.',
  tr: 'Bu dosya bir beyannameye ekli. Beyanname tablosundan değiştirin.',
})

export const noPreview = refusal(404, 'no_preview', (why: PreviewState) =>
  why === 'locked'
    ? {
        en: 'This PDF is locked with a password, so it has no preview.',
        tr: 'Bu PDF parolayla korunduğu için önizlemesi yok.',
      }
    : {
        en: 'This file is stored, but could not be read for a preview.',
        tr: 'Dosya saklandı ancak okunamadığı için önizlemesi yok.',
      },
)

export const archiveTooLarge = refusal(413, 'archive_too_large', {
  en: `A ZIP holds at most ${MAX_ARCHIVE_FILES} files. Choose a period or a client.`,
  tr: `Bir ZIP en çok ${MAX_ARCHIVE_FILES} dosya alır. Dönem ya da mükellef seçin.`,
})

export const fileLost = refusal(410, 'file_lost', {
  en: "This file is missing from the server's storage. The office can restore it from a backup.",
  tr: 'Bu dosya sunucunun deposunda bulunamadı. Ofis dosyayı yedekten geri yükleyebilir.',
})
