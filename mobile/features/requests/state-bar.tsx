import { View } from 'react-native'
import { askedStates } from '@portal/domain/collection'
import { cn } from '@/lib/theme/cn'
import { fillClass } from '@/lib/theme/tones'
import { stateLooks } from './request-looks'
import type { ReactNode } from 'react'

type StateCounts = Record<(typeof askedStates)[number], number>

export function completion(counts: StateCounts): {
  done: number
  total: number
} {
  return {
    done: counts.all_sent + counts.accepted,
    total: askedStates.reduce((sum, state) => sum + counts[state], 0),
  }
}

/** The share of each state, most advanced first. Decoration: give the figures in words beside it. */
export function StateBar({ counts }: { counts: StateCounts }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-2 flex-row-reverse overflow-hidden rounded-full bg-line"
    >
      {askedStates.map((state) => (
        <View
          key={state}
          className={cn(
            state !== 'waiting' && fillClass[stateLooks[state].tone],
          )}
          style={{ flexGrow: counts[state] }}
        />
      ))}
    </View>
  )
}
