import { View } from 'react-native'
import { cn } from '@/lib/theme/cn'
import { fillClass } from '@/lib/theme/tones'
import type { ReactNode } from 'react'
import type { Tone } from '@/lib/theme/tones'

interface ProgressProps {
  /** From 0 to 1. */
  value: number
  /** For screen readers. */
  label: string
  tone?: Tone
}

export function Progress({
  value,
  label,
  tone = 'brand',
}: ProgressProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className={cn('h-full rounded-full', fillClass[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
