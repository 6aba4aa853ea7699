import { Switch as NativeSwitch, Platform, View } from 'react-native'
import { cn } from '@/lib/theme/cn'
import { colors } from '@/lib/theme/tokens'
import { Box } from '../elements'
import { Icon } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'

interface ToggleProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => unknown
  disabled?: boolean
  className?: string
}

function Caption({
  label,
  hint,
}: Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  return (
    <Box className="shrink grow">
      <Text>{label}</Text>
      {hint ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Box>
  )
}

/** The box alone, for a row that is the checkbox itself. */
export function CheckMark({ value }: { value: boolean | 'mixed' }): ReactNode {
  return (
    <Box
      className={cn(
        'h-[22px] w-[22px] items-center justify-center rounded-md border',
        value ? 'border-brand bg-brand' : 'border-quiet bg-paper',
      )}
    >
      {value !== false && (
        <Icon
          name={value === 'mixed' ? 'remove' : 'checkmark'}
          size={16}
          tone="inverse"
        />
      )}
    </Box>
  )
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
  disabled,
  hideLabel,
  className,
}: Omit<ToggleProps, 'value'> & {
  value: boolean | 'mixed'
  hideLabel?: boolean
}): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(value !== true)}
      className={cn(
        'min-h-11 min-w-11 flex-row items-center gap-3 py-1',
        hideLabel && 'justify-center',
        disabled && 'opacity-50',
        className,
      )}
    >
      <CheckMark value={value} />
      {!hideLabel && <Caption label={label} hint={hint} />}
    </Touchable>
  )
}

/** A browser has no switch of its own, and react-native-web's is a second, nested control. */
function Knob({ value }: { value: boolean }): ReactNode {
  if (Platform.OS !== 'web') {
    return (
      <View aria-hidden pointerEvents="none">
        <NativeSwitch
          value={value}
          thumbColor={colors.paper}
          trackColor={{
            true: colors.brand.DEFAULT,
            false: colors.quiet.DEFAULT,
          }}
        />
      </View>
    )
  }
  return (
    <Box
      className={cn(
        'w-11 rounded-full p-0.5',
        value ? 'items-end bg-brand' : 'items-start bg-quiet',
      )}
    >
      <Box className="h-[22px] w-[22px] rounded-full bg-paper" />
    </Box>
  )
}

export function Switch({
  label,
  hint,
  value,
  onChange,
  disabled,
  className,
}: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn(
        'min-h-11 flex-row items-center gap-3 py-1',
        disabled && 'opacity-50',
        className,
      )}
    >
      <Caption label={label} hint={hint} />
      <Knob value={value} />
    </Touchable>
  )
}
