import type { DOMProps } from 'expo/dom'

export type PaperState =
  'loading' | 'shown' | 'locked' | 'wrong_password' | 'damaged'

/** On a phone these cross into a web view: plain values, and functions that return promises. */
export interface PaperProps {
  name: string
  /** 1 fits the space. */
  zoom: number
  /** Clockwise: 0, 90, 180 or 270. */
  rotation: number
  /** The file as a `data:` address, so that the token stays outside the view. */
  read: () => Promise<string>
  onState: (state: PaperState) => Promise<void>
  dom?: DOMProps
}
