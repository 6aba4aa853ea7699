import defaults from 'tailwindcss/defaultTheme'
import { REM, colors, fonts, radii, typeScale } from './lib/theme/tokens'
import type { Config } from 'tailwindcss'

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web'

const mapValues = <T>(
  values: Record<string, T>,
  convert: (value: T) => string | [string, string],
): Record<string, any> =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, convert(value)]),
  )

/** A phone enlarges text by itself. A browser enlarges what is given in rem. */
function textLength(pixels: number, mostGrowth?: number): string {
  if (!isWeb) return `${pixels}px`
  const growing = `${pixels / REM}rem`
  return mostGrowth ? `min(${growing}, ${pixels * mostGrowth}px)` : growing
}

export default {
  content: ['./{app,components,features,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser sets fifty variables on every element.
  experimental: { optimizeUniversalDefaults: isWeb },
  theme: {
    colors,
    fontFamily: { sans: [fonts.regular], strong: [fonts.strong] },
    fontSize: mapValues<readonly [number, number, number?]>(
      typeScale,
      ([size, line, most]) => [textLength(size, most), textLength(line, most)],
    ),
    // As on a phone, larger text leaves the space around it as it is.
    spacing: mapValues(defaults.spacing, (length) =>
      length.endsWith('rem') ? `${parseFloat(length) * REM}px` : length,
    ),
    extend: { borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
} satisfies Config
