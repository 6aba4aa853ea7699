/** Resolves at SIGTERM or Ctrl-C. npm passes a terminal's signal on, so repeats are ignored. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
  })
}
