import browserTests from './vitest.config'

export default {
  ...browserTests,
  test: { ...browserTests.test, include: ['e2e/readme-pictures.ts'] },
}
