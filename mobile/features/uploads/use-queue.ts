import { createContext, use } from 'react'
import { confirm } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { createStore, useStore } from '@/lib/store'
import { useUploadsText } from './uploads-text'
import type { DocumentRequest } from '@portal/contract/requests'
import type { Ledger } from './queue/ledger'
import type { Sender } from './queue/sender'
import type { Target, Upload } from './queue/upload'

export interface Queue {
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

/** What the open upload sheet is for. */
export const sheetTarget = createStore<Target | null>(null)

interface SheetOptions {
  request?: Pick<
    DocumentRequest,
    'id' | 'client_id' | 'client_name' | 'category' | 'period'
  >
  /** Office users name a client, or a request. */
  client?: { id: string; name?: string }
  category?: Target['category']
  period?: string | null
}

export function openUploadSheet({
  request,
  client,
  category,
  period,
}: SheetOptions = {}): void {
  sheetTarget.set({
    request_id: request?.id,
    client_id: request?.client_id ?? client?.id,
    client_name: request?.client_name ?? client?.name,
    category: request?.category ?? category,
    period: request?.period ?? period ?? undefined,
  })
}

/** Gives a check to await before signing out or switching company. It asks only if files are unsent. */
export function useConfirmSignOut(): (
  how?: 'signOut' | 'switch',
) => Promise<boolean> {
  const t = useUploadsText()
  const count = useUploads().filter(({ state }) => state !== 'received').length
  return async (how = 'signOut') =>
    count === 0 ||
    confirm({
      title: t('leaving.title', { count }),
      message: t(`leaving.${how}`),
      confirmLabel: t(`leaving.${how}Anyway`),
      cancelLabel: t('leaving.stay'),
    })
}

/** Removes unsent files, after asking. */
export function useDiscard(): (
  uploads: ReadonlyArray<Upload>,
) => Promise<void> {
  const t = useUploadsText()
  const common = useCommonText()
  const { ledger } = useQueue()
  return async (uploads) => {
    const sure = await confirm({
      title: t('discard.title', { count: uploads.length }),
      message: t('discard.message'),
      confirmLabel: common('remove'),
      destructive: true,
    })
    if (sure) await Promise.all(uploads.map(ledger.remove))
  }
}
