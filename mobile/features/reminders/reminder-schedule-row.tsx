import { useState } from 'react'
import {
  getReminderSchedule,
  reminderSchedule,
  setReminderSchedule,
} from '@portal/contract/reminders'
import { ErrorState, Row } from '@/components/data'
import { FormSheet } from '@/components/layout'
import { Badge, Chips, MultiChips, Switch } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { useCommonText } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { useRemindersText } from './reminders-text'
import type { ReactNode } from 'react'
import type { ReminderSchedule } from '@portal/domain/reminder-schedule'

const DAYS_BEFORE = [7, 5, 3, 2, 1, 0]
const REPEAT_DAYS = [1, 2, 3, 7]

const latestLast = (days: Array<number>): Array<number> =>
  [...new Set(days)].sort((a, b) => b - a)

function ScheduleSheet({
  schedule,
  onClose,
}: {
  schedule: ReminderSchedule
  onClose: () => void
}): ReactNode {
  const t = useRemindersText()
  const common = useCommonText()
  const save = useWrite(setReminderSchedule)
  const form = useForm({
    schema: reminderSchedule,
    initial: schedule,
    async onSubmit(body) {
      await save.run({ body })
      onClose()
      toast.show(common('saved'))
    },
  })
  const before = latestLast([...DAYS_BEFORE, ...schedule.days_before])

  return (
    <FormSheet title={t('schedule.title')} form={form} onClose={onClose}>
      <Switch
        label={t('schedule.automatic')}
        hint={t('schedule.automaticHint')}
        {...form.field('automatic')}
      />
      {form.values.automatic && (
        <>
          <MultiChips
            label={t('schedule.before')}
            options={before.map((count) => ({
              value: count,
              label: t('schedule.daysBefore', { count }),
            }))}
            {...form.field('days_before')}
          />
          <Chips<number | null>
            label={t('schedule.after')}
            hint={t('schedule.afterHint')}
            options={[
              ...REPEAT_DAYS.map((count) => ({
                value: count,
                label: t('schedule.every', { count }),
              })),
              { value: null, label: t('schedule.noRepeat') },
            ]}
            {...form.field('repeat_days')}
          />
        </>
      )}
    </FormSheet>
  )
}

/** The schedule in a line. The owner taps it to change it. */
export function ReminderScheduleRow(): ReactNode {
  const t = useRemindersText()
  const common = useCommonText()
  const isOwner = useProfile().role === 'owner'
  const { data: schedule, error, refetch } = useRead(getReminderSchedule, {})
  const [editing, setEditing] = useState(false)

  function inWords(rule: ReminderSchedule): string {
    const parts = latestLast(rule.days_before).map((count) =>
      t('schedule.daysBefore', { count }),
    )
    if (rule.repeat_days) {
      parts.push(t('schedule.whenLate', { count: rule.repeat_days }))
    }
    return (rule.automatic && parts.join(' · ')) || t('schedule.off')
  }

  if (error && !schedule)
    return <ErrorState error={error} onRetry={() => refetch()} />
  return (
    <>
      <Row
        icon="alarm-outline"
        title={t('schedule.title')}
        subtitle={schedule ? inWords(schedule) : common('loading')}
        badges={!isOwner && <Badge label={t('schedule.ownerOnly')} />}
        onPress={isOwner ? () => setEditing(true) : undefined}
      />
      {editing && schedule && (
        <ScheduleSheet schedule={schedule} onClose={() => setEditing(false)} />
      )}
    </>
  )
}
