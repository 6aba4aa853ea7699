import { useState } from 'react'
import { Button, Notice } from '@/components/ui'
import { InviteSheet } from '@/features/invites/invite-sheet'
import { useRegisterText } from './register-text'
import type { ReactNode } from 'react'
import type { Client } from '@portal/contract/clients'

/** The next step after the form. */
export function AddedNotice({
  client,
  onDone,
}: {
  client: Client
  onDone: () => void
}): ReactNode {
  const t = useRegisterText()
  const [inviting, setInviting] = useState(false)
  return (
    <Notice tone="good" title={t('added')} message={t('addedHint')}>
      <Button
        size="small"
        icon="person-add-outline"
        label={t('sendInvite')}
        onPress={() => setInviting(true)}
      />
      {inviting && <InviteSheet client={client} onClose={onDone} />}
    </Notice>
  )
}
