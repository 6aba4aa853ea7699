import { createReadStream } from 'node:fs'
import { json } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { createGunzip } from 'node:zlib'
import { extract } from 'tar-stream'
import { z } from 'zod'
import type { Readable } from 'node:stream'

// A backup is a tar file:
//   files/<key>               each stored file, unless they lie in `files/` beside it
//   tables/<name>.jsonl.gz    a JSON array of column texts for each row
//   manifest.json.gz          last, so that a backup cut short has none

export const FILES = 'files/'
export const MANIFEST = 'manifest.json.gz'
export const tableEntry = (name: string): string => `tables/${name}.jsonl.gz`

const manifestSchema = z.object({
  format: z.literal(1),
  release: z.string(),
  made_at: z.string(),
  schema_version: z.number(),
  secret: z.string(),
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      rows: z.number(),
    }),
  ),
  /** Queued and not yet done. */
  jobs: z.array(
    z.object({
      name: z.string(),
      data: z.looseObject({}),
      startAfter: z.string(),
    }),
  ),
  /** Each key that a row names, with its SHA-256. */
  files: z.array(z.tuple([z.string(), z.string().nullable()])),
})
export type Manifest = z.infer<typeof manifestSchema>

export interface Entry {
  name: string
  body: AsyncIterable<Uint8Array>
}

/** Hands over each wanted entry in turn. `use` must read the body to its end. */
export async function readEntries(
  archive: string,
  wanted: (name: string) => boolean,
  use: (entry: Entry) => Promise<void>,
): Promise<void> {
  const entries = extract()
  const file = createReadStream(archive)
  file.on('error', (error) => entries.destroy(error))
  file.pipe(entries as unknown as NodeJS.WritableStream)
  try {
    for await (const entry of entries) {
      const { name } = entry.header
      if (wanted(name)) await use({ name, body: entry as unknown as Readable })
      else entry.resume()
    }
  } finally {
    file.destroy()
  }
}

export async function readManifest(archive: string): Promise<Manifest> {
  let manifest: unknown
  await readEntries(
    archive,
    (name) => name === MANIFEST,
    async ({ body }) => {
      manifest = await pipeline(body, createGunzip(), json)
    },
  )
  const { data } = manifestSchema.safeParse(manifest)
  if (!data) throw new Error('it has no manifest that this release can read')
  return data
}
