import type { Feature } from '#/integrations/feature'

export const appointmentsFeature: Feature = {
  name: 'appointments',
  routes() {},
}
