import { ScrollView } from 'react-native'
import { useFieldInView } from '@/lib/device/use-field-in-view'
import { cn } from '@/lib/theme/cn'
import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

/** Scrolls content that may hold fields, and stays usable with the keyboard open. */
export function Scroller({ className, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className={cn('web:scroll-py-8 web:outline-none', className)}
      {...useFieldInView()}
      {...props}
    />
  )
}
