import { authRoutes } from './auth-routes'
import { meRoutes } from './me-routes'
import type { Feature } from '#/integrations/feature'

export const accountsFeature: Feature = {
  name: 'accounts',
  routes(router, services) {
    authRoutes(router, services)
    meRoutes(router, services)
  },
  jobs: [
    {
      name: 'forget-expired-sign-ins',
      cron: '40 3 * * *',
      run: ({ services }) => services.auth.forgetExpired(),
    },
  ],
}
