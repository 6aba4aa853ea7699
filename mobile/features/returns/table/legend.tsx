import { View } from 'react-native'
import { Icon, Text } from '@/components/ui'
import { useReturnsText } from '../returns-text'
import { STANDING_LOOK } from '../standing'
import { useTableText } from './table-text'
import type { ReactNode } from 'react'
import type { Standing } from '@portal/domain/return-periods'

/** The symbols and the keys, under the table at a desk. */
export function Legend(): ReactNode {
  const t = useTableText()
  const shared = useReturnsText()
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
      {(Object.keys(STANDING_LOOK) as Array<Standing>).map((standing) => (
        <View key={standing} className="flex-row items-center gap-1">
          <Icon
            name={STANDING_LOOK[standing].icon}
            tone={STANDING_LOOK[standing].tone}
            size={14}
          />
          <Text variant="small" tone="quiet">
            {shared(`standing.${standing}`)}
          </Text>
        </View>
      ))}
      <Text variant="small" tone="quiet" className="ml-auto">
        {t('keys')}
      </Text>
    </View>
  )
}
