import type { Feature } from '#/integrations/feature'

export const invoicesFeature: Feature = { name: 'invoices', routes() {} }
