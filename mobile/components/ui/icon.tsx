import { cn } from '@/lib/theme/cn'
import { glyphColor, tintClass } from '@/lib/theme/tones'
import { Box, Glyph } from '../elements'
import type { ReactNode } from 'react'
import type { GlyphProps } from '../elements'
import type { InkTone, Tone } from '@/lib/theme/tones'

export type IconName = GlyphProps['name']

interface IconProps {
  name: IconName
  size?: number
  tone?: InkTone
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactNode {
  return <Glyph name={name} size={size} color={glyphColor(tone)} />
}

/** An icon on a tinted square, to lead a row or a shortcut. */
export function IconBox({
  name,
  tone,
  className,
}: {
  name: IconName
  tone?: Tone
  className?: string
}): ReactNode {
  return (
    <Box
      className={cn(
        'h-11 w-11 items-center justify-center rounded-tile',
        tone ? tintClass[tone] : 'bg-icon-tint',
        className,
      )}
    >
      <Icon name={name} size={22} tone={tone} />
    </Box>
  )
}
