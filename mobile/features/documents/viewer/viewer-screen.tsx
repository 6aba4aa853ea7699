import { router, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { getDocument } from '@portal/contract/documents'
import { QueryState } from '@/components/data'
import { StackScreen, goBack } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { useRead } from '@/lib/api'
import { neighboursOf, readFilter } from '../document-links'
import { useDocuments } from '../documents-queries'
import { OpenDocument } from './open-document'
import { useArrowKeys } from './use-arrow-keys'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'
import type { DocumentFilter } from '@portal/contract/documents'

interface DocumentViewerProps {
  id: string
  /** Of the list to step through, if the document was opened from one. */
  filter: DocumentFilter | undefined
  onOpen: (id: string) => void
  onClose: () => void
}

export function DocumentViewer({
  id,
  filter,
  onOpen,
  onClose,
}: DocumentViewerProps): ReactNode {
  const t = useViewerText()
  const list = useDocuments(filter ?? {}, { enabled: Boolean(filter) })
  const items = filter ? list.items : []
  const read = useRead(getDocument, { params: { id } })
  // The list's copy shows at once, while the document itself is fetched.
  const document =
    read.data ?? (read.error ? undefined : items.find((item) => item.id === id))
  const { previous, next } = document ? neighboursOf(items, document) : {}

  const atListsEnd = Boolean(filter && document) && !next && !list.error
  const needsMore = atListsEnd && !list.isFetching
  useEffect(() => {
    if (needsMore) void list.loadMore()
  })

  const back = (): void => previous && onOpen(previous.id)
  const forward = (): void => next && onOpen(next.id)
  useArrowKeys(back, forward)

  if (!document) {
    return (
      <StackScreen title={t('title')}>
        <QueryState query={read} />
      </StackScreen>
    )
  }
  const following = next ?? previous
  return (
    <OpenDocument
      key={id}
      document={document}
      onDone={() => (following ? onOpen(following.id) : onClose())}
      previous={
        following && (
          <IconButton
            icon="chevron-back"
            label={t('previous')}
            disabled={!previous}
            onPress={back}
          />
        )
      }
      next={
        following && (
          <IconButton
            icon="chevron-forward"
            label={t('next')}
            disabled={!next}
            onPress={forward}
          />
        )
      }
    />
  )
}

export function ViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; listed?: string }>()
  return (
    <DocumentViewer
      id={params.id}
      filter={params.listed ? readFilter(params) : undefined}
      onOpen={(id) => router.setParams({ id })}
      onClose={goBack}
    />
  )
}
