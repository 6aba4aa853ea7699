import { View } from 'react-native'
import { listTasks } from '@portal/contract/tasks'
import { Section, ShowMore } from '@/components/data'
import { usePagedRead } from '@/lib/api'
import { TaskRow } from './task-row'
import { useTasksText } from './tasks-text'
import type { ReactNode } from 'react'

/** For the home screen. Shows nothing while no task is late. */
export function OverdueTasks(): ReactNode {
  const t = useTasksText()
  const tasks = usePagedRead(listTasks, { query: { due: 'overdue', limit: 5 } })
  if (tasks.items.length === 0) return null
  return (
    <Section icon="alarm-outline" title={t('late')}>
      <View className="gap-2">
        {tasks.items.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        <ShowMore query={tasks} />
      </View>
    </Section>
  )
}
