import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { Icon } from '../ui/icon'
import { Heading, Text } from '../ui/text'
import { Box } from '../elements'
import type { ReactNode } from 'react'
import type { BoxProps } from '../elements'
import type { IconName } from '../ui/icon'

export function Card({ className, ...props }: BoxProps): ReactNode {
  return (
    <Box
      className={cn(
        'gap-3 rounded-control border border-line bg-paper p-4',
        className,
      )}
      {...props}
    />
  )
}

export function Divider(): ReactNode {
  return <Box className="h-px bg-line" />
}

/** A line of a detail card. An empty value shows a dash. */
export function LabelValue({
  label,
  value,
}: {
  label: string
  value: ReactNode
}): ReactNode {
  const isPlain = typeof value !== 'object' || value === null
  const inLine = !isTextLarge()
  return (
    <Box className={cn(inLine && 'flex-row items-start justify-between gap-4')}>
      <Text tone="quiet" className={cn(inLine && 'max-w-[50%] shrink-0')}>
        {label}
      </Text>
      {isPlain ? (
        <Text
          selectable
          variant="strong"
          className={cn(inLine && 'min-w-0 flex-1 text-right')}
        >
          {value === 0 ? value : value || '—'}
        </Text>
      ) : (
        <Box className={cn('flex-row', inLine && 'flex-1 justify-end')}>
          {value}
        </Box>
      )}
    </Box>
  )
}

interface SectionProps {
  title: string
  icon?: IconName
  hint?: string
  /** A small ghost button at the heading's end. */
  action?: ReactNode
  className?: string
  children?: ReactNode
}

export function Section({
  title,
  icon,
  hint,
  action,
  className,
  children,
}: SectionProps): ReactNode {
  return (
    <Box className={cn('gap-3', className)}>
      <Box className="gap-0.5">
        <Box
          className={cn(
            'flex-row items-center gap-2',
            isTextLarge() && action ? 'flex-wrap' : null,
          )}
        >
          {icon && <Icon name={icon} size={18} />}
          <Heading
            level={2}
            variant="section"
            className="max-w-[90%] shrink grow"
          >
            {title}
          </Heading>
          {action ? (
            <Box className="-my-2.5 flex-row items-center">{action}</Box>
          ) : null}
        </Box>
        {hint ? (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Box>
      {children}
    </Box>
  )
}
