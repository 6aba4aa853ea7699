import { randomUUID } from 'node:crypto'
import { erasureLog } from '#/db/schema/deletion'
import { ok, separationCases } from '#/testing/separation/cases'

export default separationCases({
  async seed({ server, office, login }) {
    const request = await ok(login.post('/deletion-requests'))
    await server.db.insert(erasureLog).values({
      id: randomUUID(),
      office_id: office.id,
      role: 'client',
      closed_office: false,
      logins: 1,
      documents: 0,
      requested_at: request.created_at,
      erased_at: request.created_at,
    })
    return { request: request.id }
  },
  routes: (id) => [
    'GET /deletion-requests',
    ['POST /deletion-requests', {}, { as: 'staff' }],
    [`DELETE /deletion-requests/${id.request}`, undefined, { as: 'client' }],
  ],
  tables: { deletion_requests: 'client', erasure_log: 'owner' },
})
