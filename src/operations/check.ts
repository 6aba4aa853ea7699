import { createHash } from 'node:crypto'
import { pipeline } from 'node:stream/promises'
import pLimit from 'p-limit'
import { listNamedFiles } from '#/db/catalogue'
import { inSystemTransaction } from '#/db/transaction'
import { unlessFileMissing } from '#/integrations/files/file-store'
import type { Readable } from 'node:stream'
import type { Installation } from './installation'

/** The keys of files that rows name and the store cannot give back as they came. */
export interface FileFaults {
  missing: Array<string>
  damaged: Array<string>
}

export interface CheckResult extends FileFaults {
  checked: number
}

/** Beside a busy server, each read waits its turn, so several go together. */
const READ_AT_ONCE = 16

async function sha256Of(stream: Readable): Promise<string> {
  const hash = createHash('sha256')
  await pipeline(stream, hash)
  return hash.digest('hex')
}

export async function checkFiles({
  database,
  files,
}: Installation): Promise<CheckResult> {
  const named = await inSystemTransaction(database, listNamedFiles)
  const missing: Array<string> = []
  const damaged: Array<string> = []
  await pLimit(READ_AT_ONCE).map(named, async ([key, expected]) => {
    const actual = await unlessFileMissing(files.read(key).then(sha256Of))
    if (!actual) missing.push(key)
    else if (expected && actual !== expected) damaged.push(key)
  })
  // The office may have deleted some meanwhile.
  const stillNamed = await inSystemTransaction(database, listNamedFiles)
  return {
    checked: named.size,
    missing: missing.filter((key) => stillNamed.has(key)),
    damaged,
  }
}
