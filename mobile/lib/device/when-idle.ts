/** Waits briefly for what is being drawn. A phone draws a list's rows at once, so there it does not wait. */
export function whenIdle(): Promise<void> {
  return Promise.resolve()
}
