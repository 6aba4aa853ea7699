import { PixelRatio } from 'react-native'

/** How many times its usual size the user has set text to. */
export function textScale(): number {
  return PixelRatio.getFontScale()
}
