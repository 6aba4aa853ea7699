import { sampleQuestions } from '@portal/contract/assistant'
import { findMention, nameFragments } from '@portal/domain/client-mention'
import { intentOf } from '@portal/domain/question'
import { found } from '#/db/queries'
import { requireClients } from '#/features/clients/client-access'
import { clientsContaining } from '../chat-store'
import { MAX_LISTED } from './answer'
import { certificate } from './certificate'
import { missingDocuments } from './missing-documents'
import { returnStatus } from './return-status'
import { upcomingAppointments } from './upcoming-appointments'
import type { Language, Phrase } from '@portal/contract/phrase'
import type { Mention, NamedClient } from '@portal/domain/client-mention'
import type { QuestionIntent } from '@portal/domain/question'
import type { UserScope } from '#/db/scope'
import type { Answer, Findings, Question } from './answer'

const MAX_QUESTION_LENGTH = 1000

const answerers: Record<
  QuestionIntent,
  (question: Question) => Promise<Findings>
> = {
  missing_documents: missingDocuments,
  return_status: returnStatus,
  upcoming_appointment: upcomingAppointments,
  certificate,
}

const notUnderstood: Record<'office' | 'client', Phrase> = {
  office: {
    en: 'I did not understand that. You can paste invoice lines (number; date; counterparty; net; rate; VAT; total), or ask one of these:',
    tr: 'Bunu anlayamadım. Fatura satırları yapıştırabilir (no; tarih; karşı taraf; matrah; oran; KDV; toplam) ya da şunları sorabilirsiniz:',
  },
  client: {
    en: 'I did not understand that. You can ask one of these:',
    tr: 'Bunu anlayamadım. Şunları sorabilirsiniz:',
  },
}

/** The same words for a client who does not exist and one who is not the asker's. */
function noSuchClient(name: string, say: Question['say']): Findings {
  return {
    lead: say({
      en: `I found no “${name}” among your clients.`,
      tr: `Mükellefleriniz arasında “${name}” bulamadım.`,
    }),
    items: [],
    screen: {
      opens: 'clients',
      title: say({ en: 'Clients', tr: 'Mükellefler' }),
    },
  }
}

function whichClient(
  { clients, rest }: Mention<NamedClient>,
  say: Question['say'],
): Findings {
  return {
    lead: say({
      en: `${clients.length} clients fit that name. Which do you mean?`,
      tr: `Bu ada uyan ${clients.length} mükellef var. Hangisini soruyorsunuz?`,
    }),
    items: clients.slice(0, MAX_LISTED).map((client) => {
      const number = client.tax_no ?? client.national_id ?? ''
      return {
        title: client.name,
        detail: number,
        opens: 'question',
        question: `${number} ${rest.trim()}`,
        client_id: client.id,
      }
    }),
  }
}

/** Answers one of the four fixed questions from what the scope may read. */
export async function answerQuestion(
  scope: UserScope,
  text: string,
  language: Language,
): Promise<Answer> {
  const say = (phrase: Phrase): string => phrase[language]
  const { client_id } = scope.caller
  const asked = text.length > MAX_QUESTION_LENGTH ? '' : text
  const fragments = client_id ? [] : nameFragments(asked)
  const mention = findMention(
    asked,
    fragments.length > 0 ? await clientsContaining(scope, fragments) : [],
  )
  const intent = intentOf(mention.rest) ?? intentOf(asked)
  if (!intent) {
    const side = client_id ? 'client' : 'office'
    return {
      intent: 'unknown',
      lead: say(notUnderstood[side]),
      items: [],
      suggestions: sampleQuestions[side].map(say),
    }
  }
  if (!client_id && mention.stranger) {
    return { intent, ...noSuchClient(mention.stranger, say) }
  }
  if (mention.clients.length > 1)
    return { intent, ...whichClient(mention, say) }

  const client = client_id
    ? found(await requireClients(scope, [client_id]))
    : (mention.clients[0] ?? null)
  const question = { scope, sentence: mention.rest, client, language, say }
  const findings = await answerers[intent](question)
  return { intent, ...findings, about: client ? [client.id] : [] }
}
