import { Tinypool } from 'tinypool'
import { workerFile } from '../workers/worker-file'

const IDLE_MS = 15_000

// Hashing would be a third of the request thread's work on a large upload.
const thread = new Tinypool({
  ...workerFile('checksum', import.meta.url),
  minThreads: 0,
  maxThreads: 1,
  // A running thread then takes each call at once, and does not wait for the request thread between them.
  concurrentTasksPerWorker: 64,
  idleTimeout: IDLE_MS,
})

let lastFault: unknown
// Calls that wait for a thread which could not start would never end.
thread.on('error', (fault) => {
  lastFault = fault
  thread.cancelPendingTasks()
})

/** Hashes what has been written so far, so that little is left for `finishHash`, which reports any fault. */
export function hashAhead(path: string): void {
  thread.run({ path, isWhole: false }).catch(() => undefined)
}

export function finishHash(path: string): Promise<string> {
  return thread.run({ path, isWhole: true }).catch((error: Error) => {
    throw error.name === 'CancelError' ? lastFault : error
  })
}
