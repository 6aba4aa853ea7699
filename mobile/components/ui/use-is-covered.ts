import { useEffect, useId } from 'react'
import { useStore } from '@/lib/store'
import type { Store } from '@/lib/store'

type Pile = Store<ReadonlyArray<string>>

/** Joins a pile while mounted, and tells whether something has been laid on top. */
export function useIsCovered(pile: Pile): boolean {
  const id = useId()
  const members = useStore(pile)
  useEffect(() => {
    pile.set([...pile.get(), id])
    return () => pile.set(pile.get().filter((other) => other !== id))
  }, [pile, id])
  return members.includes(id) && members.at(-1) !== id
}
