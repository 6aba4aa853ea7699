import { z } from 'zod'
import { recurrenceRules } from '@portal/domain/recurrence'
import { day, flag, id, idParams, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { refusal } from './refusal'
import { OFFICE, route } from './route'

export const TASKS_DUE_WITHIN_DAYS = 7

export const task = z.object({
  id: z.string(),
  office_id: z.string(),
  title: z.string(),
  client_id: z.string().nullable(),
  client_name: z.string().nullable(),
  rule: z.enum(recurrenceRules),
  day: z.number(),
  month: z.number().nullable(),
  assignee: z.string().nullable(),
  assignee_name: z.string().nullable(),
  next_due: z.string(),
  overdue: z.boolean(),
  active: z.boolean(),
})
export type Task = z.infer<typeof task>

export const taskFields = z.object({
  title: text(200).min(1),
  rule: z.enum(recurrenceRules),
  day: z.int().min(1).max(31),
  month: z.int().min(1).max(12).nullish(),
  client_id: id.nullish(),
  assignee: id.nullish(),
})
export type TaskFields = z.output<typeof taskFields>

export const listTasks = route({
  method: 'GET',
  path: '/tasks',
  summary: 'List recurring tasks by their next due date',
  access: OFFICE,
  query: pageQuery.extend({
    active: flag.default(true),
    due: z.enum(['soon', 'overdue']).optional(),
    client_id: id.optional(),
  }),
  reply: pageOf(task),
})
export type TaskFilter = z.output<typeof listTasks.query>

export const getTask = route({
  method: 'GET',
  path: '/tasks/{id}',
  summary: 'Read a recurring task',
  access: OFFICE,
  params: idParams,
  reply: task,
})

export const createTask = route({
  method: 'POST',
  path: '/tasks',
  summary: 'Create a recurring task, by default for the caller',
  access: OFFICE,
  body: taskFields,
  reply: task,
  status: 201,
})

export const updateTask = route({
  method: 'PATCH',
  path: '/tasks/{id}',
  summary: 'Change, stop or resume a recurring task',
  access: OFFICE,
  params: idParams,
  body: taskFields.extend({ active: z.boolean() }).partial(),
  reply: task,
})
export type TaskChange = z.output<typeof updateTask.body>

export const completeTask = route({
  method: 'POST',
  path: '/tasks/{id}/done',
  summary: 'Mark the open occurrence done and create the next',
  access: OFFICE,
  params: idParams,
  body: z.object({ due: day.nullish() }),
  reply: task,
})

export const monthNeeded = refusal(422, 'month_needed', {
  en: 'A yearly task needs a month.',
  tr: 'Yıllık görev için ay seçilmelidir.',
})

export const assigneeLacksAccess = refusal(422, 'assignee_lacks_access', {
  en: 'This person does not have access to that client.',
  tr: 'Bu kişinin o mükellefe erişimi yok.',
})

export const noSuchOccurrence = refusal(409, 'no_such_occurrence', {
  en: 'This task has no open occurrence on that date.',
  tr: 'Bu görevin o tarihte açık bir tekrarı yok.',
})
