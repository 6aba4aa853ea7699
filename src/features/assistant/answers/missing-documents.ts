import { periodName } from '@portal/domain/period-names'
import { categoryNames } from '@portal/contract/category-names'
import { writeDay } from '@portal/domain/day-text'
import { periodOf } from '@portal/domain/days'
import { readSpokenPeriod } from '@portal/domain/spoken-period'
import { listRequests } from '#/features/requests/request-service'
import { MAX_LISTED, about, itemWords, joined } from './answer'
import type { AnswerLink } from '@portal/contract/assistant'
import type { Phrase } from '@portal/contract/phrase'
import type { DocumentRequest } from '@portal/contract/requests'
import type { Findings, Question } from './answer'

function itemOf(request: DocumentRequest, question: Question): AnswerLink {
  const { language, say } = question
  const { period, overdue } = request
  const subject = joined(
    say(categoryNames[request.category]),
    period && periodName(language, period),
  )
  const due = request.due_date && writeDay(request.due_date)
  const deadline = overdue
    ? { en: `Overdue since ${due}`, tr: `Gecikti, son gün ${due} idi` }
    : { en: `Due ${due}`, tr: `Son gün ${due}` }
  const detail = joined(due && say(deadline), request.note)
  return {
    ...itemWords(question, request.client_name, subject, detail),
    tone: overdue ? 'bad' : 'waiting',
    opens: 'request',
    id: request.id,
    client_id: request.client_id,
  }
}

function tally(count: number, more: boolean): Phrase {
  if (count === 0)
    return { en: 'No document is missing.', tr: 'Eksik evrak yok.' }
  if (more) {
    return {
      en: `More than ${count} requests are still open. The newest:`,
      tr: `Çok sayıda evrak talebi açık. En yeni ${count} talep:`,
    }
  }
  return {
    en:
      count === 1
        ? '1 request is still open:'
        : `${count} requests are still open:`,
    tr: `${count} evrak talebi hâlâ açık:`,
  }
}

export async function missingDocuments(question: Question): Promise<Findings> {
  const { scope, sentence, client, language, say } = question
  const filter = {
    status: 'open',
    client_id: client?.id,
    limit: MAX_LISTED,
  } as const
  const [span] = readSpokenPeriod(sentence, periodOf(scope.today))
  const month = span && span.from === span.to ? span.to : undefined
  const ofMonth = month
    ? await listRequests(scope, { ...filter, period: month })
    : undefined
  // "Is anything missing this month?" must not hide last month's papers.
  const page = ofMonth?.items.length
    ? ofMonth
    : await listRequests(scope, filter)
  const count = say(tally(page.items.length, page.next_cursor !== null))
  const name = month && page.items.length > 0 && periodName(language, month)
  const opening =
    page === ofMonth
      ? `${name}: `
      : say({
          en: `Nothing is missing for ${name}. `,
          tr: `${name} için eksik yok. `,
        })
  return {
    lead: about(question, name ? opening + count : count),
    items: page.items.map((request) => itemOf(request, question)),
    screen: page.next_cursor
      ? {
          opens: 'requests',
          client_id: client?.id,
          title: say({ en: 'All open requests', tr: 'Tüm açık talepler' }),
        }
      : undefined,
  }
}
