import { router } from 'expo-router'
import { View } from 'react-native'
import { listStandingRequests } from '@portal/contract/standing-requests'
import { EmptyState, QueryState, ShowMore } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Text } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { useProfile } from '@/lib/session'
import { ReminderScheduleRow } from '../reminders/reminder-schedule-row'
import { StandingRow } from './standing-row'
import { useStandingText } from './standing-text'
import type { ReactNode } from 'react'

export function StandingScreen(): ReactNode {
  const t = useStandingText()
  const { role } = useProfile()
  const list = usePagedRead(listStandingRequests, {})
  const add = {
    label: t('add'),
    onPress: () => router.push('/office/requests/standing/new'),
  }
  return (
    <StackScreen title={t('title')} width="narrow" add={add}>
      {role === 'staff' && <Text tone="quiet">{t('onlyYours')}</Text>}
      <QueryState query={list}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="repeat"
              message={t('empty')}
              action={{ ...add, label: t('setUp') }}
            />
          ) : (
            <View className="gap-2">
              {items.map((standing) => (
                <StandingRow key={standing.id} standing={standing} />
              ))}
              <ShowMore query={list} />
            </View>
          )
        }
      </QueryState>
      <ReminderScheduleRow />
    </StackScreen>
  )
}
