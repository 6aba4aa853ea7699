import { useCommonText, useFormat } from '@/lib/i18n'
import type { Category } from '@portal/contract/enums'
import type { CollectionState, RequestState } from '@portal/domain/collection'
import type { IconName, Tone } from '@/components/ui'

/** Each state has its own symbol, so that colour is never the only sign. */
export const stateLooks: Record<
  CollectionState | RequestState,
  { icon: IconName; tone: Tone }
> = {
  not_asked: { icon: 'remove', tone: 'quiet' },
  waiting: { icon: 'time-outline', tone: 'waiting' },
  overdue: { icon: 'alert-circle', tone: 'bad' },
  some_sent: { icon: 'contrast', tone: 'brand' },
  all_sent: { icon: 'checkmark', tone: 'good' },
  accepted: { icon: 'checkmark-done-circle', tone: 'good' },
  cancelled: { icon: 'close', tone: 'quiet' },
}

/** "Receipts, Bank slips · December 2026" */
export function useSubject(): (
  categories: Category | Array<Category>,
  period?: string | null,
) => string {
  const common = useCommonText()
  const format = useFormat()
  return (categories, period) => {
    const names = [categories]
      .flat()
      .map((each) => common(`categories.${each}`))
    return names.join(', ') + (period ? ` · ${format.period(period)}` : '')
  }
}
