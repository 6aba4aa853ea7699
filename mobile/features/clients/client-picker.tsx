import { memo, useCallback, useMemo } from 'react'
import { listClientIds, listClients } from '@portal/contract/clients'
import { Box } from '@/components/elements'
import { PagedList } from '@/components/data/paged-list'
import { Checkbox, IconButton, Text } from '@/components/ui'
import { usePagedRead, useRead } from '@/lib/api'
import { useStable } from '@/lib/use-stable'
import { ClientRow } from './client-row'
import { ClientSearchBar } from './client-search-bar'
import { useClientsText } from './clients-text'
import { NoClients } from './no-clients'
import { useClientSearch } from './use-client-search'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'
import type { ClientFilters } from './use-client-search'

interface ClientPickerProps {
  /** Client ids. They stay chosen when the search or the filters change. */
  value: ReadonlyArray<string>
  onChange: (ids: Array<string>) => void
  initialFilter?: ClientFilters
  /** Above the search, scrolling with the list. */
  header?: ReactNode
}

const ChoiceRow = memo(function PlainChoiceRow({
  client,
  checked,
  choose,
}: {
  client: ClientSummary
  checked: boolean
  choose: (ids: Array<string>, on: boolean) => void
}): ReactNode {
  return (
    <ClientRow
      client={client}
      checked={checked}
      onPress={() => choose([client.id], !checked)}
    />
  )
})

/** Chooses clients for a bulk action. It scrolls itself: give its screen or sheet `scroll={false}`. */
export function ClientPicker({
  value,
  onChange,
  initialFilter,
  header,
}: ClientPickerProps): ReactNode {
  const t = useClientsText()
  const search = useClientSearch(initialFilter)
  const clients = usePagedRead(listClients, { query: search.query })
  const matching = useRead(
    listClientIds,
    { query: search.query },
    { keepPrevious: true },
  )
  const chosen = useMemo(() => new Set(value), [value])

  const choose = useStable((ids: Array<string>, on: boolean) => {
    const named = new Set(ids)
    const others = value.filter((id) => !named.has(id))
    onChange(on ? [...others, ...ids] : others)
  })
  const renderRow = useCallback(
    (client: ClientSummary) => (
      <ChoiceRow
        client={client}
        checked={chosen.has(client.id)}
        choose={choose}
      />
    ),
    [chosen, choose],
  )

  const ids = matching.data?.ids ?? []
  const chosenHere = ids.filter((id) => chosen.has(id)).length
  return (
    <PagedList
      query={clients}
      empty={search.isNarrowed ? t('noMatch') : <NoClients />}
      header={
        <>
          {header}
          <ClientSearchBar search={search} withArchive />
          <Box className="-my-1 flex-row items-center justify-between gap-3 px-[17px]">
            <Checkbox
              label={
                matching.data
                  ? t('selectAllOf', { count: ids.length })
                  : t('selectAll')
              }
              value={chosenHere > 0 && (chosenHere === ids.length || 'mixed')}
              // Until the ids are those of the search on screen, "all" would mean other clients.
              disabled={
                ids.length === 0 ||
                search.isBehind ||
                matching.isPlaceholderData
              }
              onChange={(on) => choose(ids, on)}
              className="flex-1"
            />
            <Text
              aria-live="polite"
              variant="label"
              tone={chosen.size > 0 ? 'brand' : 'quiet'}
            >
              {t('selected', { count: chosen.size })}
            </Text>
            {chosen.size > chosenHere && (
              <IconButton
                icon="close"
                tone="quiet"
                label={t('clearSelection')}
                className="-mx-3"
                onPress={() => onChange([])}
              />
            )}
          </Box>
        </>
      }
      renderItem={renderRow}
    />
  )
}
