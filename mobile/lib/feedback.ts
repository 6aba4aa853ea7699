import { useCommonText } from '@/lib/i18n/common-text'
import { errorMessage } from '@/lib/i18n/error-message'
import { createStore } from '@/lib/store'

interface Toast {
  message: string
  failed?: boolean
  action?: { label: string; onPress: () => unknown }
}

interface Question {
  title: string
  message?: string
  /** Names the action: "Archive", never "Yes". */
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export const shownToast = createStore<Toast | null>(null)
/** Where the open screen's content ends, from the top of the window. */
export const toastFloor = createStore<number | undefined>(undefined)
export const askedQuestion = createStore<
  (Question & { answer: (confirmed: boolean) => void }) | null
>(null)

export const toast = {
  show(
    message: string,
    { undo, action }: { undo?: () => unknown; action?: Toast['action'] } = {},
  ): void {
    shownToast.set({
      message,
      action: undo
        ? { label: useCommonText.now('undo'), onPress: undo }
        : action,
    })
  },
  /** Takes a sentence, or anything that was thrown. */
  error(error: unknown): void {
    if (error instanceof Error && !('code' in error)) console.error(error)
    const message = typeof error === 'string' ? error : errorMessage(error)
    shownToast.set({ message, failed: true })
  },
}

/** Asks in a dialog. `Alert.alert` shows nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  askedQuestion.get()?.answer(false)
  return new Promise((resolve) => {
    askedQuestion.set({
      ...question,
      answer(confirmed) {
        askedQuestion.set(null)
        resolve(confirmed)
      },
    })
  })
}
