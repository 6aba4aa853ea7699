import { draftsAlreadySaved, linesRepeated } from '@portal/contract/assistant'
import { forbidden } from '@portal/contract/common-refusals'
import { createInvoices } from '../invoices/invoice-service'
import { repeatedLines } from '../invoices/invoice-store'
import * as store from './chat-store'
import type { AnswerReply, ConfirmedDrafts } from '@portal/contract/assistant'
import type { Invoice, InvoiceDraft } from '@portal/contract/invoices'
import type { Scope, UserScope } from '#/db/scope'
import type { Answer } from './answers/answer'

/** A paste lives on in its drafts, so the history keeps only its beginning. */
const KEPT_LENGTH = 1000

function shortened(text: string): string {
  const kept = [...text.trim().slice(0, KEPT_LENGTH * 2)]
  return kept.length > KEPT_LENGTH
    ? `${kept.slice(0, KEPT_LENGTH - 1).join('')}…`
    : kept.join('')
}

/** Keeps a question and its answer in the caller's history. */
export async function recordAnswer(
  scope: UserScope,
  question: string,
  { drafts, suggestions, about = [], ...payload }: Answer,
): Promise<AnswerReply> {
  const listed = [
    ...payload.items.map(({ title, detail }) =>
      detail ? `${title}: ${detail}` : title,
    ),
    ...(suggestions ?? []),
  ]
  const answer = [payload.lead, ...listed.map((line) => `• ${line}`)].join('\n')
  const clientIds = [
    scope.caller.client_id,
    ...about,
    ...payload.items.map((item) => item.client_id),
  ]
  const id = await store.insertExchange(scope, {
    question: shortened(question),
    answer,
    payload,
    drafts,
    client_ids: [...new Set(clientIds.flatMap((each) => each ?? []))],
  })
  return { ...payload, id, answer, drafts, suggestions }
}

function unsaved(
  message: Awaited<ReturnType<typeof store.readMessage>>,
): Array<InvoiceDraft> {
  if (message.payload?.intent !== 'invoice_drafts') throw forbidden()
  if (!message.drafts) throw draftsAlreadySaved()
  return message.drafts
}

export async function readDrafts(
  scope: Scope,
  id: string,
): Promise<{ drafts: Array<InvoiceDraft> }> {
  return { drafts: unsaved(await store.readMessage(scope, id)) }
}

export async function saveDrafts(
  scope: Scope,
  id: string,
  { repeats, ...confirmed }: ConfirmedDrafts,
): Promise<{ items: Array<Invoice> }> {
  const message = await store.readMessage(scope, id, { lock: true })
  unsaved(message)
  const repeated = new Set(
    repeats === 'save' ? [] : await repeatedLines(scope, confirmed),
  )
  if (repeated.size > 0 && !repeats) {
    throw linesRepeated([...new Set([...repeated].map(({ number }) => number))])
  }
  const lines = confirmed.lines.filter((line) => !repeated.has(line))
  const saved = await createInvoices(
    scope,
    { ...confirmed, lines },
    'assistant',
  )
  await store.markDraftsSaved(scope, message, confirmed.client_id)
  return saved
}
