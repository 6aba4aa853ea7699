import { router } from 'expo-router'
import { View } from 'react-native'
import { listClientReturns } from '@portal/contract/returns'
import { EmptyState, QueryState, Section } from '@/components/data'
import { Button } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useCommonText } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { ReturnCard } from './return-card'
import { useReturnsText } from './returns-text'
import type { ReactNode } from 'react'
import type { CellWithFiles } from '@portal/contract/returns'
import type { Read } from '@/lib/api'

/** The signed-in client's latest return of each type, with what is to pay. */
export function useLatestReturns(): Read<{ items: Array<CellWithFiles> }> {
  return useRead(listClientReturns, {
    params: { id: useProfile().client_id ?? '' },
  })
}

export function LatestReturnCards({ except }: { except?: string }): ReactNode {
  const t = useReturnsText()
  const latest = useLatestReturns()
  return (
    <QueryState query={latest}>
      {({ items }) => (
        <View className="gap-2">
          {items.length === 0 && !except && (
            <EmptyState message={t('noneLatest')} />
          )}
          {items.map(
            (cell) =>
              cell.id !== except && <ReturnCard key={cell.id} cell={cell} />,
          )}
        </View>
      )}
    </QueryState>
  )
}

/** For the client's home. */
export function LatestReturns(): ReactNode {
  const t = useReturnsText()
  const common = useCommonText()
  return (
    <Section
      title={t('latest')}
      icon="checkmark-done-circle-outline"
      action={
        <Button
          variant="ghost"
          size="small"
          label={common('seeAll')}
          accessibilityLabel={`${common('seeAll')}: ${t('title')}`}
          onPress={() => router.navigate('/client/returns')}
        />
      }
    >
      <LatestReturnCards />
    </Section>
  )
}
