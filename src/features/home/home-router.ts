import type { Feature } from '#/integrations/feature'

export const homeFeature: Feature = { name: 'home', routes() {} }
