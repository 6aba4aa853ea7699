import { z } from 'zod'
import { questionIntents } from '@portal/domain/question'
import { idParams } from './fields'
import { invoice, invoiceDraft, newInvoices } from './invoices'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, SIGNED_IN, route } from './route'
import type { Phrase } from './phrase'

const MAX_MESSAGE_LENGTH = 600_000

export const chatRoles = ['user', 'assistant'] as const

const intents = [...questionIntents, 'invoice_drafts', 'unknown'] as const

export const sampleQuestions: Record<'office' | 'client', Array<Phrase>> = {
  office: [
    { en: 'Which documents are missing?', tr: 'Hangi evraklar eksik?' },
    { en: "Is last month's VAT filed?", tr: 'Geçen ayın KDV’si verildi mi?' },
    { en: 'Which appointments are next?', tr: 'Yaklaşan randevular neler?' },
    {
      en: 'How do I download a tax certificate?',
      tr: 'Vergi levhası nasıl indirilir?',
    },
  ],
  client: [
    { en: 'Which documents are missing?', tr: 'Hangi evraklarım eksik?' },
    { en: "Is last month's VAT filed?", tr: 'Geçen ayın KDV’si verildi mi?' },
    { en: 'When is my next appointment?', tr: 'Randevum ne zaman?' },
    {
      en: 'How do I download my tax certificate?',
      tr: 'Vergi levhamı nasıl indiririm?',
    },
  ],
}

const linkTargets = [
  'request',
  'requests',
  'returns',
  'appointments',
  'document',
  'documents',
  'clients',
  'question',
] as const

const answerLink = z.object({
  title: z.string(),
  detail: z.string().optional(),
  tone: z.enum(['good', 'waiting', 'bad']).optional(),
  opens: z.enum(linkTargets),
  id: z.string().optional(),
  client_id: z.string().optional(),
  question: z.string().optional().describe('To ask next'),
})
export type AnswerLink = z.infer<typeof answerLink>

const answerPayload = z.object({
  intent: z.enum(intents),
  lead: z.string().describe('The answer without its list'),
  items: z.array(answerLink).describe('What was found'),
  screen: answerLink.optional().describe('Where to see more'),
  draft_count: z.number().optional(),
  saved_for: z.string().optional().describe('The client that got the drafts'),
})
export type AnswerPayload = z.infer<typeof answerPayload>

const chatMessage = z.object({
  id: z.string(),
  user_id: z.string(),
  role: z.enum(chatRoles),
  body: z.string(),
  payload: answerPayload.nullable(),
  created_at: z.string(),
})
export type ChatMessage = z.infer<typeof chatMessage>

const answerReply = answerPayload.extend({
  id: z.string(),
  answer: z.string(),
  drafts: z.array(invoiceDraft).optional(),
  suggestions: z.array(z.string()).optional(),
})
export type AnswerReply = z.infer<typeof answerReply>

export const askAssistant = route({
  method: 'POST',
  path: '/assistant',
  summary: 'Ask a question. Office users may send invoice lines or photos',
  access: SIGNED_IN,
  // Not trimmed: a leading tab is an empty cell.
  body: z.object({
    text: z
      .string()
      .max(MAX_MESSAGE_LENGTH)
      .overwrite((text) =>
        text.trim() ? text.replace(/[\0\p{Surrogate}]/gu, ' ') : '',
      )
      .min(1),
  }),
  form: z.object({}),
  reply: answerReply,
})

export const listChat = route({
  method: 'GET',
  path: '/chat',
  summary: "The caller's messages, newest first",
  access: SIGNED_IN,
  query: pageQuery,
  reply: pageOf(chatMessage),
})

export const getDrafts = route({
  method: 'GET',
  path: '/chat/{id}/drafts',
  summary: "An answer's draft table, until it is saved",
  access: OFFICE,
  params: idParams,
  reply: z.object({ drafts: z.array(invoiceDraft) }),
})

export const saveDrafts = route({
  method: 'POST',
  path: '/chat/{id}/invoices',
  summary: "Save an answer's corrected drafts as invoices, once",
  access: OFFICE,
  params: idParams,
  body: newInvoices.extend({
    repeats: z
      .enum(['skip', 'save'])
      .optional()
      .describe(
        'For lines that the client already has. Without it they give 409',
      ),
  }),
  reply: z.object({ items: z.array(invoice) }),
  status: 201,
})

export type ConfirmedDrafts = z.output<typeof saveDrafts.body>

const NUMBERS_NAMED = 5

export const linesRepeated = refusal(
  409,
  'lines_repeated',
  (numbers: Array<string>) => {
    const named = numbers.slice(0, NUMBERS_NAMED).join(', ')
    const more = numbers.length - NUMBERS_NAMED
    const list = more > 0 ? `${named} (+${more})` : named
    return {
      en: `Not saved: this client already has ${list}, with the same date and amount.`,
      tr: `Kaydedilmedi: ${list} bu mükellefte aynı tarih ve tutarla zaten kayıtlı.`,
    }
  },
)

export const draftsAlreadySaved = refusal(409, 'drafts_saved', {
  en: 'These drafts have already been saved.',
  tr: 'Bu taslaklar daha önce kaydedildi.',
})
