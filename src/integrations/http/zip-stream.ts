import { addAbortSignal } from 'node:stream'
import { finished } from 'node:stream/promises'
import { ZipFile } from 'yazl'
import type { Readable } from 'node:stream'

/** Resolves when the download has taken the whole entry. Rejects once it is abandoned. */
export type AddEntry = (
  name: string,
  body: Readable,
  options: { compress: boolean; mtime?: Date },
) => Promise<void>

/** A ZIP that `fill` writes one entry at a time, at the pace of the download. */
export function streamZip(fill: (add: AddEntry) => Promise<void>): Readable {
  const zip = new ZipFile()
  const output = zip.outputStream as Readable
  const closed = new AbortController()
  const fail = (error: Error): unknown => output.destroy(error)
  output.once('close', () => closed.abort())
  zip.on('error', fail)

  const add: AddEntry = (name, body, options) => {
    const read = finished(addAbortSignal(closed.signal, body))
    if (!closed.signal.aborted) zip.addReadStream(body, name, options)
    return read
  }
  fill(add)
    .then(() => zip.end())
    .catch(fail)
  return output
}
