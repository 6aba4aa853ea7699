import { useCallback, useState } from 'react'
import type { Cell } from '@portal/contract/returns'

export interface CellSelection {
  /** Each as it was when it was selected, so that a later change by someone else is noticed. */
  cells: ReadonlyMap<string, Cell>
  set: (cells: Array<Cell>, selected: boolean) => void
  clear: () => void
}

const NONE: ReadonlyMap<string, Cell> = new Map()

/** A selection lasts as long as its `view`: nothing hidden by another filter is ever marked. */
export function useCellSelection(view: object): CellSelection {
  const key = JSON.stringify(view)
  const [state, setState] = useState({ key, cells: NONE })
  if (state.key !== key) setState({ key, cells: NONE })

  const set = useCallback<CellSelection['set']>(
    (cells, selected) =>
      setState((current) => {
        if (current.key !== key) return current
        const next = new Map(current.cells)
        for (const cell of cells) {
          if (selected) next.set(cell.id, cell)
          else next.delete(cell.id)
        }
        return { key, cells: next }
      }),
    [key],
  )
  return {
    cells: state.cells,
    set,
    clear: () => setState({ key, cells: NONE }),
  }
}
