import { subDays } from 'date-fns/subDays'
import { forbidden } from '@portal/contract/common-refusals'
import { notAPdf } from '@portal/contract/return-import'
import { notTracked } from '@portal/contract/return-marking'
import { found } from '#/db/queries'
import { audit } from '../audit/audit-log'
import { lockClients } from '../clients/client-store'
import { trackClientsFrom } from '../clients/client-write-store'
import { readAttachments } from '../returns/attachment-store'
import { cellIdOf } from '../returns/cell-id'
import { findCells, requireCells } from '../returns/cell-store'
import { groupBy } from '../returns/group-by'
import { checkFilingDate } from '../returns/marking-service'
import {
  deleteDropped,
  deleteDroppedBefore,
  findClients,
  findEarlierChoices,
  readDropped,
  readDroppedFile,
  saveChoice,
} from './dropped-store'
import { checkAttachable } from './file-papers'
import { judge, numbersOf, propose } from './matching'
import type { ReviewItem } from '@portal/contract/return-import'
import type { Period } from '@portal/domain/days'
import type { InScope, UserScope } from '#/db/scope'
import type { FileStore } from '#/integrations/files/file-store'
import type { Job } from '#/integrations/jobs/job'
import type { Choice, DroppedFile } from './dropped-store'
import type { Register } from './matching'

interface Reviewed {
  file: DroppedFile
  item: ReviewItem
}

async function registerFor(
  scope: UserScope,
  files: Array<DroppedFile>,
): Promise<Register> {
  const chosen = files.flatMap((file) => file.choice?.client_id ?? [])
  const clients = await findClients(scope, files.flatMap(numbersOf), chosen)
  return new Map(
    clients.flatMap((client) =>
      [client.id, client.tax_no, client.national_id].flatMap((key) =>
        key ? [[key, client] as const] : [],
      ),
    ),
  )
}

/** A file that was matched by hand keeps that match when its folder is dropped again. */
async function readWithChoices(scope: UserScope): Promise<Array<DroppedFile>> {
  const files = await readDropped(scope)
  const earlier = await findEarlierChoices(
    scope,
    files.map((file) => file.sha256),
  )
  return files.map((file) => ({
    ...file,
    choice: file.choice ?? earlier.get(file.sha256) ?? null,
  }))
}

/** Matched afresh each time, so that a client added or lost meanwhile counts at once. */
export async function readReview(
  scope: UserScope,
  wanted: (file: DroppedFile) => boolean = () => true,
): Promise<Array<Reviewed>> {
  const files = await readWithChoices(scope)
  const register = await registerFor(scope, files)
  const all = files.map((file) => ({ file, item: propose(file, register) }))
  const proposals = groupBy(
    all.map(({ item }) => item),
    (item) => item.return_id,
  )
  const review = all.filter(({ file }) => wanted(file))
  const cellIds = review.flatMap(({ item }) => item.return_id ?? [])
  const [cells, attachments] = await Promise.all([
    findCells(scope, cellIds),
    readAttachments(scope, cellIds),
  ])
  return review.map(({ file, item }) => {
    const cell = cells.get(item.return_id ?? '')
    if (!cell) return { file, item }
    const surroundings = {
      cell,
      attached: attachments.get(cell.id) ?? [],
      proposed: proposals.get(cell.id) ?? [],
      today: scope.today,
    }
    return { file, item: judge(file, item, surroundings) }
  })
}

export async function listReview(
  scope: UserScope,
): Promise<{ items: Array<ReviewItem> }> {
  return { items: (await readReview(scope)).map(({ item }) => item) }
}

export async function fixMatch(
  scope: UserScope,
  id: string,
  choice: Choice,
): Promise<ReviewItem> {
  const file = await readDroppedFile(scope, id)
  const cell = found(await requireCells(scope, [cellIdOf(choice)]))
  if (cell.client_id !== choice.client_id) throw forbidden()
  checkAttachable(file)
  if (!cell.tracked) throw notTracked().at('period')
  checkFilingDate(scope, choice.filed_at)
  await saveChoice(scope, id, choice)
  return found(await readReview(scope, (each) => each.id === id)).item
}

/** An office's first folder is of the month before it registered its clients. */
export async function trackPeriod(
  scope: UserScope,
  period: Period,
): Promise<number> {
  const clientIds = (await readReview(scope))
    .map(({ item }) => item)
    .filter((item) => item.reason === 'not_tracked' && item.period === period)
    .flatMap(({ clients }) => clients.map(({ id }) => id))
  await lockClients(scope, clientIds)
  const moved = await trackClientsFrom(scope, clientIds, period)
  await audit(
    scope,
    'update',
    'client',
    moved.map(({ id }) => ({ id, client_id: id })),
    { fields: ['track_from'] },
  )
  return moved.length
}

export async function openDroppedFile(
  scope: UserScope,
  id: string,
): Promise<DroppedFile & { file_key: string }> {
  const file = await readDroppedFile(scope, id)
  if (!file.file_key) throw notAPdf(file.file_name)
  await audit(scope, 'download', 'return', {}, { file_name: file.file_name })
  return { ...file, file_key: file.file_key }
}

async function removeBytes(
  store: FileStore,
  rows: Array<{ file_key: string | null }>,
): Promise<void> {
  for (const { file_key } of rows) if (file_key) await store.remove(file_key)
}

export async function discardFiles(
  inScope: InScope,
  store: FileStore,
  ids: Array<string>,
): Promise<void> {
  const removed = await inScope(async (scope) => {
    const rows = await deleteDropped(scope, ids)
    if (rows.length < new Set(ids).size) throw forbidden()
    return rows
  })
  await removeBytes(store, removed)
}

export const clearUnconfirmedFiles: Job = {
  name: 'clear-unconfirmed-returns',
  cron: '35 * * * *',
  async run({ inScope, services }) {
    const removed = await inScope((scope) =>
      deleteDroppedBefore(scope, subDays(scope.now, 1)),
    )
    await removeBytes(services.files, removed)
  },
}
