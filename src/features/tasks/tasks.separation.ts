import { ok, separationCases } from '#/testing/separation/cases'

const monthly = { rule: 'monthly', day: 5 }

export default separationCases({
  async seed({ owner, client, mark }) {
    const task = await ok(
      owner.post('/tasks', { ...monthly, title: mark, client_id: client.id }),
    )
    await ok(owner.post(`/tasks/${task.id}/done`))
    return { task: task.id }
  },
  routes: ({ task, client, staff }) => [
    `GET /tasks?client_id=${client}`,
    'GET /tasks',
    `GET /tasks/${task}`,
    [
      'POST /tasks',
      { ...monthly, title: 'Bordro', client_id: client, assignee: staff },
    ],
    [`PATCH /tasks/${task}`, { day: 6, client_id: client, assignee: staff }],
    `POST /tasks/${task}/done`,
  ],
  tables: { recurring_tasks: 'staff', task_occurrences: 'staff' },
})
