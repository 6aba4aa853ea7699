import { Pressable } from 'react-native'
import { cn } from '@/lib/theme/cn'
import type { ReactNode } from 'react'
import type { PressableProps } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown
}

const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab']

/** The base of everything that can be tapped: it has a role and shows the press. */
export function Touchable({
  role = 'button',
  className,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web answers the space bar for buttons only.
  const keys = SPACE_ROLES.includes(role) && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || props.disabled) return
      event.preventDefault()
      onPress?.()
    },
  }
  return (
    <Pressable
      role={role}
      className={cn('active:opacity-70', className)}
      onPress={() => void onPress?.()}
      {...keys}
      {...props}
    />
  )
}
