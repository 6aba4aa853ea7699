import { Row } from '@/components/data'
import { today, useFormat } from '@/lib/i18n'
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
  const late = deadlines.filter(
    ({ pending, due_date }) => pending > 0 && due_date < today(),
  )
  const count = late.reduce((total, { pending }) => total + pending, 0)
  return (
    late[0] && (
      <Row
        {...STANDING_LOOK.overdue}
        className="border-bad-edge bg-bad-tint web:hover:bg-bad-tint"
        title={t('outlook.overdue', { count })}
        subtitle={t('outlook.overdueSince', {
          day: format.day(late[0].due_date),
        })}
        onPress={onPress}
      />
    )
  )
}
