import { withQuery } from '@/lib/address'
import type { AnswerLink } from '@portal/contract/assistant'
import type { Side } from '@/lib/address'

/** The address of the screen that an answer points to, on the reader's side of the app. */
export function addressOf(
  { opens, id, client_id }: AnswerLink,
  home: Side,
): string {
  const isClient = home === '/client'
  switch (opens) {
    case 'request':
      return `${home}/requests/${id}`
    case 'requests':
      return withQuery(`${home}/requests`, { client_id })
    case 'returns':
      return isClient || !client_id
        ? withQuery(`${home}/returns`, { id })
        : `${home}/clients/${client_id}?tab=returns`
    case 'document':
      return `${home}/documents/${id}`
    case 'documents':
      return isClient
        ? `${home}/documents`
        : withQuery(`${home}/documents/search`, {
            client_id,
            category: 'certificate',
          })
    case 'appointments':
    case 'clients':
      return `${home}/${opens}`
    case 'question':
      return `${home}/assistant`
  }
}
