import { router } from 'expo-router'
import { listRequests } from '@portal/contract/requests'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { usePagedRead } from '@/lib/api'
import { RequestRow } from './request-row'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'

/** All that a client has been asked for. */
export function OwnRequestsScreen(): ReactNode {
  const t = useRequestsText()
  const list = usePagedRead(listRequests, {})
  return (
    <StackScreen title={t('title')} width="narrow" scroll={false}>
      <PagedList
        query={list}
        empty={t('noneYet')}
        renderItem={(request) => (
          <RequestRow
            request={request}
            onPress={() => router.push(`/client/requests/${request.id}`)}
          />
        )}
      />
    </StackScreen>
  )
}
