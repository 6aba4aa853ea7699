import { useLocalSearchParams } from 'expo-router'
import { useCallback, useMemo, useState } from 'react'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { ListDetail, StackScreen, useSelection } from '@/components/layout'
import { IconButton, SearchField } from '@/components/ui'
import { useHome } from '@/lib/session'
import { useDebounced } from '@/lib/use-debounced'
import { ArchiveSheet } from './archive-sheet'
import { readFilter, viewerHref } from './document-links'
import { DocumentRow } from './document-row'
import { useDocuments } from './documents-queries'
import { useDocumentsText } from './documents-text'
import { SearchFilters } from './search-filters'
import { DocumentViewer } from './viewer/viewer-screen'
import type { ReactNode } from 'react'
import type { ClientDocument, DocumentFilter } from '@portal/contract/documents'
import type { PagedListProps } from '@/components/data/paged-list'

/** Reads for itself, so that a new page redraws neither the screen nor the filters. */
function Found({
  filter,
  ...list
}: Omit<PagedListProps<ClientDocument>, 'query'> & {
  filter: DocumentFilter
}): ReactNode {
  return <PagedList query={useDocuments(filter)} {...list} />
}

export function SearchScreen(): ReactNode {
  const t = useDocumentsText()
  const home = useHome()
  const params = useLocalSearchParams()
  const [chosen, setChosen] = useState(() => readFilter(params))
  const [exporting, setExporting] = useState(false)
  const q = useDebounced(chosen.q)
  const filter = useMemo(() => readFilter({ ...chosen, q }), [chosen, q])
  const { selectedId, open, close } = useSelection((id) =>
    viewerHref(home, id, filter),
  )
  const isFiltered = Object.keys(filter).length > 0
  const renderRow = useCallback(
    (document: ClientDocument) => (
      <DocumentRow
        document={document}
        filter={filter}
        showClient={home === '/office' && !filter.client_id}
        selected={document.id === selectedId}
        onPress={() => open(document.id)}
      />
    ),
    [filter, home, selectedId, open],
  )

  return (
    <ListDetail
      placeholder={t('search.choose')}
      detail={
        selectedId && (
          <DocumentViewer
            id={selectedId}
            filter={filter}
            onOpen={open}
            onClose={close}
          />
        )
      }
    >
      <StackScreen
        title={t('search.title')}
        scroll={false}
        actions={
          <IconButton
            icon="download-outline"
            label={t('archive.title')}
            onPress={() => setExporting(true)}
          />
        }
      >
        <Found
          filter={filter}
          header={
            <>
              <SearchField
                label={t('search.label')}
                value={chosen.q ?? ''}
                onChange={(text) => setChosen({ ...chosen, q: text })}
              />
              <SearchFilters
                filter={chosen}
                onChange={(change) => setChosen({ ...chosen, ...change })}
              />
            </>
          }
          renderItem={renderRow}
          empty={
            <EmptyState
              icon="search-outline"
              message={t('search.none')}
              action={
                isFiltered
                  ? { label: t('search.clear'), onPress: () => setChosen({}) }
                  : undefined
              }
            />
          }
        />
        {exporting && (
          <ArchiveSheet filter={filter} onClose={() => setExporting(false)} />
        )}
      </StackScreen>
    </ListDetail>
  )
}
