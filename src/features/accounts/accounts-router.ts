import type { Feature } from '#/integrations/feature'

export const accountsFeature: Feature = { name: 'accounts', routes() {} }
