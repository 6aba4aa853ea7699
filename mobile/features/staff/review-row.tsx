import { useState } from 'react'
import { listLoginsToReview } from '@portal/contract/invites'
import { EmptyState, Row, ShowMore } from '@/components/data'
import { Sheet, Text } from '@/components/ui'
import { LoginRow } from '@/features/invites/login-row'
import { usePagedRead } from '@/lib/api'
import { useStaffText } from './staff-text'
import type { ReactNode } from 'react'

/** Shown while logins invited by someone who lost the client wait for the owner. */
export function ReviewRow(): ReactNode {
  const t = useStaffText()
  const logins = usePagedRead(listLoginsToReview, {})
  const [open, setOpen] = useState(false)
  return (
    <>
      {logins.items.length > 0 && (
        <Row
          icon="warning-outline"
          tone="waiting"
          title={t('reviewTitle')}
          subtitle={t('reviewHint')}
          value={`${logins.items.length}${logins.hasMore ? '+' : ''}`}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet title={t('reviewTitle')} onClose={() => setOpen(false)}>
          {logins.items.length === 0 ? (
            <EmptyState message={t('reviewDone')} />
          ) : (
            <Text tone="quiet">{t('reviewWhy')}</Text>
          )}
          {logins.items.map((login) => (
            <LoginRow
              key={`${login.client_id} ${login.user_id}`}
              login={login}
              amongClients
            />
          ))}
          <ShowMore query={logins} />
        </Sheet>
      )}
    </>
  )
}
