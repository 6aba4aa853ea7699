import { Badge } from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { useStaffText } from './staff-text'
import type { ReactNode } from 'react'
import type { Colleague } from '@portal/contract/staff'

export function StatusBadge({ member }: { member: Colleague }): ReactNode {
  const t = useStaffText()
  const common = useCommonText()
  const { role, active, joined, invite_expires_at: until } = member
  if (role === 'owner')
    return <Badge tone="brand" label={common('role.owner')} />
  if (!active) return <Badge label={t('inactive')} />
  if (joined) return <Badge tone="good" label={t('active')} />
  return until && new Date(until) > new Date() ? (
    <Badge tone="waiting" label={t('invited')} />
  ) : (
    <Badge tone="bad" label={t('inviteExpired')} />
  )
}
