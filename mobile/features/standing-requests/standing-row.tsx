import { router } from 'expo-router'
import { View } from 'react-native'
import {
  deleteStandingRequest,
  replaceStandingRequest,
} from '@portal/contract/standing-requests'
import { Row } from '@/components/data'
import { Badge, Button } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useCommonText, useFormat } from '@/lib/i18n'
import { useSubject } from '../requests/request-looks'
import { useRequestsText } from '../requests/requests-text'
import { useRuleWords, useStandingText } from './standing-text'
import type { ReactNode } from 'react'
import type { StandingRequest } from '@portal/contract/standing-requests'

export function StandingRow({
  standing,
}: {
  standing: StandingRequest
}): ReactNode {
  const t = useStandingText()
  const requests = useRequestsText()
  const common = useCommonText()
  const format = useFormat()
  const subject = useSubject()
  const ruleWords = useRuleWords()
  const replace = useWrite(replaceStandingRequest)
  const remove = useWrite(deleteStandingRequest)
  const { id, active, all_clients, client_ids } = standing
  const params = { id }

  async function askAndDelete(): Promise<void> {
    const sure = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      destructive: true,
    })
    if (sure) await remove.fire({ params }, () => toast.show(t('deleted')))
  }

  return (
    <Row
      icon="repeat"
      tone={active ? 'brand' : 'quiet'}
      title={subject(standing.categories)}
      subtitle={ruleWords(standing)}
      onPress={() => router.push(`/office/requests/standing/${id}`)}
      badges={
        <>
          <Badge
            label={
              all_clients
                ? t('everyClient')
                : requests('clients', { count: client_ids.length })
            }
          />
          {active ? (
            <Badge
              tone="brand"
              label={t('next', {
                day: format.relativeDay(standing.next_send_on),
              })}
            />
          ) : (
            <Badge tone="waiting" icon="pause" label={t('paused')} />
          )}
        </>
      }
    >
      <View className="flex-row justify-end gap-2">
        <Button
          variant="secondary"
          size="small"
          icon={active ? 'pause-outline' : 'play-outline'}
          label={t(active ? 'pause' : 'resume')}
          onPress={() =>
            replace.fire({ params, body: { ...standing, active: !active } })
          }
        />
        <Button
          icon="trash-outline"
          variant="danger"
          size="small"
          label={common('delete')}
          onPress={askAndDelete}
        />
      </View>
    </Row>
  )
}
