import { View } from 'react-native'
import { Card } from '@/components/data'
import { FormFooter } from '@/components/layout'
import { IconButton, Notice, Sheet, Text } from '@/components/ui'
import { copyText } from '@/lib/device/clipboard'
import { shareText } from '@/lib/device/share'
import { useCommonText, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { useInvitesText } from './invites-text'
import { QrCode } from './qr-code'
import type { ReactNode } from 'react'
import type { IssuedCode } from '@portal/contract/invites'

interface CodeSheetProps {
  kind: 'invite' | 'reset'
  /** Whom it is for. */
  name: string
  issued: IssuedCode & { mailed?: boolean; email?: string | null }
  onClose: () => void
}

/** Shows a code once, as a QR code, as text and as a link to share. */
export function CodeSheet({
  kind,
  name,
  issued: { code, link, expires_at, mailed, email },
  onClose,
}: CodeSheetProps): ReactNode {
  const t = useInvitesText()
  const common = useCommonText()
  const format = useFormat()
  const office = useProfile().office_name

  const share = (): Promise<void> =>
    shareText(t(`code.${kind}Message`, { office, link }))

  return (
    <Sheet
      title={t(`code.${kind}`)}
      subtitle={name}
      onClose={onClose}
      footer={
        <FormFooter
          secondary={{
            label: t('code.copyLink'),
            onPress: () => copyText(link),
          }}
          primary={{
            label: common('share'),
            icon: 'share-outline',
            onPress: share,
          }}
        />
      }
    >
      {mailed && <Notice tone="good" message={t('code.mailed', { email })} />}
      <Card className="items-center gap-1">
        <QrCode text={link} label={t('code.qr')} />
        <View className="flex-row items-center">
          <Text selectable testID="code" variant="sheet" className="shrink">
            {code}
          </Text>
          <IconButton
            icon="copy-outline"
            tone="brand"
            label={t('code.copyCode')}
            onPress={() => copyText(code)}
          />
        </View>
        <Text
          selectable
          variant="small"
          tone="quiet"
          className="max-w-full text-center"
        >
          {link}
        </Text>
      </Card>
      <Text variant="small" tone="quiet">
        {t('code.once', { until: format.instant(expires_at) })}
      </Text>
    </Sheet>
  )
}
