import { View } from 'react-native'
import { Row } from '@/components/data'
import { Badge, Button, IconButton, Progress, Text } from '@/components/ui'
import { bytesOf } from '@/lib/device/file-bytes'
import { saveFile } from '@/lib/device/share'
import { useCommonText, useFormat } from '@/lib/i18n'
import { useStore } from '@/lib/store'
import { withCopy } from './queue/transfer'
import { useDiscard } from './unsent-questions'
import { useUploadsText } from './uploads-text'
import { useQueue } from './use-queue'
import type { ReactNode } from 'react'
import type { IconName, Tone } from '@/components/ui'
import type { Upload } from './queue/upload'

const looks: Record<Upload['state'] | 'sending', [IconName, Tone]> = {
  draft: ['pause-circle-outline', 'waiting'],
  waiting: ['time-outline', 'quiet'],
  sending: ['cloud-upload-outline', 'brand'],
  failed: ['alert-circle-outline', 'bad'],
  received: ['checkmark-circle-outline', 'good'],
}

export function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const t = useUploadsText()
  const common = useCommonText()
  const format = useFormat()
  const { ledger, sender } = useQueue()
  const discard = useDiscard()
  const activity = useStore(sender.activity)
  const isSending =
    upload.state === 'waiting' &&
    activity.kind === 'sending' &&
    activity.id === upload.id
  const state = isSending ? 'sending' : upload.state
  const [icon, tone] = looks[state]
  const saveCopy = (): Promise<void> =>
    withCopy(upload, async (file) =>
      saveFile({ ...file, bytes: await bytesOf(file) }),
    )

  return (
    <Row
      icon={icon}
      tone={tone}
      title={upload.name}
      subtitle={`${t(`state.${state}`)} · ${format.size(upload.size)}`}
      badges={upload.late && <Badge tone="waiting" label={t('late')} />}
      trailing={
        state !== 'received' &&
        state !== 'sending' && (
          <IconButton
            icon="trash-outline"
            tone="quiet"
            label={t('removeFile', { name: upload.name })}
            onPress={() => void discard([upload])}
          />
        )
      }
    >
      {isSending ? (
        <Progress label={upload.name} value={activity.progress} />
      ) : (
        state === 'failed' && (
          <>
            <Text tone="bad">{upload.reason}</Text>
            <View className="flex-row flex-wrap gap-2">
              <Button
                size="small"
                variant="tinted"
                icon="refresh"
                label={common('retry')}
                onPress={() => ledger.save({ ...upload, state: 'waiting' })}
              />
              <Button
                size="small"
                variant="ghost"
                label={t('saveCopy')}
                onPress={saveCopy}
              />
            </View>
          </>
        )
      )}
    </Row>
  )
}
