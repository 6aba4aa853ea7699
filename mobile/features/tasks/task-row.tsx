import { router } from 'expo-router'
import { completeTask } from '@portal/contract/tasks'
import { Row } from '@/components/data'
import { Badge, Button } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { dotted, useFormat } from '@/lib/i18n'
import { useTasksText } from './tasks-text'
import type { ReactNode } from 'react'
import type { Task } from '@portal/contract/tasks'

export function TaskRow({ task }: { task: Task }): ReactNode {
  const t = useTasksText()
  const format = useFormat()
  const complete = useWrite(completeTask)
  const day = format.day(task.next_due)

  const markDone = (): Promise<void> =>
    complete.fire(
      { params: { id: task.id }, body: { due: task.next_due } },
      ({ next_due }) => toast.show(t('nextDue', { day: format.day(next_due) })),
    )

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
            icon="checkmark"
            label={t('done')}
            accessibilityLabel={t('doneTask', { title: task.title })}
            onPress={markDone}
          />
        )
      }
    />
  )
}
