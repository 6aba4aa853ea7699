import * as api from '@portal/contract/deletion'
import { visitorOf } from '#/integrations/auth/visitor'
import { requestDeletion, withdrawDeletion } from './deletion-service'
import { pageRequests } from './deletion-store'
import {
  carryOutDeletions,
  pruneErasureLog,
  removeErasedFiles,
} from './erasure'
import type { Feature } from '#/integrations/feature'

export const deletionFeature: Feature = {
  name: 'deletion',
  routes({ serve, serveOpen }, { auth }) {
    serveOpen(api.requestDeletion, async (call) => {
      const closing = call.body.close_office
      if (closing) {
        await auth.confirmPassword(
          call.caller,
          closing.password,
          visitorOf(call),
          'close_office.password',
        )
      }
      return call.once((scope) => requestDeletion(scope, closing?.office_name))
    })
    serve(api.listDeletionRequests, ({ scope, query }) =>
      pageRequests(scope, query),
    )
    serve(api.withdrawDeletion, ({ scope, params }) =>
      withdrawDeletion(scope, params.id),
    )
  },
  jobs: [carryOutDeletions, removeErasedFiles, pruneErasureLog],
}
