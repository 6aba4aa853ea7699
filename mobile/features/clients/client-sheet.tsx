import { View } from 'react-native'
import { listClients } from '@portal/contract/clients'
import { PagedList } from '@/components/data/paged-list'
import { useIsWide } from '@/components/layout'
import { SearchField, Sheet } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { ClientRow } from './client-row'
import { useClientsText } from './clients-text'
import { useClientSearch } from './use-client-search'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'

interface ClientSheetProps {
  selectedId?: string | null
  onChoose: (client: ClientSummary) => void
  onClose: () => void
}

/** Finds one client. Mount it when it opens. */
export function ClientSheet({
  selectedId,
  onChoose,
  onClose,
}: ClientSheetProps): ReactNode {
  const t = useClientsText()
  const isWide = useIsWide()
  const search = useClientSearch()
  const clients = usePagedRead(listClients, { query: search.query })
  return (
    <Sheet title={t('chooseClient')} scroll={false} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField
          label={t('search')}
          value={search.text}
          onChange={search.setText}
          autoFocus={isWide}
        />
      </View>
      <PagedList
        query={clients}
        empty={t(search.isNarrowed ? 'noMatch' : 'noClients')}
        renderItem={(client) => (
          <ClientRow
            client={client}
            selected={client.id === selectedId}
            onPress={() => onChoose(client)}
          />
        )}
      />
    </Sheet>
  )
}
