let last: Promise<void> = Promise.resolve()

/**
 * Waits for a task of its own, after those who asked earlier. A list's rows ask for their
 * pictures together while it is drawn, and starting each call then would hold up its scrolling.
 */
export function ownTask(signal?: AbortSignal): Promise<void> {
  last = last.then(() =>
    // A row that has scrolled away holds up no other.
    signal?.aborted ? undefined : new Promise((resolve) => setTimeout(resolve)),
  )
  return last
}
