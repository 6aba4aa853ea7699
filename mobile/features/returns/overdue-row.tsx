import { Row } from '@/components/data'
import { useFormat } from '@/lib/i18n'
import { overdueOf } from './overdue'
import { useReturnsText } from './returns-text'
import { STANDING_LOOK } from './standing'
import type { ReactNode } from 'react'
import type { Deadline } from '@portal/contract/return-table'

/** Red for as long as any return of any month is overdue. */
export function OverdueRow({
  deadlines,
  onPress,
}: {
  deadlines: Array<Deadline>
  onPress: () => void
}): ReactNode {
  const t = useReturnsText()
  const format = useFormat()
  const { count, since } = overdueOf(deadlines)
  return (
    since && (
      <Row
        {...STANDING_LOOK.overdue}
        className="border-bad-edge bg-bad-tint web:hover:bg-bad-tint"
        title={t('outlook.overdue', { count })}
        subtitle={t('outlook.overdueSince', {
          day: format.day(since),
        })}
        onPress={onPress}
      />
    )
  )
}
