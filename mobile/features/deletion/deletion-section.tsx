import { useState } from 'react'
import {
  listDeletionRequests,
  withdrawDeletion,
} from '@portal/contract/deletion'
import { QueryState, Section } from '@/components/data'
import { Button, Notice } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { AccountSheet, OwnerSheet } from './deletion-sheets'
import { useDeletionText } from './deletion-text'
import type { ReactNode } from 'react'
import type { DeletionRequest } from '@portal/contract/deletion'

function Pending({ request }: { request: DeletionRequest }): ReactNode {
  const t = useDeletionText()
  const date = useFormat().day(request.due_date)
  const withdraw = useWrite(withdrawDeletion)
  return (
    <Notice
      tone="waiting"
      title={t('received')}
      message={t(request.closes_office ? 'pendingOffice' : 'pending', { date })}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('withdraw')}
        onPress={() =>
          withdraw.fire({ params: { id: request.id } }, () =>
            toast.show(t('withdrawn')),
          )
        }
      />
    </Notice>
  )
}

/** For the settings screen: asks for deletion, or shows the request that was made. */
export function DeletionSection(): ReactNode {
  const t = useDeletionText()
  const { role } = useProfile()
  const mine = useRead(listDeletionRequests, { query: { mine: true } })
  const [asking, setAsking] = useState(false)
  const close = (): void => setAsking(false)
  return (
    <Section title={t('section')} icon="trash-outline">
      <QueryState query={mine}>
        {({ items: [request] }) =>
          request ? (
            <Pending request={request} />
          ) : (
            <Button
              variant="danger"
              size="small"
              label={t('request')}
              onPress={() => setAsking(true)}
            />
          )
        }
      </QueryState>
      {asking &&
        (role === 'owner' ? (
          <OwnerSheet onClose={close} />
        ) : (
          <AccountSheet role={role} onClose={close} />
        ))}
    </Section>
  )
}
