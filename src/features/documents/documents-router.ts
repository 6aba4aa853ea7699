import type { Feature } from '#/integrations/feature'

export const documentsFeature: Feature = { name: 'documents', routes() {} }
