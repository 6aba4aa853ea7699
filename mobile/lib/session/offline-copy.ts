import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { ownTask } from '@/lib/api/own-task'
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

type Reply = PersistedClient['clientState']['queries'][number]

/** What is kept of a list that is too long to keep whole. */
function firstPages({
  queryKey,
  state,
}: Reply): InfiniteData<unknown> | undefined {
  if (queryKey.at(-1) !== 'pages') return undefined
  const { pages, pageParams } = state.data as InfiniteData<unknown>
  if (pages.length <= MAX_KEPT_PAGES) return undefined
  return {
    pages: pages.slice(0, MAX_KEPT_PAGES),
    pageParams: pageParams.slice(0, MAX_KEPT_PAGES),
  }
}

/** Differ whenever the copy would. Scrolling on through a long list changes none of them. */
function marksOf({ clientState }: PersistedClient): Array<unknown> {
  return clientState.queries.flatMap(
    (reply) => firstPages(reply)?.pages ?? reply.state.dataUpdatedAt,
  )
}

function serialize({ clientState, ...rest }: PersistedClient): string {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_KEPT_REPLIES)
    .map((reply) => ({
      ...reply,
      // Shown at once after a restart, and fetched again behind the scenes.
      state: {
        ...reply.state,
        data: firstPages(reply) ?? reply.state.data,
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
      async setItem(_, value) {
        await ownTask()
        // A delayed save must not bring back what sign-out has wiped.
        if (stillSignedIn()) await cacheStore.write(value)
      },
      removeItem: cacheStore.wipe,
    },
    // Reading a reply, serialising the copy and storing it would make one long task.
    serialize: (client) => ownTask().then(() => serialize(client)),
  })
  let saved: Array<unknown> | undefined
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
        const marks = marksOf(client)
        const isSaved =
          saved?.length === marks.length &&
          saved.every((mark, index) => mark === marks[index])
        if (isSaved) return
        saved = marks
        return persister.persistClient(client)
      },
    },
  }
}
