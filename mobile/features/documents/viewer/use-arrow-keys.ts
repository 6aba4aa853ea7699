import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

/** Left and right at a desk, unless someone is typing or a sheet is open. */
export function useArrowKeys(onLeft: () => void, onRight: () => void): void {
  const isFocused = useIsFocused()
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const busy =
      event.altKey ||
      event.metaKey ||
      event.ctrlKey ||
      (event.target as Element).closest('input, textarea, select') ||
      document.querySelector('[aria-modal="true"]')
    if (busy) return
    if (event.key === 'ArrowLeft') onLeft()
    if (event.key === 'ArrowRight') onRight()
  })
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return
    const listener = (event: KeyboardEvent): void => onKey(event)
    document.addEventListener('keydown', listener)
    return () => document.removeEventListener('keydown', listener)
  }, [isFocused])
}
