import Ionicons from '@expo/vector-icons/Ionicons'
import { View } from 'react-native'
import { cn } from '@/lib/theme/cn'
import { glyphColor, tintClass } from '@/lib/theme/tones'
import type { ComponentProps, ReactNode } from 'react'
import type { InkTone, Tone } from '@/lib/theme/tones'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface IconProps {
  name: IconName
  size?: number
  tone?: InkTone
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center"
    >
      <Ionicons name={name} size={size} color={glyphColor(tone)} />
    </View>
  )
}

/** An icon on a tinted square, to lead a row or a shortcut. */
export function IconBox({
  name,
  tone,
  className,
}: {
  name: IconName
  tone?: Tone
  className?: string
}): ReactNode {
  return (
    <View
      className={cn(
        'h-11 w-11 items-center justify-center rounded-tile',
        tone ? tintClass[tone] : 'bg-icon-tint',
        className,
      )}
    >
      <Icon name={name} size={22} tone={tone} />
    </View>
  )
}
