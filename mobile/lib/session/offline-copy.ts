import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { cacheStore } from '@/lib/device/cache-store'
import { KEPT_MS, REPLIES, isRefused } from './query-cache'
import { accountKey, session } from './session-store'
import type { InfiniteData } from '@tanstack/react-query'
import type {
  PersistQueryClientOptions,
  PersistedClient,
} from '@tanstack/react-query-persist-client'

const MAX_KEPT_REPLIES = 150
/** After a restart each kept page is fetched again, one after the other. */
const MAX_KEPT_PAGES = 2

function firstPages(data: unknown): InfiniteData<unknown> {
  const { pages, pageParams } = data as InfiniteData<unknown>
  return {
    pages: pages.slice(0, MAX_KEPT_PAGES),
    pageParams: pageParams.slice(0, MAX_KEPT_PAGES),
  }
}

function serialize({ clientState, ...rest }: PersistedClient): string {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_KEPT_REPLIES)
    .map(({ state, ...query }) => ({
      ...query,
      // Shown at once after a restart, and fetched again behind the scenes.
      state: {
        ...state,
        data:
          query.queryKey.at(-1) === 'pages'
            ? firstPages(state.data)
            : state.data,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
  return JSON.stringify({ ...rest, clientState: { ...clientState, queries } })
}

/** Keeps one account's latest replies on the device. */
export function persistenceFor(
  key: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const stillSignedIn = (): boolean => {
    const current = session.get()
    return current !== null && accountKey(current) === key
  }
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: cacheStore.read,
      // A delayed save must not bring back what sign-out has wiped.
      setItem: (_, value) => stillSignedIn() && cacheStore.write(value),
      removeItem: cacheStore.wipe,
    },
    serialize,
  })
  let savedStamp: number | undefined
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
    persister: {
      ...persister,
      // Called at every event in the cache, though few of them bring or withdraw a reply.
      persistClient(client) {
        const stamp = client.clientState.queries.reduce(
          (sum, { state }) => sum + state.dataUpdatedAt,
          0,
        )
        if (stamp === savedStamp) return
        savedStamp = stamp
        return persister.persistClient(client)
      },
    },
  }
}
