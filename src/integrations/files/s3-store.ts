import http from 'node:http'
import https from 'node:https'
import { Client, S3Error } from 'minio'
import pLimit from 'p-limit'
import { FileMissingError, checkedKey, isFileKey } from './file-store'
import { createStaging } from './staging'
import type { BucketItem, ClientOptions } from 'minio'
import type { FileStore } from './file-store'

const SILENCE_MS = 30_000
/** The client holds a file in memory while it sends it. */
const SENT_AT_ONCE = 3

/** Named as a socket would, so that callers are told to try again. */
function outOfReach(cause: unknown): never {
  const { message, code } = cause as NodeJS.ErrnoException
  const error = new Error(`The object store failed: ${message || code}`)
  throw Object.assign(error, { code: 'ECONNRESET' })
}

function connect(url: URL): Client {
  const useSSL = url.protocol === 'https:'
  // The client sets no time limit of its own.
  const request = (
    options: https.RequestOptions,
    onReply: (reply: http.IncomingMessage) => void,
  ): http.ClientRequest => {
    const call = (useSSL ? https : http).request(options, onReply)
    return call.setTimeout(SILENCE_MS, () =>
      call.destroy(new Error('no answer')),
    )
  }
  return new Client({
    endPoint: url.hostname,
    port: Number(url.port) || undefined,
    useSSL,
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
    transport: { request } as ClientOptions['transport'],
  })
}

/** A bucket of an S3-compatible store, created if need be. */
export async function openS3Store(
  address: string,
  stagingFolder: string,
): Promise<FileStore> {
  const url = new URL(address)
  const bucket = url.pathname.slice(1)
  const client = connect(url)
  const stage = createStaging(stagingFolder)
  const inTurn = pLimit(SENT_AT_ONCE)

  if (!(await client.bucketExists(bucket))) {
    await client.makeBucket(bucket).catch(async (error: unknown) => {
      // Another server may have been quicker.
      if (!(await client.bucketExists(bucket))) throw error
    })
  }

  const read: FileStore['read'] = async (key) =>
    client.getObject(bucket, checkedKey(key)).catch((error: unknown) => {
      if (error instanceof S3Error && error.code === 'NoSuchKey') {
        throw new FileMissingError(key)
      }
      return outOfReach(error)
    })

  return {
    stage,
    read,

    async keep(staged, key) {
      checkedKey(key)
      await inTurn(() => client.fPutObject(bucket, key, staged.path)).catch(
        outOfReach,
      )
      await staged.discard()
    },

    async withLocalPath(key, use) {
      const copy = await stage(await read(key))
      try {
        return await use(copy.path)
      } finally {
        await copy.discard()
      }
    },

    async remove(key) {
      await client.removeObject(bucket, checkedKey(key)).catch(outOfReach)
    },

    async *list(officeId) {
      const prefix = officeId ? `${officeId}/` : ''
      const items = client.listObjectsV2(bucket, prefix, true)
      for await (const item of items as AsyncIterable<BucketItem>) {
        if (item.name && isFileKey(item.name)) {
          yield { key: item.name, size: item.size, storedAt: item.lastModified }
        }
      }
    },
  }
}
