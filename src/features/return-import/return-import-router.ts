import type { Feature } from '#/integrations/feature'

export const returnImportFeature: Feature = {
  name: 'return-import',
  routes() {},
}
