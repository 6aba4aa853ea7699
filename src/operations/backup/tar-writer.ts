import { createReadStream, createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { pack } from 'tar-stream'

type AddFile = (name: string, path: string) => Promise<void>

/** Writes a tar file of the local files that `fill` adds, one at a time. */
export async function writeTar<T>(
  target: string,
  fill: (add: AddFile) => Promise<T>,
): Promise<T> {
  const tar = pack()
  const written = pipeline(
    tar as unknown as NodeJS.ReadableStream,
    createWriteStream(target, { mode: 0o600 }),
  )
  // Heard below. A failed write also fails the entry in progress.
  written.catch(() => undefined)

  const add: AddFile = async (name, path) => {
    const { size, mtime } = await stat(path)
    const entry = tar.entry({ name, size, mtime, mode: 0o600 })
    await pipeline(
      createReadStream(path),
      entry as unknown as NodeJS.WritableStream,
    )
  }

  try {
    const result = await fill(add)
    tar.finalize()
    return result
  } catch (error) {
    tar.destroy(error as Error)
    throw error
  } finally {
    await written
  }
}
