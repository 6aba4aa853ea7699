import { useWindowDimensions } from 'react-native'
import { textScale } from './text-scale'
import { WIDE_FROM } from './tokens'

/** Larger text needs a wider window before things stand side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM * Math.max(1, textScale())
}
