import type { Feature } from '#/integrations/feature'

export const clientsFeature: Feature = { name: 'clients', routes() {} }
