import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { listRequests } from '@portal/contract/requests'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { Button, Chips, SearchField } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { useCommonText } from '@/lib/i18n'
import { useDebounced } from '@/lib/use-debounced'
import { RemindButton } from '../reminders/remind-buttons'
import { RequestRow } from './request-row'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'

const views = [
  'open',
  'all',
  'overdue',
  'some_sent',
  'all_sent',
  'accepted',
  'cancelled',
] as const

export interface ListProps {
  header: ReactNode
  selectedId: string | undefined
  onOpen: (id: string) => void
}

export function RequestList({
  header,
  selectedId,
  onOpen,
}: ListProps): ReactNode {
  const t = useRequestsText()
  const common = useCommonText()
  const params = useLocalSearchParams<{ state?: string; client_id?: string }>()
  const { client_id } = params
  const view = views.find((each) => each === params.state) ?? 'open'
  const [search, setSearch] = useState('')
  const q = useDebounced(search.trim()) || undefined
  const list = usePagedRead(listRequests, {
    query: {
      q,
      client_id,
      ...(view === 'open'
        ? { status: view }
        : view !== 'all' && { state: view }),
    },
  })

  function labelOf(value: (typeof views)[number]): string {
    return value === 'all' ? common('all') : t(`state.${value}`)
  }

  return (
    <PagedList
      query={list}
      extraData={selectedId}
      header={
        <>
          {header}
          {client_id ? (
            <Button
              variant="secondary"
              size="small"
              icon="people-outline"
              label={t('showAllClients')}
              onPress={() => router.setParams({ client_id: undefined })}
            />
          ) : (
            <SearchField
              label={t('search')}
              value={search}
              onChange={setSearch}
            />
          )}
          <Chips
            filter
            label={t('label.state')}
            options={views.map((value) => ({ value, label: labelOf(value) }))}
            value={view}
            onChange={(state) => router.setParams({ state })}
          />
          {!client_id && !q && list.items.some(({ overdue }) => overdue) && (
            <RemindButton target={{ overdue: true }} />
          )}
        </>
      }
      empty={
        view === 'open' && !q ? (
          <EmptyState
            icon="paper-plane-outline"
            message={t('noneOpen')}
            action={{
              label: t('add'),
              onPress: () => router.push('/office/requests/new'),
            }}
          />
        ) : (
          t('empty')
        )
      }
      renderItem={(request) => (
        <RequestRow
          byClient={!client_id}
          request={request}
          selected={request.id === selectedId}
          onPress={() => onOpen(request.id)}
        />
      )}
    />
  )
}
