import { router } from 'expo-router'
import { TASKS_DUE_WITHIN_DAYS, completeTask } from '@portal/contract/tasks'
import { periodOf, shiftDay } from '@portal/domain/days'
import { Row } from '@/components/data'
import { Badge, Button } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { dotted, thisMonth, today, useFormat } from '@/lib/i18n'
import { useTasksText } from './tasks-text'
import type { ReactNode } from 'react'
import type { Task } from '@portal/contract/tasks'
import type { Day } from '@portal/domain/days'

/** The row keeps its button when it moves on, so a second tap would skip a deadline. */
const isFarOff = (due: Day): boolean =>
  periodOf(due) > thisMonth() && due > shiftDay(today(), TASKS_DUE_WITHIN_DAYS)

export function TaskRow({ task }: { task: Task }): ReactNode {
  const t = useTasksText()
  const format = useFormat()
  const complete = useWrite(completeTask)
  const day = format.day(task.next_due)

  async function markDone(): Promise<void> {
    const sure =
      !isFarOff(task.next_due) ||
      (await confirm({
        title: t('earlyTitle'),
        message: t('earlyMessage', { title: task.title, day }),
        confirmLabel: t('done'),
      }))
    if (!sure) return
    await complete.fire(
      { params: { id: task.id }, body: { due: task.next_due } },
      ({ next_due }) => toast.show(t('nextDue', { day: format.day(next_due) })),
    )
  }

  return (
    <Row
      title={task.title}
      subtitle={dotted(
        t(`rules.${task.rule}`),
        task.client_name,
        task.assignee_name,
      )}
      onPress={() => router.push(`/office/tasks/${task.id}`)}
      badges={
        task.active && (
          <Badge
            tone={task.overdue ? 'bad' : 'quiet'}
            icon={task.overdue ? 'alert-circle' : 'calendar-outline'}
            label={t(task.overdue ? 'overdue' : 'due', { day })}
          />
        )
      }
      trailing={
        task.active && (
          <Button
            variant="tinted"
            size="small"
            label={t('done')}
            accessibilityLabel={t('doneTask', { title: task.title })}
            onPress={markDone}
          />
        )
      }
    />
  )
}
