import * as api from '@portal/contract/invites'
import { found } from '#/db/queries'
import { sendWorkbook } from '#/integrations/sheets/workbook'
import { deliveryFor } from './delivery'
import { inviteClients, revokeInvite } from './invite-service'
import { sheetOfInvites } from './invite-sheet'
import { listUninvited } from './invite-store'
import {
  issueResetCode,
  keepLogin,
  listAccess,
  removeLogin,
} from './login-service'
import { pageLoginsToReview } from './login-store'
import type { Feature } from '#/integrations/feature'

export const invitesFeature: Feature = {
  // Clients generated from the OpenAPI document know these routes by this name.
  name: 'accounts',
  routes({ serve, serveOpen }, services) {
    serveOpen(api.inviteClient, async (call) => {
      const { email, send_mail } = call.body
      const delivery = await deliveryFor(
        call.caller,
        services,
        Number(send_mail),
      )
      return call.once(async (scope) =>
        found(await inviteClients(scope, [call.params.id], delivery, email)),
      )
    })

    serveOpen(api.inviteClients, async (call) => {
      const { client_ids, send_mail } = call.body
      const letters = send_mail ? client_ids.length : 0
      const delivery = await deliveryFor(call.caller, services, letters)
      return call.once(async (scope) => ({
        items: await inviteClients(scope, client_ids, delivery),
      }))
    })

    serveOpen(api.inviteSheet, async (call) => {
      const sheet = await call.inScope((scope) =>
        sheetOfInvites(
          scope,
          call.body.codes,
          services.origin(),
          call.language,
        ),
      )
      return sendWorkbook(call.reply, sheet)
    })

    serve(api.listUninvited, ({ scope }) => listUninvited(scope))
    serve(api.revokeInvite, ({ scope, params }) =>
      revokeInvite(scope, params.id),
    )
    serve(api.listClientLogins, ({ scope, params }) =>
      listAccess(scope, params.id),
    )
    serve(api.removeLogin, ({ scope, params }) =>
      removeLogin(scope, { client_id: params.id, user_id: params.user_id }),
    )
    serve(api.keepLogin, ({ scope, params }) =>
      keepLogin(scope, { client_id: params.id, user_id: params.user_id }),
    )
    serve(api.listLoginsToReview, ({ scope, query }) =>
      pageLoginsToReview(scope, query),
    )
    serve(api.issueResetCode, ({ scope, params }) =>
      issueResetCode(scope, params.id, services.origin()),
    )
  },
}
