import { Children } from 'react'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { tintClass } from '@/lib/theme/tones'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Box } from '../elements'
import { CountDot } from '../ui/badge'
import { Icon, IconBox } from '../ui/icon'
import { Text } from '../ui/text'
import { Touchable } from '../ui/touchable'
import type { ReactNode } from 'react'
import type { Tone } from '@/lib/theme/tones'
import type { IconName } from '../ui/icon'

interface GridProps {
  /** On a phone. */
  columns?: number
  wideColumns?: number
  children: ReactNode
}

/** Equal columns, whose cells share the height of their line. */
export function Grid({
  columns = 2,
  wideColumns = 3,
  children,
}: GridProps): ReactNode {
  const usual = useIsWide() ? wideColumns : columns
  const count = isTextLarge() ? Math.ceil(usual / 2) : usual
  const width = `${100 / count}%` as const
  return (
    <Box className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <Box className="p-1.5" style={{ width }}>
              {child}
            </Box>
          ),
      )}
    </Box>
  )
}

interface TileProps {
  icon: IconName
  label: string
  value: string | number
  hint?: string
  tone?: Tone
  onPress?: () => unknown
}

/** A tinted figure that opens its list. */
export function Tile({
  icon,
  label,
  value,
  hint,
  tone = 'brand',
  onPress,
}: TileProps): ReactNode {
  const Frame = onPress ? Touchable : Box
  return (
    <Frame
      {...(onPress && { onPress })}
      className={cn('grow gap-0.5 rounded-tile border p-3', tintClass[tone])}
    >
      <Box className="mb-1.5 flex-row items-center justify-between">
        <Box className="h-8 w-8 items-center justify-center rounded-[10px] bg-paper">
          <Icon name={icon} size={18} tone={tone} />
        </Box>
        {onPress && <Icon name="chevron-forward" size={14} tone={tone} />}
      </Box>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {hint ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Frame>
  )
}

export interface Shortcut {
  icon: IconName
  label: string
  onPress: () => unknown
  count?: number
}

export function ShortcutGrid({
  items,
}: {
  items: ReadonlyArray<Shortcut>
}): ReactNode {
  const isWide = useIsWide()
  return (
    <Box className="-mx-1 flex-row flex-wrap gap-y-3">
      {items.map(({ icon, label, onPress, count = 0 }) => (
        <Touchable
          key={label}
          onPress={onPress}
          className={cn(
            'items-center gap-1.5 rounded-control p-1 web:hover:bg-canvas',
            isWide ? 'w-28' : 'w-1/4',
            isTextLarge() && 'w-1/2 max-w-[200px]',
          )}
        >
          <Box>
            <IconBox name={icon} />
            {count > 0 && (
              <CountDot count={count} className="absolute -right-1.5 -top-1" />
            )}
          </Box>
          <Text variant="small" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Box>
  )
}
