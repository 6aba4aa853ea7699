import { useImperativeHandle, useState } from 'react'
import { whenIdle } from '@/lib/device/when-idle'
import { Spinner } from '../ui/button'
import { ErrorState } from './states'
import type { ReactNode, Ref } from 'react'
import type { PagedRead } from '@/lib/api'

export type Paging = Partial<
  Pick<PagedRead<unknown>, 'error' | 'refetch' | 'hasMore' | 'loadMore'>
>

/** The end of a long list. It alone knows that a page is on its way, so that asking for one redraws nothing else. */
export function NextPage({
  ref,
  query,
}: {
  /** Is given the function that asks for the page. */
  ref: Ref<() => void>
  query: Paging
}): ReactNode {
  const [awaited, setAwaited] = useState(0)
  async function load(): Promise<void> {
    if (!query.hasMore) return
    setAwaited((count) => count + 1)
    // A new page makes a list that is being scrolled finish its coming rows in the same task.
    await query.loadMore?.(whenIdle)
    // The cache tells the list in a timer of its own, and the spinner stays until then.
    setTimeout(() => setAwaited((count) => count - 1))
  }
  const ask = (): void => void load()
  useImperativeHandle(ref, () => ask)
  if (!query.hasMore) return null
  if (awaited > 0) return <Spinner />
  return query.error && <ErrorState error={query.error} onRetry={ask} />
}
