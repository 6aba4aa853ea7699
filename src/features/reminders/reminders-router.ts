import * as api from '@portal/contract/reminders'
import { IN_SENDING_HOURS } from '../requests/sending-hours'
import {
  markShared,
  readSchedule,
  readyMessage,
  sendOwedReminders,
  sendReminders,
  setSchedule,
} from './reminder-service'
import type { Feature } from '#/integrations/feature'
import type { Job } from '#/integrations/jobs/job'

export const reminderJob: Job = {
  name: 'send-reminders',
  cron: IN_SENDING_HOURS,
  run: ({ inScope, services }) =>
    inScope((scope) => sendOwedReminders(scope, services)),
}

export const remindersFeature: Feature = {
  name: 'reminders',
  jobs: [reminderJob],
  routes({ serve }, services) {
    serve(api.sendReminders, ({ scope, body }) =>
      sendReminders(scope, services, body),
    )
    serve(api.getReminderMessage, ({ scope, params }) =>
      readyMessage(scope, services.origin(), params.id),
    )
    serve(api.markMessageShared, ({ scope, params }) =>
      markShared(scope, params.id),
    )
    serve(api.getReminderSchedule, ({ scope }) => readSchedule(scope))
    serve(api.setReminderSchedule, ({ scope, body }) =>
      setSchedule(scope, body),
    )
  },
}
