import type { Feature } from '#/integrations/feature'

export const notificationsFeature: Feature = {
  name: 'notifications',
  routes() {},
}
