import * as api from '@portal/contract/notifications'
import { markRead, pageNotifications } from './notification-store'
import type { Feature } from '#/integrations/feature'

export const notificationsFeature: Feature = {
  name: 'notifications',
  routes({ serve }) {
    serve(api.listNotifications, ({ scope, query }) =>
      pageNotifications(scope, query),
    )
    serve(api.markNotificationsRead, ({ scope, body }) =>
      markRead(scope, body.ids),
    )
  },
}
