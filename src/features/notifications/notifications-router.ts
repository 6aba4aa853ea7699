import * as api from '@portal/contract/notifications'
import { mailDigests } from './digest'
import { changeSettings, forgetOld } from './notification-service'
import { markRead, pageNotifications, readSettings } from './notification-store'
import type { Feature } from '#/integrations/feature'
import type { Job } from '#/integrations/jobs/job'

export const digestJob: Job = {
  name: 'mail-unread-notifications',
  cron: '*/2 * * * *',
  run: ({ inScope, services }) =>
    inScope((scope) => mailDigests(scope, services)),
}

export const forgetJob: Job = {
  name: 'forget-old-notifications',
  cron: '20 13 * * *',
  run: ({ inScope }) => inScope(forgetOld),
}

export const notificationsFeature: Feature = {
  name: 'notifications',
  jobs: [digestJob, forgetJob],
  routes({ serve }, { mail }) {
    serve(api.listNotifications, ({ scope, query }) =>
      pageNotifications(scope, query),
    )
    serve(api.markNotificationsRead, ({ scope, body }) =>
      markRead(scope, body.ids),
    )
    serve(api.getNotificationSettings, async ({ scope }) => ({
      ...(await readSettings(scope)),
      mail_available: mail.enabled,
    }))
    serve(api.setNotificationSettings, async ({ scope, body }) => ({
      ...(await changeSettings(scope, body)),
      mail_available: mail.enabled,
    }))
  },
}
