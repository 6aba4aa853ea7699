import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { assignClients, getStaff } from '@portal/contract/staff'
import { QueryState } from '@/components/data'
import { FormFooter, StackScreen, goBack } from '@/components/layout'
import { Text } from '@/components/ui'
import { ClientPicker } from '@/features/clients/client-picker'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useUnsavedChanges } from '@/lib/form'
import { useCommonText } from '@/lib/i18n'
import { useStaffText } from './staff-text'
import type { ReactNode } from 'react'

export function AssignScreen(): ReactNode {
  const t = useStaffText()
  const common = useCommonText()
  const { id } = useLocalSearchParams<{ id: string }>()
  const member = useRead(getStaff, { params: { id } })
  const assign = useWrite(assignClients)
  const [picked, setPicked] = useState<Array<string>>()

  const assigned = member.data?.client_ids ?? []
  const client_ids = picked ?? assigned
  const kept = new Set(client_ids)
  const lost = assigned.filter((each) => !kept.has(each)).length
  const changed = lost > 0 || client_ids.length !== assigned.length
  useUnsavedChanges(changed)

  const save = (): Promise<void> =>
    assign.fire({ params: { id }, body: { client_ids } }, () => {
      setPicked(undefined)
      goBack()
      toast.show(common('saved'))
    })

  return (
    <StackScreen
      title={t('assignTitle')}
      subtitle={member.data?.display_name}
      width="narrow"
      scroll={false}
      footer={
        <>
          {lost > 0 && (
            <Text variant="small" tone="waiting">
              {t('losing', { count: lost })}
            </Text>
          )}
          <FormFooter
            primary={{
              label: common('save'),
              disabled: !changed,
              onPress: save,
            }}
          />
        </>
      }
    >
      {member.data ? (
        <ClientPicker value={client_ids} onChange={setPicked} />
      ) : (
        <View className="p-4">
          <QueryState query={member} />
        </View>
      )}
    </StackScreen>
  )
}
