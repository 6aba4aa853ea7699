import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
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

export function SearchScreen(): ReactNode {
  const t = useDocumentsText()
  const home = useHome()
  const params = useLocalSearchParams()
  const [chosen, setChosen] = useState(() => readFilter(params))
  const [exporting, setExporting] = useState(false)
  const filter = readFilter({ ...chosen, q: useDebounced(chosen.q) })
  const documents = useDocuments(filter)
  const { selectedId, open, close } = useSelection((id) =>
    viewerHref(home, id, filter),
  )
  const isFiltered = Object.keys(filter).length > 0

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
        <PagedList
          query={documents}
          extraData={selectedId}
          header={
            <>
              <SearchField
                label={t('search.label')}
                value={chosen.q ?? ''}
                onChange={(q) => setChosen({ ...chosen, q })}
              />
              <SearchFilters
                filter={chosen}
                onChange={(change) => setChosen({ ...chosen, ...change })}
              />
            </>
          }
          renderItem={(document) => (
            <DocumentRow
              document={document}
              filter={filter}
              showClient={home === '/office' && !filter.client_id}
              selected={document.id === selectedId}
              onPress={() => open(document.id)}
            />
          )}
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
