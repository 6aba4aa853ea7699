import { randomBytes, randomUUID } from 'node:crypto'
import { link, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import {
  moveDurably,
  syncFile,
  syncFolder,
  unlessMissing,
} from '#/integrations/files/durable'

async function writeDraft(dataDir: string, secret: string): Promise<string> {
  const draft = join(dataDir, `secret.${randomUUID()}`)
  await writeFile(draft, secret, { mode: 0o600 })
  return draft
}

/** The key that signs tokens and seals codes. Made at the first start. */
export async function readSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret')
  const known = await unlessMissing(readFile(path, 'utf8'))
  if (known) return known.trim()

  const draft = await writeDraft(dataDir, randomBytes(32).toString('hex'))
  await syncFile(draft)
  // A link, unlike a rename, loses to a server that shares the folder and was quicker.
  await link(draft, path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error
  })
  await rm(draft)
  await syncFolder(dataDir)
  return readFile(path, 'utf8')
}

export async function replaceSecret(
  dataDir: string,
  secret: string,
): Promise<void> {
  await moveDurably(await writeDraft(dataDir, secret), join(dataDir, 'secret'))
}
