import { Chips, DateField } from '@/components/ui'
import { today } from '@/lib/i18n'
import { useReturnsText } from '../returns-text'
import { STANDING_LOOK } from '../standing'
import { useCellText } from './cell-text'
import type { ReactNode } from 'react'
import type { Day } from '@portal/domain/days'
import type { ReturnStatus } from '@portal/domain/return-periods'
import type { FieldBinding } from '@/lib/form'

const STATUSES = ['filed', 'pending', 'n_a'] as const

export function MarkingFields({
  status,
  filedAt,
}: {
  status: FieldBinding<ReturnStatus>
  filedAt: FieldBinding<Day>
}): ReactNode {
  const t = useCellText()
  const shared = useReturnsText()
  const options = STATUSES.map((value) => ({
    value,
    label: shared(`standing.${value}`),
    icon: value === status.value ? STANDING_LOOK[value].icon : undefined,
  }))
  return (
    <>
      <Chips label={t('status')} options={options} {...status} />
      {status.value === 'filed' && (
        <DateField label={shared('filingDate')} max={today()} {...filedAt} />
      )}
    </>
  )
}
