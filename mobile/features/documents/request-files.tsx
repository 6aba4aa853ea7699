import { View } from 'react-native'
import { listDocuments } from '@portal/contract/documents'
import { EmptyState, QueryState, ShowMore } from '@/components/data'
import { usePagedRead } from '@/lib/api'
import { DocumentRow } from './document-row'
import { useDocumentsText } from './documents-text'
import type { ReactNode } from 'react'

/** The files sent for one request. Each opens the viewer, where a client can withdraw it. */
export function RequestFiles({ requestId }: { requestId: string }): ReactNode {
  const t = useDocumentsText()
  const filter = { request_id: requestId }
  const files = usePagedRead(
    listDocuments,
    { query: { ...filter, limit: 10 } },
    { keepPrevious: false },
  )
  return (
    <QueryState query={files}>
      {(items) => (
        <View className="gap-2">
          {items.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              filter={filter}
            />
          ))}
          {items.length === 0 && <EmptyState message={t('noneForRequest')} />}
          <ShowMore query={files} />
        </View>
      )}
    </QueryState>
  )
}
