import { subDays } from 'date-fns/subDays'
import { TRASH_DAYS } from '@portal/contract/documents'
import { audit } from '#/features/audit/audit-log'
import { thumbnailKey } from './previews'
import { deleteDocuments, lockTrashedBefore } from './trash-store'
import { mergeWordBitmaps } from './word-store'
import type { Scope } from '#/db/scope'
import type { FileStore } from '#/integrations/files/file-store'
import type { Job } from '#/integrations/jobs/job'
import type { DocumentRow } from './document-store'

const PURGE_BATCH = 200

/** Deletes rows for good. Pass the result to `removeFilesOf` once the transaction has committed. */
export async function eraseDocuments(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<DocumentRow>> {
  const rows = await deleteDocuments(scope, ids)
  await audit(scope, 'delete', 'document', rows, { erased: true })
  return rows
}

export async function removeFilesOf(
  files: FileStore,
  rows: ReadonlyArray<{ file_key: string }>,
): Promise<void> {
  for (const { file_key } of rows) {
    await Promise.all([file_key, thumbnailKey(file_key)].map(files.remove))
  }
}

export const emptyTrash: Job = {
  name: 'empty-trash',
  cron: '30 3 * * *',
  async run({ inScope, services }) {
    let erased: Array<DocumentRow>
    do {
      erased = await inScope(async (scope) => {
        const cutoff = subDays(scope.now, TRASH_DAYS)
        const ids = await lockTrashedBefore(scope, cutoff, PURGE_BATCH)
        return eraseDocuments(scope, ids)
      })
      await removeFilesOf(services.files, erased)
    } while (erased.length > 0)
    await inScope(mergeWordBitmaps)
  },
}
