import { useState } from 'react'
import { getAuthOptions } from '@portal/contract/auth'
import { inviteClient } from '@portal/contract/invites'
import { FormSheet } from '@/components/layout'
import { Switch, TextField } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { CodeSheet } from './code-sheet'
import { useInvitesText } from './invites-text'
import type { ReactNode } from 'react'
import type { ClientInvite } from '@portal/contract/invites'

export interface InvitedClient {
  id: string
  name: string
  email: string | null
}

/** Asks for the address, then shows the invite. Mount it when it opens. */
export function InviteSheet({
  client,
  onClose,
}: {
  client: InvitedClient
  onClose: () => void
}): ReactNode {
  const t = useInvitesText()
  const canMail = useRead(getAuthOptions, {}).data?.mail
  const invite = useWrite(inviteClient)
  const [issued, setIssued] = useState<ClientInvite>()
  const form = useForm({
    schema: inviteClient.body,
    initial: { email: client.email ?? '', send_mail: true },
    toInput: (values) => ({ ...values, email: values.email.trim() || null }),
    onSubmit: async (body) =>
      setIssued(await invite.run({ params: { id: client.id }, body })),
  })

  if (issued) {
    return (
      <CodeSheet
        kind="invite"
        name={client.name}
        issued={issued}
        onClose={onClose}
      />
    )
  }
  return (
    <FormSheet
      title={t('inviteTitle')}
      subtitle={client.name}
      form={form}
      submitLabel={t('create')}
      onClose={onClose}
    >
      <TextField
        optional
        kind="email"
        autoComplete="off"
        label={t('email')}
        hint={t('emailHint')}
        onSubmitEditing={() => void form.submit()}
        {...form.field('email')}
      />
      {canMail && form.values.email.trim() !== '' && (
        <Switch label={t('sendMail')} {...form.field('send_mail')} />
      )}
    </FormSheet>
  )
}
