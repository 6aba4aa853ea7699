import * as api from '@portal/contract/staff'
import { visitorOf } from '#/integrations/auth/visitor'
import { deliveryFor } from '../invites/delivery'
import {
  assignClients,
  changeMember,
  handOverOffice,
  inviteMember,
  readMember,
  reinviteMember,
} from './staff-service'
import { pageColleagues } from './staff-store'
import type { Feature } from '#/integrations/feature'

export const staffFeature: Feature = {
  name: 'staff',
  routes({ serve, serveOpen }, services) {
    serve(api.listStaff, ({ scope, query }) => pageColleagues(scope, query))
    serve(api.getStaff, ({ scope, params }) => readMember(scope, params.id))
    serve(api.changeStaff, ({ scope, params, body }) =>
      changeMember(scope, params.id, body),
    )
    serve(api.assignClients, ({ scope, params, body }) =>
      assignClients(scope, params.id, body.client_ids),
    )
    serveOpen(api.inviteStaff, async (call) => {
      const delivery = await deliveryFor(call.caller, services, 1)
      return call.once((scope) => inviteMember(scope, call.body, delivery))
    })
    serveOpen(api.reinviteStaff, async (call) => {
      const delivery = await deliveryFor(call.caller, services, 1)
      return call.once((scope) =>
        reinviteMember(scope, call.params.id, call.body.email, delivery),
      )
    })
    serveOpen(api.handOverOffice, async (call) => {
      const { caller, body, params } = call
      await services.auth.confirmPassword(
        caller,
        body.password,
        visitorOf(call),
      )
      return call.inScope((scope) => handOverOffice(scope, params.id))
    })
  },
}
