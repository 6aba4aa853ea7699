import { mkdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { listNamedFiles } from '#/db/catalogue'
import { inSystemTransaction } from '#/db/transaction'
import { moveDurably } from '#/integrations/files/durable'
import { originalKey, unlessFileMissing } from '#/integrations/files/file-store'
import { VERSION } from '#/paths'
import { FILES, MANIFEST, tableEntry } from './manifest'
import { takeDump } from './take-dump'
import { writeTar } from './tar-writer'
import type { Installation } from '../installation'
import type { Dump } from './dump-database'
import type { Manifest } from './manifest'

export const UNFINISHED = '.unfinished'

export interface BackupResult {
  path: string
  files: number
  /** Named by a row, and already absent from the store. */
  missing: Array<string>
}

/** Rejects with `FileMissingError` where the store lacks the file. */
export type CopyFile = (key: string) => Promise<void>

/**
 * Dumps the tables, then copies the files that they name. Files never change,
 * so only a deletion can come in between, and then the dump is taken again.
 */
async function dumpWithFiles(
  installation: Installation,
  folder: string,
  copy: CopyFile,
): Promise<{ dump: Dump; missing: Array<string> }> {
  const { database, files } = installation
  const copied = new Set<string>()
  for (;;) {
    const dump = await takeDump(installation, folder)
    const named = new Map(dump.files)
    for await (const { key } of files.list()) {
      if (copied.has(key) || !named.has(originalKey(key))) continue
      await unlessFileMissing(copy(key).then(() => copied.add(key)))
    }
    const missing = [...named.keys()].filter((key) => !copied.has(key))
    if (missing.length === 0) return { dump, missing }
    const namedNow = await inSystemTransaction(database, listNamedFiles)
    if (missing.every((key) => namedNow.has(key))) return { dump, missing }
  }
}

/** `path` appears only once whole. Files go inside it, unless `copyElsewhere` takes them. */
export async function writeBackup(
  installation: Installation,
  path: string,
  copyElsewhere?: CopyFile,
): Promise<BackupResult> {
  const folder = path + UNFINISHED
  const draft = join(folder, 'backup.tar')
  await mkdir(folder, { recursive: true, mode: 0o700 })
  try {
    const result = await writeTar(draft, async (add) => {
      const copyInside: CopyFile = (key) =>
        installation.files.withLocalPath(key, (file) => add(FILES + key, file))
      const { dump, missing } = await dumpWithFiles(
        installation,
        folder,
        copyElsewhere ?? copyInside,
      )
      const manifest: Manifest = {
        format: 1,
        release: VERSION,
        made_at: new Date().toISOString(),
        secret: installation.secret,
        ...dump,
      }
      await writeFile(
        join(folder, MANIFEST),
        await promisify(gzip)(JSON.stringify(manifest)),
      )
      const tables = dump.tables.map(({ name }) => tableEntry(name))
      for (const name of [...tables, MANIFEST]) {
        await add(name, join(folder, name))
      }
      return { path, files: dump.files.length - missing.length, missing }
    })
    await moveDurably(draft, path)
    return result
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}
