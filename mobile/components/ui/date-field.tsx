import { ClockInput } from './clock-input'
import type { ReactNode } from 'react'
import type { ClockInputProps } from './clock-input'

/** `YYYY-MM-DD`, or empty. */
export function DateField(props: Omit<ClockInputProps, 'mode'>): ReactNode {
  return <ClockInput mode="date" {...props} />
}

/** `HH:mm`, or empty. */
export function TimeField(
  props: Omit<ClockInputProps, 'mode' | 'min' | 'max'>,
): ReactNode {
  return <ClockInput mode="time" {...props} />
}
