import { QueryClient } from '@tanstack/react-query'
import { ApiError } from '@portal/api-client'

/** Starts the key of every reply that is kept for offline use and refreshed after a write. */
export const REPLIES = 'replies'

const FRESH_MS = 5000
export const KEPT_MS = 14 * 24 * 60 * 60 * 1000

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // `connection.ts` decides what offline means, not the browser's flag.
        networkMode: 'always',
        staleTime: FRESH_MS,
        retry: (failures, error) =>
          failures < 1 &&
          error instanceof ApiError &&
          error.retryable &&
          error.code !== 'timeout',
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: KEPT_MS } },
    },
  })
  client.setQueryDefaults([REPLIES], { gcTime: KEPT_MS })
  return client
}

/** Fetches again what is on screen, and marks the rest as stale. */
export function refreshReplies(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [REPLIES] })
}

/** Access was withdrawn, so the last copy may not be shown either. */
export function isRefused(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status)
}
