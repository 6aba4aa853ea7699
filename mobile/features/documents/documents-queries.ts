import { useQuery } from '@tanstack/react-query'
import {
  acceptDocuments,
  unacceptDocuments,
} from '@portal/contract/document-review'
import {
  getDocumentThumbnail,
  listDocuments,
  restoreDocument,
} from '@portal/contract/documents'
import { usePagedRead, useWrite } from '@/lib/api'
import { ownTask } from '@/lib/api/own-task'
import { dataUri } from '@/lib/data-uri'
import { toast } from '@/lib/feedback'
import { useAccount } from '@/lib/session'
import { useDocumentsText } from './documents-text'
import type { Acceptance } from '@portal/contract/document-review'
import type { ClientDocument, DocumentFilter } from '@portal/contract/documents'
import type { PagedRead, ReadOptions } from '@/lib/api'

/** A list and the viewer opened from it share one cached copy. */
export function useDocuments(
  filter: DocumentFilter,
  options?: ReadOptions,
): PagedRead<ClientDocument> {
  return usePagedRead(listDocuments, { query: filter }, options)
}

/** Kept in memory only: no paper is written to the device's cache. */
export function useThumbnailUri({
  id,
  preview,
}: Pick<ClientDocument, 'id' | 'preview'>): string | undefined {
  const { api, thumbnails } = useAccount()
  return useQuery(
    {
      queryKey: [id],
      async queryFn({ signal }) {
        await ownTask(signal)
        const input = { params: { id } }
        const bytes = await api.call(getDocumentThumbnail, input, { signal })
        return dataUri(bytes, 'image/jpeg')
      },
      enabled: preview === 'ready' || preview === 'pending',
      staleTime: Infinity,
    },
    thumbnails,
  ).data
}

/** Accepts, and offers to take it back. */
export function useAccept(): (
  body: Acceptance,
  onDone?: () => void,
) => Promise<void> {
  const t = useDocumentsText()
  const accept = useWrite(acceptDocuments)
  const unaccept = useWrite(unacceptDocuments)
  return (body, onDone) =>
    accept.fire({ body }, ({ ids }) => {
      toast.show(t('inbox.accepted', { count: ids.length }), {
        undo: () => unaccept.fire({ body: { ids } }),
      })
      onDone?.()
    })
}

export function useRestore(): (id: string) => Promise<void> {
  const t = useDocumentsText()
  const restore = useWrite(restoreDocument)
  return (id) =>
    restore.fire({ params: { id } }, () => toast.show(t('trash.restored')))
}
