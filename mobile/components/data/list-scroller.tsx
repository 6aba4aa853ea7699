import type { ComponentType } from 'react'
import type { ScrollViewProps } from 'react-native'

/** What a long list scrolls in. A phone scrolls on a thread of its own, and takes the list's default. */
export const ListScroller: ComponentType<ScrollViewProps> | undefined =
  undefined
