/** Runs work once what a tap has changed is on screen. A phone paints on a thread of its own, so there it runs at once. */
export function afterPaint(work: () => void): void {
  work()
}
