import { useState } from 'react'
import { sendReminders } from '@portal/contract/reminders'
import { Button, Notice, Sheet, Text } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { useRemindersText } from './reminders-text'
import type { ReactNode } from 'react'
import type { ReminderResult, ReminderTarget } from '@portal/contract/reminders'

const leftOut = ['already_reminded', 'unreachable', 'not_waiting'] as const

interface RemindSheetProps {
  target: ReminderTarget
  subtitle?: string
  onClose: () => void
}

/** Asks, sends, and stays open only to say who was left out. Mount it when it opens. */
export function RemindSheet({
  target,
  subtitle,
  onClose,
}: RemindSheetProps): ReactNode {
  const t = useRemindersText()
  const common = useCommonText()
  const remind = useWrite(sendReminders)
  const [result, setResult] = useState<ReminderResult>()

  const send = (): Promise<void> =>
    remind.fire({ body: target }, (reply) => {
      if (leftOut.some((why) => reply[why] > 0)) return setResult(reply)
      onClose()
      toast.show(t('result.reminded', { count: reply.reminded }))
    })

  const who = target.client_ids
    ? t('who.chosen', { count: target.client_ids.length })
    : t(
        target.overdue
          ? 'who.late'
          : target.batch_id
            ? 'who.batch'
            : 'who.period',
      )

  return (
    <Sheet
      title={t('title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        result ? (
          <Button label={common('done')} onPress={onClose} />
        ) : (
          <Button icon="alarm-outline" label={t('send')} onPress={send} />
        )
      }
    >
      {result ? (
        <>
          <Notice
            tone={result.reminded > 0 ? 'good' : 'quiet'}
            message={t('result.reminded', { count: result.reminded })}
          />
          {leftOut
            .filter((why) => result[why] > 0)
            .map((why) => (
              <Text key={why}>
                {t(`result.${why}`, { count: result[why] })}
              </Text>
            ))}
        </>
      ) : (
        <>
          <Text>{who}</Text>
          <Text tone="quiet">{t('how')}</Text>
        </>
      )}
    </Sheet>
  )
}
