import { router, useLocalSearchParams } from 'expo-router'
import { listTasks } from '@portal/contract/tasks'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Chips } from '@/components/ui'
import { usePagedRead } from '@/lib/api'
import { TaskRow } from './task-row'
import { useTasksText } from './tasks-text'
import type { ReactNode } from 'react'

const views = ['all', 'soon', 'stopped'] as const
const filters = {
  all: {},
  soon: { due: 'soon' },
  stopped: { active: false },
} as const

const add = (): void => router.push('/office/tasks/new')

export function TasksScreen(): ReactNode {
  const t = useTasksText()
  const { show } = useLocalSearchParams()
  const view = views.find((each) => each === show) ?? 'all'
  const tasks = usePagedRead(listTasks, { query: filters[view] })
  return (
    <StackScreen
      title={t('title')}
      scroll={false}
      add={{ label: t('add'), onPress: add }}
    >
      <PagedList
        query={tasks}
        header={
          <Chips
            filter
            label={t('show')}
            options={views.map((value) => ({
              value,
              label: t(`views.${value}`),
            }))}
            value={view}
            onChange={(next) => router.setParams({ show: next })}
          />
        }
        renderItem={(task) => <TaskRow task={task} />}
        empty={
          <EmptyState
            icon="alarm-outline"
            message={t(`empty.${view}`)}
            action={
              view === 'all'
                ? { label: t('addFirst'), onPress: add }
                : undefined
            }
          />
        }
      />
    </StackScreen>
  )
}
