import { useRef } from 'react'
import { TextInput } from 'react-native'
import type { RefObject } from 'react'
import type { ScrollView, ScrollViewProps, View } from 'react-native'

/** Room for the hint or the error under a field. */
const MARGIN = 32

export type FieldInView = ScrollViewProps & {
  ref: RefObject<ScrollView | null>
}

/** For a scroll view: when the keyboard shortens it, the field being typed in stays in view. */
export function useFieldInView(): FieldInView {
  const ref = useRef<ScrollView>(null)
  const content = useRef<View>(null) as RefObject<View>
  const offset = useRef(0)
  return {
    ref,
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y
    },
    onLayout: ({ nativeEvent }) => {
      const room = nativeEvent.layout.height
      const field = TextInput.State.currentlyFocusedInput() as View | null
      // A field of another scroll view cannot be measured, and is left alone.
      field?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - room)
        if (y > offset.current) ref.current?.scrollTo({ y, animated: false })
      })
    },
  }
}
