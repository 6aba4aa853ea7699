import { FlashList } from '@shopify/flash-list'
import { useCallback, useRef } from 'react'
import { cn } from '@/lib/theme/cn'
import { Box } from '../elements'
import { ListScroller } from './list-scroller'
import { NextPage } from './next-page'
import { EmptyState, QueryState } from './states'
import { usePullToRefresh } from './use-pull-to-refresh'
import type { FlashListProps, ListRenderItemInfo } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import type { Read } from '@/lib/api'
import type { Paging } from './next-page'

export interface PagedListProps<T> extends Pick<
  FlashListProps<T>,
  'numColumns' | 'getItemType' | 'stickyHeaderIndices' | 'extraData'
> {
  /** From `usePagedRead`, or anything whose `data` is a list. */
  query: Pick<Read<ReadonlyArray<unknown>>, 'data'> & Paging
  /** Rows are recycled: keep no state in them. From `useCallback`, it spares them the screen's other changes. */
  renderItem: (item: T, index: number) => ReactNode
  /** The item's `id` by default. */
  keyOf?: (item: T) => string
  /** Scrolls with the list: search, filters, shortcuts. */
  header?: ReactNode
  footer?: ReactNode
  /** A sentence, or an `EmptyState` with the next step. */
  empty: ReactNode
  /** No space between the rows, for a table. */
  flush?: boolean
}

/** In place of the query's items, where they are grouped under headings first. */
type Items<T> =
  | { query: { data: ReadonlyArray<T> | undefined }; items?: undefined }
  | { items: ReadonlyArray<T> }

/** A phone's default. A browser's is twice that, and every row drawn ahead slows a tap. */
const DRAW_DISTANCE = 250

/** A page that comes only once the end is in sight has its first rows drawn all in one task. */
const SCREENS_AHEAD = 2

/** Leaves room for the floating add button. */
const contentStyle = { paddingHorizontal: 12, paddingBottom: 88 }

/** A long list with its loading, empty, error and next-page states. It pads itself: give its screen `scroll={false}`. */
export function PagedList<T>({
  query,
  items,
  renderItem,
  keyOf = (item) => (item as { id: string }).id,
  header,
  footer,
  empty,
  flush,
  ...list
}: PagedListProps<T> & Items<T>): ReactNode {
  const askForMore = useRef<() => void>(null)
  const renderRow = useCallback(
    ({ item, index, target }: ListRenderItemInfo<T>) => (
      <Box
        className={cn(
          target === 'StickyHeader' ? 'px-4' : 'px-1',
          !flush && 'pb-2',
        )}
      >
        {renderItem(item, index)}
      </Box>
    ),
    [renderItem, flush],
  )
  return (
    <FlashList
      data={items ?? query.data}
      keyExtractor={keyOf}
      renderItem={renderRow}
      renderScrollComponent={ListScroller}
      onEndReached={() => askForMore.current?.()}
      onEndReachedThreshold={SCREENS_AHEAD}
      drawDistance={DRAW_DISTANCE}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Box className={cn('gap-3 px-1 pt-1', header ? 'pb-3' : null)}>
          {header}
        </Box>
      }
      ListEmptyComponent={
        <Box className="px-1">
          <QueryState query={query}>
            {() =>
              typeof empty === 'string' ? <EmptyState message={empty} /> : empty
            }
          </QueryState>
        </Box>
      }
      ListFooterComponent={
        <Box className="gap-3 px-1 pt-2">
          <NextPage ref={askForMore} query={query} />
          {footer}
        </Box>
      }
      {...list}
    />
  )
}
