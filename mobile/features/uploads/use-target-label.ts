import { dotted, useCommonText, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import type { Target } from './queue/upload'

/** "Receipts · December 2026 · Kaya Gıda". The name comes last, since it may run to several lines. */
export function useTargetLabel(): (target: Target) => string {
  const common = useCommonText()
  const format = useFormat()
  const profile = useProfile()
  return ({ client_name, category, period }) =>
    dotted(
      category && common(`categories.${category}`),
      period && format.period(period),
      profile.client_name ?? client_name,
    )
}
