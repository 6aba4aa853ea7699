import { router } from 'expo-router'
import { View } from 'react-native'
import { listRequests } from '@portal/contract/requests'
import { isCollecting } from '@portal/domain/collection'
import { EmptyState, LabelValue, QueryState } from '@/components/data'
import { Button, Sheet } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useFormat } from '@/lib/i18n'
import { ChaseButtons } from '../reminders/remind-buttons'
import { useRemindersText } from '../reminders/reminders-text'
import { RequestRow } from '../requests/request-row'
import { useRequestsText } from '../requests/requests-text'
import { useBoardText } from './board-text'
import type { ReactNode } from 'react'
import type { BoardRow } from '@portal/contract/board'

interface ClientPeriodSheetProps {
  row: BoardRow
  period: string
  onClose: () => void
}

/** One line of the board: its requests, and the ways to chase them. */
export function ClientPeriodSheet({
  row: { client_id, client_name, last_reminded_at },
  period,
  onClose,
}: ClientPeriodSheetProps): ReactNode {
  const t = useBoardText()
  const requests = useRequestsText()
  const reminders = useRemindersText()
  const format = useFormat()
  const list = useRead(listRequests, { query: { client_id, period } })

  function go(address: string): void {
    onClose()
    router.push(address)
  }

  return (
    <Sheet
      title={client_name}
      subtitle={format.period(period)}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="secondary"
            size="small"
            label={requests('action.openClient')}
            onPress={() => go(`/office/clients/${client_id}`)}
          />
          <Button
            className="flex-1"
            variant="secondary"
            size="small"
            label={requests('add')}
            onPress={() =>
              go(`/office/requests/new?client_id=${client_id}&period=${period}`)
            }
          />
        </View>
      }
    >
      <QueryState query={list}>
        {({ items }) => (
          <>
            {items.length === 0 && <EmptyState message={t('noRequests')} />}
            <View className="gap-2">
              {items.map((request) => (
                <RequestRow
                  key={request.id}
                  request={request}
                  subtitle={null}
                  onPress={() => go(`/office/requests/${request.id}`)}
                />
              ))}
            </View>
            <LabelValue
              label={reminders('lastReminded')}
              value={
                last_reminded_at
                  ? format.relativeInstant(last_reminded_at)
                  : reminders('never')
              }
            />
            {items.some(({ stage }) => isCollecting(stage)) && (
              <ChaseButtons client={{ id: client_id, name: client_name }} />
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  )
}
