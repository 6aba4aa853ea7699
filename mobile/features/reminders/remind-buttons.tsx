import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui'
import { MessageSheet } from './message-sheet'
import { RemindSheet } from './remind-sheet'
import { useRemindersText } from './reminders-text'
import type { ReactNode } from 'react'
import type { ReminderTarget } from '@portal/contract/reminders'
import type { ButtonProps } from '@/components/ui/button'

interface RemindButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  target: ReminderTarget
  subtitle?: string
}

export function RemindButton({
  target,
  subtitle,
  ...button
}: RemindButtonProps): ReactNode {
  const t = useRemindersText()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon="alarm-outline"
        label={t(target.overdue ? 'remindLate' : 'remind')}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (
        <RemindSheet
          target={target}
          subtitle={subtitle}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

/** The two ways to chase one client. */
export function ChaseButtons({
  client,
}: {
  client: { id: string; name: string }
}): ReactNode {
  const t = useRemindersText()
  const [writing, setWriting] = useState(false)
  return (
    <View className="flex-row flex-wrap gap-2">
      <RemindButton
        className="grow"
        target={{ client_ids: [client.id] }}
        subtitle={client.name}
      />
      <Button
        className="grow"
        variant="tinted"
        size="small"
        icon="chatbubble-ellipses-outline"
        label={t('message.title')}
        onPress={() => setWriting(true)}
      />
      {writing && (
        <MessageSheet client={client} onClose={() => setWriting(false)} />
      )}
    </View>
  )
}
