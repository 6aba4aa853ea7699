import { isCollecting } from '@portal/domain/collection'
import { daysBetween } from '@portal/domain/days'
import { Badge } from '@/components/ui'
import { today, useFormat } from '@/lib/i18n'
import { stateLooks } from './request-looks'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'
import type { DocumentRequest } from '@portal/contract/requests'

interface Props {
  request: DocumentRequest
}

export function StateBadge({ request }: Props): ReactNode {
  const t = useRequestsText()
  const { outcome, overdue, stage } = request
  const state = overdue ? 'overdue' : stage
  const label =
    outcome && outcome !== 'all_sent'
      ? t(`outcome.${outcome}`)
      : t(`state.${state}`)
  return <Badge label={label} {...stateLooks[state]} />
}

/** Its state, how long there is, and what has come. */
export function RequestBadges({ request }: Props): ReactNode {
  const t = useRequestsText()
  const format = useFormat()
  const { due_date, overdue, stage, file_count } = request
  const daysLate = due_date && overdue ? daysBetween(due_date, today()) : 0
  return (
    <>
      {daysLate > 0 ? (
        <Badge label={t('late', { count: daysLate })} {...stateLooks.overdue} />
      ) : (
        <StateBadge request={request} />
      )}
      {due_date && !overdue && isCollecting(stage) && (
        <Badge label={t('due', { day: format.relativeDay(due_date) })} />
      )}
      {file_count > 0 && (
        <Badge icon="attach" label={t('files', { count: file_count })} />
      )}
    </>
  )
}
