import { router } from 'expo-router'
import { startTransition, useRef, useState } from 'react'
import { setReturn } from '@portal/contract/return-marking'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { today } from '@/lib/i18n'
import { useStable } from '@/lib/use-stable'
import { useCellText } from '../cell/cell-text'
import { useUndo } from '../cell/use-undo'
import { positionAfter } from './grid-keys'
import { useTableText } from './table-text'
import type { Cell } from '@portal/contract/returns'
import type { OpenedCell } from '../cell/cell-sheet'
import type { CellSelection } from '../cell/use-cell-selection'
import type { Position } from './grid-keys'
import type { GridActions, Spot } from './grid-row'

interface GridOptions {
  last: Position
  /** Where the cursor waits until it is first moved. */
  firstColumn: number
  selection: CellSelection
  onOpen: (cell: OpenedCell) => void
}

/** What taps and keys do in the grid, and the cursor: the one cell that Tab stops at. */
export function useGridActions({
  last,
  firstColumn,
  selection,
  onOpen,
}: GridOptions): { actions: GridActions; cursor: Position } {
  const t = useTableText()
  const cellText = useCellText()
  const write = useWrite(setReturn)
  const { announce } = useUndo()
  const [moved, setMoved] = useState<Position>()
  const movesFocus = useRef(false)
  const cursor = {
    row: Math.min(moved?.row ?? 0, last.row),
    column: Math.min(moved?.column ?? firstColumn, last.column),
  }

  function select({ cell }: Spot): void {
    if (cell) selection.set([cell], !selection.cells.has(cell.id))
  }

  function press(spot: Spot): void {
    const { cell, client } = spot
    startTransition(() => setMoved(spot))
    if (!cell) {
      const onPress = (): void =>
        router.push(`/office/clients/${client.client_id}/edit`)
      toast.show(t('untrackedHint'), {
        action: { label: t('changeStart'), onPress },
      })
    } else if (selection.cells.size > 0) select(spot)
    else onOpen({ ...cell, client_name: client.client_name })
  }

  function fileToday({ id, version }: Cell): void {
    const body = { status: 'filed', filed_at: today(), version } as const
    void write.fire({ params: { id }, body }, ({ change_id }) =>
      announce(cellText('marked.filed', { count: 1 }), change_id),
    )
  }

  function key(spot: Spot, event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return
    const next = positionAfter(event.key, spot, last)
    if (next) {
      movesFocus.current = next.row !== spot.row || next.column !== spot.column
      setMoved(next)
    } else if (event.key === ' ') select(spot)
    else if (event.key === 'Escape') selection.clear()
    else if (event.key.toLowerCase() === 'f' && spot.cell?.status === 'pending')
      fileToday(spot.cell)
    else return
    event.preventDefault()
    event.stopPropagation()
  }

  const [actions] = useState<GridActions>({
    press: useStable(press),
    select: useStable(select),
    key: useStable(key),
    movesFocus,
  })
  return { actions, cursor }
}
