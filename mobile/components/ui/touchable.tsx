import { cn } from '@/lib/theme/cn'
import { Press } from '../elements'
import type { ReactNode } from 'react'
import type { PressProps } from '../elements'

interface TouchableProps extends Omit<PressProps, 'onPress'> {
  onPress?: () => unknown
}

/** The base of everything that can be tapped: it has a role and shows the press. */
export function Touchable({
  role = 'button',
  className,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Press
      role={role}
      className={cn('active:opacity-70', className)}
      onPress={() => void onPress?.()}
      {...props}
    />
  )
}
