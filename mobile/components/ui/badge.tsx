import { cn } from '@/lib/theme/cn'
import { tintClass } from '@/lib/theme/tones'
import { Box } from '../elements'
import { Icon } from './icon'
import { Text } from './text'
import type { ReactNode } from 'react'
import type { Tone } from '@/lib/theme/tones'
import type { IconName } from './icon'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
  className?: string
}

export function Badge({
  label,
  tone = 'quiet',
  icon,
  className,
}: BadgeProps): ReactNode {
  return (
    <Box
      className={cn(
        'min-h-[22px] max-w-full flex-row items-center gap-1 self-start rounded-full px-2',
        tintClass[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Box>
  )
}

const MAX_COUNT = 99

export function CountDot({
  count,
  className,
}: {
  count: number
  className?: string
}): ReactNode {
  return (
    <Box
      aria-hidden
      className={cn(
        'min-w-[18px] items-center rounded-full bg-bad px-1 py-px',
        className,
      )}
    >
      <Text variant="tight" tone="inverse">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </Box>
  )
}
