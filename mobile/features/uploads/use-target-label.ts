import { dotted, useCommonText, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import type { Target } from './queue/upload'

/** "Kaya Gıda · Receipts · December 2026" */
export function useTargetLabel(): (target: Target) => string {
  const common = useCommonText()
  const format = useFormat()
  const profile = useProfile()
  return ({ client_name, category, period }) =>
    dotted(
      profile.client_name ?? client_name,
      category && common(`categories.${category}`),
      period && format.period(period),
    )
}
