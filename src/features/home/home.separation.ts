import { separationCases } from '#/testing/separation/cases'

export default separationCases({
  routes: () => ['GET /home'],
  tables: { tallies: 'staff' },
})
