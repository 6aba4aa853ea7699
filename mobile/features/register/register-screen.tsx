import { router } from 'expo-router'
import { useCallback, useState } from 'react'
import { countClients, listClients } from '@portal/contract/clients'
import { Box } from '@/components/elements'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { ListDetail, TabScreen, useSelection } from '@/components/layout'
import { Badge, Button } from '@/components/ui'
import { ClientRow } from '@/features/clients/client-row'
import { ClientSearchBar } from '@/features/clients/client-search-bar'
import { useClientsText } from '@/features/clients/clients-text'
import { useClientSearch } from '@/features/clients/use-client-search'
import { usePagedRead, useRead } from '@/lib/api'
import { NoClients } from '../clients/no-clients'
import { ClientDetail } from './client-detail-screen'
import { ExportSheet } from './export-sheet'
import { useRegisterText } from './register-text'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'
import type { ClientSearch } from '@/features/clients/use-client-search'

function Standing({ client }: { client: ClientSummary }): ReactNode {
  const t = useClientsText()
  if (client.archived)
    return <Badge icon="archive-outline" label={t('archived')} />
  return <Badge label={t('notJoined')} />
}

function NoRows({ search }: { search: ClientSearch }): ReactNode {
  const t = useClientsText()
  return search.isNarrowed ? (
    <EmptyState
      message={t('noMatch')}
      action={{ label: t('clearFilters'), onPress: search.clear }}
    />
  ) : (
    <NoClients />
  )
}

export function RegisterScreen(): ReactNode {
  const t = useRegisterText()
  const search = useClientSearch()
  const clients = usePagedRead(listClients, { query: search.query })
  const count = useRead(
    countClients,
    { query: search.query },
    { keepPrevious: true },
  ).data?.count
  const { selectedId, open } = useSelection((id) => `/office/clients/${id}`)
  const [exporting, setExporting] = useState(false)
  const isEmpty = count === 0 && !search.isNarrowed
  const shortcut = {
    variant: 'tinted',
    size: 'small',
    className: 'grow px-2',
  } as const
  const renderRow = useCallback(
    (client: ClientSummary) => (
      <ClientRow
        client={client}
        selected={client.id === selectedId}
        badges={
          (client.archived || !client.joined) && <Standing client={client} />
        }
        onPress={() => open(client.id)}
      />
    ),
    [selectedId, open],
  )

  return (
    <ListDetail
      placeholder={t('choose')}
      detail={selectedId && <ClientDetail key={selectedId} id={selectedId} />}
    >
      <TabScreen
        title={t('title')}
        subtitle={isEmpty || count === undefined ? null : t('count', { count })}
        scroll={false}
        add={{
          label: t('add'),
          onPress: () => router.push('/office/clients/new'),
        }}
      >
        <PagedList
          query={clients}
          empty={<NoRows search={search} />}
          header={
            <>
              <Box className="flex-row flex-wrap gap-2">
                <Button
                  {...shortcut}
                  icon="push-outline"
                  label={t('import')}
                  onPress={() => router.push('/office/clients/import')}
                />
                <Button
                  {...shortcut}
                  icon="mail-outline"
                  label={t('invite')}
                  accessibilityLabel={t('inviteMany')}
                  disabled={isEmpty}
                  onPress={() => router.push('/office/clients/invite')}
                />
                <Button
                  {...shortcut}
                  icon="download-outline"
                  label={t('export')}
                  disabled={count === 0}
                  onPress={() => setExporting(true)}
                />
              </Box>
              <ClientSearchBar search={search} withArchive />
            </>
          }
          renderItem={renderRow}
        />
        {exporting && (
          <ExportSheet
            filter={search.query}
            onClose={() => setExporting(false)}
          />
        )}
      </TabScreen>
    </ListDetail>
  )
}
