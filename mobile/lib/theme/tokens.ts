/** `DEFAULT` fills, `tint` is a ground, `edge` its border, `ink` text on either ground. */
export const colors = {
  transparent: 'transparent',
  paper: '#ffffff',
  canvas: '#f8fafc',
  scrim: 'rgba(15, 23, 42, 0.42)',
  ink: '#111827',
  line: { DEFAULT: '#d8e1ec', strong: '#cbd5e1' },
  icon: { DEFAULT: '#374151', tint: '#eef2ff' },
  brand: {
    DEFAULT: '#0066f5',
    tint: '#eaf2ff',
    edge: '#c5dbff',
    ink: '#0052cc',
  },
  good: {
    DEFAULT: '#047857',
    tint: '#ecfdf5',
    edge: '#b5ebd3',
    ink: '#047857',
  },
  waiting: {
    DEFAULT: '#b45309',
    tint: '#fffbeb',
    edge: '#fbe3ad',
    ink: '#b45309',
  },
  bad: { DEFAULT: '#dc2626', tint: '#fef2f2', edge: '#fecaca', ink: '#b91c1c' },
  quiet: {
    DEFAULT: '#64748b',
    tint: '#f1f5f9',
    edge: '#d8e1ec',
    ink: '#475569',
  },
} as const

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  strong: 'IBMPlexSans_600SemiBold',
} as const

/** A browser's usual font size. */
export const REM = 16

/** Size, line height and, for text that is large already or has no room, how many times the user's setting may enlarge it. */
export const typeScale = {
  title: [24, 32, 1.4],
  heading: [20, 26, 1.5],
  sheet: [19, 26, 1.6],
  // Safari on a phone zooms the page when a smaller field takes the focus.
  input: [16, 22],
  section: [15, 22],
  body: [14, 20],
  label: [12, 16],
  caption: [11, 15],
  tight: [11, 15, 1.15],
} as const

export const radii = { control: 12, tile: 14, sheet: 28 } as const

/** From this width the tabs become a side rail and a list stands beside its detail. */
export const WIDE_FROM = 1024
