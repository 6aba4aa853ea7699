import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { Box } from '../elements'
import { Icon, IconBox } from '../ui/icon'
import { Text } from '../ui/text'
import { CheckMark } from '../ui/toggles'
import { Touchable } from '../ui/touchable'
import type { ReactNode } from 'react'
import type { Tone } from '@/lib/theme/tones'
import type { IconName } from '../ui/icon'

export interface RowProps {
  title: string
  subtitle?: string | null
  icon?: IconName
  tone?: Tone
  /** In place of an icon: a thumbnail, say. */
  leading?: ReactNode
  /** At the right, before the chevron. */
  value?: ReactNode
  /** Badges under the subtitle. */
  badges?: ReactNode
  /** Buttons at the right, outside the tappable part. */
  trailing?: ReactNode
  /** Buttons or a progress bar under the row, outside the tappable part. */
  children?: ReactNode
  onPress?: () => unknown
  /** Its detail is open beside the list. */
  selected?: boolean
  /** Makes the row a checkbox, which `onPress` toggles. */
  checked?: boolean
  className?: string
  testID?: string
}

/** An outlined line of a list. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  badges,
  trailing,
  children,
  onPress,
  selected,
  checked,
  className,
  testID,
}: RowProps): ReactNode {
  const isCheckbox = checked !== undefined
  // Large text gets the row's whole width.
  const isStacked = isTextLarge()
  const shownValue =
    typeof value === 'string' || typeof value === 'number' ? (
      <Text variant="strong">{value}</Text>
    ) : value ? (
      <Box className={cn(isStacked && 'items-start')}>{value}</Box>
    ) : null
  const content = (
    <>
      {isCheckbox && <CheckMark value={checked} />}
      {leading ?? (icon && !isStacked && <IconBox name={icon} tone={tone} />)}
      <Box className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="quiet" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && shownValue}
        {badges ? (
          <Box className="flex-row flex-wrap gap-1.5 pt-1">{badges}</Box>
        ) : null}
      </Box>
      {!isStacked && shownValue}
      {onPress && !isCheckbox && !trailing && (
        <Icon name="chevron-forward" size={16} tone="quiet" />
      )}
    </>
  )
  const contentClass = cn(
    'min-h-14 flex-1 flex-row items-center gap-3 rounded-control px-4 py-3',
    isStacked && 'min-w-[70%]',
  )
  return (
    <Box
      testID={testID}
      className={cn(
        'rounded-control border',
        selected ? 'border-brand bg-brand-tint' : 'border-line bg-paper',
        onPress && !selected && 'web:hover:bg-canvas',
        className,
      )}
    >
      <Box
        className={cn(
          'flex-row items-center',
          isStacked && 'flex-wrap justify-end',
        )}
      >
        {onPress ? (
          <Touchable
            role={isCheckbox ? 'checkbox' : 'button'}
            aria-checked={checked}
            onPress={onPress}
            className={contentClass}
          >
            {content}
          </Touchable>
        ) : (
          <Box className={contentClass}>{content}</Box>
        )}
        {trailing ? (
          <Box
            className={cn(
              '-ml-2 flex-row items-center gap-1 pr-2',
              isStacked && 'py-2',
            )}
          >
            {trailing}
          </Box>
        ) : null}
      </Box>
      {children ? <Box className="gap-2 px-4 pb-3">{children}</Box> : null}
    </Box>
  )
}
