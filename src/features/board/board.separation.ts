import { separationCases } from '#/testing/separation/cases'

export default separationCases({
  routes: (id) => [
    `GET /board?period=2026-12&staff_id=${id.staff}`,
    'GET /board?period=2026-12',
    `GET /board/totals?period=2026-12&staff_id=${id.staff}`,
    'GET /board/totals?period=2026-12',
  ],
  tables: { asked_spans: 'client' },
})
