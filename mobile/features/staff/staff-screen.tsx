import { useState } from 'react'
import { View } from 'react-native'
import { EmptyState, QueryState, Row } from '@/components/data'
import { ListDetail, StackScreen, useSelection } from '@/components/layout'
import { Badge } from '@/components/ui'
import {
  useActiveStaff,
  useColleagues,
} from '@/features/colleagues/use-colleagues'
import { InviteStaffSheet } from './invite-staff-sheet'
import { MemberDetail } from './member-screen'
import { ReviewRow } from './review-row'
import { useStaffText } from './staff-text'
import { StatusBadge } from './status-badge'
import { UnassignedRow } from './unassigned-row'
import type { ReactNode } from 'react'

export function StaffScreen(): ReactNode {
  const t = useStaffText()
  const colleagues = useColleagues()
  const { selectedId, open } = useSelection((id) => `/office/staff/${id}`)
  const [inviting, setInviting] = useState(false)
  const invite = { label: t('invite'), onPress: () => setInviting(true) }
  const staff = useActiveStaff()

  return (
    <ListDetail
      placeholder={t('choose')}
      detail={selectedId && <MemberDetail key={selectedId} id={selectedId} />}
    >
      <StackScreen title={t('title')} add={invite}>
        <View className="gap-2">
          <ReviewRow />
          {staff.length > 0 && <UnassignedRow staff={staff} />}
          <QueryState query={colleagues}>
            {(members) =>
              members.map((member) => {
                const isOwner = member.role === 'owner'
                const clients = isOwner
                  ? t('seesAll')
                  : t('clients', { count: member.client_count })
                return (
                  <Row
                    key={member.id}
                    title={member.display_name}
                    subtitle={member.email}
                    badges={
                      <>
                        <StatusBadge member={member} />
                        {member.active && <Badge label={clients} />}
                      </>
                    }
                    selected={member.id === selectedId}
                    onPress={isOwner ? undefined : () => open(member.id)}
                  />
                )
              })
            }
          </QueryState>
          {colleagues.data?.length === 1 && (
            <EmptyState
              icon="id-card-outline"
              message={t('alone')}
              action={{ ...invite, label: t('inviteFirst') }}
            />
          )}
        </View>
        {inviting && (
          <InviteStaffSheet
            onClose={(invitedId) => {
              setInviting(false)
              if (invitedId) open(invitedId)
            }}
          />
        )}
      </StackScreen>
    </ListDetail>
  )
}
