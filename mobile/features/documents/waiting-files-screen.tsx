import { router, useLocalSearchParams } from 'expo-router'
import { View, useWindowDimensions } from 'react-native'
import { getArchiveSize } from '@portal/contract/document-archive'
import { listRequests } from '@portal/contract/requests'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import {
  FormFooter,
  StackScreen,
  goBackOr,
  useIsWide,
} from '@/components/layout'
import {
  Badge,
  Button,
  IconButton,
  Notice,
  Text,
  Touchable,
} from '@/components/ui'
import { useClient } from '@/features/clients/use-client'
import { useRead } from '@/lib/api'
import { searchHref, viewerHref } from './document-links'
import { useDocumentWords } from './document-words'
import { useAccept, useDocuments } from './documents-queries'
import { useDocumentsText } from './documents-text'
import { Thumbnail } from './thumbnail'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'

const TILE_WIDTH = 170
/** What the rail leaves of a desk's width, with the inbox and without it. */
const DESK_SHARE = { besideInbox: 0.48, alone: 0.8 }

function DocumentTile({
  document,
  onPress,
}: {
  document: ClientDocument
  onPress: () => void
}): ReactNode {
  const words = useDocumentWords()
  return (
    <Touchable
      onPress={onPress}
      className="overflow-hidden rounded-control border border-line bg-paper web:hover:border-brand"
    >
      <Thumbnail
        document={document}
        className="h-44 w-full rounded-none border-0 border-b"
      />
      <View className="gap-0.5 p-2">
        <Text variant="label" numberOfLines={1}>
          {document.file_name}
        </Text>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {words.filing(document)}
        </Text>
      </View>
      {/* Over the picture, but read out after the name. */}
      <View className="absolute inset-x-0 top-0 h-44 flex-row flex-wrap content-end gap-1 p-2">
        {words.marks(document).map((mark) => (
          <Badge key={mark.label} className="border" {...mark} />
        ))}
      </View>
    </Touchable>
  )
}

/** One client's files that wait for review. */
export function WaitingFiles({
  clientId,
  onDone,
  onBack,
  deskShare = DESK_SHARE.besideInbox,
}: {
  clientId: string
  deskShare?: number
  onDone: () => void
  onBack?: () => void
}): ReactNode {
  const t = useDocumentsText()
  const filter = { client_id: clientId, review: 'pending' } as const
  const client = useClient(clientId)
  const files = useDocuments(filter)
  const total = useRead(
    getArchiveSize,
    { query: filter },
    { enabled: files.hasMore },
  )
  const unfinished = useRead(listRequests, {
    query: { client_id: clientId, state: 'some_sent' },
  })
  const accept = useAccept()
  const width = useWindowDimensions().width * (useIsWide() ? deskShare : 1)

  const [newest] = files.items
  const count = (files.hasMore && total.data?.all.files) || files.items.length
  const moreMayCome = unfinished.data?.items.some(
    ({ id }) =>
      files.hasMore || files.items.some((file) => file.request_id === id),
  )
  // What arrives while this screen is open has not been looked at.
  const acceptAll = (close: boolean): Promise<void> =>
    accept({ client_id: clientId, until: newest?.uploaded_at, close }, onDone)
  const showAll = {
    label: t('inbox.all'),
    onPress: () => router.push(searchHref('/office', { client_id: clientId })),
  }
  return (
    <StackScreen
      title={newest?.client_name ?? client.data?.name ?? t('title')}
      subtitle={newest && t('files', { count })}
      scroll={false}
      width="full"
      onBack={onBack}
      actions={<IconButton icon="folder-open-outline" {...showAll} />}
      footer={
        newest && (
          <FormFooter
            primary={{
              icon: 'checkmark-done',
              label: t('inbox.acceptAll', { count }),
              onPress: () => acceptAll(false),
            }}
          />
        )
      }
    >
      <PagedList
        query={files}
        header={
          moreMayCome && (
            <Notice message={t('inbox.moreMayCome')}>
              <Button
                variant="secondary"
                size="small"
                label={t('inbox.acceptAndClose')}
                onPress={() => acceptAll(true)}
              />
            </Notice>
          )
        }
        numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
        renderItem={(document) => (
          <DocumentTile
            document={document}
            onPress={() =>
              router.push(viewerHref('/office', document.id, filter))
            }
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            message={t('inbox.done')}
            action={showAll}
          />
        }
      />
    </StackScreen>
  )
}

export function WaitingFilesScreen(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>()
  const leave = (): void => goBackOr('/office/documents')
  return (
    <WaitingFiles
      clientId={clientId}
      onDone={leave}
      onBack={leave}
      deskShare={DESK_SHARE.alone}
    />
  )
}
