import { randomUUID } from 'node:crypto'
import { and, eq, sql } from 'drizzle-orm'
import { keyset } from '#/db/keyset'
import { found, isAnyId } from '#/db/queries'
import { chatMessages as messages } from '#/db/schema/chat'
import { clients } from '#/db/schema/clients'
import { containing } from '../clients/client-lookup'
import type { AnswerPayload, ChatMessage } from '@portal/contract/assistant'
import type { InvoiceDraft } from '@portal/contract/invoices'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { NamedClient } from '@portal/domain/client-mention'
import type { Scope, UserScope } from '#/db/scope'

type MessageRow = typeof messages.$inferSelect

interface Exchange {
  question: string
  answer: string
  payload: AnswerPayload
  drafts?: Array<InvoiceDraft>
  client_ids: Array<string>
}

const order = keyset(messages, ['position'], 'desc')

export async function pageMessages(
  { db, caller }: UserScope,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatMessage>> {
  const { id, position, user_id, role, body, payload, created_at } = messages
  const rows = await db
    .select({ id, position, user_id, role, body, payload, created_at })
    .from(messages)
    .where(and(eq(user_id, caller.user_id), order.after(cursor)))
    .orderBy(...order.by)
    .limit(limit + 1)
  return order.page(rows, limit)
}

/** Gives the answer's id. */
export async function insertExchange(
  { db, caller, now }: UserScope,
  { question, answer, client_ids, ...contents }: Exchange,
): Promise<string> {
  const [question_id, id] = [randomUUID(), randomUUID()]
  const both = {
    user_id: caller.user_id,
    client_ids,
    created_at: now.toISOString(),
  }
  await db.insert(messages).values([
    { ...both, id: question_id, role: 'user', body: question },
    { ...both, ...contents, id, question_id, role: 'assistant', body: answer },
  ])
  return id
}

export async function readMessage(
  { db }: Scope,
  id: string,
  options?: { lock: true },
): Promise<MessageRow> {
  const query = db.select().from(messages).where(eq(messages.id, id))
  return found(await (options?.lock ? query.for('update') : query))
}

/** From here on the lines are that client's, so both messages follow access to them. */
export async function markDraftsSaved(
  { db }: Scope,
  answer: MessageRow,
  clientId: string,
): Promise<void> {
  await db
    .update(messages)
    .set({
      drafts: null,
      client_ids: [clientId],
      payload: sql`payload || jsonb_build_object('saved_for', ${clientId}::text)`,
    })
    .where(isAnyId(messages.id, [answer.id, answer.question_id ?? answer.id]))
}

/** The caller's clients in whose name or number one of these folded fragments occurs. */
export function clientsContaining(
  { db }: Scope,
  fragments: Array<string>,
): Promise<Array<NamedClient>> {
  const { id, name, tax_no, national_id } = clients
  return db
    .select({ id, name, tax_no, national_id })
    .from(clients)
    .where(
      sql`${clients.search_text} like any (${sql.param(fragments.map(containing))}::text[])`,
    )
    .orderBy(clients.sort_key)
}
