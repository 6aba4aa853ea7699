import { ApiError } from '@portal/api-client'
import { changedMeanwhile } from '@portal/contract/common-refusals'
import { undoReturnChange } from '@portal/contract/return-marking'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useCellText } from './cell-text'
import type { Cell } from '@portal/contract/returns'

interface Undo {
  undo: (changeId: string, onUndone?: () => void) => Promise<void>
  /** Says what was done, and offers to take it back. */
  announce: (
    message: string,
    changeId: string | null,
    onUndone?: () => void,
  ) => void
}

export function useUndo(): Undo {
  const t = useCellText()
  const write = useWrite(undoReturnChange)
  const undo: Undo['undo'] = (id, onUndone) =>
    write.fire({ params: { id } }, () => {
      toast.show(t('undone'))
      onUndone?.()
    })
  return {
    undo,
    announce: (message, changeId, onUndone) =>
      toast.show(message, {
        undo: changeId ? () => undo(changeId, onUndone) : undefined,
      }),
  }
}

/** The current state of the cells whose copies a write was refused for. */
export function staleCellsOf(error: unknown): Array<Cell> {
  const isStale =
    error instanceof ApiError && error.code === changedMeanwhile.code
  return isStale ? (error.body.current as Array<Cell>) : []
}
