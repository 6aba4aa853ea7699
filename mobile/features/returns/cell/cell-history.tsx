import { useState } from 'react'
import { View } from 'react-native'
import { Button, Text } from '@/components/ui'
import { dotted, useFormat } from '@/lib/i18n'
import { useReturnsText } from '../returns-text'
import { useCellText } from './cell-text'
import type { ReactNode } from 'react'
import type { HistoryEntry } from '@portal/contract/returns'

export function CellHistory({
  entries,
}: {
  entries: Array<HistoryEntry>
}): ReactNode {
  const t = useCellText()
  const shared = useReturnsText()
  const format = useFormat()
  const [open, setOpen] = useState(false)
  if (entries.length === 0) return null
  return (
    <View className="gap-2">
      <Button
        variant="ghost"
        size="small"
        className="-ml-2 self-start"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('history', { count: entries.length })}
        onPress={() => setOpen(!open)}
      />
      {open &&
        entries.map(
          ({
            version,
            status,
            filed_at,
            amount,
            cause,
            changed_at,
            changed_by_name,
          }) => (
            <View key={version} className="border-l-2 border-line pl-3">
              <Text>
                {dotted(
                  status ? shared(`standing.${status}`) : t('usual'),
                  filed_at && format.day(filed_at),
                  amount && format.money(amount),
                )}
              </Text>
              <Text variant="small" tone="quiet">
                {dotted(
                  format.relativeInstant(changed_at),
                  changed_by_name,
                  t(`cause.${cause}`),
                )}
              </Text>
            </View>
          ),
        )}
    </View>
  )
}
