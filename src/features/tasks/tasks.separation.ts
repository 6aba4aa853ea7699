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
  routes: (id) => [
    `GET /tasks?client_id=${id.client}`,
    `GET /tasks/${id.task}`,
    [
      'POST /tasks',
      { ...monthly, title: 'Bordro', client_id: id.client, assignee: id.staff },
    ],
    [`PATCH /tasks/${id.task}`, { client_id: id.client, assignee: id.staff }],
    `POST /tasks/${id.task}/done`,
  ],
  tables: { recurring_tasks: 'staff', task_occurrences: 'staff' },
})
