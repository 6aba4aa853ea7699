import { categories } from '@portal/contract/enums'
import { collectionStates, missingStates } from '@portal/domain/collection'
import * as store from './board-store'
import type {
  BoardCell,
  BoardQuery,
  BoardRow,
  BoardScope,
  BoardTotals,
} from '@portal/contract/board'
import type { Category } from '@portal/contract/enums'
import type { Page } from '@portal/contract/paging'
import type { CollectionState } from '@portal/domain/collection'
import type { Scope } from '#/db/scope'
import type { Standing } from './board-store'

function byCell<T extends { client_id: string; category: string }>(
  rows: Array<T>,
): (clientId: string, category: string) => T | undefined {
  const cells = new Map(rows.map((row) => [row.client_id + row.category, row]))
  return (clientId, category) => cells.get(clientId + category)
}

/** A client's state: the least advanced among the categories that are looked at. */
function leastOf(
  { category }: BoardScope,
  stateIn: (category: Category) => CollectionState | undefined,
): CollectionState {
  const states = (category ? [category] : categories).map(stateIn)
  return collectionStates.find((state) => states.includes(state)) ?? 'not_asked'
}

export async function readBoard(
  scope: Scope,
  query: BoardQuery,
): Promise<Page<BoardRow>> {
  const page = await store.pageClients(scope, query)
  const ids = page.items.map((row) => row.client_id)
  const [asked, sent] = await Promise.all([
    store.askedCells(scope, query.period, ids).then(byCell),
    store.fileCounts(scope, query.period, ids).then(byCell),
  ])
  const cellsOf = (clientId: string): Array<BoardCell> =>
    categories.map((category) => ({
      category,
      state: asked(clientId, category)?.state ?? 'not_asked',
      request_id: asked(clientId, category)?.request_id ?? null,
      file_count: sent(clientId, category)?.file_count ?? 0,
    }))
  const items = page.items.map((row) => ({
    ...row,
    state: leastOf(query, (name) => asked(row.client_id, name)?.state),
    cells: cellsOf(row.client_id),
  }))
  return { ...page, items }
}

export async function readTotals(
  scope: Scope,
  query: BoardScope,
): Promise<BoardTotals> {
  const standings = await store.countStandings(scope, query)
  const count = (holds: (standing: Standing) => boolean): number =>
    standings.filter(holds).reduce((sum, { clients }) => sum + clients, 0)

  const clients = collectionStates.map((state) => [
    state,
    count((each) => leastOf(query, (name) => each[name]) === state),
  ])
  return {
    clients: Object.fromEntries(clients),
    categories: categories
      .map((category) => {
        const asked = count((each) => each[category] !== 'not_asked')
        const missing = count((each) =>
          missingStates.some((state) => state === each[category]),
        )
        return { category, asked, complete: asked - missing }
      })
      .filter(({ asked }) => asked > 0),
  }
}
