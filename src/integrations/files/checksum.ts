import { Tinypool } from 'tinypool'
import { workerFile } from '../workers/worker-file'

const IDLE_MS = 15_000

// Hashing would be a third of the request thread's work on a large upload.
const thread = new Tinypool({
  ...workerFile('checksum', import.meta.url),
  minThreads: 0,
  maxThreads: 1,
  // The thread then goes on to the next file without waiting for the request thread.
  concurrentTasksPerWorker: 64,
  idleTimeout: IDLE_MS,
}).on('error', () => undefined)

/** Hashes what has been written so far, so that little is left for `finishHash`, which reports any fault. */
export function hashAhead(path: string): void {
  thread.run({ path, isWhole: false }).catch(() => undefined)
}

export function finishHash(path: string): Promise<string> {
  return thread.run({ path, isWhole: true })
}
