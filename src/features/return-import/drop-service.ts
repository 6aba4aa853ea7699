import { MAX_FILE_BYTES } from '@portal/contract/documents'
import {
  MAX_FILES_IN_DROP,
  MAX_FILES_IN_REVIEW,
  reviewFull,
} from '@portal/contract/return-import'
import { newFileKey } from '#/integrations/files/file-store'
import { insertDropped, readDroppedHashes } from './dropped-store'
import { readPaperAt } from './reading/paper-reader'
import { setAside } from './reading/read-paper'
import { readReview } from './review-service'
import { isZip, unpackZip } from './unpack-zip'
import type { ReviewItem } from '@portal/contract/return-import'
import type { Caller, InScope, UserScope } from '#/db/scope'
import type { Services } from '#/integrations/services'
import type { NewDroppedFile } from './dropped-store'
import type { NamedFile } from './unpack-zip'

export interface Drop {
  caller: Caller
  inScope: InScope<UserScope>
  services: Services
}

/** Rows are saved this many at a time, which is also how progress shows. */
const BATCH = 25

export async function readAndKeep(
  { caller, services }: Drop,
  file: NamedFile,
): Promise<NewDroppedFile> {
  const reading =
    file.size > MAX_FILE_BYTES
      ? setAside('too_large')
      : await readPaperAt(file.path, file.name)
  const usable =
    reading.kind !== null || !['too_large', 'not_pdf'].includes(reading.reason)
  const file_key = usable ? newFileKey(caller.office_id) : null
  if (file_key) await services.files.keep(file, file_key)
  return {
    file_name: file.name,
    file_key,
    sha256: file.sha256,
    size_bytes: file.size,
    reading,
  }
}

async function addToReview(
  drop: Drop,
  files: Array<NamedFile>,
): Promise<Array<ReviewItem>> {
  const known = await drop.inScope(readDroppedHashes)
  const fresh = files.filter(
    ({ sha256 }) => !known.has(sha256) && known.add(sha256),
  )
  if (known.size > MAX_FILES_IN_REVIEW) throw reviewFull()
  for (let start = 0; start < fresh.length; start += BATCH) {
    const rows = await Promise.all(
      fresh.slice(start, start + BATCH).map((file) => readAndKeep(drop, file)),
    )
    await drop.inScope((scope) => insertDropped(scope, rows))
  }
  const hashes = new Set(files.map((file) => file.sha256))
  const review = await drop.inScope((scope) =>
    readReview(scope, (file) => hashes.has(file.sha256)),
  )
  const byHash = new Map(review.map(({ file, item }) => [file.sha256, item]))
  return files.flatMap(({ sha256, name }) => {
    const item = byHash.get(sha256)
    return item ? { ...item, file_name: name } : []
  })
}

/** Gives an item for each file, in the order sent. Bytes already in the review are not added again. */
export async function dropFiles(
  drop: Drop,
  received: Array<NamedFile>,
): Promise<{ items: Array<ReviewItem> }> {
  const files: Array<NamedFile> = []
  try {
    for (const [index, file] of received.entries()) {
      const room =
        MAX_FILES_IN_DROP - files.length - (received.length - index - 1)
      const contents = (await isZip(file))
        ? unpackZip(drop.services.files, file, room)
        : [file]
      for await (const each of contents) files.push(each)
    }
    return { items: await addToReview(drop, files) }
  } finally {
    await Promise.all(files.map((file) => file.discard()))
  }
}
