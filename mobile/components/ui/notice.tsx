import { cn } from '@/lib/theme/cn'
import { tintClass } from '@/lib/theme/tones'
import { Box } from '../elements'
import { Icon } from './icon'
import { Text } from './text'
import type { ReactNode } from 'react'
import type { Tone } from '@/lib/theme/tones'
import type { IconName } from './icon'

const icons: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  quiet: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  waiting: 'warning-outline',
  bad: 'alert-circle-outline',
}

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  /** Buttons, under the message. */
  children?: ReactNode
}

/** A tinted remark, warning or error within a screen. */
export function Notice({
  message,
  title,
  tone = 'brand',
  icon,
  children,
}: NoticeProps): ReactNode {
  return (
    <Box
      role={tone === 'bad' ? 'alert' : undefined}
      className={cn(
        'flex-row gap-2 rounded-control border p-3',
        tintClass[tone],
      )}
    >
      <Icon name={icon ?? icons[tone]} tone={tone} />
      <Box className="flex-1 gap-1">
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text tone={tone}>{message}</Text>
        {children ? (
          <Box className="flex-row flex-wrap gap-2 pt-1">{children}</Box>
        ) : null}
      </Box>
    </Box>
  )
}
