import { separationCases } from '#/testing/separation/cases'

export default separationCases({
  routes: (id) => [
    // An owner's own downloads lengthen the trail between two readings.
    [
      `GET /audit?client_id=${id.client}&actor_id=${id.owner}`,
      {},
      { shared: true },
    ],
  ],
  tables: { audit_events: 'owner' },
})
