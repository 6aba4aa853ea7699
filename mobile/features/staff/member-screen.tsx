import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { changeStaff, getStaff } from '@portal/contract/staff'
import { Card, LabelValue, QueryState, Row, Section } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Button } from '@/components/ui'
import { ResetCodeButton } from '@/features/invites/reset-code-button'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { InviteStaffSheet } from './invite-staff-sheet'
import { DeactivateSheet, HandOverSheet } from './parting-sheets'
import { useStaffText } from './staff-text'
import { StatusBadge } from './status-badge'
import type { ReactNode } from 'react'
import type { Colleague } from '@portal/contract/staff'

function Actions({ member }: { member: Colleague }): ReactNode {
  const t = useStaffText()
  const change = useWrite(changeStaff)
  const [sheet, setSheet] = useState<'invite' | 'handOver' | 'deactivate'>()
  const { id, display_name: name, active, joined } = member
  const shown = { member, onClose: () => setSheet(undefined) }
  const reactivate = (): Promise<void> =>
    change.fire({ params: { id }, body: { active: true } }, () =>
      toast.show(t('reactivated', { name })),
    )

  return (
    <View className="gap-2">
      {!active && <Button label={t('reactivate')} onPress={reactivate} />}
      {active && !joined && (
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('reinvite')}
          onPress={() => setSheet('invite')}
        />
      )}
      {active && joined && (
        <>
          <ResetCodeButton id={id} name={name} />
          <Button
            variant="secondary"
            icon="ribbon-outline"
            label={t('handOver')}
            onPress={() => setSheet('handOver')}
          />
        </>
      )}
      {active && (
        <Button
          variant="danger"
          icon="person-remove-outline"
          label={t('deactivate')}
          onPress={() => setSheet('deactivate')}
        />
      )}
      {sheet === 'invite' && <InviteStaffSheet {...shown} />}
      {sheet === 'handOver' && <HandOverSheet {...shown} />}
      {sheet === 'deactivate' && <DeactivateSheet {...shown} />}
    </View>
  )
}

export function MemberDetail({ id }: { id: string }): ReactNode {
  const t = useStaffText()
  const query = useRead(getStaff, { params: { id } })
  return (
    <StackScreen title={query.data?.display_name ?? t('title')} width="narrow">
      <QueryState query={query}>
        {(member) => (
          <>
            {member.active && (
              <Section icon="people-outline" title={t('clientsTitle')}>
                <Row
                  icon="checkbox-outline"
                  tone="brand"
                  title={t('clients', { count: member.client_count })}
                  subtitle={t('chooseClients')}
                  onPress={() => router.push(`/office/staff/${id}/clients`)}
                />
              </Section>
            )}
            <Section icon="id-card-outline" title={t('account')}>
              <Card>
                <LabelValue label={t('email')} value={member.email} />
                <LabelValue
                  label={t('status')}
                  value={<StatusBadge member={member} />}
                />
              </Card>
              {member.joined && (
                <Row
                  icon="shield-checkmark-outline"
                  title={t('activity')}
                  onPress={() => router.push(`/office/audit?actor_id=${id}`)}
                />
              )}
            </Section>
            <Actions member={member} />
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <MemberDetail key={id} id={id} />
}
