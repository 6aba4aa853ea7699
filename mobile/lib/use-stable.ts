import { useCallback, useLayoutEffect, useRef } from 'react'

/** A handler that is always the same function and always the latest, so that it redraws no memoised row. */
export function useStable<TArgs extends Array<unknown>>(
  handler: (...args: TArgs) => void,
): (...args: TArgs) => void {
  const latest = useRef(handler)
  useLayoutEffect(() => {
    latest.current = handler
  })
  return useCallback((...args) => latest.current(...args), [])
}
