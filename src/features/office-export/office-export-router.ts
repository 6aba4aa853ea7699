import type { Feature } from '#/integrations/feature'

export const officeExportFeature: Feature = {
  name: 'office-export',
  routes() {},
}
