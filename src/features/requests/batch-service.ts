import { randomUUID } from 'node:crypto'
import { archivedClientAsked } from '@portal/contract/requests'
import { stateOf } from '@portal/domain/collection'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { notify, withdraw } from '../notifications/notify'
import * as store from './batch-store'
import type { Category } from '@portal/contract/enums'
import type { RequestBatch } from '@portal/contract/request-batches'
import type { DocumentRequest, NewRequests } from '@portal/contract/requests'
import type { Day } from '@portal/domain/days'
import type { Scope } from '#/db/scope'
import type { BatchRow } from './batch-store'

export interface Ask {
  client_id: string
  category: Category
}

type Subject = Pick<DocumentRequest, 'id' | 'client_id'>

type BatchTerms = Pick<
  BatchRow,
  'categories' | 'period' | 'note' | 'standing_id'
> & { due_date: Day | null }

/** Writes a batch and tells its clients, in four statements whatever its size. */
export async function sendBatch<T extends Ask>(
  scope: Scope,
  { due_date, ...terms }: BatchTerms,
  asks: Array<T>,
): Promise<{ batch: BatchRow; sent: Array<T & Subject> }> {
  const batch = {
    ...terms,
    id: randomUUID(),
    office_id: scope.caller.office_id,
    created_by: scope.caller.user_id,
    created_at: scope.now.toISOString(),
  }
  if (!(await store.insertBatch(scope, batch))) return { batch, sent: [] }
  // Lists break ties by falling id, so a batch shows in the order in which it was asked.
  const ids = asks.map(() => randomUUID()).sort()
  const sent = asks.map((ask) => ({ ...ask, id: ids.pop() ?? '' }))
  await Promise.all([
    store.insertRequests(scope, batch, due_date, sent),
    notify(scope, 'client', 'document_request', sent),
    audit(scope, 'create', 'request', sent),
  ])
  return { batch, sent }
}

export async function createRequests(
  scope: Scope,
  { client_ids, note, due_date = null, period = null, ...chosen }: NewRequests,
): Promise<{ batch_id: string; items: Array<DocumentRequest> }> {
  const clients = await requireClients(scope, client_ids)
  const archived = clients.find((client) => client.archived)
  if (archived) throw archivedClientAsked(archived.name).at('client_ids')

  const names = new Map(clients.map(({ id, name }) => [id, name]))
  const categories =
    chosen.categories ?? (chosen.category ? [chosen.category] : [])
  const { batch, sent } = await sendBatch(
    scope,
    { categories, period, note, due_date, standing_id: null },
    client_ids.flatMap((client_id) =>
      categories.map((category) => ({ client_id, category })),
    ),
  )
  const state = stateOf({ stage: 'waiting', due_date }, scope.today)
  const items = sent.map(({ id, client_id, category }): DocumentRequest => ({
    id,
    office_id: batch.office_id,
    client_id,
    client_name: names.get(client_id) ?? '',
    batch_id: batch.id,
    category,
    period,
    note,
    due_date,
    status: 'open',
    stage: 'waiting',
    overdue: state === 'overdue',
    outcome: null,
    reason: null,
    file_count: 0,
    last_reminded_at: null,
    created_by: batch.created_by,
    created_at: batch.created_at,
  }))
  return { batch_id: batch.id, items }
}

export async function extendBatch(
  scope: Scope,
  id: string,
  due_date: Day,
): Promise<RequestBatch> {
  const moved = await store.moveDueDates(scope, id, due_date)
  await audit(scope, 'update', 'request', moved, { due_date })
  return store.readBatch(scope, id)
}

export async function cancelBatch(
  scope: Scope,
  id: string,
): Promise<RequestBatch> {
  const cancelled = await store.cancelWaiting(scope, id)
  await withdraw(scope, ['document_request', 'request_reopened'], cancelled)
  await audit(scope, 'update', 'request', cancelled, { status: 'cancelled' })
  return store.readBatch(scope, id)
}
