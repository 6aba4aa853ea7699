import { View } from 'react-native'
import { keepLogin, removeLogin } from '@portal/contract/invites'
import { dayAt } from '@portal/domain/days'
import { Row } from '@/components/data'
import { Badge, Button, Text } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { dotted, useCommonText, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { useInvitesText } from './invites-text'
import { ResetCodeButton } from './reset-code-button'
import type { ReactNode } from 'react'
import type { ClientLogin } from '@portal/contract/invites'

export function LoginRow({
  login,
  amongClients,
}: {
  login: ClientLogin
  /** In a list for review, which names each client and explains itself. */
  amongClients?: boolean
}): ReactNode {
  const t = useInvitesText()
  const common = useCommonText()
  const format = useFormat()
  const isOwner = useProfile().role === 'owner'
  const remove = useWrite(removeLogin)
  const keep = useWrite(keepLogin)
  const { user_id, display_name: name, client_name: client } = login
  const params = { id: login.client_id, user_id }
  const history = [
    t('logins.joined', { day: format.day(dayAt(login.joined_at)) }),
    login.invited_by_name &&
      t('logins.invitedBy', { name: login.invited_by_name }),
  ]

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('logins.removeTitle', { name }),
      message: t('logins.removeMessage', { client }),
      confirmLabel: common('remove'),
      destructive: true,
    })
    if (!agreed) return
    await remove.fire({ params }, () => toast.show(t('logins.removed')))
  }

  const explains = login.needs_review && !amongClients
  return (
    <Row
      icon="person-outline"
      tone={login.needs_review ? 'waiting' : 'good'}
      title={amongClients ? client : name}
      subtitle={login.email}
      badges={explains && <Badge tone="waiting" label={t('logins.review')} />}
    >
      <Text variant="small" tone="quiet">
        {dotted(...history)}
      </Text>
      {explains && (
        <Text variant="small" tone="quiet">
          {t('logins.reviewWhy')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {isOwner &&
          (login.needs_review ? (
            <Button
              variant="tinted"
              size="small"
              label={t('logins.keep')}
              onPress={() =>
                keep.fire({ params }, () => toast.show(t('logins.kept')))
              }
            />
          ) : (
            <ResetCodeButton id={user_id} name={name} size="small" />
          ))}
        <Button
          variant="danger"
          size="small"
          label={common('remove')}
          accessibilityLabel={t('logins.removeLabel', { name })}
          onPress={askToRemove}
        />
      </View>
    </Row>
  )
}
