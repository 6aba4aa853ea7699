import { sheetTooHeavy } from '@portal/contract/sheet-refusals'
import { WorkerFailure, defineWorker } from '#/integrations/workers/workers'
import type { ImportOptions } from '@portal/contract/client-import'
import type * as worker from './client-list.worker'

const inWorker = defineWorker<typeof worker>({
  name: 'client-list',
  beside: import.meta.url,
  // A preview is read again at each change of its options, and once more to import it.
  idleMs: 60_000,
})

export function readClientList(
  path: string,
  { columns }: ImportOptions,
): Promise<worker.ClientList> {
  return inWorker('readClientList', { path, columns }).catch(
    (error: unknown) => {
      throw error instanceof WorkerFailure ? sheetTooHeavy() : error
    },
  )
}
