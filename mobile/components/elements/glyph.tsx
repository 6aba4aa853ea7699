import Ionicons from '@expo/vector-icons/Ionicons'
import { View } from 'react-native'
import type { ComponentProps, ReactNode } from 'react'

export interface GlyphProps {
  name: ComponentProps<typeof Ionicons>['name']
  size: number
  color: string
}

export function Glyph(props: GlyphProps): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: props.size, height: props.size }}
      className="items-center justify-center"
    >
      <Ionicons {...props} />
    </View>
  )
}
