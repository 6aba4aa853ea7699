import { useState } from 'react'
import { View } from 'react-native'
import { listClientLogins, revokeInvite } from '@portal/contract/invites'
import { dayAt } from '@portal/domain/days'
import { EmptyState, QueryState, Row, Section } from '@/components/data'
import { Badge, Button } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useFormat } from '@/lib/i18n'
import { InviteSheet } from './invite-sheet'
import { useInvitesText } from './invites-text'
import { LoginRow } from './login-row'
import type { ReactNode } from 'react'
import type { OpenInvite } from '@portal/contract/invites'
import type { InvitedClient } from './invite-sheet'

function OpenInviteRow({
  invite,
  onResend,
}: {
  invite: OpenInvite
  onResend?: () => void
}): ReactNode {
  const t = useInvitesText()
  const format = useFormat()
  const revoke = useWrite(revokeInvite)
  const { id, email, expired, invited_by_name: name } = invite
  const day = format.shortDay(dayAt(invite.expires_at))

  async function askToRevoke(): Promise<void> {
    const agreed = await confirm({
      title: t('open.revokeTitle'),
      message: t('open.revokeMessage'),
      confirmLabel: t('open.revoke'),
      destructive: true,
    })
    if (!agreed) return
    await revoke.fire({ params: { id } }, () => toast.show(t('open.revoked')))
  }

  return (
    <Row
      icon="mail-outline"
      title={email ?? t('open.anyAddress')}
      subtitle={name && t('logins.invitedBy', { name })}
      badges={
        <Badge
          tone={expired ? 'bad' : 'waiting'}
          label={expired ? t('open.expired') : t('open.waiting', { day })}
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {onResend && (
          <Button
            variant="secondary"
            size="small"
            label={t('open.resend')}
            onPress={onResend}
          />
        )}
        <Button
          variant="danger"
          size="small"
          label={t('open.revoke')}
          onPress={askToRevoke}
        />
      </View>
    </Row>
  )
}

/** Who can sign in for a client, and who has been invited to. A section of a scrolling screen. */
export function ClientLoginsPane({
  client,
}: {
  client: InvitedClient & { archived: boolean }
}): ReactNode {
  const t = useInvitesText()
  const access = useRead(listClientLogins, { params: { id: client.id } })
  const [inviting, setInviting] = useState<InvitedClient>()
  const inviteAt = (email: string | null): (() => void) | undefined =>
    client.archived ? undefined : () => setInviting({ ...client, email })
  const hasJoined = access.data?.logins.some(
    ({ email }) => email === client.email,
  )
  const invite = inviteAt(hasJoined ? null : client.email)

  return (
    <Section
      icon="key-outline"
      title={t('logins.title')}
      action={
        invite && (
          <Button
            variant="ghost"
            size="small"
            icon="person-add-outline"
            label={t('invite')}
            onPress={invite}
          />
        )
      }
    >
      <QueryState query={access}>
        {({ logins, invites }) => (
          <View className="gap-2">
            {logins.length + invites.length === 0 && (
              <EmptyState message={t('logins.none')} />
            )}
            {logins.map((login) => (
              <LoginRow key={login.user_id} login={login} />
            ))}
            {invites.map((open) => (
              <OpenInviteRow
                key={open.id}
                invite={open}
                onResend={inviteAt(open.email)}
              />
            ))}
          </View>
        )}
      </QueryState>
      {inviting && (
        <InviteSheet client={inviting} onClose={() => setInviting(undefined)} />
      )}
    </Section>
  )
}
