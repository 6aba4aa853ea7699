import { startTransition } from 'react'
import { ScrollView } from 'react-native'
import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

export function ListScroller({
  onScroll,
  ...props
}: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      // By default only a scroll's start and end are reported.
      scrollEventThrottle={1}
      // The coming rows are drawn in slices, apart from the task that lays them out.
      onScroll={(event) => startTransition(() => onScroll?.(event))}
    />
  )
}
