import type { Feature } from '#/integrations/feature'

export const returnsFeature: Feature = { name: 'returns', routes() {} }
