import { createContext, memo, use, useMemo } from 'react'
import { listClientIds, listClients } from '@portal/contract/clients'
import { Box } from '@/components/elements'
import { PagedList } from '@/components/data/paged-list'
import { Checkbox, IconButton, Text } from '@/components/ui'
import { usePagedRead, useRead } from '@/lib/api'
import { useEcho } from '@/lib/use-echo'
import { useStable } from '@/lib/use-stable'
import { ClientRow } from './client-row'
import { ClientSearchBar } from './client-search-bar'
import { useClientsText } from './clients-text'
import { NoClients } from './no-clients'
import { useClientSearch } from './use-client-search'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'
import type { ClientFilters, ClientSearch } from './use-client-search'

interface ClientPickerProps {
  /** Client ids. They stay chosen when the search or the filters change. */
  value: ReadonlyArray<string>
  onChange: (ids: Array<string>) => void
  initialFilter?: ClientFilters
  /** Above the search, scrolling with the list. */
  header?: ReactNode
}

interface Choice {
  chosen: ReadonlySet<string>
  choose: (ids: ReadonlyArray<string>, on: boolean) => void
}

/** Passes the list by, so that a tap redraws only its row and the count. */
const ChoiceContext = createContext<Choice>({
  chosen: new Set(),
  choose: () => undefined,
})

function ChoiceRow({ client }: { client: ClientSummary }): ReactNode {
  const { chosen, choose } = use(ChoiceContext)
  const checked = chosen.has(client.id)
  return useMemo(
    () => (
      <ClientRow
        client={client}
        checked={checked}
        onPress={() => choose([client.id], !checked)}
      />
    ),
    [client, checked, choose],
  )
}

function renderRow(client: ClientSummary): ReactNode {
  return <ChoiceRow client={client} />
}

function SelectAll({ search }: { search: ClientSearch }): ReactNode {
  const t = useClientsText()
  const { chosen, choose } = use(ChoiceContext)
  const matching = useRead(
    listClientIds,
    { query: search.query },
    { keepPrevious: true },
  )
  const ids = matching.data?.ids ?? []
  const chosenHere = ids.filter((id) => chosen.has(id)).length
  return (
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
          ids.length === 0 || search.isBehind || matching.isPlaceholderData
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
          onPress={() => choose([...chosen], false)}
        />
      )}
    </Box>
  )
}

const ChoiceList = memo(function PlainChoiceList({
  initialFilter,
  header,
}: Pick<ClientPickerProps, 'initialFilter' | 'header'>): ReactNode {
  const t = useClientsText()
  const search = useClientSearch(initialFilter)
  const clients = usePagedRead(listClients, { query: search.query })
  return (
    <PagedList
      query={clients}
      empty={search.isNarrowed ? t('noMatch') : <NoClients />}
      header={
        <>
          {header}
          <ClientSearchBar search={search} withArchive />
          <SelectAll search={search} />
        </>
      }
      renderItem={renderRow}
    />
  )
})

/** Chooses clients for a bulk action. It scrolls itself: give its screen or sheet `scroll={false}`. */
export function ClientPicker({
  value: given,
  onChange,
  ...list
}: ClientPickerProps): ReactNode {
  const [value, change] = useEcho(given, onChange)
  const choose = useStable<Parameters<Choice['choose']>>((ids, on) => {
    const named = new Set(ids)
    const others = value.filter((id) => !named.has(id))
    change(on ? [...others, ...ids] : others)
  })
  const choice = useMemo(
    () => ({ chosen: new Set(value), choose }),
    [value, choose],
  )
  return (
    <ChoiceContext value={choice}>
      <ChoiceList {...list} />
    </ChoiceContext>
  )
}
