import { cn } from '@/lib/theme/cn'
import { textScale } from '@/lib/theme/text-scale'
import { typeScale } from '@/lib/theme/tokens'
import { inkClass } from '@/lib/theme/tones'
import { Words } from '../elements'
import type { ReactNode } from 'react'
import type { InkTone } from '@/lib/theme/tones'
import type { WordsProps } from '../elements'

const variants = {
  title: 'font-strong text-title',
  heading: 'font-strong text-heading',
  sheet: 'font-strong text-sheet',
  section: 'font-strong text-section',
  strong: 'font-strong text-body',
  body: 'font-sans text-body',
  label: 'font-strong text-label',
  small: 'font-sans text-label',
  caption: 'font-sans text-caption',
  tight: 'font-strong text-tight',
}

const sizes: Partial<Record<string, readonly [number, number, number?]>> =
  typeScale

interface TextProps extends WordsProps {
  variant?: keyof typeof variants
  tone?: InkTone
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className,
  numberOfLines,
  ...props
}: TextProps): ReactNode {
  const mostGrowth = sizes[variant]?.[2]
  const growth = Math.max(1, Math.min(textScale(), mostGrowth ?? Infinity))
  return (
    <Words
      className={cn(variants[variant], inkClass[tone], className)}
      maxFontSizeMultiplier={mostGrowth}
      // Larger text gets more lines, so that as much of it shows.
      numberOfLines={numberOfLines && Math.round(numberOfLines * growth)}
      {...props}
    />
  )
}

export function Heading({
  level,
  ...props
}: TextProps & { level: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} {...props} />
}
