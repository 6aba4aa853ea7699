import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'
import type { GlyphProps } from './glyph'

// The browser draws the glyphs once the font arrives, however late.
Ionicons.loadFont().catch(() => undefined)

export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return (
    <div aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </div>
  )
}
