import {
  filesAlreadySent,
  nothingSentYet,
  requestClosed,
} from '@portal/contract/requests'
import { REOPENED, afterAnswer } from '@portal/domain/request-progress'
import { found } from '#/db/queries'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { markAskingRead, notify, withdraw } from '../notifications/notify'
import { requireBatch } from './batch-store'
import { changeRequest, lockRequests, tallyFiles } from './progress-store'
import { countWaiting, pageRequests, readRequest } from './request-store'
import type { RequestStatus } from '@portal/contract/enums'
import type { Page } from '@portal/contract/paging'
import type {
  DocumentRequest,
  RequestAnswer,
  RequestChange,
  RequestFilter,
} from '@portal/contract/requests'
import type { Progress } from '@portal/domain/request-progress'
import type { Scope } from '#/db/scope'

export async function listRequests(
  scope: Scope,
  filter: RequestFilter,
): Promise<Page<DocumentRequest>> {
  const [page] = await Promise.all([
    pageRequests(scope, filter),
    filter.client_id && requireClients(scope, [filter.client_id]),
    filter.batch_id && requireBatch(scope, filter.batch_id),
  ])
  return page
}

export function countOpenRequests(scope: Scope): Promise<number> {
  return countWaiting(scope)
}

function progressFor(status: RequestStatus, onPaper = false): Progress {
  if (status === 'open') return REOPENED
  return status === 'cancelled'
    ? { stage: 'cancelled', outcome: null, reopened: false }
    : {
        stage: 'accepted',
        outcome: onPaper ? 'on_paper' : 'closed',
        reopened: false,
      }
}

export async function updateRequest(
  scope: Scope,
  id: string,
  change: RequestChange,
): Promise<DocumentRequest> {
  const { status, on_paper, due_date, reason } = change
  const before = found(await lockRequests(scope, [id]))
  if (due_date !== undefined) await changeRequest(scope, id, { due_date })

  const alreadyOpen = status === 'open' && before.status === 'open' && !reason
  if (status && !alreadyOpen) {
    await changeRequest(scope, id, {
      ...progressFor(status, on_paper),
      reason: (status === 'open' && reason) || null,
    })
    if (status === 'open') {
      await notify(scope, 'client', 'request_reopened', before)
    } else if (status === 'cancelled') {
      await withdraw(scope, ['document_request', 'request_reopened'], before)
    }
  }
  await audit(scope, 'update', 'request', before, { status, due_date })
  return readRequest(scope, id)
}

export async function answerRequest(
  scope: Scope,
  id: string,
  answer: RequestAnswer,
): Promise<DocumentRequest> {
  const before = found(await lockRequests(scope, [id]))
  const outcome = answer === 'more' ? null : answer
  if (outcome === before.outcome) return readRequest(scope, id)
  if (before.stage === 'accepted' || before.stage === 'cancelled') {
    throw requestClosed()
  }
  const tally = (await tallyFiles(scope, [id]))(id)
  if (outcome === 'all_sent' && tally.files === 0) throw nothingSentYet()
  if (outcome === 'nothing' && tally.files > 0) throw filesAlreadySent()

  await changeRequest(scope, id, {
    ...afterAnswer(outcome, tally),
    reason: null,
  })
  await markAskingRead(scope, before)
  await withdraw(scope, 'request_answer', before)
  if (outcome) await notify(scope, 'office', 'request_answer', before)
  await audit(scope, 'update', 'request', before, { answer })
  return readRequest(scope, id)
}
