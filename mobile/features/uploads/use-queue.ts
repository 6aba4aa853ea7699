import { createContext, use } from 'react'
import { useStore } from '@/lib/store'
import type { Ledger } from './queue/ledger'
import type { Sender } from './queue/sender'
import type { Upload } from './queue/upload'

interface Queue {
  ledger: Ledger
  sender: Sender
}

export const QueueContext = createContext<Queue | null>(null)

export function useQueue(): Queue {
  const queue = use(QueueContext)
  if (!queue) throw new Error('This screen needs the uploads provider.')
  return queue
}

export function useUploads(): ReadonlyArray<Upload> {
  return useStore(useQueue().ledger.uploads)
}

/** How many files may still arrive for a request. One that was refused will not. */
export function useComingCount(requestId: string): number {
  return useUploads().filter(
    ({ state, target }) =>
      target.request_id === requestId && ['draft', 'waiting'].includes(state),
  ).length
}
