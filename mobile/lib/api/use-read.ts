import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query'
import { use, useMemo, useRef } from 'react'
import { ScreenShownContext } from '@/lib/screen-shown'
import { useApi } from '@/lib/session/account'
import { REPLIES, isRefused } from '@/lib/session/query-cache'
import type { Page } from '@portal/contract/paging'
import type { Route, RouteInput, RouteReply } from '@portal/contract/route'

export interface ReadOptions {
  enabled?: boolean
  /** Keeps the last reply on screen while a changed input loads. Lists do by default. */
  keepPrevious?: boolean
  /** Asks again this often, in milliseconds. */
  refetchInterval?: number | false
}

export interface Read<T> {
  /** The latest reply, or the last copy while offline. */
  data: T | undefined
  error: Error | null
  /** Read it while drawing: only a caller that does is drawn again for each refresh. */
  isFetching: boolean
  /** `data` still answers the previous input. */
  isPlaceholderData: boolean
  refetch: () => Promise<unknown>
}

export interface PagedRead<TItem, TPage = Page<TItem>> extends Read<
  Array<TItem>
> {
  /** `data`, or empty until it has loaded. */
  items: Array<TItem>
  /** For what a list gives beside its items, such as totals. */
  firstPage: TPage | undefined
  hasMore: boolean
  /** Ends when the page has come or has failed, which `error` then tells. Once fetched, the page waits for `hold`. */
  loadMore: (hold?: () => Promise<void>) => Promise<void>
}

type ItemOf<T extends Route> =
  RouteReply<T> extends { items: Array<infer TItem> } ? TItem : never

/** The cache key of a read, for showing a write's result before the refresh. */
export function readKey<T extends Route>(
  route: T,
  input: RouteInput<T>,
): Array<unknown> {
  return [REPLIES, route.path, input]
}

export function useRead<T extends Route>(
  route: T,
  input: RouteInput<T>,
  { keepPrevious = false, ...options }: ReadOptions = {},
): Read<RouteReply<T>> {
  const api = useApi()
  const result = useQuery<unknown>({
    queryKey: readKey(route, input),
    queryFn: ({ signal }) => api.call(route, input, { signal }),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // A screen under another one catches up when it is shown again.
    subscribed: use(ScreenShownContext),
    ...options,
  })
  const { data, error, isPlaceholderData, refetch } = result
  return {
    data: isRefused(error) ? undefined : (data as RouteReply<T> | undefined),
    error,
    get isFetching() {
      return result.isFetching
    },
    isPlaceholderData,
    refetch,
  }
}

export function usePagedRead<T extends Route>(
  route: T,
  input: RouteInput<T>,
  { keepPrevious = true, ...options }: ReadOptions = {},
): PagedRead<ItemOf<T>, RouteReply<T>> {
  const api = useApi()
  const { query } = input as { query?: object }
  const queries = useQueryClient()
  const queryKey = [...readKey(route, input), 'pages']
  const holdNextPage = useRef<() => Promise<void>>(undefined)
  const result = useInfiniteQuery({
    queryKey,
    async queryFn({ signal, pageParam: cursor }) {
      const page = await api.call(
        route,
        { ...(input as object), query: { ...query, cursor } } as RouteInput<T>,
        { signal },
      )
      if (queries.getQueryState(queryKey)?.fetchMeta?.fetchMore)
        await holdNextPage.current?.()
      return page as Page<ItemOf<T>>
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: use(ScreenShownContext),
    ...options,
  })
  const pages = isRefused(result.error) ? undefined : result.data?.pages
  const items = useMemo(
    () => pages?.flatMap((page) => page.items) ?? [],
    [pages],
  )
  return {
    data: pages && items,
    items,
    firstPage: pages?.[0] as RouteReply<T> | undefined,
    error: result.error,
    get isFetching() {
      return result.isFetching
    },
    isPlaceholderData: result.isPlaceholderData,
    refetch: result.refetch,
    hasMore: result.hasNextPage,
    async loadMore(hold) {
      holdNextPage.current = hold
      let isWanted = result.hasNextPage
      while (isWanted) {
        const after = await result.fetchNextPage({ cancelRefetch: false })
        // A refresh takes the place of this call, and a list asks only once.
        isWanted =
          after.hasNextPage &&
          !after.error &&
          after.data?.pages.length === pages?.length &&
          Boolean(queries.getQueryCache().find({ queryKey, type: 'active' }))
      }
    },
  }
}
