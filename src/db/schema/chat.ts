import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { chatRoles } from '@portal/contract/assistant'
import { instant, oneOf } from '../columns'
import { officeId, refersTo } from '../office-keys'
import { ME, allow, reaches } from '../policies'
import { profiles } from './people'
import type { AnswerPayload } from '@portal/contract/assistant'
import type { InvoiceDraft } from '@portal/contract/invoices'

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders messages that share an instant. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    office_id: officeId(),
    user_id: uuid().notNull(),
    role: text({ enum: chatRoles }).notNull(),
    body: text().notNull(),
    payload: jsonb().$type<AnswerPayload>(),
    /** On an answer: the message that it answers. */
    question_id: uuid(),
    /** On an answer, until they are saved as invoices. */
    drafts: jsonb().$type<Array<InvoiceDraft>>(),
    /** Whom it is about. It is hidden while any of them is out of the reader's reach. */
    client_ids: uuid().array().notNull(),
    created_at: instant().notNull(),
  },
  (t) => [
    index().on(t.user_id, t.position),
    refersTo(t, t.user_id, profiles),
    oneOf(t.role, chatRoles),
    allow(
      'all',
      `user_id = ${ME} and not exists (select from unnest(client_ids) about (id) where ${reaches('about.id')} is not true)`,
    ),
  ],
)
