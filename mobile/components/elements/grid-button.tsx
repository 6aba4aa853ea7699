import { Pressable } from 'react-native'
import type { ComponentType, Ref } from 'react'
import type { PressProps } from './elements'

export interface GridButtonProps extends Pick<
  PressProps,
  'role' | 'aria-label' | 'tabIndex' | 'style' | 'className' | 'children'
> {
  ref: Ref<{ focus: () => void }>
  onPress: () => void
  onLongPress: () => void
  /** Only a browser has keys. */
  onKeyDownCapture: (event: KeyboardEvent) => void
}

/** A `Press` that can also be held, given the focus and worked by keys. */
export const GridButton = Pressable as ComponentType<GridButtonProps>
