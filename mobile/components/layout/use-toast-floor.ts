import { useFocusEffect, useNavigation } from 'expo-router'
import { useCallback, useRef } from 'react'
import { toastFloor } from '@/lib/feedback'
import type { LayoutChangeEvent } from 'react-native'

/** Measures a screen's content, so that a toast covers no footer and is not under the keyboard. */
export function useToastFloor(): (event: LayoutChangeEvent) => void {
  const navigation = useNavigation()
  const floor = useRef<number>(undefined)
  useFocusEffect(useCallback(() => toastFloor.set(floor.current), []))
  return ({ nativeEvent: { layout } }) => {
    if (!navigation.isFocused()) return
    floor.current = layout.y + layout.height
    toastFloor.set(floor.current)
  }
}
