import { useEffect, useId, useSyncExternalStore } from 'react'
import type { Store } from '@/lib/store'

type Pile = Store<ReadonlyArray<string>>

/** Joins a pile while mounted, and tells whether something has been laid on top. */
export function useIsCovered(pile: Pile): boolean {
  const id = useId()
  useEffect(() => {
    pile.set([...pile.get(), id])
    return () => pile.set(pile.get().filter((other) => other !== id))
  }, [pile, id])
  return useSyncExternalStore(pile.subscribe, () =>
    pile.get().slice(0, -1).includes(id),
  )
}
