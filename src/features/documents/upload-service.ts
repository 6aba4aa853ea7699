import { randomUUID } from 'node:crypto'
import { forbidden } from '@portal/contract/common-refusals'
import {
  requestOfAnotherClient,
  wrongFileKind,
} from '@portal/contract/document-refusals'
import { Refusal } from '@portal/contract/refusal'
import { cleanFileName, nameForType } from '@portal/domain/file-names'
import { notify } from '#/features/notifications/notify'
import { fileArrived } from '#/features/requests/request-progress'
import { newFileKey } from '#/integrations/files/file-store'
import { detectKind } from '#/integrations/media/file-kind'
import { heicToJpeg, refuseHugeImage } from '#/integrations/media/media'
import { clientMeant } from './document-service'
import { readDocument } from './document-store'
import { fileDocuments } from './filing'
import type {
  ClientDocument,
  StoredType,
  UploadForm,
} from '@portal/contract/documents'
import type { Caller, InScope, UserScope } from '#/db/scope'
import type { FileStore, StagedFile } from '#/integrations/files/file-store'
import type { ReceivedFile } from '#/integrations/http/multipart'
import type { Services } from '#/integrations/services'
import type { NewDocument } from './document-store'

type KeptFile = Pick<
  NewDocument,
  'id' | 'file_key' | 'file_name' | 'mime' | 'size_bytes' | 'sha256'
>

/** The file as it will be stored: unchanged, or a HEIC as a JPEG. */
async function storable(
  files: FileStore,
  file: ReceivedFile,
): Promise<{ staged: StagedFile; mime: StoredType }> {
  const kind = await detectKind(file.head)
  if (!kind) throw wrongFileKind(file.name).at('file')
  if (kind === 'pdf') return { staged: file, mime: 'application/pdf' }
  if (kind === 'heic') {
    const jpeg = await heicToJpeg(file.path, file.name, file.checkAwaited)
    return { staged: await files.stage(jpeg), mime: 'image/jpeg' }
  }
  await refuseHugeImage(file.path, file)
  return { staged: file, mime: `image/${kind}` }
}

async function record(
  scope: UserScope,
  services: Services,
  file: KeptFile,
  form: UploadForm,
): Promise<ClientDocument> {
  const byClient = scope.caller.role === 'client'
  const request = form.request_id
    ? await fileArrived(scope, form.request_id, { accepted: !byClient })
    : undefined
  const named = form.client_id ?? request?.client_id
  const client_id = await clientMeant(scope, named)
  if (request && request.client_id !== client_id) {
    throw byClient ? forbidden() : requestOfAnotherClient().at('request_id')
  }
  await fileDocuments(scope, services, [
    {
      ...file,
      client_id,
      request_id: form.request_id ?? null,
      category: form.category,
      period: request?.period ?? form.period ?? null,
      late: byClient && request?.closed === true,
      // What the office adds itself needs no review.
      origin: byClient ? 'client' : 'office',
      review: byClient ? 'pending' : 'accepted',
      seen_by_office: !byClient,
    },
  ])
  const [document] = await Promise.all([
    readDocument(scope, file.id),
    notify(scope, 'office', 'upload', { id: file.id, client_id }),
  ])
  return document
}

/** The file is made durable first and its row second, so no row ever lacks its file. */
export async function receiveDocument(
  { caller, once }: { caller: Caller; once: InScope<UserScope> },
  services: Services,
  received: ReceivedFile,
  form: UploadForm,
): Promise<ClientDocument> {
  const { files } = services
  const name = form.file_name ? cleanFileName(form.file_name) : received.name
  const { staged, mime } = await storable(files, { ...received, name })
  const file: KeptFile = {
    id: randomUUID(),
    file_key: newFileKey(caller.office_id),
    file_name: nameForType(name, mime),
    mime,
    size_bytes: staged.size,
    sha256: staged.sha256,
  }
  try {
    await files.keep(staged, file.file_key)
  } catch (error) {
    await staged.discard()
    throw error
  }
  try {
    const document = await once((scope) => record(scope, services, file, form))
    const repeated = document.id !== file.id
    if (repeated) await files.remove(file.file_key)
    return document
  } catch (error) {
    // After any other fault the commit may have gone through. The daily sweep decides.
    if (error instanceof Refusal) await files.remove(file.file_key)
    throw error
  }
}
