import * as api from '@portal/contract/me'
import { visitorOf } from '#/integrations/auth/visitor'
import {
  changeProfile,
  recordPasswordChange,
  renameOffice,
} from './account-service'
import { readProfile } from './profile-store'
import type { Router } from '#/integrations/http/router'
import type { Services } from '#/integrations/services'

export function meRoutes(
  { serve, serveOpen }: Router,
  { auth }: Services,
): void {
  serveOpen(api.getMe, async (call) => {
    await auth.keepAlive(call.caller, visitorOf(call))
    return call.inScope(readProfile)
  })
  serve(api.changeMe, ({ scope, body }) => changeProfile(scope, body))
  serve(api.renameOffice, ({ scope, body }) => renameOffice(scope, body.name))
  serveOpen(api.changePassword, (call) =>
    auth.changePassword(
      call.caller,
      call.body,
      visitorOf(call),
      recordPasswordChange,
    ),
  )
  serveOpen(api.listCompanies, async ({ caller }) => ({
    items: await auth.listCompanies(caller),
    next_cursor: null,
  }))
  serveOpen(api.listSignIns, async ({ caller }) => ({
    items: await auth.listSignIns(caller),
    next_cursor: null,
  }))
  serveOpen(api.endSignIn, ({ caller, params }) =>
    auth.endSignIn(caller, params.id),
  )
  serveOpen(api.endOtherSignIns, ({ caller }) => auth.endOtherSignIns(caller))
}
