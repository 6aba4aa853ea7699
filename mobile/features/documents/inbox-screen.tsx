import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { listInbox } from '@portal/contract/document-review'
import { EmptyState, Row, Section, ShortcutGrid } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import {
  ListDetail,
  TabScreen,
  useIsWide,
  useSelection,
} from '@/components/layout'
import { Badge, Button, IconButton } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { dotted, lastMonth, useFormat } from '@/lib/i18n'
import { ArchiveSheet } from './archive-sheet'
import { useDocumentsText } from './documents-text'
import { Thumbnail } from './thumbnail'
import { WaitingFiles } from './waiting-files-screen'
import type { ReactNode } from 'react'
import type { InboxEntry } from '@portal/contract/document-review'
import type { Shortcut } from '@/components/data'

const POLL_MS = 30_000

const go = (href: string) => (): void => router.push(href)

function Shortcuts({ onExport }: { onExport: () => void }): ReactNode {
  const t = useDocumentsText()
  const own: Array<Shortcut> = [
    { icon: 'download-outline', label: t('archive.action'), onPress: onExport },
    {
      icon: 'trash-outline',
      label: t('trash.title'),
      onPress: go('/office/documents/trash'),
    },
  ]
  // At a desk the board and the requests are in the rail.
  return useIsWide() ? (
    <View className="flex-row gap-2">
      {own.map((shortcut) => (
        <Button
          key={shortcut.label}
          variant="secondary"
          size="small"
          {...shortcut}
        />
      ))}
    </View>
  ) : (
    <ShortcutGrid
      items={[
        {
          icon: 'clipboard-outline',
          label: t('inbox.board'),
          onPress: go('/office/board'),
        },
        {
          icon: 'paper-plane-outline',
          label: t('inbox.requests'),
          onPress: go('/office/requests'),
        },
        ...own,
      ]}
    />
  )
}

function SenderRow({
  entry,
  ...row
}: {
  entry: InboxEntry
  selected: boolean
  onPress: () => void
}): ReactNode {
  const t = useDocumentsText()
  const format = useFormat()
  return (
    <Row
      title={entry.client_name}
      subtitle={dotted(
        t('files', { count: entry.waiting }),
        format.relativeInstant(entry.last_uploaded_at),
      )}
      value={
        entry.unseen > 0 && (
          <Badge
            tone="brand"
            label={t('inbox.unseen', { count: entry.unseen })}
          />
        )
      }
      badges={entry.latest.map((document) => (
        <Thumbnail key={document.id} document={document} />
      ))}
      {...row}
    />
  )
}

export function InboxScreen(): ReactNode {
  const t = useDocumentsText()
  const inbox = usePagedRead(listInbox, {}, { refetchInterval: POLL_MS })
  const { selectedId, open, close } = useSelection(
    (id) => `/office/documents/inbox/${id}`,
  )
  const [exporting, setExporting] = useState(false)

  return (
    <ListDetail
      placeholder={t('inbox.choose')}
      detail={
        selectedId && (
          <WaitingFiles key={selectedId} clientId={selectedId} onDone={close} />
        )
      }
    >
      <TabScreen
        title={t('title')}
        scroll={false}
        actions={
          <IconButton
            icon="search-outline"
            label={t('search.title')}
            onPress={go('/office/documents/search')}
          />
        }
      >
        <PagedList
          query={inbox}
          keyOf={(entry) => entry.client_id}
          extraData={selectedId}
          header={
            <View className="gap-5">
              <Shortcuts onExport={() => setExporting(true)} />
              <Section icon="file-tray-outline" title={t('inbox.heading')} />
            </View>
          }
          renderItem={(entry) => (
            <SenderRow
              entry={entry}
              selected={entry.client_id === selectedId}
              onPress={() => open(entry.client_id)}
            />
          )}
          empty={
            <EmptyState
              icon="checkmark-done-outline"
              message={t('inbox.empty')}
              action={{
                label: t('inbox.ask'),
                onPress: go('/office/requests/new'),
              }}
            />
          }
        />
        {exporting && (
          <ArchiveSheet
            filter={{
              period: lastMonth(),
              of_returns: false,
            }}
            onClose={() => setExporting(false)}
          />
        )}
      </TabScreen>
    </ListDetail>
  )
}
