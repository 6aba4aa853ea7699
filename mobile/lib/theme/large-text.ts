import { textScale } from './text-scale'

const LARGE_FROM = 1.3

/** Whether what stands side by side should be stacked, so that no word breaks. */
export function isTextLarge(): boolean {
  return textScale() >= LARGE_FROM
}
