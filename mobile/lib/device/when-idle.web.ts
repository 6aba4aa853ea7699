const LONGEST_WAIT_MS = 200

export function whenIdle(): Promise<void> {
  return new Promise((resolve) => {
    // Safari has none.
    if (typeof requestIdleCallback === 'undefined') resolve()
    else requestIdleCallback(() => resolve(), { timeout: LONGEST_WAIT_MS })
  })
}
