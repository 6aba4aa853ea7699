import { randomUUID } from 'expo-crypto'
import { ApiError } from '@portal/api-client'
import { multipart } from '@/lib/device/local-file'
import { toast } from '@/lib/feedback'
import { useApi, useRefresh } from '@/lib/session/account'
import { FILE_TIMEOUT_MS } from '@/lib/session/connect'
import { checkConnection, online } from '@/lib/session/connection'
import { isRefused } from '@/lib/session/query-cache'
import { createSendOnce } from './send-once'
import type { ApiClient } from '@portal/api-client'
import type { Route, RouteInput, RouteReply } from '@portal/contract/route'
import type { LocalFile } from '@/lib/device/local-file'
import type { SendOnce, Sent } from './send-once'

interface WriteOptions {
  /** Makes the call multipart, with `fields` as its text parts. */
  files?: ReadonlyArray<LocalFile>
  fields?: Record<string, string | null | undefined>
  onProgress?: (fraction: number) => void
}

export interface Write<T extends Route> {
  /** For forms: gives the reply, or throws. */
  run: (input: RouteInput<T>, options?: WriteOptions) => Promise<RouteReply<T>>
  /** For buttons: a failure is shown as a toast. */
  fire: (
    input: RouteInput<T>,
    onDone?: (reply: RouteReply<T>) => void,
  ) => Promise<void>
}

const senders = new WeakMap<ApiClient, SendOnce>()

function senderOf(api: ApiClient): SendOnce {
  const sender = senders.get(api) ?? createSendOnce(randomUUID)
  senders.set(api, sender)
  return sender
}

/** The write met a conflict, or a row that is gone. */
export function isScreenBehind(error: unknown): boolean {
  return (error instanceof ApiError && error.status === 409) || isRefused(error)
}

/** A change on the server: sent once, refused offline, and followed by a refresh of what is shown. */
export function useWrite<T extends Route>(
  route: T,
  { refresh = true } = {},
): Write<T> {
  const api = useApi()
  const refreshShown = useRefresh()

  function start(
    input: RouteInput<T>,
    { files, fields, onProgress }: WriteOptions = {},
  ): Sent<RouteReply<T>> {
    const signature = JSON.stringify([
      route.method,
      route.path,
      input,
      fields,
      files,
    ])
    return senderOf(api)(signature, async (idempotencyKey) => {
      try {
        if (!online.get() && !(await checkConnection())) {
          throw new ApiError(0, { code: 'offline', message: '' })
        }
        const reply = await api.call(route, input, {
          idempotencyKey,
          ...(files && {
            form: multipart(files, fields),
            timeout: FILE_TIMEOUT_MS,
            onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
          }),
        })
        if (refresh) void refreshShown()
        return reply as RouteReply<T>
      } catch (error) {
        if (isScreenBehind(error)) void refreshShown()
        throw error
      }
    })
  }

  return {
    run: (input, options) => start(input, options).reply,
    async fire(input, onDone) {
      const { reply, repeated } = start(input)
      if (!repeated) await reply.then(onDone, toast.error)
    },
  }
}
