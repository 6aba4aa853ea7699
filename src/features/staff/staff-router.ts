import type { Feature } from '#/integrations/feature'

export const staffFeature: Feature = { name: 'staff', routes() {} }
