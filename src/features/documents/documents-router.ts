import * as review from '@portal/contract/document-review'
import * as archive from '@portal/contract/document-archive'
import * as api from '@portal/contract/documents'
import { createDownloadTicket } from '@portal/contract/downloads'
import {
  forgetOldTickets,
  issueTicket,
} from '#/integrations/http/download-tickets'
import { withFile } from '#/integrations/http/multipart'
import { sendFile } from '#/integrations/http/send-file'
import { sizeArchive, streamArchive } from './archive-service'
import { listDocuments, openDocument, readShelves } from './document-service'
import { readDocument } from './document-store'
import { emptyTrash, removeFilesOf } from './erasure'
import { pageInbox } from './inbox-store'
import { previewDocuments, thumbnailOf } from './previews'
import { refileDocument } from './refiling-service'
import {
  acceptDocuments,
  rejectDocument,
  unacceptDocuments,
} from './review-service'
import { deleteDocument, restoreDocument } from './trash-service'
import { receiveDocument } from './upload-service'
import type { Feature } from '#/integrations/feature'
import type { Router } from '#/integrations/http/router'
import type { Services } from '#/integrations/services'

function rowRoutes({ serve }: Router): void {
  serve(api.listDocuments, ({ scope, query }) => listDocuments(scope, query))
  serve(api.getDocument, ({ scope, params }) => readDocument(scope, params.id))
  serve(review.listInbox, ({ scope, query }) => pageInbox(scope, query))
  serve(api.getShelves, ({ scope, query }) =>
    readShelves(scope, query.client_id),
  )
  serve(archive.getArchiveSize, ({ scope, query }) => sizeArchive(scope, query))
  serve(review.acceptDocuments, ({ scope, body }) =>
    acceptDocuments(scope, body),
  )
  serve(review.unacceptDocuments, ({ scope, body }) =>
    unacceptDocuments(scope, body.ids),
  )
  serve(review.rejectDocument, ({ scope, params, body }) =>
    rejectDocument(scope, params.id, body.reason),
  )
  serve(api.updateDocument, ({ scope, params, body }) =>
    refileDocument(scope, params.id, body),
  )
  serve(api.restoreDocument, ({ scope, params }) =>
    restoreDocument(scope, params.id),
  )
}

function fileRoutes({ serve, serveOpen }: Router, services: Services): void {
  const { files, secrets } = services
  const uploadRules = {
    store: files,
    form: api.uploadForm,
    maxFileBytes: api.MAX_FILE_BYTES,
  }

  serveOpen(api.uploadDocument, (call) =>
    withFile(call.request, uploadRules, (file, form) =>
      receiveDocument(call, services, file, form),
    ),
  )
  serveOpen(api.getDocumentFile, async ({ inScope, params, reply }) => {
    const row = await inScope((scope) => openDocument(scope, params.id))
    return sendFile(reply, {
      body: await files.read(row.file_key),
      type: row.mime,
      name: row.file_name,
      size: row.size_bytes,
    })
  })
  serveOpen(api.getDocumentThumbnail, async ({ inScope, params, reply }) => {
    const row = await inScope((scope) => readDocument(scope, params.id))
    const body = await thumbnailOf(files, row)
    return sendFile(reply, { body, type: 'image/jpeg' })
  })
  serveOpen(archive.getArchive, async ({ inScope, query, language, reply }) => {
    const zip = await streamArchive({ inScope, files, filter: query, language })
    return sendFile(reply, { ...zip, type: 'application/zip' })
  })
  serveOpen(api.deleteDocument, async ({ inScope, params }) => {
    const erased = await inScope((scope) => deleteDocument(scope, params.id))
    await removeFilesOf(files, erased)
  })
  serve(createDownloadTicket, ({ scope, request, body }) =>
    issueTicket(scope, secrets, request, body.path),
  )
}

export const documentsFeature: Feature = {
  name: 'documents',
  routes(router, services) {
    rowRoutes(router)
    fileRoutes(router, services)
  },
  jobs: [previewDocuments, emptyTrash, forgetOldTickets],
}
