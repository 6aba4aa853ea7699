import { useKitText } from '../kit-text'
import { Button } from '../ui/button'
import type { ReactNode } from 'react'
import type { PagedRead } from '@/lib/api'

/** The next page of a short list that is part of a scrolling screen. */
export function ShowMore({
  query,
}: {
  query: Pick<PagedRead<unknown>, 'hasMore' | 'loadMore'>
}): ReactNode {
  const t = useKitText()
  return (
    query.hasMore && (
      <Button
        variant="ghost"
        size="small"
        label={t('showMore')}
        onPress={query.loadMore}
      />
    )
  )
}
