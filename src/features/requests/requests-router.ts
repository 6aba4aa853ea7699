import type { Feature } from '#/integrations/feature'

export const requestsFeature: Feature = { name: 'requests', routes() {} }
