import { ok, separationCases } from '#/testing/separation/cases'

const settings = { muted: [], mail: false }

export default separationCases({
  async seed({ owner, login, client }) {
    await ok(
      owner.post('/requests', { client_ids: [client.id], category: 'other' }),
    )
    await ok(login.put('/notification-settings', settings))
    const { items } = await ok(login.get('/notifications'))
    return { notification: items[0].id }
  },
  routes: (id) => [
    'GET /notifications?grouped=true',
    [
      'POST /notifications/read',
      { ids: [id.notification] },
      { as: 'client', skipsForeignIds: true },
    ],
    'GET /notification-settings',
    ['PUT /notification-settings', settings],
  ],
  tables: { notifications: 'user', notification_settings: 'user' },
})
