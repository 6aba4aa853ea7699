import type { Feature } from '#/integrations/feature'

export const boardFeature: Feature = { name: 'board', routes() {} }
