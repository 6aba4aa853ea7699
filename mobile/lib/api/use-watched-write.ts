import { useState } from 'react'
import { useWrite } from './use-write'
import type { Route } from '@portal/contract/route'
import type { Write } from './use-write'

/** A write that says when it is under way, at the price of drawing its caller twice more. */
export function useWatchedWrite<T extends Route>(
  route: T,
  options?: { refresh: boolean },
): Write<T> & { isPending: boolean } {
  const { run, fire } = useWrite(route, options)
  const [pending, setPending] = useState(0)

  function watch<TResult>(work: Promise<TResult>): Promise<TResult> {
    setPending((count) => count + 1)
    return work.finally(() => setPending((count) => count - 1))
  }

  return {
    run: (...args) => watch(run(...args)),
    fire: (...args) => watch(fire(...args)),
    isPending: pending > 0,
  }
}
