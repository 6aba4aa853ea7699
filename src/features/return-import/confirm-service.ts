import { changedMeanwhile, forbidden } from '@portal/contract/common-refusals'
import { takeTurn } from '../returns/change-store'
import { holdCells } from '../returns/hold-cells'
import { deleteDropped } from './dropped-store'
import { filePapers } from './file-papers'
import { readReview } from './review-service'
import type { confirmReturnReview } from '@portal/contract/return-import'
import type { RouteReply } from '@portal/contract/route'
import type { UserScope } from '#/db/scope'
import type { Services } from '#/integrations/services'

/** Each file goes only where the caller saw it going. Anything else refuses the whole confirmation. */
export async function confirmReview(
  scope: UserScope,
  services: Services,
  seen: Array<{ id: string; return_id: string }>,
): Promise<RouteReply<typeof confirmReturnReview>> {
  // The review reads the cells too, so the turn comes before it.
  await takeTurn(scope)
  const targets = new Map(seen.map(({ id, return_id }) => [id, return_id]))
  const review = await readReview(scope, (file) => targets.has(file.id))
  if (review.length < targets.size) throw forbidden()
  const held = await holdCells(
    scope,
    [...targets.values()].map((id) => ({ id })),
  )
  const cells = new Map(held.map((cell) => [cell.id, cell]))
  const moved = review.some(
    ({ item }) =>
      item.state === 'doubtful' || item.return_id !== targets.get(item.id),
  )
  if (moved) throw changedMeanwhile()
  // The rows go first, so that a discard in between cannot take the bytes from under a document.
  const taken = await deleteDropped(scope, [...targets.keys()])
  if (taken.length < targets.size) throw changedMeanwhile()

  const sure = review.filter(({ item }) => item.state === 'sure')
  const { change_id, items } = await filePapers(
    scope,
    services,
    'import',
    sure.map(({ file, item }) => ({
      file,
      cell: cells.get(item.return_id!)!,
      kind: item.kind!,
      filed_at: item.filed_at!,
    })),
  )
  return {
    change_id,
    files: sure.length,
    returns: items.length,
    clients: new Set(items.map((cell) => cell.client_id)).size,
  }
}
