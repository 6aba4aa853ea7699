import { useState } from 'react'
import { View } from 'react-native'
import { getAuthOptions } from '@portal/contract/auth'
import { inviteClients, listUninvited } from '@portal/contract/invites'
import { QueryState } from '@/components/data'
import { FormFooter, StackScreen } from '@/components/layout'
import { Switch, Text } from '@/components/ui'
import { ClientPicker } from '@/features/clients/client-picker'
import { useRead, useWrite } from '@/lib/api'
import { InvitesReady } from './invites-ready'
import { useInvitesText } from './invites-text'
import type { ReactNode } from 'react'
import type { ClientInvite } from '@portal/contract/invites'

export function InviteClientsScreen(): ReactNode {
  const t = useInvitesText()
  const options = useRead(getAuthOptions, {}).data
  const uninvited = useRead(listUninvited, {})
  const invite = useWrite(inviteClients)
  const [picked, setPicked] = useState<Array<string>>()
  const [sendMail, setSendMail] = useState(true)
  const [issued, setIssued] = useState<Array<ClientInvite>>()
  if (issued) return <InvitesReady invites={issued} />

  const client_ids = picked ?? uninvited.data?.ids ?? []
  const count = client_ids.length
  const send = (): Promise<void> =>
    invite.fire({ body: { client_ids, send_mail: sendMail } }, ({ items }) =>
      setIssued(items),
    )

  return (
    <StackScreen
      title={t('many.title')}
      width="narrow"
      scroll={false}
      footer={
        <>
          {options?.mail && (
            <Switch
              label={t('many.sendMail')}
              value={sendMail}
              onChange={setSendMail}
            />
          )}
          <FormFooter
            primary={{
              label: t('many.submit', { count }),
              icon: 'paper-plane-outline',
              // A remembered list may still name clients who have been invited since.
              disabled: count === 0 || (!picked && uninvited.isFetching),
              onPress: send,
            }}
          />
        </>
      }
    >
      {uninvited.data ? (
        <ClientPicker
          value={client_ids}
          onChange={setPicked}
          initialFilter={{ joined: false }}
          header={
            <Text tone="quiet">
              {[t('many.intro'), options?.mail === false && t('many.noMail')]
                .filter(Boolean)
                .join(' ')}
            </Text>
          }
        />
      ) : (
        <View className="p-4">
          <QueryState query={uninvited} />
        </View>
      )}
    </StackScreen>
  )
}
