import { ApiError, createApiClient } from '@portal/api-client'
import { currentLanguage } from '@/lib/i18n/language'
import { checkConnection, online } from './connection'
import type { ApiClient, ClientSettings } from '@portal/api-client'

/** For a call that carries a file. */
export const FILE_TIMEOUT_MS = 10 * 60_000

/** An API client that speaks the user's language and notices a lost connection. */
export function connect(settings: ClientSettings): ApiClient {
  const client = createApiClient({ ...settings, language: currentLanguage })
  return {
    async call(route, input, options) {
      try {
        const reply = await client.call(route, input, options)
        online.set(true)
        return reply
      } catch (error) {
        const unanswered =
          error instanceof ApiError &&
          ['network', 'timeout'].includes(error.code)
        if (unanswered && !options?.signal?.aborted) void checkConnection()
        throw error
      }
    },
  }
}
