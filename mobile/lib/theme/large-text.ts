import { textScale } from './text-scale'

const LARGE_FROM = 1.3

/** Whether what stands side by side should be stacked, so that no word breaks. */
export function isTextLarge(): boolean {
  return textScale() >= LARGE_FROM
}

/** The class of a field that shares a wrapping line with another. */
export function halfWidth(): string {
  return isTextLarge() ? 'w-full' : 'min-w-[40%] flex-1 basis-0'
}
