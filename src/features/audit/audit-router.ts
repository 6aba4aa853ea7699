import { listAuditEvents } from '@portal/contract/audit'
import { pageEvents } from './audit-store'
import type { Feature } from '#/integrations/feature'

export const auditFeature: Feature = {
  name: 'audit',
  routes({ serve }) {
    serve(listAuditEvents, ({ scope, query }) => pageEvents(scope, query))
  },
}
