import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { audit } from '../audit/audit-log'
import { setReturnPapersHidden } from '../documents/filing'
import { notify, withdraw } from '../notifications/notify'
import { insertAttachments, readAttachments } from './attachment-store'
import { requireCells } from './cell-store'
import { writeSteps } from './change-store'
import { groupBy } from './group-by'
import type { Change } from '@portal/contract/return-marking'
import type { ChangeCause } from '@portal/contract/returns'
import type { Scope } from '#/db/scope'
import type { NewAttachment } from './attachment-store'
import type { StoredCell } from './stored-cell'
import type { FilingState, Step } from './change-store'
import type { HeldCell } from './hold-cells'

export interface Edit {
  cell: HeldCell
  next: FilingState
  added?: Array<NewAttachment>
  /** Documents that were on the cell before, to be put back. */
  restored?: Array<string>
  removed?: Array<string>
}

export function stateOf(cell: StoredCell): FilingState {
  const { stored_status, filed_at, amount, pay_by } = cell
  return { status: stored_status, filed_at, amount, pay_by }
}

const changesSomething = (step: Step): boolean =>
  !isDeepStrictEqual(step.before, step.after) ||
  step.attached.length + step.detached.length > 0

/** A mended filing date alone is no news to the client. */
function isNews({ before, after, attached }: Step): boolean {
  const same = isDeepStrictEqual(after, { ...before, filed_at: after.filed_at })
  return after.status === 'filed' && (!same || attached.length > 0)
}

/** A client has at most one notification for a return, and none once its filing is taken back. */
async function tellClients(
  scope: Scope,
  steps: Array<Step & StoredCell>,
): Promise<void> {
  const outdated = steps.filter(
    (step) =>
      step.before.status === 'filed' &&
      (step.after.status !== 'filed' || isNews(step)),
  )
  if (outdated.length > 0) await withdraw(scope, 'return_filed', outdated)
  const alike = groupBy(steps.filter(isNews), (step) =>
    [step.type, step.period, step.months].join(),
  )
  await Promise.all(
    [...alike.values()].map((cells) => {
      const { type, period, months } = cells[0]!
      const detail = { type, period, months: String(months) }
      return notify(scope, 'client', 'return_filed', cells, detail)
    }),
  )
}

/** The one way that cells change: state, files, history and notifications together. */
export async function applyEdits(
  scope: Scope,
  cause: ChangeCause,
  edits: Array<Edit>,
): Promise<Change> {
  const unfiled = edits.filter(
    ({ cell, next }) => cell.status === 'filed' && next.status !== 'filed',
  )
  const lostFiles = await readAttachments(
    scope,
    unfiled.map(({ cell }) => cell.id),
  )
  const steps = edits
    .map(({ cell, next, added = [], restored = [], removed = [] }) => ({
      ...cell,
      return_id: cell.id,
      version: cell.version + 1,
      before: stateOf(cell),
      after: next,
      attached: [...added.map((file) => file.document_id), ...restored],
      detached:
        lostFiles.get(cell.id)?.map((file) => file.document_id) ?? removed,
    }))
    .filter(changesSomething)
  if (steps.length === 0)
    return { change_id: null, items: edits.map(({ cell }) => cell) }

  const change_id = randomUUID()
  await writeSteps(scope, { id: change_id, cause }, steps)
  await insertAttachments(
    scope,
    edits.flatMap((edit) => edit.added ?? []),
  )
  await setReturnPapersHidden(
    scope,
    steps.flatMap((step) => step.detached),
    true,
  )
  await setReturnPapersHidden(
    scope,
    edits.flatMap((edit) => edit.restored ?? []),
    false,
  )
  await tellClients(scope, steps)
  await audit(
    scope,
    cause === 'import' ? 'import' : 'update',
    'return',
    steps,
    { cause },
  )
  return {
    change_id,
    items: await requireCells(
      scope,
      edits.map(({ cell }) => cell.id),
    ),
  }
}
