import type { Feature } from '#/integrations/feature'

export const deletionFeature: Feature = { name: 'deletion', routes() {} }
