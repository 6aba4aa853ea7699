import { changedMeanwhile } from '@portal/contract/common-refusals'
import { cell as cellSchema } from '@portal/contract/returns'
import { lockClients } from '../clients/client-store'
import { requireCells } from './cell-store'
import { takeTurn } from './change-store'
import type { Scope } from '#/db/scope'
import type { StoredCell } from './stored-cell'

export interface CellCopy {
  id: string
  version?: number
}

declare const held: unique symbol

/** Only `holdCells` gives one, so no cell is changed without its locks. */
export type HeldCell = StoredCell & { [held]: true }

/** The cells as they are now, provided that no copy of them is stale. They stay so until the transaction ends. */
export async function holdCells(
  scope: Scope,
  copies: Array<CellCopy>,
): Promise<Array<HeldCell>> {
  await takeTurn(scope)
  const versions = new Map(copies.map((copy) => [copy.id, copy.version]))
  const cells = await requireCells(scope, [...versions.keys()])
  const stale = cells.filter(
    (cell) => (versions.get(cell.id) ?? cell.version) !== cell.version,
  )
  if (stale.length > 0)
    throw changedMeanwhile().with({
      current: stale.map((cell) => cellSchema.parse(cell)),
    })
  await lockClients(
    scope,
    cells.map((cell) => cell.client_id),
  )
  return cells as Array<HeldCell>
}
