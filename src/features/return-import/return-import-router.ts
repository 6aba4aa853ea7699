import { MAX_FILE_BYTES } from '@portal/contract/documents'
import * as api from '@portal/contract/return-import'
import { withFile, withFiles } from '#/integrations/http/multipart'
import { sendFile } from '#/integrations/http/send-file'
import { attachFile } from './attach-service'
import { confirmReview } from './confirm-service'
import { dropFiles } from './drop-service'
import { countDropped } from './dropped-store'
import {
  clearUnconfirmedFiles,
  discardFiles,
  fixMatch,
  listReview,
  openDroppedFile,
  trackPeriod,
} from './review-service'
import type { Feature } from '#/integrations/feature'

/** Enough for the largest folder sent one file at a time. */
const DROPS = { name: 'return-drops', times: 2500, minutes: 10 }

export const returnImportFeature: Feature = {
  name: 'return-import',
  routes({ serve, serveOpen }, services) {
    const store = services.files
    serveOpen(api.dropReturnFiles, async ({ request, caller, inScope }) => {
      await services.limits.spend([[DROPS, caller.user_id]])
      const rules = {
        store,
        form: api.dropReturnFiles.form,
        maxFiles: api.MAX_FILES_IN_DROP,
        maxFileBytes: api.MAX_DROP_BYTES,
        maxTotalBytes: api.MAX_DROP_BYTES,
      }
      return withFiles(request, rules, (files) =>
        dropFiles({ caller, inScope, services }, files),
      )
    })
    serve(api.getReturnReview, ({ scope }) => listReview(scope))
    serve(api.countReturnReview, async ({ scope }) => ({
      count: await countDropped(scope),
    }))
    serveOpen(api.getReviewFile, async ({ inScope, params, reply }) => {
      const file = await inScope((scope) => openDroppedFile(scope, params.id))
      return sendFile(reply, {
        body: await store.read(file.file_key),
        type: 'application/pdf',
        name: file.file_name,
        size: file.size_bytes,
      })
    })
    serve(api.fixReviewMatch, ({ scope, params, body }) =>
      fixMatch(scope, params.id, body),
    )
    serve(api.trackReviewPeriod, async ({ scope, body }) => ({
      clients: await trackPeriod(scope, body.period),
    }))
    serveOpen(api.discardReviewFiles, ({ inScope, body }) =>
      discardFiles(inScope, store, body.ids),
    )
    serve(api.confirmReturnReview, ({ scope, body }) =>
      confirmReview(scope, services, body.items),
    )

    serveOpen(api.attachReturnFile, ({ request, caller, inScope, params }) => {
      const rules = {
        store,
        form: api.attachReturnFile.form,
        maxFileBytes: MAX_FILE_BYTES,
      }
      return withFile(request, rules, (file, { kind }) =>
        attachFile({ caller, inScope, services }, params.id, file, kind),
      )
    })
  },
  jobs: [clearUnconfirmedFiles],
}
