import { View } from 'react-native'
import { endOtherSignIns, endSignIn, listSignIns } from '@portal/contract/me'
import { QueryState, Row } from '@/components/data'
import { Badge, Button, Sheet } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { stacked, useFormat } from '@/lib/i18n'
import { deviceOf } from './device-name'
import { useSettingsText } from './settings-text'
import type { ReactNode } from 'react'
import type { SignIn } from '@portal/contract/me'

function SignInRow({ signIn }: { signIn: SignIn }): ReactNode {
  const t = useSettingsText()
  const format = useFormat()
  const end = useWrite(endSignIn)
  const { id, current, address, last_seen_at } = signIn
  const { browser, system, isPhone } = deviceOf(signIn.user_agent)
  const program = browser ?? t(isPhone ? 'signIns.app' : 'signIns.unknown')
  const device = system ? `${program} · ${system}` : program
  const when = format.relativeInstant(last_seen_at)
  return (
    <Row
      icon={isPhone ? 'phone-portrait-outline' : 'desktop-outline'}
      title={device}
      subtitle={stacked(!current && t('signIns.lastSeen', { when }), address)}
      badges={current && <Badge tone="good" label={t('signIns.current')} />}
      trailing={
        !current && (
          <Button
            variant="ghost"
            size="small"
            label={t('signIns.end')}
            accessibilityLabel={t('signIns.endLabel', { device })}
            onPress={() => end.fire({ params: { id } })}
          />
        )
      }
    />
  )
}

export function SignInsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useSettingsText()
  const signIns = useRead(listSignIns, {})
  const endOthers = useWrite(endOtherSignIns)
  return (
    <Sheet
      title={t('signIns.title')}
      onClose={onClose}
      footer={
        signIns.data?.items.some(({ current }) => !current) && (
          <Button
            variant="danger"
            label={t('signIns.endOthers')}
            onPress={() => endOthers.fire({})}
          />
        )
      }
    >
      <QueryState query={signIns}>
        {({ items }) => (
          <View className="gap-2">
            {items.map((signIn) => (
              <SignInRow key={signIn.id} signIn={signIn} />
            ))}
          </View>
        )}
      </QueryState>
    </Sheet>
  )
}
