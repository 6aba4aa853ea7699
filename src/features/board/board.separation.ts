import { separationCases } from '#/testing/separation/cases'

export default separationCases({
  routes: () => [
    'GET /board?period=2026-12',
    'GET /board/totals?period=2026-12',
  ],
})
