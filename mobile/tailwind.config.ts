import { colors, fonts, radii, typeScale } from './lib/theme/tokens'
import type { Config } from 'tailwindcss'

const inPixels = <T>(
  values: Record<string, T>,
  convert: (value: T) => string | [string, string],
): Record<string, any> =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, convert(value)]),
  )

export default {
  content: ['./{app,components,features,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontFamily: { sans: [fonts.regular], strong: [fonts.strong] },
    fontSize: inPixels(typeScale, ([size, line]) => [`${size}px`, `${line}px`]),
    extend: { borderRadius: inPixels(radii, (radius) => `${radius}px`) },
  },
} satisfies Config
