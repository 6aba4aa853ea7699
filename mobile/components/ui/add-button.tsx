import { useIsWide } from '@/lib/theme/use-is-wide'
import { Button } from './button'
import { Icon } from './icon'
import { Touchable } from './touchable'
import type { ReactNode } from 'react'
import type { IconName } from './icon'

export interface AddAction {
  label: string
  onPress: () => unknown
  icon?: IconName
}

/** A list's main action: round and floating on a phone, labelled at a desk. Screens place it through `add`. */
export function AddButton({
  label,
  onPress,
  icon = 'add',
}: AddAction): ReactNode {
  if (useIsWide())
    return <Button size="small" icon={icon} label={label} onPress={onPress} />
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-brand"
    >
      <Icon name={icon} size={28} tone="inverse" />
    </Touchable>
  )
}
