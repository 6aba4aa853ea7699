import { useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { toast } from '@/lib/feedback'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { glyphColor } from '@/lib/theme/tones'
import { Box } from '../elements'
import { CountDot } from './badge'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'
import type { InkTone } from '@/lib/theme/tones'
import type { IconName } from './icon'

const variants = {
  primary: ['border-brand bg-brand web:hover:bg-brand-ink', 'inverse'],
  secondary: ['border-line-strong bg-paper web:hover:bg-canvas', 'ink'],
  tinted: [
    'border-brand-tint bg-brand-tint web:hover:border-brand-edge',
    'brand',
  ],
  ghost: ['border-transparent px-2 web:hover:bg-brand-tint', 'brand'],
  danger: ['border-bad-edge bg-paper web:hover:bg-bad-tint', 'bad'],
  destructive: ['border-bad bg-bad web:hover:bg-bad-ink', 'inverse'],
} satisfies Record<string, [string, InkTone]>

interface PressProps {
  label: string
  /** While a returned promise is pending the button is busy; its failure is shown as a toast. */
  onPress: () => unknown
  disabled?: boolean
  busy?: boolean
  className?: string
  testID?: string
}

export interface ButtonProps extends PressProps {
  variant?: keyof typeof variants
  size?: 'regular' | 'small'
  icon?: IconName
  /** Where the visible label alone is ambiguous, as in a list. */
  accessibilityLabel?: string
}

function usePress(onPress: () => unknown): [boolean, () => void] {
  const [working, setWorking] = useState(false)
  const press = (): void => {
    const result = onPress()
    if (!(result instanceof Promise)) return
    setWorking(true)
    void result.catch(toast.error).finally(() => setWorking(false))
  }
  return [working, press]
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  busy,
  className,
  accessibilityLabel,
  testID,
}: ButtonProps): ReactNode {
  const [working, press] = usePress(onPress)
  const [look, tone] = variants[variant]
  const isBusy = busy || working
  return (
    <Touchable
      testID={testID}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control border py-1',
        size === 'small' ? 'min-h-11 px-3' : 'min-h-12 px-5',
        look,
        disabled && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && !isTextLarge() && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        variant={size === 'small' ? 'strong' : 'section'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps extends PressProps {
  icon: IconName
  tone?: InkTone
  /** A small red figure, as on a bell. Say it in `label` too. */
  count?: number
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  count = 0,
  disabled,
  busy,
  className,
  testID,
}: IconButtonProps): ReactNode {
  const [working, press] = usePress(onPress)
  const isBusy = busy || working
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={disabled || isBusy}
      onPress={press}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        tone !== 'inverse' && 'web:hover:bg-quiet-tint',
        disabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
      {count > 0 && (
        <CountDot count={count} className="absolute right-0 top-0.5" />
      )}
    </Touchable>
  )
}

/** Decoration: say in words what is being waited for. */
export function Spinner({ tone = 'brand' }: { tone?: InkTone }): ReactNode {
  return (
    <Box aria-hidden>
      <ActivityIndicator size="small" color={glyphColor(tone)} />
    </Box>
  )
}
