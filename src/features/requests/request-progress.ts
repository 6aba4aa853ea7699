import {
  REOPENED,
  afterArrival,
  afterClosing,
  afterFileChange,
} from '@portal/domain/request-progress'
import { found } from '#/db/queries'
import { markAskingRead } from '../notifications/notify'
import * as store from './progress-store'
import type { Progress } from '@portal/domain/request-progress'
import type { Scope } from '#/db/scope'
import type { RequestRow } from './progress-store'

// What happens to a request when something happens to its files.

type FileTarget = Pick<RequestRow, 'client_id' | 'category' | 'period'>

function advance(
  scope: Scope,
  rows: Array<RequestRow>,
  step: (row: RequestRow) => Progress,
): Promise<void> {
  const changed = rows.flatMap((row) => {
    const next = step(row)
    const same = next.stage === row.stage && next.outcome === row.outcome
    return same ? [] : [{ ...next, id: row.id }]
  })
  return store.saveProgress(scope, changed)
}

/** Refuses a request that is not the caller's, and changes nothing. */
export async function requestForFile(
  scope: Scope,
  id: string,
): Promise<FileTarget> {
  return found(await store.findRequest(scope, id))
}

/** A file for a request that was closed meanwhile is still kept. */
export async function fileArrived(
  scope: Scope,
  id: string,
  { accepted }: { accepted: boolean },
): Promise<FileTarget & { closed: boolean }> {
  const row = found(await store.lockRequests(scope, [id]))
  await advance(scope, [row], (before) => afterArrival(before, accepted))
  if (row.stage === 'waiting') await markAskingRead(scope, row)
  const { client_id, category, period, stage } = row
  const closed = stage === 'accepted' || stage === 'cancelled'
  return { client_id, category, period, closed }
}

export async function fileRejected(
  scope: Scope,
  id: string,
  reason: string,
): Promise<void> {
  const row = found(await store.lockRequests(scope, [id]))
  if (row.stage === 'cancelled') return
  await store.changeRequest(scope, id, { ...REOPENED, reason })
}

/** Call after files were accepted or put back, withdrawn, deleted, restored or moved. */
export async function settleRequests(
  scope: Scope,
  requestIds: Array<string | null>,
  { close = false } = {},
): Promise<void> {
  const ids = [...new Set(requestIds)].filter((id) => id !== null)
  if (ids.length === 0) return
  const rows = await store.lockRequests(scope, ids)
  const tallyOf = await store.tallyFiles(scope, ids)
  const step = close ? afterClosing : afterFileChange
  await advance(scope, rows, (row) => step(row, tallyOf(row.id)))
}
