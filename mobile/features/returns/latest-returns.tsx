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

/** The signed-in client's latest return of each type, with what is to pay. */
export function LatestReturns({
  withLink = true,
}: {
  withLink?: boolean
}): ReactNode {
  const t = useReturnsText()
  const common = useCommonText()
  const latest = useRead(listClientReturns, {
    params: { id: useProfile().client_id ?? '' },
  })
  return (
    <Section
      title={t('latest')}
      icon="checkmark-done-circle-outline"
      action={
        withLink && (
          <Button
            variant="ghost"
            size="small"
            label={common('seeAll')}
            accessibilityLabel={`${common('seeAll')}: ${t('title')}`}
            onPress={() => router.navigate('/client/returns')}
          />
        )
      }
    >
      <QueryState query={latest}>
        {({ items }) => (
          <View className="gap-2">
            {items.length === 0 && <EmptyState message={t('noneLatest')} />}
            {items.map((cell) => (
              <ReturnCard key={cell.id} cell={cell} />
            ))}
          </View>
        )}
      </QueryState>
    </Section>
  )
}
