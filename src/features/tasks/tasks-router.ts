import * as api from '@portal/contract/tasks'
import { completeTask, createTask, listTasks, updateTask } from './task-service'
import { readTask } from './task-store'
import type { Feature } from '#/integrations/feature'

export const tasksFeature: Feature = {
  name: 'tasks',
  routes({ serve }) {
    serve(api.listTasks, ({ scope, query }) => listTasks(scope, query))
    serve(api.getTask, ({ scope, params }) => readTask(scope, params.id))
    serve(api.createTask, ({ scope, body }) => createTask(scope, body))
    serve(api.updateTask, ({ scope, params, body }) =>
      updateTask(scope, params.id, body),
    )
    serve(api.completeTask, ({ scope, params, body }) =>
      completeTask(scope, params.id, body.due),
    )
  },
}
