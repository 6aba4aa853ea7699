import { useRef } from 'react'
import type { ScrollView } from 'react-native'
import type { FieldInView } from './use-field-in-view'

export function useFieldInView(): FieldInView {
  const ref = useRef<ScrollView>(null)
  return {
    ref,
    onLayout: () =>
      (ref.current?.getScrollableNode() as HTMLElement | undefined)
        ?.querySelector('input:focus, textarea:focus')
        ?.scrollIntoView({ block: 'nearest' }),
  }
}
