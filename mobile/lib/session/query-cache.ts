import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { ApiError } from '@portal/api-client'
import { cacheStore } from '@/lib/device/cache-store'
import { accountKey, session } from './session-store'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'

/** Starts the key of every reply that is kept for offline use and refreshed after a write. */
export const REPLIES = 'replies'

const FRESH_MS = 5000
const KEPT_MS = 14 * 24 * 60 * 60 * 1000
const MAX_KEPT_REPLIES = 150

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

export function persistenceFor(
  key: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const stillSignedIn = (): boolean => {
    const current = session.get()
    return current !== null && accountKey(current) === key
  }
  return {
    buster: key,
    maxAge: KEPT_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === REPLIES &&
        state.data !== undefined &&
        !isRefused(state.error) &&
        state.status !== 'pending',
    },
    persister: createAsyncStoragePersister({
      storage: {
        getItem: cacheStore.read,
        // A delayed save must not bring back what sign-out has wiped.
        setItem: (_, value) => stillSignedIn() && cacheStore.write(value),
        removeItem: cacheStore.wipe,
      },
      serialize: ({ clientState, ...rest }) => {
        const queries = [...clientState.queries]
          .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
          .slice(0, MAX_KEPT_REPLIES)
          .map((query) => ({
            ...query,
            // Shown at once after a restart, and fetched again behind the scenes.
            state: {
              ...query.state,
              status: 'success',
              error: null,
              fetchFailureReason: null,
              isInvalidated: true,
            },
          }))
        return JSON.stringify({
          ...rest,
          clientState: { ...clientState, queries },
        })
      },
    }),
  }
}
