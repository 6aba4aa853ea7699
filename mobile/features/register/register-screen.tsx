import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { countClients, listClients } from '@portal/contract/clients'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { ListDetail, TabScreen, useSelection } from '@/components/layout'
import { Badge, Button } from '@/components/ui'
import { ClientRow } from '@/features/clients/client-row'
import { ClientSearchBar } from '@/features/clients/client-search-bar'
import { useClientsText } from '@/features/clients/clients-text'
import { useClientSearch } from '@/features/clients/use-client-search'
import { usePagedRead, useRead } from '@/lib/api'
import { useProfile } from '@/lib/session'
import { ClientDetail } from './client-detail-screen'
import { ExportSheet } from './export-sheet'
import { useRegisterText } from './register-text'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'
import type { ClientSearch } from '@/features/clients/use-client-search'

const openImport = (): void => router.push('/office/clients/import')

function Standing({ client }: { client: ClientSummary }): ReactNode {
  const t = useClientsText()
  if (client.archived)
    return <Badge icon="archive-outline" label={t('archived')} />
  return <Badge label={t('notJoined')} />
}

function NoClients({ search }: { search: ClientSearch }): ReactNode {
  const t = useRegisterText()
  const shared = useClientsText()
  const isOwner = useProfile().role === 'owner'
  return search.isNarrowed ? (
    <EmptyState
      message={shared('noMatch')}
      action={{ label: shared('clearFilters'), onPress: search.clear }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      message={t(isOwner ? 'empty' : 'emptyForStaff')}
      action={{
        label: t('importList'),
        icon: 'push-outline',
        onPress: openImport,
      }}
    />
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
          empty={<NoClients search={search} />}
          header={
            <>
              <View className="flex-row flex-wrap gap-2">
                <Button
                  {...shortcut}
                  icon="push-outline"
                  label={t('import')}
                  onPress={openImport}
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
              </View>
              <ClientSearchBar search={search} withArchive />
            </>
          }
          renderItem={(client) => (
            <ClientRow
              client={client}
              selected={client.id === selectedId}
              badges={
                (client.archived || !client.joined) && (
                  <Standing client={client} />
                )
              }
              onPress={() => open(client.id)}
            />
          )}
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
