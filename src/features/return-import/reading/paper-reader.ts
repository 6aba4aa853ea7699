import { WorkerFailure, defineWorker } from '#/integrations/workers/workers'
import { setAside } from './read-paper'
import type { Reading } from './read-paper'
import type * as worker from './return-papers.worker'

const run = defineWorker<typeof worker>({
  name: 'return-papers',
  beside: import.meta.url,
  timeoutMs: 30_000,
})

/** Reads off the request thread. A file that hangs or crashes the reader costs only itself. */
export async function readPaperAt(
  path: string,
  name: string,
): Promise<Reading> {
  try {
    return await run('readPaperFile', { path, name })
  } catch (error) {
    if (error instanceof WorkerFailure) return setAside('damaged')
    throw error
  }
}
