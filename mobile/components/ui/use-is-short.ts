import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

const SHORT_BELOW = 520

/** Whether a view has no height to spare for a pinned header: the keyboard is open, or the phone lies on its side. */
export function useIsShort(): [boolean, (event: LayoutChangeEvent) => void] {
  const [isShort, setIsShort] = useState(false)
  return [
    isShort,
    // A covered screen has no height in a browser.
    ({ nativeEvent: { layout } }) =>
      setIsShort(layout.height > 0 && layout.height < SHORT_BELOW),
  ]
}
