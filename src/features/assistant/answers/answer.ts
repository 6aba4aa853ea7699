import type { AnswerLink, AnswerPayload } from '@portal/contract/assistant'
import type { InvoiceDraft } from '@portal/contract/invoices'
import type { Language, Phrase } from '@portal/contract/phrase'
import type { UserScope } from '#/db/scope'

/** A longer list is cut, and its screen shows the rest. */
export const MAX_LISTED = 25

export interface Question {
  scope: UserScope
  /** Without the client's name. */
  sentence: string
  /** The asker's own company, the client that they named, or null for all of theirs. */
  client: { id: string; name: string } | null
  language: Language
  say: (phrase: Phrase) => string
}

export interface Answer extends AnswerPayload {
  /** Clients that it concerns without listing them. */
  about?: Array<string>
  drafts?: Array<InvoiceDraft>
  suggestions?: Array<string>
}

export type Findings = Pick<Answer, 'lead' | 'items' | 'screen'>

export function joined(
  ...parts: Array<string | false | null | undefined>
): string {
  return parts.filter(Boolean).join(' · ')
}

/** In a list of many clients each is its line's title, where a long name has room. */
export function itemWords(
  { client }: Question,
  clientName: string,
  subject: string,
  detail: string,
): Pick<AnswerLink, 'title' | 'detail'> {
  return client
    ? { title: subject, detail }
    : { title: clientName, detail: joined(subject, detail) }
}

/** Opens a sentence with whom it is about. A client is simply addressed. */
export function about(
  { scope, client, say }: Question,
  sentence: string,
): string {
  if (scope.caller.role === 'client') return sentence
  const whom =
    client?.name ?? say({ en: 'All your clients', tr: 'Tüm mükellefleriniz' })
  return `${whom} — ${sentence}`
}
