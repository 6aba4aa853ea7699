import { trackReviewPeriod } from '@portal/contract/return-import'
import { Button, Notice } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useFormat } from '@/lib/i18n'
import { useFolderText } from './folder-text'
import type { ReactNode } from 'react'
import type { ReviewItem } from '@portal/contract/return-import'

/** Offers the latest untracked period only, so that one stray old slip opens no years of overdue returns unasked. */
export function UntrackedNotice({
  items,
}: {
  items: Array<ReviewItem>
}): ReactNode {
  const t = useFolderText()
  const format = useFormat()
  const track = useWrite(trackReviewPeriod)
  const untracked = items.filter(({ reason }) => reason === 'not_tracked')
  const period = untracked
    .map((item) => item.period)
    .sort()
    .at(-1)
  if (!period) return null
  const clients = untracked
    .filter((item) => item.period === period)
    .map((item) => item.clients[0]?.id)
  const words = { period: format.period(period), count: new Set(clients).size }
  return (
    <Notice
      tone="waiting"
      title={t('untracked.title', words)}
      message={t('untracked.effect')}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('untracked.start', words)}
        onPress={() =>
          track.fire({ body: { period } }, () =>
            toast.show(t('untracked.started', words)),
          )
        }
      />
    </Notice>
  )
}
