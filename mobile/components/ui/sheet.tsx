import { use } from 'react'
import { ScreenShownContext } from '@/lib/screen-shown'
import { DialogFrame } from './dialog-frame'
import { FeedbackHost } from './feedback-host'
import type { ReactNode } from 'react'
import type { DialogProps } from './dialog-frame'

export interface SheetProps extends DialogProps {
  /** Leave it out to show the sheet for as long as it is mounted. */
  open?: boolean
}

/** Rises over a scrim on a phone, and is a centred dialog at a desk. */
export function Sheet({ open = true, ...dialog }: SheetProps): ReactNode {
  // A browser's Back can leave a tab with its sheet open.
  const isShown = use(ScreenShownContext)
  return (
    open &&
    isShown && <DialogFrame {...dialog} overlay={<FeedbackHost inSheet />} />
  )
}
