import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { getBatch } from '@portal/contract/request-batches'
import { listRequests } from '@portal/contract/requests'
import { requestStates } from '@portal/domain/collection'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen, goBackOr } from '@/components/layout'
import { Chips } from '@/components/ui'
import { usePagedRead, useRead } from '@/lib/api'
import { dotted, useCommonText, useFormat } from '@/lib/i18n'
import { useSubject } from '../request-looks'
import { RequestRow } from '../request-row'
import { useRequestsText } from '../requests-text'
import { BatchSummary } from './batch-summary'
import type { ReactNode } from 'react'
import type { RequestState } from '@portal/domain/collection'

export function BatchDetail({
  id,
  onBack,
}: {
  id: string
  onBack?: () => void
}): ReactNode {
  const t = useRequestsText()
  const common = useCommonText()
  const format = useFormat()
  const subject = useSubject()
  const [state, setState] = useState<RequestState>()
  const batch = useRead(getBatch, { params: { id } }).data
  const list = usePagedRead(listRequests, { query: { batch_id: id, state } })

  return (
    <StackScreen
      scroll={false}
      width="narrow"
      onBack={onBack}
      title={batch ? subject(batch.categories) : t('batch.title')}
      subtitle={
        batch &&
        dotted(
          batch.period && format.period(batch.period),
          batch.client_name ?? t('clients', { count: batch.client_count }),
        )
      }
    >
      <PagedList
        query={list}
        empty={t('empty')}
        header={
          batch && (
            <>
              <BatchSummary batch={batch} />
              <Chips<RequestState | undefined>
                filter
                label={t('label.state')}
                value={state}
                onChange={setState}
                options={[
                  { value: undefined, label: common('all') },
                  ...requestStates
                    .filter(
                      (each) => batch.progress[each] > 0 || each === state,
                    )
                    .map((value) => ({
                      value,
                      label: t(`state.${value}`),
                      count: batch.progress[value],
                    })),
                ]}
              />
            </>
          )
        }
        renderItem={(request) => (
          <RequestRow
            byClient
            request={request}
            onPress={() => router.push(`/office/requests/${request.id}`)}
          />
        )}
      />
    </StackScreen>
  )
}

export function BatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <BatchDetail
      id={id}
      onBack={() => goBackOr('/office/requests?tab=batches')}
    />
  )
}
