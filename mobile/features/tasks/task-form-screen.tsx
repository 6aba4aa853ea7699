import { useLocalSearchParams } from 'expo-router'
import {
  createTask,
  getTask,
  taskFields,
  updateTask,
} from '@portal/contract/tasks'
import { MONTHS, monthOf } from '@portal/domain/days'
import { recurrenceRules } from '@portal/domain/recurrence'
import { QueryState } from '@/components/data'
import { FormScreen, StackScreen, goBack } from '@/components/layout'
import { Chips, NumberField, Select, Switch, TextField } from '@/components/ui'
import {
  personOption,
  useColleagues,
} from '@/features/colleagues/use-colleagues'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { ClientField } from '../clients/client-field'
import { useTasksText } from './tasks-text'
import type { ReactNode } from 'react'
import type { Task } from '@portal/contract/tasks'

export function TaskForm({ task }: { task?: Task }): ReactNode {
  const t = useTasksText()
  const format = useFormat()
  const me = useProfile()
  const colleagues = useColleagues()
  const create = useWrite(createTask)
  const update = useWrite(updateTask)

  const form = useForm({
    schema: taskFields,
    initial: {
      title: task?.title ?? '',
      rule: task?.rule ?? 'monthly',
      day: task?.day ?? null,
      month: task ? (task.month ?? 1) : monthOf(today()),
      client_id: task?.client_id ?? null,
      assignee: task ? task.assignee : me.id,
      active: task?.active ?? true,
    },
    toInput: (values) => ({
      ...values,
      month: values.rule === 'monthly' ? null : values.month,
    }),
    async onSubmit(body, { active }) {
      const saved = await (task
        ? update.run({ params: { id: task.id }, body: { ...body, active } })
        : create.run({ body }))
      toast.show(
        active ? t('saved', { day: format.day(saved.next_due) }) : t('stopped'),
      )
      goBack()
    },
  })
  const { rule, assignee } = form.values

  return (
    <FormScreen title={t(task ? 'edit' : 'add')} form={form}>
      <TextField label={t('name')} {...form.field('title')} />
      <ClientField optional label={t('client')} {...form.field('client_id')} />
      <Chips
        label={t('rule')}
        options={recurrenceRules.map((value) => ({
          value,
          label: t(`rules.${value}`),
        }))}
        {...form.field('rule')}
      />
      {rule !== 'monthly' && (
        <Select
          label={t(`month.${rule}`)}
          options={MONTHS.map((value) => ({
            value,
            label: format.month(value),
          }))}
          {...form.field('month')}
        />
      )}
      <NumberField
        label={t('day')}
        hint={t('dayHint')}
        {...form.field('day')}
      />
      <Select
        label={t('assignee')}
        options={(colleagues.data ?? [me])
          .filter(
            (person) =>
              person.id === assignee || ('active' in person && person.active),
          )
          .map(personOption)}
        {...form.field('assignee')}
      />
      {task && <Switch label={t('active')} {...form.field('active')} />}
    </FormScreen>
  )
}

export function EditTaskScreen(): ReactNode {
  const t = useTasksText()
  const { id } = useLocalSearchParams<{ id: string }>()
  const task = useRead(getTask, { params: { id } })
  if (task.data) return <TaskForm task={task.data} />
  return (
    <StackScreen title={t('edit')} width="narrow">
      <QueryState query={task} />
    </StackScreen>
  )
}
