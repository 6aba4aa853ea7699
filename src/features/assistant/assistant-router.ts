import type { Feature } from '#/integrations/feature'

export const assistantFeature: Feature = { name: 'assistant', routes() {} }
