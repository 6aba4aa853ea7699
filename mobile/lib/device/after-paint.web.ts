/** A hidden page has no frames, and a tap may have just opened another one. */
const LONGEST_WAIT_MS = 200

export function afterPaint(work: () => void): void {
  const timer = setTimeout(run, LONGEST_WAIT_MS)
  // A frame's callback comes before its paint, and the task that it starts comes after.
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer)
    setTimeout(run)
  })
  function run(): void {
    cancelAnimationFrame(frame)
    work()
  }
}
