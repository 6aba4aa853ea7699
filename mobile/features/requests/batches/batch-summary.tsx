import { useState } from 'react'
import { View } from 'react-native'
import { cancelBatch, extendBatch } from '@portal/contract/request-batches'
import { Card } from '@/components/data'
import { Button, Text } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useFormat } from '@/lib/i18n'
import { RemindButton } from '../../reminders/remind-buttons'
import { DueDateSheet } from '../due-date-sheet'
import { useRequestsText } from '../requests-text'
import { StateBar, completion } from '../state-bar'
import type { ReactNode } from 'react'
import type { RequestBatch } from '@portal/contract/request-batches'

/** A batch's progress, and what can be done to all of it. */
export function BatchSummary({ batch }: { batch: RequestBatch }): ReactNode {
  const t = useRequestsText()
  const format = useFormat()
  const extend = useWrite(extendBatch)
  const cancel = useWrite(cancelBatch)
  const [extending, setExtending] = useState(false)
  const { id, progress, due_date, note } = batch
  const { done, total } = completion(progress)
  const unanswered = progress.waiting + progress.overdue

  async function cancelRest(): Promise<void> {
    const sure = await confirm({
      title: t('batch.cancelTitle', { count: unanswered }),
      message: t('batch.cancelMessage'),
      confirmLabel: t('batch.cancel'),
      cancelLabel: t('keep'),
      destructive: true,
    })
    if (!sure) return
    await cancel.fire({ params: { id } }, () =>
      toast.show(t('batch.cancelled')),
    )
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="section">
          {total > 0
            ? t('batch.progress', { done, total })
            : t('state.cancelled')}
        </Text>
        {due_date && (
          <Text variant="small" tone={progress.overdue > 0 ? 'bad' : 'quiet'}>
            {t('due', { day: format.day(due_date) })}
          </Text>
        )}
      </View>
      <StateBar counts={progress} />
      {note ? <Text tone="quiet">{note}</Text> : null}
      {done < total && (
        <View className="flex-row flex-wrap gap-2">
          <RemindButton className="grow" target={{ batch_id: id }} />
          <Button
            className="grow"
            variant="secondary"
            size="small"
            icon="calendar-outline"
            label={t('batch.extend')}
            onPress={() => setExtending(true)}
          />
          {unanswered > 0 && (
            <Button
              className="grow"
              variant="danger"
              size="small"
              label={t('batch.cancel')}
              onPress={cancelRest}
            />
          )}
        </View>
      )}
      {extending && (
        <DueDateSheet
          current={due_date}
          save={(body) => extend.run({ params: { id }, body })}
          onClose={() => setExtending(false)}
        />
      )}
    </Card>
  )
}
