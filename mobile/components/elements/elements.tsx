import { Pressable, Text, View } from 'react-native'
import type { ComponentType, ReactNode } from 'react'
import type {
  AccessibilityProps,
  TextProps,
  ViewProps,
  ViewStyle,
} from 'react-native'

// The kit is built of these. They take only the props that a browser can be given as they are,
// so that `elements.web.tsx` can draw each as one plain element.

type Aria = Extract<keyof AccessibilityProps, `aria-${string}`>

export interface BoxProps extends Pick<
  ViewProps,
  Aria | 'role' | 'testID' | 'className' | 'children'
> {
  style?: Pick<
    ViewStyle,
    'width' | 'height' | `padding${'Top' | 'Right' | 'Bottom' | 'Left'}`
  >
}

export type WordsProps = Omit<BoxProps, 'style'> &
  Pick<TextProps, 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'>

export interface PressProps
  extends BoxProps, Pick<ViewProps, 'tabIndex' | 'accessibilityState'> {
  onPress: () => void
  disabled?: boolean
  children?: ReactNode
}

/** A `View` that is not measured and takes no touches of its own. */
export const Box = View as ComponentType<BoxProps>
export const Words: ComponentType<WordsProps> = Text
export const Press: ComponentType<PressProps> = Pressable
