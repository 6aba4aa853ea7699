import { standingOf } from '@portal/domain/return-periods'
import { Badge } from '@/components/ui'
import { today, useFormat } from '@/lib/i18n'
import { useReturnsText } from './returns-text'
import type { ReactNode } from 'react'
import type { Cell } from '@portal/contract/returns'
import type { Standing } from '@portal/domain/return-periods'
import type { IconName, Tone } from '@/components/ui'

/** Each has a symbol of its own, so that colour is never the only sign. */
export const STANDING_LOOK: Record<Standing, { icon: IconName; tone: Tone }> = {
  filed: { icon: 'checkmark-circle', tone: 'good' },
  pending: { icon: 'ellipse-outline', tone: 'quiet' },
  due_soon: { icon: 'time-outline', tone: 'waiting' },
  overdue: { icon: 'warning', tone: 'bad' },
  n_a: { icon: 'remove', tone: 'quiet' },
}

export function StandingBadge({
  cell,
}: {
  cell: Pick<Cell, 'status' | 'due_date'>
}): ReactNode {
  const t = useReturnsText()
  const standing = standingOf(cell, today())
  return (
    <Badge label={t(`standing.${standing}`)} {...STANDING_LOOK[standing]} />
  )
}

/** When a return was filed, or else when it is due. */
export function useDateLine(): (cell: Cell) => string | null {
  const t = useReturnsText()
  const format = useFormat()
  return ({ filed_at, due_date }) =>
    filed_at
      ? t('filedOn', { day: format.day(filed_at) })
      : due_date && t('dueOn', { day: format.day(due_date) })
}
