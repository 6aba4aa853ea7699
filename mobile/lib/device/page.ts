/** What only a browser has. On a phone these do nothing. */
export interface Page {
  /** The server that served the app. */
  origin: string | null
  setLanguage: (language: string) => void
  setTitle: (title: string) => void
  reload: (() => void) | null
  /** Scrolls to the first error message, once it is drawn. */
  revealError: () => void
  /** Stores the app's own files, so that it can start without a connection. */
  keepForOffline: () => void
  /**
   * Keeps the page at a path until the returned function is called: closing
   * the tab asks first, and the browser's Back calls `onBack` instead.
   */
  hold: (path: string, onBack: () => void) => () => void
}

export const page: Page = {
  origin: null,
  setLanguage: () => undefined,
  setTitle: () => undefined,
  reload: null,
  revealError: () => undefined,
  keepForOffline: () => undefined,
  hold: () => () => undefined,
}
