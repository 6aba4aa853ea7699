import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import { ListDetail, StackScreen, useSelection } from '@/components/layout'
import { Button, Tabs } from '@/components/ui'
import { useClient } from '../clients/use-client'
import { BatchDetail } from './batches/batch-detail'
import { BatchList } from './batches/batch-list'
import { RequestDetail } from './request-detail'
import { RequestList } from './request-list'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'

const panes = {
  requests: { List: RequestList, Detail: RequestDetail, path: '' },
  batches: { List: BatchList, Detail: BatchDetail, path: '/batches' },
}

export function RequestsScreen(): ReactNode {
  const t = useRequestsText()
  const params = useLocalSearchParams<{ tab?: string; client_id?: string }>()
  const tab = params.tab === 'batches' ? 'batches' : 'requests'
  const client = useClient(params.client_id).data
  const { List, Detail, path } = panes[tab]
  const { selectedId, open } = useSelection(
    (id) => `/office/requests${path}/${id}`,
  )

  return (
    <ListDetail
      placeholder={t(`choose.${tab}`)}
      detail={selectedId && <Detail key={selectedId} id={selectedId} />}
    >
      <StackScreen
        title={t('title')}
        subtitle={tab === 'requests' ? client?.name : null}
        scroll={false}
        add={{
          label: t('add'),
          onPress: () =>
            router.push({
              pathname: '/office/requests/new',
              params: { client_id: params.client_id },
            }),
        }}
      >
        <List
          selectedId={selectedId}
          onOpen={open}
          header={
            <View className="flex-row items-end border-b border-line">
              <Tabs
                className="flex-1 border-b-0"
                label={t('title')}
                options={[
                  { value: 'requests', label: t('tabs.requests') },
                  { value: 'batches', label: t('tabs.batches') },
                ]}
                value={tab}
                onChange={(next) =>
                  router.setParams({ tab: next, selected: undefined })
                }
              />
              <Button
                variant="ghost"
                size="small"
                icon="repeat"
                label={t('batch.standing')}
                accessibilityLabel={t('standing')}
                onPress={() => router.push('/office/requests/standing')}
              />
            </View>
          }
        />
      </StackScreen>
    </ListDetail>
  )
}
