import * as api from '@portal/contract/standing-requests'
import { IN_SENDING_HOURS } from '../requests/sending-hours'
import {
  createStanding,
  deleteStanding,
  replaceStanding,
  sendDueStanding,
} from './standing-service'
import { pageStanding, readStanding } from './standing-store'
import type { Feature } from '#/integrations/feature'
import type { Job } from '#/integrations/jobs/job'

export const standingJob: Job = {
  name: 'send-standing-requests',
  cron: IN_SENDING_HOURS,
  run: ({ inScope }) => inScope(sendDueStanding),
}

export const standingRequestsFeature: Feature = {
  name: 'standing requests',
  jobs: [standingJob],
  routes({ serve }) {
    serve(api.listStandingRequests, ({ scope, query }) =>
      pageStanding(scope, query),
    )
    serve(api.getStandingRequest, ({ scope, params }) =>
      readStanding(scope, params.id),
    )
    serve(api.createStandingRequest, ({ scope, body }) =>
      createStanding(scope, body),
    )
    serve(api.replaceStandingRequest, ({ scope, params, body }) =>
      replaceStanding(scope, params.id, body),
    )
    serve(api.deleteStandingRequest, ({ scope, params }) =>
      deleteStanding(scope, params.id),
    )
  },
}
