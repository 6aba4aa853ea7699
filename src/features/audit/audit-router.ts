import type { Feature } from '#/integrations/feature'

export const auditFeature: Feature = { name: 'audit', routes() {} }
