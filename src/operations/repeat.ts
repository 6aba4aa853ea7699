import type { Logger } from 'pino'

/** Runs a chore after each pause, never two at once. Returns the stop. */
export function repeatEvery(
  pauseMs: number,
  chore: () => unknown,
  log: Logger,
): () => void {
  let stopped = false
  const timer = setTimeout(async () => {
    try {
      await chore()
    } catch (err) {
      if (!stopped) log.error({ err }, 'A chore failed, and will be retried.')
    }
    if (!stopped) timer.refresh()
  }, pauseMs).unref()
  return () => {
    stopped = true
    clearTimeout(timer)
  }
}
