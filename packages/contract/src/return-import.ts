import { z } from 'zod'
import { day, id, idParams, period } from './fields'
import { refusal } from './refusal'
import { cell, paperKinds, taxType } from './returns'
import { OFFICE, route } from './route'

export const MAX_FILES_IN_DROP = 2000
export const MAX_DROP_BYTES = 500 * 1024 * 1024
/** Unconfirmed files that one person can have at a time. */
export const MAX_FILES_IN_REVIEW = 5000

/** What Windows and macOS leave in a folder or a ZIP, unseen by the user. */
export function isSystemFile(path: string): boolean {
  return /(^|[/\\])(__MACOSX[/\\].*|\.[^/\\]*|thumbs\.db|desktop\.ini)$/i.test(
    path,
  )
}

export const reviewFull = refusal(413, 'review_full', {
  en: 'Up to 5,000 files can wait for review. Confirm or clear those first.',
  tr: 'En çok 5.000 dosya onay bekleyebilir. Önce bekleyenleri onaylayın ya da temizleyin.',
})

export const unreadableZip = refusal(422, 'unreadable_zip', (name: string) => ({
  en: `“${name}” is a damaged or password-protected ZIP. Unpack it and drop the PDFs.`,
  tr: `“${name}” bozuk ya da parolalı bir ZIP. Arşivi açıp PDF’leri bırakın.`,
}))

export const zipTooLarge = refusal(413, 'zip_too_large', (name: string) => ({
  en: `“${name}” unpacks to more than 1 GB. Split it.`,
  tr: `“${name}” açıldığında 1 GB’ı aşıyor. Arşivi bölün.`,
}))

export const notAPdf = refusal(415, 'not_a_pdf', (name: string) => ({
  en: `“${name}” is not a PDF of up to 20 MB.`,
  tr: `“${name}” en çok 20 MB’lık bir PDF değil.`,
}))

export const anotherReturnsPaper = refusal(
  422,
  'another_returns_paper',
  (name: string) => ({
    en: `“${name}” names another taxpayer, return or period, so it was not attached.`,
    tr: `“${name}” başka bir mükellefe, beyannameye ya da döneme ait; eklenmedi.`,
  }),
)

export const joinedPapers = refusal(422, 'joined_papers', (name: string) => ({
  en: `“${name}” holds the papers of several taxpayers. Split it first.`,
  tr: `“${name}” birden çok mükellefin evrakını içeriyor. Önce dosyayı bölün.`,
}))

const setAsideReasons = [
  'scanned',
  'locked',
  'damaged',
  'unrecognised',
  'not_pdf',
  'too_large',
  'social_security',
  'penalty_notice',
  'other_tax',
  'several_taxpayers',
] as const
export type SetAsideReason = (typeof setAsideReasons)[number]

const doubts = [
  'no_client',
  'two_clients',
  'maybe_preparer',
  'incomplete',
  'no_date',
  'not_tracked',
  'not_applicable',
  'two_slips',
] as const
export type Doubt = (typeof doubts)[number]

export const reviewStates = [
  'sure',
  'doubtful',
  'set_aside',
  'attached',
] as const
export type ReviewState = (typeof reviewStates)[number]

const reviewItem = z.object({
  id: z.string(),
  file_name: z.string(),
  state: z.enum(reviewStates).meta({
    description: '`attached`: this very file is on its return already.',
  }),
  reason: z.enum([...doubts, ...setAsideReasons]).nullable(),
  kind: z.enum(paperKinds).nullable(),
  corrected: z.boolean(),
  tax_id: z.string().nullable(),
  type: taxType.nullable(),
  period: z.string().nullable(),
  filed_at: z.string().nullable(),
  amount: z.string().nullable(),
  return_id: z
    .string()
    .nullable()
    .meta({ description: 'Null unless client, type and period are certain.' }),
  clients: z
    .array(z.object({ id: z.string(), name: z.string() }))
    .meta({ description: 'Who could be meant, likeliest first.' }),
})
export type ReviewItem = z.infer<typeof reviewItem>

const review = z.object({ items: z.array(reviewItem) })

export const dropReturnFiles = route({
  method: 'POST',
  path: '/returns/import',
  summary:
    'Read returns and slips (`file`, repeated; PDF or ZIP) into the caller’s review. No cell changes',
  access: OFFICE,
  form: z.object({}),
  reply: review,
})

export const getReturnReview = route({
  method: 'GET',
  path: '/returns/import',
  summary:
    'The caller’s unconfirmed files, matched against the register as it is now',
  access: OFFICE,
  reply: review,
})

export const countReturnReview = route({
  method: 'GET',
  path: '/returns/import/count',
  summary:
    'How many files wait in the caller’s review. It grows while a ZIP is read',
  access: OFFICE,
  reply: z.object({ count: z.number() }),
})

export const getReviewFile = route({
  method: 'GET',
  path: '/returns/import/{id}/file',
  summary: 'An unconfirmed file',
  access: OFFICE,
  params: idParams,
  file: ['application/pdf'],
})

export const fixReviewMatch = route({
  method: 'PUT',
  path: '/returns/import/{id}',
  summary: 'Say which return an unconfirmed file belongs to',
  access: OFFICE,
  params: idParams,
  body: z.object({
    client_id: id,
    type: taxType,
    period,
    kind: z.enum(paperKinds),
    filed_at: day,
  }),
  reply: reviewItem,
})

export const trackReviewPeriod = route({
  method: 'POST',
  path: '/returns/import/track',
  summary:
    'Move `track_from` back to this period for the clients whose files of it are `not_tracked` in the caller’s review',
  access: OFFICE,
  body: z.object({ period }),
  reply: z.object({ clients: z.number() }),
})

const fileIds = z.array(id).min(1).max(MAX_FILES_IN_REVIEW)

export const discardReviewFiles = route({
  method: 'POST',
  path: '/returns/import/discard',
  summary: 'Take files out of the review',
  access: OFFICE,
  body: z.object({ ids: fileIds }),
})

export const confirmReturnReview = route({
  method: 'POST',
  path: '/returns/import/confirm',
  summary:
    'Mark the cells, attach the files and tell the clients, all or none. Each match must still be the one given',
  access: OFFICE,
  body: z.object({
    items: z
      .array(z.object({ id, return_id: id }))
      .min(1)
      .max(MAX_FILES_IN_REVIEW),
  }),
  reply: z.object({
    change_id: z.string().nullable(),
    files: z.number(),
    returns: z.number(),
    clients: z.number(),
  }),
})

export const attachReturnFile = route({
  method: 'POST',
  path: '/returns/{id}/files',
  summary:
    'Attach a PDF to a filed return. `kind` counts only where the text does not say',
  access: OFFICE,
  params: idParams,
  form: z.object({ kind: z.enum(paperKinds).default('slip') }),
  reply: cell,
  status: 201,
})
